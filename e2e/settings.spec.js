import fs from 'node:fs/promises';

import {
  dropNextResponse,
  expect,
  goOffline,
  openSettings,
  pressRow,
  pressSheetButton,
  sendMessage,
  test,
} from './support';
import { createMatchedPair, openConversation, submitMessage } from './support/chat';

async function deleteAccount(page, t) {
  await openSettings(page, t);
  await pressRow(page, 'Delete account');
  await page.getByRole('checkbox', { name: 'I understand this can’t be undone.' }).click();
  await pressSheetButton(page, 'Delete my account');
}

test('a paused member is not a candidate of other members', async ({
  createMember,
  openApp,
  t,
}) => {
  const viewer = await createMember({ gender: 'man' });
  const page = await openApp(await createMember());
  await openSettings(page, t);

  await pressRow(page, 'Visibility');
  await page.getByRole('radio', { name: /^Paused/ }).click();

  await expect(page.getByRole('button', { name: 'Visibility, Paused' })).toBeVisible();
  expect(await viewer.api.get('/candidates')).toMatchObject({ items: [] });
});

test('the downloaded file contains the data of the member', async ({
  createMember,
  openApp,
  t,
}) => {
  const { woman, match } = await createMatchedPair(createMember);
  await sendMessage(woman, match.id, '土曜日はいかがですか？');
  const page = await openApp(woman);
  await openSettings(page, t);

  const [download] = await Promise.all([
    page.waitForEvent('download'),
    pressRow(page, 'Download my data'),
  ]);

  expect(JSON.parse(await fs.readFile(await download.path(), 'utf8'))).toMatchObject({
    account: { email: woman.email },
    sentMessages: [{ body: '土曜日はいかがですか？' }],
  });
});

test('sign-out asks before discarding a message that was queued offline', async ({
  createMember,
  openApp,
  t,
}) => {
  const { woman } = await createMatchedPair(createMember);
  const page = await openApp(woman);
  await openConversation(page, t, 'Ren');
  await goOffline(page);
  await submitMessage(page, t, 'Running ten minutes late');
  await page.getByRole('button', { name: 'Back' }).click();
  await openSettings(page, t);

  await page.getByRole('button', { name: 'Sign out' }).click();

  await expect(page.getByText('1 unsent message will be discarded')).toBeVisible();
});

test('deleting the account returns to Welcome and revokes its tokens', async ({
  createMember,
  openApp,
  t,
}) => {
  const member = await createMember();
  const page = await openApp(member);

  await deleteAccount(page, t);

  await expect(page.getByText('Your account has been deleted')).toBeVisible();
  await expect(page.getByRole('button', { name: t('auth:signUp.action') })).toBeVisible();
  await expect(member.api.get('/me')).rejects.toThrow('401');
});

test('a deletion is confirmed although its response is lost', async ({
  createMember,
  openApp,
  t,
}) => {
  const page = await openApp(await createMember());
  await dropNextResponse(page, 'DELETE /me');

  await deleteAccount(page, t);

  await expect(page.getByText('Your account has been deleted')).toBeVisible();
});

test('the open conversation of the partner changes to "Deleted user" after a deletion', async ({
  createMember,
  openApp,
  t,
}) => {
  const { woman, man, match } = await createMatchedPair(createMember);
  await sendMessage(woman, match.id, 'Tee time Saturday?');
  const partnerPage = await openApp(man);
  await openConversation(partnerPage, t, 'Aoi');

  await deleteAccount(await openApp(woman), t);

  await expect(partnerPage.getByRole('button', { name: 'Report Deleted user' })).toBeVisible();
  await expect(partnerPage.getByRole('article')).toContainText('Tee time Saturday?');
  await expect(partnerPage.getByText('Aoi')).toHaveCount(0);
});

test('the privacy policy opens without an account', async ({ openApp, t }) => {
  const page = await openApp(null);
  await page.getByRole('button', { name: t('auth:signUp.action') }).click();

  await page.getByRole('button', { name: 'Privacy Policy' }).click();

  await expect(page.getByRole('heading', { name: 'How long we keep it' })).toBeVisible();
});
