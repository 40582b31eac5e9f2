import { expect, test } from '../support';
import { createMatchedPair, openConversation } from '../support/chat';

test('a man without a subscription has a locked send box and a banner that leads to Plans', async ({
  createMember,
  openApp,
  t,
}) => {
  const { man } = await createMatchedPair(createMember);
  const page = await openApp(man);

  await openConversation(page, t, 'Aoi');

  await expect(page.getByText('Premium needed to send')).toBeVisible();
  await expect(page.getByRole('textbox')).toBeHidden();
  await page.getByRole('button', { name: 'See plans' }).click();
  await expect(page.getByRole('radio', { name: /¥3,800/ })).toBeVisible();
});
