import {
  changeDeviceSettings,
  expect,
  getButton,
  goOffline,
  goOnline,
  openSettings,
  pressButton,
  pressRow,
  pressSheetButton,
  sendMessage,
  test as baseTest,
} from './support';
import { submitSignInForm } from './support/authForms';
import { createMatchedPair } from './support/chat';
import { getBanner, NEW_INSTALL_SETTINGS } from './support/notifications';

/** Resolves to the next push token that the app registers. */
async function waitForPushToken(page) {
  const response = await page.waitForResponse('**/me/push-token');
  return response.request().postDataJSON().token;
}

function pressSystemNotification(page) {
  return page
    .getByRole('region', { name: 'System notification' })
    .getByText('Aoi sent you a message.')
    .click();
}

const test = baseTest.extend({
  /** Ren's phone with its push token registered, and a function that sends him Aoi's message. */
  phone: async ({ createMember, openApp }, provide) => {
    const { woman, man, match } = await createMatchedPair(createMember);
    let registration;
    const page = await openApp(man, {
      beforeLaunch: (blankPage) => {
        registration = waitForPushToken(blankPage);
      },
    });
    await provide({
      page,
      pushToken: await registration,
      receiveMessage: () => sendMessage(woman, match.id, 'Tee time Saturday?'),
    });
  },
});

test('a banner opens the conversation of its message', async ({
  phone: { page, receiveMessage },
  t,
}) => {
  await receiveMessage();

  await getBanner(page, t, 'message', 'Aoi').click();

  await expect(page.getByRole('article')).toContainText('Tee time Saturday?');
});

test('a system notification opens the conversation of its message', async ({
  phone: { page, receiveMessage },
}) => {
  await changeDeviceSettings(page, { isScreenLocked: true });
  await receiveMessage();

  await pressSystemNotification(page);

  await expect(page.getByRole('article')).toContainText('Tee time Saturday?');
});

test('a system notification closes the sheet that was open', async ({
  phone: { page, receiveMessage },
}) => {
  await getButton(page, 'Filters').first().click();
  await changeDeviceSettings(page, { isScreenLocked: true });
  await receiveMessage();

  await pressSystemNotification(page);

  await expect(page.getByRole('dialog', { name: 'Filters' })).toBeHidden();
});

test('allowing notifications after the first like registers the device', async ({
  createMember,
  openApp,
  t,
}) => {
  await createMember();
  const man = await createMember({ gender: 'man' });
  const page = await openApp(man, { deviceSettings: NEW_INSTALL_SETTINGS });
  await pressButton(page, 'Like');

  await Promise.all([
    waitForPushToken(page),
    page.getByRole('button', { name: 'Turn on notifications' }).click(),
  ]);
  await man.api.post('/dev/push/test-messages');

  await expect(getBanner(page, t, 'like', 'Test Golfer')).toBeVisible();
});

test('permission that is granted in the system settings takes effect on return', async ({
  createMember,
  openApp,
  t,
}) => {
  const page = await openApp(await createMember(), {
    deviceSettings: { hasNotificationPermission: false },
  });
  await openSettings(page, t);
  await pressRow(page, 'Notifications');
  await page.getByRole('button', { name: 'Turn on notifications' }).click();
  await page.getByRole('button', { name: 'Open Settings' }).click();

  const systemSettings = page.getByRole('dialog', { name: 'System settings' });
  await systemSettings.getByRole('switch', { name: 'Notifications' }).check();
  await systemSettings.getByRole('button', { name: 'Done' }).click();

  await expect(page.getByText('Notifications are on')).toBeVisible();
});

test('a device receives nothing for a member who signed out offline once another signs in', async ({
  accounts,
  phone: { page, pushToken, receiveMessage },
  t,
}) => {
  const nextAccount = await accounts.signUp();
  await openSettings(page, t);
  await goOffline(page);
  await pressRow(page, 'Sign out');
  await pressSheetButton(page, 'Sign out');
  await page.getByRole('button', { name: 'Create an account' }).waitFor();
  // The restart discards the pending revocation, so the server never learns of the sign-out.
  await page.reload();
  await goOnline(page);
  await Promise.all([waitForPushToken(page), submitSignInForm(page, t, nextAccount)]);
  // An open app would remove the device's messages from the fake push service.
  await page.close();

  await receiveMessage();

  expect(await nextAccount.api.get(`/dev/push/${pushToken}`)).toEqual([]);
});
