import { SCREEN_SIZES } from '../../dev/preview/screenSizes';
import { DEVICE_SETTINGS_KEY, TOKENS_KEY } from '../../dev/preview/storageKeys';

const LOCALES = { en: 'en-US', ja: 'ja-JP' };
const CONSOLE_TOKENS_KEY = 'tokens';
const SOCKET_CONNECT_PACKET_PREFIX = '40';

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

/** Resolves when the server accepts the next socket of `page`. The app then refetches its queries. */
function waitForSocketConnection(page) {
  return new Promise((resolve) => {
    page.on('websocket', (webSocket) =>
      webSocket.on('framereceived', ({ payload }) => {
        if (payload.startsWith(SOCKET_CONNECT_PACKET_PREFIX)) {
          resolve();
        }
      }),
    );
  });
}

/**
 * `beforeLaunch` receives the blank page, so that it can intercept the app's first requests. With
 * the default `deviceSettings`, notifications are already allowed, so no prompt follows a like.
 * `shouldAwaitSocket` is for a test that the refetch at the socket's connection would disturb.
 */
export async function openAppPage(
  createContext,
  {
    url,
    tokens,
    language,
    screenSize,
    beforeLaunch,
    shouldAwaitSocket = false,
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
  await Promise.all([shouldAwaitSocket && waitForSocketConnection(page), page.goto(url)]);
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
