import { pressButton } from './controls';

/** @param {'candidates' | 'likes' | 'feed' | 'matches' | 'profile'} tabKey */
export function openTab(page, t, tabKey) {
  return page.getByRole('tab', { name: t(`shell:tabs.${tabKey}`) }).click();
}

/** Opens the Profile tab and presses its button whose name starts with `buttonName`. */
export async function openFromProfileTab(page, t, buttonName) {
  await openTab(page, t, 'profile');
  await pressButton(page, new RegExp(`^${buttonName}`));
}

export async function openSettings(page, t) {
  await openFromProfileTab(page, t, t('profile:own.settings'));
  await page.getByRole('heading', { name: t('settings:title'), exact: true }).waitFor();
}
