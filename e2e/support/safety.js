import { getTopCard } from './candidates';
import { openFromProfileTab } from './profileForms';

export async function openSettings(page, t) {
  await openFromProfileTab(page, t, t('profile:own.settings'));
  await page.getByRole('heading', { name: t('settings:title'), exact: true }).waitFor();
}

/** The name of a row is its title, followed by its description and value. */
export function pressRow(page, title) {
  return page.getByRole('button', { name: new RegExp(`^${title}(,|$)`) }).click();
}

export function pressSheetButton(page, name) {
  return page.getByRole('dialog').getByRole('button', { name, exact: true }).click();
}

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
