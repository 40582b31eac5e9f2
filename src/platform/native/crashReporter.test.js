import { waitFor } from '@testing-library/react-native';

import { nativeModules } from './testing/nativeModules';
import { createCrashReporter } from './crashReporter';

const { captureEnvelope, fetchNativeDeviceContexts, initNativeSdk } = nativeModules.RNSentry;
const DSN = 'https://key@sentry.example/1';
const MESSAGE_TEXT = 'Tee time Saturday?';

/** Return the text that the SDK gives to its native transport, and the event in it. */
async function waitForEnvelope() {
  await waitFor(() => expect(captureEnvelope).toHaveBeenCalled());
  const text = Buffer.from(captureEnvelope.mock.lastCall[0], 'base64').toString();
  const [, , eventJson] = text.split('\n');
  return { text, event: JSON.parse(eventJson) };
}

test('does not start the SDK without a DSN', () => {
  createCrashReporter(null).reportError(new Error('Failure'));

  expect(initNativeSdk).not.toHaveBeenCalled();
});

test('sends the type and stack trace of an error', async () => {
  createCrashReporter(DSN).reportError(new RangeError('Failure'));

  const { event } = await waitForEnvelope();
  expect(event.exception.values).toMatchObject([
    { type: 'RangeError', stacktrace: { frames: expect.any(Array) } },
  ]);
});

test('identifies the member only by id', async () => {
  const crashReporter = createCrashReporter(DSN);
  crashReporter.setUserId('user-1');

  crashReporter.reportError(new Error('Failure'));

  const { event } = await waitForEnvelope();
  expect(event.user).toEqual({ id: 'user-1' });
});

test('omits the id after sign-out', async () => {
  const crashReporter = createCrashReporter(DSN);
  crashReporter.setUserId('user-1');
  crashReporter.setUserId(null);

  crashReporter.reportError(new Error('Failure'));

  const { text } = await waitForEnvelope();
  expect(text).not.toContain('user-1');
});

test.each([
  ['an error message', new Error(`Invalid body: ${MESSAGE_TEXT}`)],
  ['the cause of an error', new Error('Failure', { cause: new Error(MESSAGE_TEXT) })],
  ['a thrown object', { body: MESSAGE_TEXT }],
  ['a thrown string', MESSAGE_TEXT],
])('never sends message text from %s', async (_source, error) => {
  createCrashReporter(DSN).reportError(error);

  const { text } = await waitForEnvelope();
  expect(text).not.toContain(MESSAGE_TEXT);
});

test('never sends a photo URL from a native breadcrumb', async () => {
  const photoUrl = 'https://api.example/media/key?signature=secret';
  fetchNativeDeviceContexts.mockResolvedValueOnce({
    breadcrumbs: [{ type: 'http', data: { url: photoUrl } }],
  });

  createCrashReporter(DSN).reportError(new Error('Failure'));

  const { text } = await waitForEnvelope();
  expect(text).not.toContain(photoUrl);
});

test('turns off screenshots, breadcrumbs and request capture for native crashes', () => {
  createCrashReporter(DSN);

  const [options] = initNativeSdk.mock.lastCall;
  expect(options).toMatchObject({
    attachScreenshot: false,
    attachViewHierarchy: false,
    enableCaptureFailedRequests: false,
    maxBreadcrumbs: 0,
    sendDefaultPii: false,
  });
});
