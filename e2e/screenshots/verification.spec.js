import {
  approveVerification,
  captureScreen,
  expect,
  failRoute,
  getImagePath,
  holdRoute,
  openFromProfileTab,
  test,
} from '../support';
import { addLibraryPhotos } from '../support/photos';

test('verification', { tag: '@main' }, async ({ accounts, moderator, openApp, t }) => {
  const member = await accounts.signInTestLogin('Takumi');
  const page = await openApp(member);
  await openFromProfileTab(page, t, t('profile:verificationPrompt.none.action'));
  await page.getByText(t('verification:introduction')).waitFor();
  await captureScreen(page, 'none');

  await addLibraryPhotos(page, t, t('verification:document.add'), getImagePath('document-man'));
  await addLibraryPhotos(page, t, t('verification:selfie.add'), getImagePath('selfie-man'));
  const submitButton = page.getByRole('button', { name: t('verification:submit') });
  await expect(submitButton).toBeEnabled();
  await page.getByText(t('verification:identityHint')).scrollIntoViewIfNeeded();
  await captureScreen(page, 'filled');

  await submitButton.click();
  await page.getByRole('heading', { name: t('verification:pending.title') }).waitFor();
  await captureScreen(page, 'pending');

  await approveVerification(moderator, member);
  await page.getByRole('heading', { name: t('verification:approved.title') }).waitFor();
  await captureScreen(page, 'approved');
});

test('rejected verification', async ({ accounts, openApp, t }) => {
  const page = await openApp(await accounts.signInTestLogin('Asuka'));
  const restoreStatus = await failRoute(page, 'GET /me/verification');
  const releaseStatus = await holdRoute(page, 'GET /me/verification');
  await openFromProfileTab(page, t, t('profile:verificationPrompt.rejected.action'));
  await page.getByRole('heading', { name: t('verification:title'), exact: true }).waitFor();
  await captureScreen(page, 'loading');

  releaseStatus();
  await page.getByText(t('common:errorState.title')).waitFor();
  await captureScreen(page, 'error');

  restoreStatus();
  await page.getByRole('button', { name: t('common:actions.retry') }).click();
  await page.getByText(t('verification:rejected.title')).waitFor();
  await captureScreen(page, 'rejected');
});
