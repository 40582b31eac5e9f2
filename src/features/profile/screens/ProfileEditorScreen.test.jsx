import { screen } from '@testing-library/react-native';

import { queryClient } from '../../../api/queryClient';
import { queryKeys } from '../../../api/queryKeys';
import { ROUTES } from '../../../routes/names';
import {
  buildCurrentUser,
  buildPage,
  buildPublicProfile,
  buildTimeoutError,
  enterText,
  fakeApi,
  getCurrentRoute,
  pressButton,
  renderScreen,
} from '../../../testing';
import { pickLibraryImages } from '../../photos/testing';
import { ProfileEditorScreen } from './ProfileEditorScreen';

function renderEditor(profile) {
  return renderScreen(ProfileEditorScreen, {
    routeName: ROUTES.PROFILE_EDITOR,
    currentUser: buildCurrentUser({ profile }),
  });
}

test('sends a changed field with the stored values of the others', async () => {
  const view = await renderEditor();
  const { profile } = view.currentUser;
  fakeApi.on('PUT /me/profile', profile);
  await enterText('Average score', '');

  await pressButton(view.user, 'Save');

  expect(fakeApi.getRequests('PUT /me/profile')[0].body).toMatchObject({
    averageScore: null,
    nickname: profile.nickname,
    gender: profile.gender,
    birthDate: profile.birthDate,
    photoKeys: [profile.photos[0].key],
  });
});

test('closes without a question after a save', async () => {
  const view = await renderEditor();
  fakeApi.on('PUT /me/profile', view.currentUser.profile);
  await enterText('Nickname', 'Misa');

  await pressButton(view.user, 'Save');

  expect(await screen.findByText('Profile saved')).toBeOnTheScreen();
  expect(getCurrentRoute().name).toBe(ROUTES.TABS);
});

test('discards the candidates that were ranked for the previous profile', async () => {
  const view = await renderEditor();
  queryClient.setQueryData(queryKeys.candidates, {
    pages: [buildPage([buildPublicProfile()])],
    pageParams: [null],
  });
  fakeApi.on('PUT /me/profile', view.currentUser.profile);
  await view.user.press(screen.getByRole('radio', { name: /^Advanced/ }));

  await pressButton(view.user, 'Save');
  await screen.findByText('Profile saved');

  expect(queryClient.getQueryData(queryKeys.candidates)).toBeUndefined();
});

test('keeps the typed text when the save fails', async () => {
  fakeApi.on('PUT /me/profile', () => Promise.reject(buildTimeoutError()));
  const view = await renderEditor();
  await enterText('Bio', 'Twilight rounds only.');

  await pressButton(view.user, 'Save');

  expect(await screen.findByText(/That took too long/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Bio')).toHaveDisplayValue('Twilight rounds only.');
});

test('does not save while a photo has failed to upload', async () => {
  fakeApi.failOn('POST /media', 503, 'storage_unavailable');
  const view = await renderEditor();
  await pickLibraryImages(view);

  await pressButton(view.user, 'Save');

  expect(await screen.findByText(/Retry or remove each photo/)).toBeOnTheScreen();
  expect(fakeApi.getRequests('PUT /me/profile')).toEqual([]);
});

test.each([
  ['pending', /locked while we check them/],
  ['approved', /locked because we’ve verified them/],
])('locks gender and birth date while verification is %s', async (verification, explanation) => {
  await renderEditor({ verification });

  expect(screen.getByRole('button', { name: 'Gender, Woman' })).toBeDisabled();
  expect(screen.getByRole('button', { name: /^Birth date/ })).toBeDisabled();
  expect(screen.getByText(explanation)).toBeOnTheScreen();
});

test.each(['none', 'rejected'])(
  'lets gender and birth date change while verification is %s',
  async (verification) => {
    await renderEditor({ verification });

    expect(screen.getByRole('radio', { name: 'Man' })).toBeEnabled();
    expect(screen.getByRole('button', { name: /^Birth date/ })).toBeEnabled();
  },
);

test('closes without a question when nothing changed', async () => {
  const view = await renderEditor();

  await pressButton(view.user, 'Back');

  expect(getCurrentRoute().name).toBe(ROUTES.TABS);
});

test.each([
  ['typed text', () => enterText('Nickname', 'Misa')],
  ['a photo change', (view) => pressButton(view.user, 'Remove photo 1')],
])('asks before discarding %s', async (_description, makeChange) => {
  const view = await renderEditor();
  await makeChange(view);

  await pressButton(view.user, 'Back');

  expect(await screen.findByRole('button', { name: 'Keep editing' })).toBeOnTheScreen();
  expect(getCurrentRoute().name).toBe(ROUTES.PROFILE_EDITOR);
});
