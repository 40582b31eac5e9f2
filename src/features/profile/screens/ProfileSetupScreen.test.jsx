import { screen, waitFor } from '@testing-library/react-native';

import { useSessionStore } from '../../../store/sessionStore';
import { appStorage } from '../../../store/storage';
import { buildCurrentUser, enterText, fakeApi, pressButton, renderScreen } from '../../../testing';
import { acceptUploads, pickLibraryImages } from '../../photos/testing';
import { ProfileSetupScreen } from './ProfileSetupScreen';

function renderSetup() {
  return renderScreen(ProfileSetupScreen, { currentUser: buildCurrentUser({ profile: null }) });
}

async function completeBasicsStep(view) {
  await enterText('Nickname', 'Hinata');
  await view.user.press(screen.getByRole('radio', { name: 'Woman' }));
  await pressButton(view.user, /^Prefecture/);
  await enterText('Search prefectures', 'Chiba');
  await view.user.press(await screen.findByRole('radio', { name: 'Chiba' }));
  await pressButton(view.user, 'Continue');
}

async function openPhotosStep({ bio = '' } = {}) {
  const view = await renderSetup();
  await completeBasicsStep(view);
  await view.user.press(await screen.findByRole('radio', { name: /^Beginner/ }));
  await enterText('Average score', '１２０');
  await enterText('Years playing', '２');
  await pressButton(view.user, 'Continue');
  await view.user.press(await screen.findByRole('checkbox', { name: 'Golf friend' }));
  await enterText('Bio', bio);
  await pressButton(view.user, 'Continue');
  return view;
}

test('creates the profile from the four steps, with the chosen main photo first', async () => {
  fakeApi.on('PUT /me/profile', buildCurrentUser().profile);
  const keys = acceptUploads();
  const view = await openPhotosStep({ bio: 'New to golf.' });
  await pickLibraryImages(view, { imageCount: 2 });
  await pressButton(view.user, 'Make photo 2 the main photo');

  await pressButton(view.user, 'Create my profile');

  expect(fakeApi.getRequests('PUT /me/profile')[0].body).toEqual({
    nickname: 'Hinata',
    gender: 'woman',
    birthDate: view.currentUser.signupBirthDate,
    prefecture: '12',
    skillLevel: 'beginner',
    averageScore: 120,
    yearsPlaying: 2,
    purposes: ['golf_friend'],
    bio: 'New to golf.',
    photoKeys: [keys[1], keys[0]],
  });
});

test('deletes the stored draft once the profile exists', async () => {
  fakeApi.on('PUT /me/profile', buildCurrentUser().profile);
  acceptUploads();
  const view = await openPhotosStep();
  await pickLibraryImages(view);
  expect(await appStorage.getItem('member:profileSetupDraft')).toContain('Hinata');

  await pressButton(view.user, 'Create my profile');

  expect(await appStorage.getItem('member:profileSetupDraft')).toBeNull();
});

test('shows the birth date of the sign-up', async () => {
  await renderSetup();

  expect(screen.getByRole('button', { name: 'Birth date, May 12, 1997' })).toBeOnTheScreen();
});

test('stays on a step and shows an error under each of its empty fields', async () => {
  const view = await renderSetup();

  await pressButton(view.user, 'Continue');

  const errors = await screen.findAllByRole('alert');
  expect(errors.map((error) => error.props.children)).toEqual([
    'Use 2 to 20 characters.',
    'Choose your gender.',
    'Choose your prefecture.',
  ]);
});

test('removes an error when its field is corrected', async () => {
  const view = await renderSetup();
  await pressButton(view.user, 'Continue');
  const error = await screen.findByText('Choose your gender.');

  await view.user.press(screen.getByRole('radio', { name: 'Man' }));

  expect(error).not.toBeOnTheScreen();
});

test('neither truncates nor refuses an IME composition above the length limit', async () => {
  const composition = 'とうきょうとっきょきょかきょくのごるふぶちょう';
  await renderSetup();

  await enterText('Nickname', composition);

  expect(screen.getByLabelText('Nickname')).toHaveDisplayValue(composition);
  expect(screen.getByLabelText('Nickname')).not.toHaveProp('maxLength');
  expect(screen.getByText('23/20')).toBeOnTheScreen();
  expect(screen.queryByRole('alert')).toBeNull();
});

test('keeps the values of the previous step', async () => {
  const view = await renderSetup();
  await completeBasicsStep(view);

  await pressButton(view.user, 'Back');

  expect(screen.getByLabelText('Nickname')).toHaveDisplayValue('Hinata');
});

test('requires a photo', async () => {
  const view = await openPhotosStep();

  await pressButton(view.user, 'Create my profile');

  expect(await screen.findByRole('alert')).toHaveTextContent('Add at least one photo.');
});

test('returns to the step of a field that the server refuses, and keeps its text', async () => {
  fakeApi.failOn('PUT /me/profile', 422, 'invalid_request', { bio: 'contact_details' });
  acceptUploads();
  const view = await openPhotosStep({ bio: 'Call 090-1234-5678' });
  await pickLibraryImages(view);

  await pressButton(view.user, 'Create my profile');

  expect(await screen.findByText('Step 3 of 4')).toBeOnTheScreen();
  expect(screen.getByRole('alert')).toHaveTextContent(/leave out phone numbers/);
  expect(screen.getByLabelText('Bio')).toHaveDisplayValue('Call 090-1234-5678');
});

test('signs out after a confirmation', async () => {
  const view = await renderSetup();
  await pressButton(view.user, 'Sign out');
  expect(await screen.findByText('Sign out?')).toBeOnTheScreen();

  await pressButton(view.user, 'Sign out');

  await waitFor(() => expect(useSessionStore.getState().status).toBe('signed_out'));
});
