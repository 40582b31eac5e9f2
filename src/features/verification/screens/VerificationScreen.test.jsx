import { screen } from '@testing-library/react-native';

import { ROUTES } from '../../../routes/names';
import { appStorage } from '../../../store/storage';
import {
  buildPlatform,
  fakeApi,
  fakeSocket,
  getCurrentRoute,
  pressButton,
  quitApp,
  renderScreen,
} from '../../../testing';
import { acceptUploads, pickLibraryImages } from '../../photos/testing';
import { VerificationScreen } from './VerificationScreen';

const PENDING_STATUS = { state: 'pending', reason: null, submittedAt: '2027-01-09T09:42:00Z' };

function setStatus(status) {
  fakeApi.on('GET /me/verification', status);
  return status;
}

function renderVerification(status = { state: 'none' }, options) {
  setStatus(status);
  fakeApi.on('POST /me/verification', () => setStatus(PENDING_STATUS));
  return renderScreen(VerificationScreen, options);
}

async function addBothPhotos(view) {
  const keys = acceptUploads();
  const [documentImage] = await pickLibraryImages(view, { buttonName: 'Add your ID' });
  const [selfieImage] = await pickLibraryImages(view, { buttonName: 'Add a selfie' });
  return { keys, images: [documentImage, selfieImage] };
}

test('states the accepted documents, the My Number warning and the retention', async () => {
  await renderVerification();

  expect(await screen.findByLabelText('Accepted documents')).toHaveTextContent(
    /Driver’s licence.*Passport.*Residence card.*My Number card \(front only\)/,
  );
  expect(screen.getByText(/Never send the back of a My Number card/)).toBeOnTheScreen();
  expect(screen.getByText(/We delete them within 3 days/)).toBeOnTheScreen();
});

test('disables submission until both photos are uploaded', async () => {
  acceptUploads();
  const view = await renderVerification();

  await pickLibraryImages(view, { buttonName: 'Add your ID' });

  expect(screen.getByRole('button', { name: 'Submit for review' })).toBeDisabled();
});

test('opens the front camera for the selfie', async () => {
  const view = await renderVerification();

  await pressButton(view.user, 'Add a selfie');
  await pressButton(view.user, 'Take a photo');

  expect(view.platform.imagePicker.takePhoto).toHaveBeenCalledWith({ cameraType: 'front' });
});

test.each([
  [{ state: 'none' }, 'Submit for review'],
  [{ state: 'rejected', reason: 'unreadable' }, 'Submit again'],
])('submits both photos from the status %j', async (status, buttonName) => {
  const view = await renderVerification(status);
  const { keys } = await addBothPhotos(view);

  await pressButton(view.user, buttonName);

  expect(await screen.findByText('We’re checking your ID')).toBeOnTheScreen();
  expect(fakeApi.getRequests('POST /me/verification')[0].body).toEqual({
    docKey: keys[0],
    selfieKey: keys[1],
  });
});

test('submits the retaken photo', async () => {
  const keys = acceptUploads();
  const view = await renderVerification();
  await pickLibraryImages(view, { buttonName: 'Add your ID' });
  await pickLibraryImages(view, { buttonName: 'Retake' });
  await pickLibraryImages(view, { buttonName: 'Add a selfie' });

  await pressButton(view.user, 'Submit for review');

  expect(fakeApi.getRequests('POST /me/verification')[0].body.docKey).toBe(keys[1]);
});

test('deletes both temporary files after the submission', async () => {
  const view = await renderVerification();
  const { images } = await addBothPhotos(view);

  await pressButton(view.user, 'Submit for review');

  await screen.findByText('We’re checking your ID');
  expect(view.platform.imagePicker.deleteImage.mock.calls.flat()).toEqual(images);
});

test('keeps ID images out of the image cache and the app storage', async () => {
  const platform = buildPlatform({ CachedImage: jest.fn(() => null) });
  const { keys, images } = await addBothPhotos(
    await renderVerification({ state: 'none' }, { platform }),
  );

  await quitApp(platform);

  const storedText = JSON.stringify(await appStorage.getMany(await appStorage.getAllKeys()));
  const references = [...keys, ...images.map(({ uri }) => uri)];
  expect(references.filter((reference) => storedText.includes(reference))).toEqual([]);
  expect(platform.CachedImage).not.toHaveBeenCalled();
});

test.each([
  ['unreadable', /hard to read/],
  ['birth_date_mismatch', /birth date on your ID doesn’t match/],
  ['gender_mismatch', /gender in your profile doesn’t match/],
  ['face_mismatch', /couldn’t match your selfie/],
  ['document_not_accepted', /can’t accept that document/],
  ['document_expired', /has expired/],
  ['other', /write to support@example.com/],
])('explains the rejection reason %s', async (reason, expectedText) => {
  await renderVerification({ state: 'rejected', reason });

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});

test('leads to the profile editor after a birth date mismatch', async () => {
  const view = await renderVerification({ state: 'rejected', reason: 'birth_date_mismatch' });

  await pressButton(view.user, 'Edit profile');

  expect(getCurrentRoute().name).toBe(ROUTES.PROFILE_EDITOR);
});

test.each([
  [{ state: 'approved' }, 'You’re verified'],
  [{ state: 'rejected', reason: 'unreadable' }, 'We couldn’t approve your ID'],
])('shows the decision %j as soon as the account is updated', async (decision, expectedTitle) => {
  await renderVerification(PENDING_STATUS);
  await screen.findByText('We’re checking your ID');
  await fakeSocket.waitForConnection();
  setStatus({ ...PENDING_STATUS, ...decision });

  await fakeSocket.emit('account:updated', {});

  expect(await screen.findByText(expectedTitle)).toBeOnTheScreen();
});
