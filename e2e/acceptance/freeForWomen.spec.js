import { expect, openSettings, openTab, pressButton, test } from '../support';
import { findCalendarDay } from '../support/calendar';
import { getTopCard, openFilters } from '../support/candidates';
import { submitMessage } from '../support/chat';
import { submitPost } from '../support/feed';
import { proposeRound, ROUND_DAY } from '../support/rounds';

test('a woman has no Plans entry in Settings and uses every feature without a plan', async ({
  createMember,
  openApp,
  t,
}) => {
  const woman = await createMember();
  const man = await createMember({ gender: 'man', skillLevel: 'advanced', hasPremium: true });
  // Without the filter, this member of her own level ranks first.
  await createMember({ nickname: 'Emi', verification: 'none' });
  await man.api.put(`/likes/${woman.userId}`);
  const page = await openApp(woman);

  await test.step('marks a day', async () => {
    await pressButton(page, 'Calendar');
    await (await findCalendarDay(page, t, ROUND_DAY)).click();
    await expect
      .poll(() => woman.api.get('/me/availability'))
      .toMatchObject({ items: [{ day: ROUND_DAY }] });
    await pressButton(page, 'Back');
  });

  await test.step('searches with a filter', async () => {
    await openFilters(page, t);
    await page.getByRole('checkbox', { name: 'Advanced' }).click();
    await pressButton(page, 'Apply');
    await expect(getTopCard(page, man)).toBeVisible();
  });

  await test.step('likes and matches', async () => {
    await pressButton(page, 'Like');
    await expect(page.getByRole('dialog', { name: "It's a match" })).toBeVisible();
  });

  await test.step('sends a message', async () => {
    await pressButton(page, 'Open chat');
    await submitMessage(page, t, 'Tee time Saturday?');
    await expect(page.getByText(/\bSent\b/)).toBeVisible();
  });

  await test.step('accepts a round', async () => {
    const [match] = (await man.api.get('/matches')).items;
    await proposeRound(man, match.id);
    await pressButton(page, 'Accept');
    await expect(page.getByText('Round confirmed', { exact: true })).toBeVisible();
    await pressButton(page, 'Back');
  });

  await test.step('posts', async () => {
    await openTab(page, t, 'feed');
    await submitPost(page, t, 'Front nine in 46');
    await expect(page.getByRole('article')).toContainText('Front nine in 46');
  });

  await test.step('finds no Plans entry', async () => {
    await openSettings(page, t);
    await expect(page.getByRole('button', { name: 'Blocked list' })).toBeVisible();
    await expect(page.getByText(/Plans|Premium/)).toHaveCount(0);
  });
});
