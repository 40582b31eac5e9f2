import { act, screen, waitFor } from '@testing-library/react-native';
import { useForm } from 'react-hook-form';

import { Button, FormTextField, showToast } from '../components';
import { ROUTES } from '../routes/names';
import { navigationRef } from '../routes/navigationRef';
import {
  buildTimeoutError,
  enterText,
  fakeApi,
  navigateTo,
  pressButton,
  renderScreen,
} from '../testing';
import { httpClient } from './httpClient';
import { useFormSubmit } from './useFormSubmit';

const TIMEOUT_MESSAGE = 'That took too long. Please try again.';

function CaptionScreen() {
  const form = useForm({ defaultValues: { caption: 'Birdie' } });
  const submitForm = useFormSubmit(form, (values) => httpClient.post('/posts', values));

  return (
    <>
      <FormTextField control={form.control} name="caption" label="Caption" />
      <Button label="Post" onPress={submitForm} />
      <Button label="Post twice" onPress={() => Promise.all([submitForm(), submitForm()])} />
    </>
  );
}

async function renderTimedOutForm() {
  fakeApi.on('POST /posts', () => Promise.reject(buildTimeoutError()));
  const { user } = await renderScreen(CaptionScreen);
  await pressButton(user, 'Post');
  await screen.findByRole('button', { name: 'Retry' });
  return { user };
}

function queryRetryButton() {
  return screen.queryByRole('button', { name: 'Retry' });
}

function closeForm() {
  return act(async () => navigationRef.goBack());
}

test('Retry submits the current values', async () => {
  const { user } = await renderTimedOutForm();
  fakeApi.on('POST /posts', {});
  await enterText('Caption', 'Eagle');

  await pressButton(user, 'Retry');

  await waitFor(() =>
    expect(fakeApi.getBodies('POST /posts')).toEqual([{ caption: 'Birdie' }, { caption: 'Eagle' }]),
  );
});

test('ignores a call during a submission', async () => {
  fakeApi.hold('POST /posts');
  const { user } = await renderScreen(CaptionScreen);

  await pressButton(user, 'Post twice');

  await waitFor(() => expect(fakeApi.getRequests('POST /posts')).toHaveLength(1));
});

test('hides Retry when the form submits again', async () => {
  const { user } = await renderTimedOutForm();
  fakeApi.hold('POST /posts');

  await pressButton(user, 'Post');

  expect(queryRetryButton()).not.toBeOnTheScreen();
});

test('hides Retry when the form closes', async () => {
  await renderTimedOutForm();

  await closeForm();

  expect(queryRetryButton()).not.toBeOnTheScreen();
});

test('hides Retry when another screen covers the form', async () => {
  await renderTimedOutForm();

  await navigateTo(ROUTES.VERIFICATION);

  expect(queryRetryButton()).not.toBeOnTheScreen();
});

test('keeps a later toast when the form closes', async () => {
  await renderTimedOutForm();
  await act(async () => showToast('Saved'));

  await closeForm();

  expect(screen.getByText('Saved')).toBeOnTheScreen();
});

test('offers no Retry for a timeout after the form has closed', async () => {
  let rejectRequest;
  fakeApi.on('POST /posts', () => new Promise((_resolve, reject) => (rejectRequest = reject)));
  const { user } = await renderScreen(CaptionScreen);
  await pressButton(user, 'Post');
  await waitFor(() => expect(rejectRequest).toBeDefined());
  await closeForm();

  await act(async () => rejectRequest(buildTimeoutError()));

  await screen.findByText(TIMEOUT_MESSAGE);
  expect(queryRetryButton()).not.toBeOnTheScreen();
});

test('offers no Retry when the server refuses the request', async () => {
  fakeApi.failOn('POST /posts', 404, 'post_not_found');
  const { user } = await renderScreen(CaptionScreen);

  await pressButton(user, 'Post');

  await screen.findByText('This post is no longer available.');
  expect(queryRetryButton()).not.toBeOnTheScreen();
});
