import {
  captureScreen,
  expect,
  failRoute,
  getButton,
  holdRoute,
  openTab,
  pressButton,
  test,
} from '../support';

async function openReceivedLike(page, t, nickname) {
  await openTab(page, t, 'likes');
  await expect(page.getByRole('button', { name: t('likes:skip', { nickname }) })).toBeVisible();
  await page.getByRole('button', { name: new RegExp(`^${nickname},? \\d+`) }).click();
}

test('relationships', { tag: '@main' }, async ({ accounts, openApp, t }) => {
  const nickname = 'Yui';
  const page = await openApp(await accounts.signInTestLogin('Kenta'));

  await openReceivedLike(page, t, nickname);
  await expect(page.getByText(t('profileDetail:about'))).toBeVisible();
  await captureScreen(page, 'likes-you');

  await getButton(page, t('profileDetail:blockMember', { nickname })).scrollIntoViewIfNeeded();
  await captureScreen(page, 'end');

  await pressButton(page, t('likes:likeBack', { nickname }));
  await pressButton(page, t('chat:matchSheet.keepBrowsing'));
  await getButton(page, t('likes:openChat')).click({ trial: true });
  await captureScreen(page, 'matched');

  await pressButton(page, t('common:actions.back'));
  await page.getByRole('tab', { name: t('likes:sent') }).click();
  await page.getByRole('button', { name: /^Sakura/ }).click();
  await expect(page.getByText(t('likes:liked'))).toBeVisible();
  await captureScreen(page, 'liked');
});

test('loading, error and own profile', async ({ accounts, openApp, t }) => {
  const page = await openApp(await accounts.signInTestLogin('Misaki'));
  const restoreRoute = await failRoute(page, 'GET /profiles/*');
  const releaseRoute = await holdRoute(page, 'GET /profiles/*');
  await openTab(page, t, 'profile');
  await page.getByRole('button', { name: t('profile:own.preview') }).click();
  await expect(page.getByRole('button', { name: t('common:actions.back') })).toBeVisible();
  await captureScreen(page, 'loading');

  releaseRoute();
  await expect(page.getByText(t('common:errorState.title'))).toBeVisible();
  await captureScreen(page, 'error');

  restoreRoute();
  await page.getByRole('button', { name: t('common:actions.retry') }).click();
  await expect(page.getByText(t('profileDetail:ownProfileNotice'))).toBeVisible();
  await captureScreen(page, 'own');
});

test('unavailable', async ({ accounts, openApp, t }) => {
  const page = await openApp(await accounts.signInTestLogin('Kenta'));
  await failRoute(page, 'GET /profiles/*', { status: 404, code: 'member_not_found' });
  await openReceivedLike(page, t, 'Yui');
  await expect(page.getByText(t('profileDetail:unavailable.title'))).toBeVisible();
  await captureScreen(page, 'unavailable');
});
