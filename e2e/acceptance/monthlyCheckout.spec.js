import { expect, test } from '../support';
import { completeCheckout } from '../support/billing';
import { createMatchedPair, openConversation, submitMessage } from '../support/chat';

const ACTIVATION_TIMEOUT_MS = 10_000;

test('a monthly checkout activates the subscription and unlocks sending', async ({
  createMember,
  openApp,
  t,
}) => {
  const { woman, man, match } = await createMatchedPair(createMember);
  const page = await openApp(man);
  await openConversation(page, t, 'Aoi');
  await page.getByRole('button', { name: 'See plans' }).click();

  await completeCheckout(page, t, '¥3,800');

  await test.step(
    'send a message',
    async () => {
      await page.getByRole('button', { name: 'Continue' }).click();
      await submitMessage(page, t, 'Saturday works for me.');
      await expect(page.getByText(/· Sent$/)).toBeVisible();
    },
    { timeout: ACTIVATION_TIMEOUT_MS },
  );

  expect(await man.api.get('/me/subscription')).toMatchObject({ state: 'active', plan: 'month1' });
  expect(await woman.api.get(`/matches/${match.id}/messages`)).toMatchObject({
    items: [{ body: 'Saturday works for me.' }],
  });
});
