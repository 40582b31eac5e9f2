import { AVERAGE_SCORE_RANGE } from '../../src/utils/golf';
import { expect, pressButton, test } from '../support';
import { dragThumb, getTopCard, openFilters, selectPrefectures } from '../support/candidates';

test('only profiles that meet the prefecture, level and score filters are shown', async ({
  createMember,
  openApp,
  t,
}) => {
  const fields = {
    verification: 'none',
    prefecture: '12',
    skillLevel: 'intermediate',
    averageScore: 100,
  };
  const matchingMember = await createMember({ ...fields, nickname: 'Aoi' });
  await createMember({ ...fields, nickname: 'Emi', prefecture: '13' });
  await createMember({ ...fields, nickname: 'Mei', skillLevel: 'advanced' });
  await createMember({ ...fields, nickname: 'Nao', averageScore: 89 });
  await createMember({ ...fields, nickname: 'Yui', averageScore: 101 });
  const page = await openApp(await createMember({ gender: 'man' }));
  await openFilters(page, t);
  await selectPrefectures(page, t, ['12']);
  await page.getByRole('checkbox', { name: 'Intermediate' }).click();
  await dragThumb(page, 'Average score, minimum', 90, AVERAGE_SCORE_RANGE);
  await dragThumb(page, 'Average score, maximum', 100, AVERAGE_SCORE_RANGE);
  await expect(page.getByText('90–100')).toBeVisible();

  await page.getByRole('button', { name: 'Apply' }).click();

  await expect(getTopCard(page, matchingMember)).toBeVisible();
  await pressButton(page, 'Skip');
  await expect(page.getByText('No one matches yet — widen your filters.')).toBeVisible();
});
