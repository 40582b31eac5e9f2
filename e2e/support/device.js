// Operates the simulated phone.
import { DEVICE_SETTINGS_KEY } from '../../dev/preview/storageKeys';

const SWIPE_STEP_COUNT = 12;

/**
 * Drags one finger by `x` and `y` points from the centre of `locator`. The events have explicit
 * timestamps, so the velocity does not depend on the machine's load.
 */
export async function swipeElement(locator, { x = 0, y = 0, durationMs = 200 }) {
  await locator.hover({ trial: true });
  const box = await locator.boundingBox();
  const page = locator.page();
  const session = await page.context().newCDPSession(page);
  const startTime = Date.now();

  function dispatchTouch(type, progress) {
    const point = {
      x: box.x + box.width / 2 + x * progress,
      y: box.y + box.height / 2 + y * progress,
    };
    return session.send('Input.dispatchTouchEvent', {
      type,
      touchPoints: type === 'touchEnd' ? [] : [point],
      timestamp: (startTime + durationMs * progress) / 1000,
    });
  }

  await dispatchTouch('touchStart', 0);
  for (let step = 1; step <= SWIPE_STEP_COUNT; step += 1) {
    await dispatchTouch('touchMove', step / SWIPE_STEP_COUNT);
  }
  await dispatchTouch('touchEnd', 1);
}

/** Presses `button`, which opens the camera or the photo library, and picks the files at `paths`. */
export async function pickPhotos(button, ...paths) {
  const [fileChooser] = await Promise.all([
    button.page().waitForEvent('filechooser'),
    button.click(),
  ]);
  await fileChooser.setFiles(paths);
}

/** Opens the picker of a date or time `field`, and selects `value`: `YYYY-MM-DD` or `HH:mm`. */
export async function pickDateTime(field, value) {
  await field.click();
  const picker = field.page().locator('.system-sheet');
  await picker.locator('input').fill(value);
  await picker.getByRole('button', { name: 'Done' }).click();
  await picker.waitFor({ state: 'detached' });
}

/** Changes settings of dev/preview/deviceSettings.js, as the control panel does. */
export function changeDeviceSettings(page, settings) {
  return page.evaluate(
    ([key, changes]) => {
      const stored = JSON.parse(localStorage.getItem(key));
      localStorage.setItem(
        key,
        JSON.stringify({ ...stored, state: { ...stored?.state, ...changes } }),
      );
      window.dispatchEvent(new StorageEvent('storage', { key }));
    },
    [DEVICE_SETTINGS_KEY, settings],
  );
}

/** The app itself still loads, so `page.reload()` is then a cold start without a network. */
export function goOffline(page) {
  return changeDeviceSettings(page, { isOffline: true });
}

export function goOnline(page) {
  return changeDeviceSettings(page, { isOffline: false });
}
