import { expect, openSettings, pressRow, test as baseTest } from './support';

const test = baseTest.extend({
  desktop: async ({ createContext }, provide) => {
    const context = await createContext({ viewport: { width: 1440, height: 900 } });
    const page = await context.newPage();
    await page.goto('/');
    await provide(page);
  },
  phone: async ({ desktop }, provide) => {
    const phone = desktop.getByTitle('Teeyori app').contentFrame();
    await phone.getByRole('button', { name: 'Create an account' }).waitFor();
    await provide(phone);
  },
});

test.use({ hasSampleData: true });

test('a test login signs the app in', async ({ desktop, phone }) => {
  await desktop.getByRole('button', { name: '@example.com' }).first().click();

  await expect(phone.getByRole('tab', { name: 'Discover', includeHidden: true })).toBeVisible();
});

test('the control panel shows the last mailed code', async ({ accounts, desktop }) => {
  await desktop.request.post('/auth/code', { data: { email: 'aoi@example.com' } });

  const code = await accounts.readMailedCode('aoi@example.com');
  await expect(desktop.getByText(code)).toBeVisible();
});

test('the Offline switch disconnects the app', async ({ desktop, phone }) => {
  await desktop.getByRole('button', { name: 'kenta@example.com' }).click();
  await phone.getByRole('tab', { name: 'Discover' }).waitFor();

  await desktop.getByRole('switch', { name: 'Offline' }).check();

  await expect(phone.getByText('Offline', { exact: true })).toBeVisible();
});

test('a billing event of the control panel changes the subscription', async ({
  desktop,
  phone,
}) => {
  await desktop.getByRole('button', { name: 'kenta@example.com' }).click();
  await phone.getByRole('tab', { name: 'Profile' }).click();

  await desktop.getByRole('button', { name: 'Failed renewal' }).click();

  await expect(phone.getByRole('button', { name: 'Premium, Payment failed' })).toBeVisible();
});

test('a test push reaches the locked phone', async ({ desktop, phone, t }) => {
  await desktop.getByRole('button', { name: 'kenta@example.com' }).click();
  await openSettings(phone, t);
  await pressRow(phone, 'Notifications');
  await Promise.all([
    desktop.waitForResponse('**/me/push-token'),
    phone.getByRole('button', { name: 'Turn on notifications' }).click(),
  ]);
  await desktop.getByRole('switch', { name: 'Screen locked' }).check();

  await desktop.getByRole('button', { name: 'Send a test push' }).click();

  await expect(phone.getByRole('region', { name: 'System notification' })).toBeVisible();
});
