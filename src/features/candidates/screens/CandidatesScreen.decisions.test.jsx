import { screen } from '@testing-library/react-native';

import { fakeApi, fakeNetwork, pressButton } from '../../../testing';
import { serveProfiles } from '../../likes/testing';
import { removeCachedMember } from '../../safety/memberCache';
import { buildCandidates, findTopCard, renderCandidates, waitForIdleQueries } from '../testing';

const [first, second] = buildCandidates(2);

beforeEach(() => serveProfiles([first, second]));

describe.each([
  { button: 'Like', route: 'PUT /likes/:userId' },
  { button: 'Skip', route: 'PUT /skips/:userId' },
])('$button', ({ button, route }) => {
  test('is sent once for the top card', async () => {
    const { user } = await renderCandidates();

    await pressButton(user, button);
    await findTopCard(second);
    await waitForIdleQueries();

    expect(fakeApi.getRequests(route)).toMatchObject([
      { path: expect.stringContaining(first.userId) },
    ]);
  });

  test('shows the next card before the server answers', async () => {
    fakeApi.hold(route);
    const { user } = await renderCandidates();

    await pressButton(user, button);

    expect(await findTopCard(second)).toBeOnTheScreen();
  });

  test('returns the card with a toast when it fails', async () => {
    fakeApi.failOn(route, 503, 'database_unavailable');
    const { user } = await renderCandidates();

    await pressButton(user, button);

    expect(await screen.findByText(/unavailable right now/)).toBeOnTheScreen();
    expect(await findTopCard(first)).toBeOnTheScreen();
  });

  test('is not replayed after failing offline', async () => {
    const { user } = await renderCandidates();
    await fakeNetwork.setOnline(false);
    await pressButton(user, button);
    await screen.findByText(/Can’t connect/);

    await fakeNetwork.setOnline(true);
    await waitForIdleQueries();

    expect(fakeApi.getRequests(route)).toEqual([]);
  });

  test('drops the card of a member who is no longer available', async () => {
    fakeApi.failOn(route, 404, 'member_not_found');
    const { user } = await renderCandidates();

    await pressButton(user, button);
    await screen.findByText('This member is no longer available.');
    await waitForIdleQueries();

    expect(await findTopCard(second)).toBeOnTheScreen();
  });
});

test('a like gives haptic feedback', async () => {
  const { user, platform } = await renderCandidates();

  await pressButton(user, 'Like');
  await findTopCard(second);

  expect(platform.haptics.triggerFeedback).toHaveBeenCalledWith('impact');
});

describe('Undo', () => {
  const findEnabledUndo = () =>
    screen.findByRole('button', { name: 'Undo last skip', disabled: false });

  test('deletes the skip and returns its card to the top', async () => {
    const { user } = await renderCandidates();
    await pressButton(user, 'Skip');
    await findTopCard(second);

    await user.press(await findEnabledUndo());

    expect(await findTopCard(first)).toBeOnTheScreen();
    expect(fakeApi.getRequests(`DELETE /skips/${first.userId}`)).toHaveLength(1);
  });

  test('is offered in the empty state after the last card was skipped', async () => {
    serveProfiles([first]);
    const { user } = await renderCandidates();
    await pressButton(user, 'Skip');
    await screen.findByText(/^No one matches yet/);

    await user.press(await findEnabledUndo());

    expect(await findTopCard(first)).toBeOnTheScreen();
  });

  test('does not restore a member who was blocked after the skip', async () => {
    const { user } = await renderCandidates();
    await pressButton(user, 'Skip');
    await findEnabledUndo();
    await removeCachedMember(first.userId);

    await user.press(await findEnabledUndo());
    await screen.findByText('This member is no longer available.');

    expect(await findTopCard(second)).toBeOnTheScreen();
  });

  test('is disabled until the server has confirmed the skip', async () => {
    fakeApi.hold('PUT /skips/:userId');
    const { user } = await renderCandidates();

    await pressButton(user, 'Skip');
    await findTopCard(second);

    expect(screen.getByRole('button', { name: 'Undo last skip' })).toBeDisabled();
  });
});
