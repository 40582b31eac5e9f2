import { AGE_RANGE } from '../../src/features/candidates/filters';
import { AVERAGE_SCORE_RANGE, PURPOSES } from '../../src/utils/golf';
import {
  captureScreen,
  expect,
  failRoute,
  getButton,
  goOffline,
  holdRoute,
  pressButton,
  test,
} from '../support';
import { dragThumb, getTopCard, openFilters, selectPrefectures } from '../support/candidates';

test('deck and filters', { tag: '@main' }, async ({ accounts, openApp, t }) => {
  const page = await openApp(await accounts.signInTestLogin('Kenta'));
  const getThumbName = (bound, filter) =>
    t(`candidates:filters.range.${bound}`, { title: t(`candidates:filters.${filter}`) });

  await openFilters(page, t);
  await page.getByRole('radio', { name: t('candidates:filters.women') }).click();
  await selectPrefectures(page, t, ['13', '12', '14']);
  await dragThumb(page, getThumbName('minimum', 'averageScore'), 85, AVERAGE_SCORE_RANGE);
  await dragThumb(page, getThumbName('maximum', 'averageScore'), 115, AVERAGE_SCORE_RANGE);
  await page.getByRole('checkbox', { name: t('golf:skillLevels.intermediate') }).click();
  await dragThumb(page, getThumbName('minimum', 'age'), 26, AGE_RANGE);
  await dragThumb(page, getThumbName('maximum', 'age'), 42, AGE_RANGE);
  await page.getByRole('switch', { name: t('candidates:filters.freeOnMyDates') }).click();
  await captureScreen(page, 'filters');

  await page.getByText(t('candidates:filters.verifiedOnlyDescription')).scrollIntoViewIfNeeded();
  await captureScreen(page, 'filters-end');

  await page.getByRole('button', { name: t('candidates:filters.region') }).click();
  await expect(getButton(page, t('common:actions.done'))).toBeInViewport();
  await captureScreen(page, 'prefectures');

  await page.getByLabel(t('common:prefecturePicker.search')).fill('Augusta');
  await captureScreen(page, 'prefectures-empty');
  await pressButton(page, t('common:actions.done'));

  await pressButton(page, t('candidates:filters.apply'));
  await getButton(page, t('common:actions.like')).click({ trial: true });
  await captureScreen(page, 'deck');

  await goOffline(page);
  await pressButton(page, t('common:actions.like'));
  await expect(page.getByText(t('common:errors.network_error'))).toBeVisible();
  await captureScreen(page, 'offline');
});

test('swipe', async ({ accounts, openApp, t }) => {
  const page = await openApp(await accounts.signInTestLogin('Misaki'), {
    reducedMotion: 'no-preference',
  });
  await expect(getButton(page, t('common:actions.like'))).toBeVisible();

  await page.mouse.move(195, 400);
  await page.mouse.down();
  await page.mouse.move(320, 410, { steps: 12 });
  await captureScreen(page, 'swipe-like');

  await page.mouse.move(85, 410, { steps: 12 });
  await captureScreen(page, 'swipe-skip');
});

test('like limit', { tag: '@main' }, async ({ accounts, openApp, t }) => {
  const page = await openApp(await accounts.signInTestLogin('Misaki'), {
    beforeLaunch: (blankPage) =>
      blankPage.route('**/likes/summary', (route) =>
        route.fulfill({ json: { receivedCount: 4, remainingLikeCount: 0 } }),
      ),
  });
  await expect(page.getByText(t('likes:limitNotice'))).toBeVisible();
  await expect(getButton(page, t('common:actions.like'))).toBeVisible();
  await captureScreen(page, 'like-limit');
});

test('loading and error', async ({ accounts, openApp, t }) => {
  const account = await accounts.signInTestLogin('Misaki');
  const loadingPage = await openApp(account, {
    beforeLaunch: (page) => holdRoute(page, 'GET /candidates'),
  });
  await expect(loadingPage.getByRole('radio').nth(1)).toBeVisible();
  await captureScreen(loadingPage, 'loading');

  const errorPage = await openApp(account, {
    beforeLaunch: (page) => failRoute(page, 'GET /candidates'),
  });
  await expect(errorPage.getByText(t('common:errorState.title'))).toBeVisible();
  await captureScreen(errorPage, 'error');
});

test('longest text, no days and empty', { tag: '@main' }, async ({ createMember, openApp, t }) => {
  const candidate = await createMember({
    verification: 'none',
    nickname: 'ゴルフが大好きな週末ゴルファーのあおい様',
    prefecture: '46',
    yearsPlaying: 0,
    purposes: PURPOSES.slice(1),
    bio: '週末は早朝からラウンドしています。'.repeat(29),
  });
  const page = await openApp(await createMember({ gender: 'man', prefecture: '46' }));
  await expect(getTopCard(page, candidate)).toBeVisible();
  await captureScreen(page, 'longest-text');

  await getTopCard(page, candidate).click();
  await expect(page.getByText(t('profileDetail:noSharedDays'))).toBeVisible();
  await captureScreen(page, 'longest-text-profile');

  await pressButton(page, t('common:actions.back'));
  await openFilters(page, t);
  await page.getByRole('switch', { name: t('candidates:filters.freeOnMyDates') }).click();
  await pressButton(page, t('candidates:filters.apply'));
  await getButton(page, t('candidates:empty.changeFilters')).click({ trial: true });
  await captureScreen(page, 'empty');
});
