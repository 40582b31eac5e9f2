import { expect, getButton, pressButton, test } from './support';

/** Scrolls to the next sheet as it mounts. Returns a handle to `{isInViewport}` after that scroll. */
function scrollToNextSheet(page) {
  return page.evaluateHandle(() => {
    const result = {};
    new MutationObserver((_records, observer) => {
      const sheet = document.querySelector('[role="dialog"]');
      if (sheet) {
        observer.disconnect();
        sheet.scrollIntoView();
        result.isInViewport = sheet.getBoundingClientRect().top < window.innerHeight;
      }
    }).observe(document.body, { childList: true, subtree: true });
    return result;
  });
}

test('a sheet cannot be scrolled into view before it slides in', async ({ accounts, openApp }) => {
  const page = await openApp(await accounts.signUp());
  await getButton(page, 'Sign out').waitFor();
  const result = await scrollToNextSheet(page);

  await pressButton(page, 'Sign out');
  await page.getByRole('dialog').waitFor();

  expect(await result.jsonValue()).toEqual({ isInViewport: false });
});
