import { expect, test } from '../support';
import { createMatchedPair, openConversation, submitMessage } from '../support/chat';

test("a woman's message is delivered, and a man without a subscription reads it", async ({
  createMember,
  openApp,
  t,
}) => {
  const { woman, man } = await createMatchedPair(createMember);
  const womanPage = await openApp(woman);
  const manPage = await openApp(man);
  await openConversation(womanPage, t, 'Ren');
  await openConversation(manPage, t, 'Aoi');

  await submitMessage(womanPage, t, 'Tee time Saturday?');

  await expect(manPage.getByRole('article')).toHaveText('Tee time Saturday?');
  await expect(womanPage.getByText(/· Read$/)).toBeVisible();
});
