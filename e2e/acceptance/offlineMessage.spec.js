import { expect, goOffline, goOnline, test } from '../support';
import { createMatchedPair, openConversation, submitMessage } from '../support/chat';

test('an offline message is queued with Retry, and is sent on reconnect', async ({
  createMember,
  openApp,
  t,
}) => {
  const { woman, man, match } = await createMatchedPair(createMember);
  const page = await openApp(woman);
  await openConversation(page, t, 'Ren');
  await goOffline(page);

  await submitMessage(page, t, 'On the 9th, back soon');

  await expect(page.getByText('Waiting to send')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Retry' })).toBeVisible();

  await goOnline(page);

  await expect(page.getByText(/· Sent$/)).toBeVisible();
  const { items } = await man.api.get(`/matches/${match.id}/messages`);
  expect(items).toMatchObject([{ body: 'On the 9th, back soon' }]);
});
