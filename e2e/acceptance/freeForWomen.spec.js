import { expect, test } from '../support';
import { createMatchedPair, openConversation, submitMessage } from '../support/chat';
import { openSettings } from '../support/safety';

test('a woman has no Plans entry in Settings and sends messages without a plan', async ({
  createMember,
  openApp,
  t,
}) => {
  const { woman } = await createMatchedPair(createMember);
  const page = await openApp(woman);

  await openSettings(page, t);

  await expect(page.getByRole('button', { name: 'Blocked list' })).toBeVisible();
  await expect(page.getByText(/Plans|Premium/)).toHaveCount(0);
  await page.getByRole('button', { name: 'Back' }).click();
  await openConversation(page, t, 'Ren');
  await submitMessage(page, t, 'Tee time Saturday?');
  await expect(page.getByText(/\bSent\b/)).toBeVisible();
});
