import { expect, test } from './support';
import { getTopCard } from './support/candidates';

test('a new like appears on the tab badge at once', async ({ createMember, openApp }) => {
  const sender = await createMember({ gender: 'man' });
  const recipient = await createMember();
  const page = await openApp(recipient);
  await expect(getTopCard(page, sender)).toBeVisible();

  await sender.api.put(`/likes/${recipient.userId}`);

  await expect(page.getByRole('tab', { name: 'Likes, 1 new' })).toBeVisible();
});

test('a like-back makes a match and leaves Received', async ({ createMember, openApp }) => {
  const sender = await createMember({ gender: 'man', nickname: 'Ren' });
  const recipient = await createMember();
  await sender.api.put(`/likes/${recipient.userId}`);
  const page = await openApp(recipient);
  await page.getByRole('tab', { name: 'Likes, 1 new' }).click();

  await page.getByRole('button', { name: 'Like Ren back' }).click();
  await page.getByRole('button', { name: 'Keep browsing' }).click();

  await expect(page.getByText('No new likes')).toBeVisible();
  await expect(page.getByRole('tab', { name: 'Likes', exact: true })).toBeVisible();
});
