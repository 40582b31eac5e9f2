import { screen, waitFor } from '@testing-library/react-native';

import {
  buildHttpError,
  buildTimeoutError,
  enterText,
  fakeApi,
  pressButton,
  quitApp,
  renderScreen,
} from '../../../testing';
import { acceptUploads, pickLibraryImages } from '../../photos/testing';
import { buildPost } from '../testing';
import { ComposePostScreen } from './ComposePostScreen';

const CAPTION_LABEL = 'Caption (optional)';

async function composePost(caption = 'Front nine in 46.') {
  const imageKeys = acceptUploads();
  const app = await renderScreen(ComposePostScreen);
  await pickLibraryImages(app, { imageCount: 2 });
  await enterText(CAPTION_LABEL, caption);
  await waitFor(() => expect(screen.getByRole('button', { name: 'Post' })).toBeEnabled());
  return { ...app, imageKeys };
}

async function restartApp({ platform, currentUser }) {
  await quitApp(platform);
  return renderScreen(ComposePostScreen, { platform, currentUser });
}

test('disables Post without an image', async () => {
  await renderScreen(ComposePostScreen);

  await enterText(CAPTION_LABEL, 'Front nine in 46.');

  expect(screen.getByRole('button', { name: 'Post' })).toBeDisabled();
});

test('accepts a caption of 300 code points', async () => {
  fakeApi.on('POST /posts', buildPost());
  const { user } = await composePost('𠮷'.repeat(300));

  await pressButton(user, 'Post');

  expect(await screen.findByText('Posted')).toBeOnTheScreen();
});

test('refuses a caption of 301 code points', async () => {
  const { user } = await composePost('𠮷'.repeat(301));

  await pressButton(user, 'Post');

  expect(await screen.findByText('Use 300 characters or fewer.')).toBeOnTheScreen();
  expect(fakeApi.getBodies('POST /posts')).toEqual([]);
});

test('keeps a caption that the server refuses, with the cause', async () => {
  fakeApi.on('POST /posts', () => {
    throw buildHttpError(422, 'invalid_input', { caption: 'contact_details' });
  });
  const { user } = await composePost('Call 090-1234-5678');

  await pressButton(user, 'Post');

  expect(await screen.findByText(/phone number/)).toBeOnTheScreen();
  expect(screen.getByLabelText(CAPTION_LABEL)).toHaveDisplayValue('Call 090-1234-5678');
});

test('repeats the same image keys when retrying after a failure', async () => {
  fakeApi.failOn('POST /posts', 503, 'database_unavailable');
  const { user, imageKeys } = await composePost();
  await pressButton(user, 'Post');
  await screen.findByText(/^Teeyori is unavailable/);
  fakeApi.on('POST /posts', buildPost());

  await pressButton(user, 'Post');

  await screen.findByText('Posted');
  const expectedBody = { imageKeys, caption: 'Front nine in 46.' };
  expect(fakeApi.getBodies('POST /posts')).toEqual([expectedBody, expectedBody]);
});

test('restores the draft after the system ends the app', async () => {
  fakeApi.on('POST /posts', buildPost());
  const app = await composePost();

  const { user } = await restartApp(app);
  await pressButton(user, 'Post');

  await screen.findByText('Posted');
  expect(fakeApi.getBodies('POST /posts')).toEqual([
    { imageKeys: app.imageKeys, caption: 'Front nine in 46.' },
  ]);
});

describe('after a timeout', () => {
  async function submitTimedOutPost() {
    fakeApi.on('POST /posts', () => Promise.reject(buildTimeoutError()));
    const { user } = await composePost();
    await pressButton(user, 'Post');
    await screen.findByRole('button', { name: 'Retry' });
    return { user };
  }

  test('Retry publishes the post', async () => {
    const { user } = await submitTimedOutPost();
    fakeApi.on('POST /posts', buildPost());

    await pressButton(user, 'Retry');

    expect(await screen.findByText('Posted')).toBeOnTheScreen();
  });

  test('removing every photo hides Retry', async () => {
    const { user } = await submitTimedOutPost();

    await pressButton(user, 'Remove photo 2');
    await pressButton(user, 'Remove photo 1');

    expect(screen.queryByRole('button', { name: 'Retry' })).not.toBeOnTheScreen();
  });
});

describe('expired uploads', () => {
  const EXPIRY_MESSAGE = /have expired\. Remove them, then add them again\.$/;

  beforeEach(() => {
    fakeApi.on('POST /posts', () => {
      throw buildHttpError(422, 'invalid_upload', { imageKeys: 'invalid_upload' });
    });
  });

  test('replace the hint under the photos with instructions', async () => {
    const { user } = await restartApp(await composePost());

    await pressButton(user, 'Post');

    expect(await screen.findByText(EXPIRY_MESSAGE)).toBeOnTheScreen();
    expect(screen.queryByText('Add 1 to 4 photos.')).not.toBeOnTheScreen();
  });

  test('leave no message after their removal', async () => {
    const { user } = await restartApp(await composePost());
    await pressButton(user, 'Post');
    await screen.findByText(EXPIRY_MESSAGE);

    await pressButton(user, 'Remove photo 2');
    await pressButton(user, 'Remove photo 1');

    expect(screen.queryByText(EXPIRY_MESSAGE)).not.toBeOnTheScreen();
  });
});

test('deletes the draft of a published post', async () => {
  fakeApi.on('POST /posts', buildPost());
  const app = await composePost();
  await pressButton(app.user, 'Post');
  await screen.findByText('Posted');

  await restartApp(app);

  expect(screen.getByLabelText(CAPTION_LABEL)).toHaveDisplayValue('');
});

test('deletes a discarded draft', async () => {
  const app = await composePost();
  await pressButton(app.user, 'Close');
  await pressButton(app.user, /^Discard/);

  await restartApp(app);

  expect(screen.getByLabelText(CAPTION_LABEL)).toHaveDisplayValue('');
});
