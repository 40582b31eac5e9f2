import {
  captureScreen,
  changeDeviceSettings,
  expect,
  failRoute,
  getImagePath,
  goOffline,
  holdRoute,
  openTab,
  pickPhotos,
  pressButton,
  test,
} from '../support';
import { addLibraryPhotos } from '../support/photos';
import {
  fillBasicsStep,
  fillGolfStep,
  fillPurposesStep,
  openPhotosStep,
} from '../support/profileForms';

const PHOTO_PATHS = ['woman-02', 'scene-fuji-fairway', 'scene-club-bag'].map(getImagePath);

async function openProfileTab(page, t) {
  await openTab(page, t, 'profile');
  await expect(page.getByRole('button', { name: t('profile:editor.title') })).toBeVisible();
  await expect(page.getByRole('progressbar')).toHaveCount(0);
}

test('profile setup', { tag: '@main' }, async ({ accounts, openApp, t }) => {
  const page = await openApp(await accounts.signUp());

  for (const [stepName, fillStep] of Object.entries({
    basics: fillBasicsStep,
    golf: fillGolfStep,
    purposes: fillPurposesStep,
  })) {
    await page.getByText(t(`profile:setup.steps.${stepName}.title`)).waitFor();
    await pressButton(page, t('common:actions.continue'));
    await page.getByRole('alert').first().waitFor();
    await captureScreen(page, `setup-${stepName}-errors`);
    await fillStep(page, t);
    await captureScreen(page, `setup-${stepName}`);
    await pressButton(page, t('common:actions.continue'));
  }

  await page.getByText(t('profile:setup.steps.photos.title')).waitFor();
  await captureScreen(page, 'setup-photos-empty');
  await addLibraryPhotos(page, t, t('photos:grid.add'), ...PHOTO_PATHS);
  await page.getByText(t('photos:grid.main'), { exact: true }).waitFor();
  await expect(page.getByRole('progressbar')).toHaveCount(0);
  await captureScreen(page, 'setup-photos');
});

test('photo failures', async ({ accounts, openApp, t }) => {
  const page = await openApp(await accounts.signUp());
  await openPhotosStep(page, t);
  await changeDeviceSettings(page, { hasCameraPermission: false });

  await pressButton(page, t('photos:grid.add'));
  await pressButton(page, t('photos:sources.camera.action'));
  await page.getByText(t('photos:openSettings')).waitFor();
  await captureScreen(page, 'photo-permission');

  const restoreUploads = await failRoute(page, 'POST /media', { code: 'storage_unavailable' });
  const releaseUploads = await holdRoute(page, 'POST /media');
  await pickPhotos(
    page.getByRole('button', { name: t('photos:sources.library.action') }),
    PHOTO_PATHS[0],
  );
  await page.getByRole('progressbar').waitFor();
  await captureScreen(page, 'photo-uploading');

  releaseUploads();
  await page.getByText(t('photos:errors.storage_unavailable')).waitFor();
  restoreUploads();
  await addLibraryPhotos(page, t, t('photos:grid.add'), __filename);
  await page.getByText(t('photos:errors.unsupported_image')).waitFor();
  await captureScreen(page, 'photo-failed');

  await pressButton(page, t('auth:signOut'));
  await page.getByText(t('profile:setup.signOutMessage')).waitFor();
  await captureScreen(page, 'setup-sign-out');
});

test('profile tab and editor', { tag: '@main' }, async ({ accounts, openApp, t }) => {
  const page = await openApp(await accounts.signInTestLogin('Kenta'));
  await openProfileTab(page, t);
  await captureScreen(page, 'tab');

  await pressButton(page, t('profile:editor.title'));
  await page.getByText(t('profile:fields.photosHint')).waitFor();
  await captureScreen(page, 'editor');
  await page.getByRole('button', { name: t('profile:fields.prefecture') }).scrollIntoViewIfNeeded();
  await captureScreen(page, 'editor-locked');
});

test('profile tab before verification', { tag: '@main' }, async ({ accounts, openApp, t }) => {
  const page = await openApp(await accounts.signInTestLogin('Takumi'));

  await openProfileTab(page, t);
  await captureScreen(page, 'tab-unverified');
});

test(
  'profile tab with the longest text, offline',
  { tag: '@main' },
  async ({ createMember, openApp, t }) => {
    const member = await createMember({
      verification: 'pending',
      nickname: '週末はいつも千葉でゴルフをしているあおい',
      averageScore: null,
      yearsPlaying: 0,
    });
    await member.api.put('/me/visibility', { visibility: 'paused' });
    const page = await openApp(member);
    await openProfileTab(page, t);

    await goOffline(page);
    await page.getByText(t('common:offline'), { exact: true }).waitFor();
    await captureScreen(page, 'tab-longest-offline');
  },
);
