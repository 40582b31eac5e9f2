import { SCREEN_SIZES } from '../../dev/preview/screenSizes';
import { DEVICE_SETTINGS_KEY, TOKENS_KEY } from '../../dev/preview/storageKeys';

const LOCALES = { en: 'en-US', ja: 'ja-JP' };
const CONSOLE_TOKENS_KEY = 'tokens';

// Chromium itself logs each failed request, including those that the product expects and handles.
const NETWORK_LOG_PATTERN = /^(Failed to load resource|WebSocket connection to)/;

/** Appends the uncaught exceptions, console errors and 500 responses of `context` to `errors`. */
export function collectErrors(context, errors) {
  context.on('weberror', (webError) => errors.push(webError.error().stack));
  context.on('console', (message) => {
    if (message.type() === 'error' && !NETWORK_LOG_PATTERN.test(message.text())) {
      errors.push(message.text());
    }
  });
  context.on('response', (response) => {
    if (response.status() === 500) {
      errors.push(`${response.request().method()} ${response.url()} answered 500`);
    }
  });
}

/**
 * `beforeLaunch` receives the blank page, so that it can intercept the app's first requests. With
 * the default `deviceSettings`, notifications are already allowed, so no prompt follows a like.
 */
export async function openAppPage(
  createContext,
  {
    url,
    tokens,
    language,
    screenSize,
    beforeLaunch,
    deviceSettings = { isNotificationPermissionRequested: true },
    ...contextOptions
  },
) {
  const { insets, ...viewport } = SCREEN_SIZES[screenSize];
  const localStorage = [
    { name: DEVICE_SETTINGS_KEY, value: JSON.stringify({ state: deviceSettings }) },
    ...(tokens ? [{ name: TOKENS_KEY, value: JSON.stringify(tokens) }] : []),
  ];
  const context = await createContext({
    viewport,
    isMobile: true,
    hasTouch: true,
    locale: LOCALES[language],
    storageState: { cookies: [], origins: [{ origin: new URL(url).origin, localStorage }] },
    ...contextOptions,
  });
  const page = await context.newPage();
  const session = await context.newCDPSession(page);
  await session.send('Emulation.setSafeAreaInsetsOverride', { insets });
  await beforeLaunch?.(page);
  await page.goto(url);
  return page;
}

export async function openConsolePage(createContext, { url, tokens, language, ...contextOptions }) {
  const context = await createContext({
    viewport: { width: 1440, height: 900 },
    deviceScaleFactor: 1,
    locale: LOCALES[language],
    ...contextOptions,
  });
  const page = await context.newPage();
  await page.goto(url);
  if (tokens) {
    await page.evaluate(
      (entry) => sessionStorage.setItem(...entry),
      [CONSOLE_TOKENS_KEY, JSON.stringify(tokens)],
    );
    await page.reload();
  }
  return page;
}
