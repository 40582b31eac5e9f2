import { expect, goOffline, pressButton, swipeElement, test } from './support';
import { getTopCard } from './support/candidates';

const EMPTY_TEXT = 'No one matches yet — widen your filters.';

async function listLikedNicknames(member) {
  const { items } = await member.api.get('/likes?direction=sent');
  return items.map(({ nickname }) => nickname);
}

test('a swipe to the right likes the member', async ({ createMember, openApp }) => {
  const candidate = await createMember();
  const viewer = await createMember({ gender: 'man' });
  const page = await openApp(viewer);

  await swipeElement(getTopCard(page, candidate), { x: 170, y: 20 });

  await expect(page.getByText(EMPTY_TEXT)).toBeVisible();
  await expect.poll(() => listLikedNicknames(viewer)).toEqual([candidate.nickname]);
});

test('a swipe to the left is a skip, which can be undone', async ({ createMember, openApp }) => {
  const candidate = await createMember();
  const page = await openApp(await createMember({ gender: 'man' }));
  await swipeElement(getTopCard(page, candidate), { x: -170 });
  await expect(page.getByText(EMPTY_TEXT)).toBeVisible();

  await page.getByRole('button', { name: 'Undo last skip' }).click();

  await expect(getTopCard(page, candidate)).toBeVisible();
});

test('a short drag returns the card and does not open the profile', async ({
  createMember,
  openApp,
}) => {
  const candidate = await createMember();
  const page = await openApp(await createMember({ gender: 'man' }));
  const card = getTopCard(page, candidate);
  await card.hover();
  const { x, y, width, height } = await card.boundingBox();

  await page.mouse.down();
  await page.mouse.move(x + width / 2, y + height / 2 + 80, { steps: 8 });
  await page.mouse.up();

  await expect.poll(() => card.boundingBox()).toEqual({ x, y, width, height });
});

test('a card that is swiped offline returns to the deck', async ({ createMember, openApp }) => {
  const candidate = await createMember();
  await createMember({ nickname: 'Emi', prefecture: '27' });
  const page = await openApp(await createMember({ gender: 'man' }));
  const card = getTopCard(page, candidate);
  await expect(card).toBeVisible();
  await goOffline(page);

  await swipeElement(card, { x: 170 });

  await expect(page.getByText('Can’t connect')).toBeVisible();
  await expect(card).toBeInViewport({ ratio: 1 });
});

test('liked and skipped members do not reappear after a report and a restart', async ({
  createMember,
  openApp,
}) => {
  const liked = await createMember({ nickname: 'Aoi' });
  const skipped = await createMember({ nickname: 'Emi', skillLevel: 'advanced' });
  const reported = await createMember({ nickname: 'Mei', prefecture: '27' });
  const page = await openApp(await createMember({ gender: 'man' }));
  await expect(getTopCard(page, liked)).toBeVisible();
  await pressButton(page, 'Like');
  await expect(getTopCard(page, skipped)).toBeVisible();
  await pressButton(page, 'Skip');
  await page.getByRole('button', { name: 'Report Mei' }).click();
  await page.getByRole('button', { name: 'Fake' }).click();
  await expect(page.getByText('Report sent')).toBeVisible();

  await page.reload();

  await expect(getTopCard(page, reported)).toBeVisible();
  await pressButton(page, 'Skip');
  await expect(page.getByText(EMPTY_TEXT)).toBeVisible();
});

test('filters still apply after a restart', async ({ createMember, openApp }) => {
  await createMember({ gender: 'woman' });
  const page = await openApp(await createMember({ gender: 'man' }));
  await page.getByRole('button', { name: 'Filters' }).click();
  await page.getByRole('radio', { name: 'Men', exact: true }).click();
  await page.getByRole('button', { name: 'Apply' }).click();
  await expect(page.getByText(EMPTY_TEXT)).toBeVisible();

  await page.reload();

  await expect(page.getByRole('button', { name: 'Filters, 1 active' })).toBeVisible();
  await expect(page.getByText(EMPTY_TEXT)).toBeVisible();
});
