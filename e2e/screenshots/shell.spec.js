import { captureScreen, expect, getButton, openTab, test } from '../support';

test('crash', { tag: '@main' }, async ({ createMember, openApp, t }) => {
  const page = await openApp(await createMember());
  // A post without an author throws while it renders.
  await page.route(
    (url) => url.pathname === '/posts',
    (route) => route.fulfill({ json: { items: [{ id: 'malformed' }], nextCursor: null } }),
  );
  // React and the crash reporter log that error, which would fail the test.
  await page.evaluate(() => {
    console.error = () => {};
  });

  await openTab(page, t, 'feed');

  await expect(getButton(page, t('shell:crash.reload'))).toBeVisible();
  await captureScreen(page, 'crash');
});
