// Operates Discover and its filters.
import { expect } from '@playwright/test';

import { pressButton } from './controls';

/** The covered card is hidden from accessibility, so this matches only the top card. */
export function getTopCard(page, { nickname }) {
  return page.getByRole('button', { name: new RegExp(`^${nickname},? \\d+`) });
}

/** Resolves when the sheet has slid into view. */
export async function openFilters(page, t) {
  await pressButton(page, t('candidates:filters.title'));
  await expect(page.getByText(t('candidates:filters.apply'))).toBeInViewport({ ratio: 1 });
}

/** Drags the thumb named `name` to `value`. `limits` are the values at the ends of its track. */
export async function dragThumb(page, name, value, limits) {
  const thumb = page.getByRole('slider', { name });
  await thumb.hover();
  const track = await thumb.locator('..').boundingBox();
  const ratio = (value - limits.min) / (limits.max - limits.min);
  await page.mouse.down();
  await page.mouse.move(track.x + ratio * track.width, track.y, { steps: 5 });
  await page.mouse.up();
}

/** Selects prefectures by their JIS `codes` in the open Filters sheet. */
export async function selectPrefectures(page, t, codes) {
  const doneLabel = page.getByText(t('common:actions.done'), { exact: true });
  await page.getByRole('button', { name: t('candidates:filters.region') }).click();
  for (const code of codes) {
    await page.getByRole('checkbox', { name: t(`golf:prefectures.${code}`), exact: true }).click();
  }
  await doneLabel.click();
  await doneLabel.waitFor({ state: 'detached' });
}
