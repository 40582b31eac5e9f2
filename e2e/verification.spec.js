import { expect, getImagePath, openFromProfileTab, test } from './support';
import { addLibraryPhotos } from './support/photos';

async function rejectVerification(moderator, reason) {
  const { items } = await moderator.api.get('/moderation/verifications');
  await moderator.api.post(`/moderation/verifications/${items[0].id}/reject`, { reason });
}

test("a rejection appears live, with its reason in the member's language", async ({
  createMember,
  moderator,
  openApp,
}) => {
  const page = await openApp(await createMember({ verification: 'pending' }), { language: 'ja' });
  await page.getByRole('tab', { name: 'マイページ' }).click();
  await page.getByRole('button', { name: '本人確認, 審査中' }).click();
  await expect(page.getByRole('heading', { name: 'ただいま審査中です' })).toBeVisible();

  await rejectVerification(moderator, 'document_expired');

  await expect(page.getByText('書類の有効期限が切れています')).toBeVisible();
});

test('a rejected member submits again', async ({ createMember, moderator, openApp, t }) => {
  const member = await createMember({ verification: 'pending' });
  await rejectVerification(moderator, 'unreadable');
  const page = await openApp(member);
  await openFromProfileTab(page, t, 'See why and try again');

  await addLibraryPhotos(page, t, 'Add your ID', getImagePath('document-woman'));
  await addLibraryPhotos(page, t, 'Add a selfie', getImagePath('selfie-woman'));
  await page.getByRole('button', { name: 'Submit again' }).click();

  await expect(page.getByRole('heading', { name: 'We’re checking your ID' })).toBeVisible();
  expect((await moderator.api.get('/moderation/verifications')).items).toMatchObject([
    { userId: member.userId },
  ]);
});
