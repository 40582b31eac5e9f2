import { pressButton } from './controls';
import { matchMembers } from './members';
import { openTab } from './navigation';

export async function openConversation(page, t, nickname) {
  await openTab(page, t, 'matches');
  await page.getByRole('button', { name: new RegExp(`^${nickname}`) }).click();
  await page.getByRole('button', { name: t('chat:header.menu') }).waitFor();
}

/** Types `body` into the open conversation and presses Send. */
export async function submitMessage(page, t, body) {
  await page.getByRole('textbox', { name: t('chat:composer.label') }).fill(body);
  await pressButton(page, t('chat:composer.send'));
}

/** Matches the woman Aoi with the man Ren. `manFields` are options of `createMember`. */
export async function createMatchedPair(createMember, manFields) {
  const woman = await createMember();
  const man = await createMember({ gender: 'man', ...manFields });
  return { woman, man, match: await matchMembers(woman, man) };
}
