import { getTopCard } from './candidates';
import { pressSheetButton } from './controls';

/** Opens the Report sheet of the top card, or of the open profile or conversation. */
export function openReportSheet(page, t, { nickname }) {
  return page.getByRole('button', { name: t('safety:report.title', { nickname }) }).click();
}

/** Blocks `member` from Profile Detail, starting at their card in Discover. */
export async function blockTopCandidate(page, t, member) {
  const { nickname } = member;
  await getTopCard(page, member).click();
  await page.getByRole('button', { name: t('profileDetail:blockMember', { nickname }) }).click();
  await pressSheetButton(page, t('safety:block.confirm'));
  await page.getByText(t('safety:block.done', { nickname })).waitFor();
}
