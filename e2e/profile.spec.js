import {
  approveVerification,
  expect,
  getImagePath,
  openFromProfileTab,
  pressButton,
  test,
} from './support';
import { enterCode, fillSignUpForm } from './support/authForms';
import { addLibraryPhotos } from './support/photos';
import { fillBasicsStep, openPhotosStep } from './support/profileForms';

// 20 code points: a joined emoji of five, and 15 characters outside the basic plane.
const NICKNAME_AT_LIMIT = `👨‍👩‍👧${'𠮷'.repeat(15)}`;

test('a new member signs up, creates a profile and is verified', async ({
  accounts,
  moderator,
  openApp,
  t,
}) => {
  const signUpValues = {
    email: 'hinata@example.com',
    password: 'fairway-2027',
    birthDate: '1994-05-12',
  };
  const page = await openApp();
  await fillSignUpForm(page, t, signUpValues);
  await page.getByRole('button', { name: 'Continue' }).click();
  await enterCode(page, t, await accounts.readMailedCode(signUpValues.email));

  await openPhotosStep(page, t);
  await addLibraryPhotos(page, t, 'Add photos', getImagePath('woman-02'));
  const profileResponse = page.waitForResponse('**/me/profile');
  await page.getByRole('button', { name: 'Create my profile' }).click();

  await openFromProfileTab(page, t, 'Verify my ID');
  await addLibraryPhotos(page, t, 'Add your ID', getImagePath('document-woman'));
  await addLibraryPhotos(page, t, 'Add a selfie', getImagePath('selfie-woman'));
  await page.getByRole('button', { name: 'Submit for review' }).click();
  await expect(page.getByRole('heading', { name: 'We’re checking your ID' })).toBeVisible();

  await approveVerification(moderator, await (await profileResponse).json());

  await expect(page.getByRole('heading', { name: 'You’re verified' })).toBeVisible();
  await page.getByRole('button', { name: 'Done' }).click();
  await expect(page.getByRole('button', { name: 'Identity, Verified' })).toBeVisible();
});

test('Profile Setup resumes after the app ends while the camera is open', async ({
  accounts,
  openApp,
  t,
}) => {
  const account = await accounts.signUp();
  const page = await openApp(account);
  await openPhotosStep(page, t, 'Back from the camera.');
  await addLibraryPhotos(page, t, 'Add photos', getImagePath('woman-02'));
  await expect(page.getByText('Main', { exact: true })).toBeVisible();
  await page.getByRole('button', { name: 'Add photos' }).click();
  await Promise.all([
    page.waitForEvent('filechooser'),
    page.getByRole('button', { name: 'Take a photo' }).click(),
  ]);

  await page.reload();
  await page.getByRole('button', { name: 'Create my profile' }).click();

  await expect(page.getByRole('tab', { name: 'Discover' })).toBeVisible();
  expect((await account.api.get('/me')).profile).toMatchObject({
    nickname: 'Hinata',
    prefecture: '12',
    averageScore: 96,
    bio: 'Back from the camera.',
    photos: [expect.anything()],
  });
});

test('the Android back button opens the previous step', async ({ accounts, openApp, t }) => {
  const page = await openApp(await accounts.signUp());
  await fillBasicsStep(page, t);
  await page.getByRole('button', { name: 'Continue' }).click();
  await expect(page.getByText('Step 2 of 4')).toBeVisible();

  await page.keyboard.press('Escape');

  await expect(page.getByRole('textbox', { name: 'Nickname' })).toHaveValue('Hinata');
});

test('the Android back button closes an open sheet and keeps the step', async ({
  accounts,
  openApp,
  t,
}) => {
  const page = await openApp(await accounts.signUp());
  await openPhotosStep(page, t);
  await page.getByRole('button', { name: 'Add photos' }).click();
  await expect(page.getByRole('dialog')).toBeVisible();

  await page.keyboard.press('Escape');

  await expect(page.getByRole('dialog')).toBeHidden();
  await expect(page.getByRole('heading', { name: 'Step 4 of 4' })).toBeVisible();
});

test('contact details are refused under the bio, which keeps its text', async ({
  accounts,
  openApp,
  t,
}) => {
  const bio = 'Call me: ０９０－１２３４－５６７８';
  const page = await openApp(await accounts.signUp(), { screenSize: 'small' });
  await openPhotosStep(page, t, bio);
  await addLibraryPhotos(page, t, 'Add photos', getImagePath('woman-02'));

  await page.getByRole('button', { name: 'Create my profile' }).click();

  await expect(page.getByRole('textbox', { name: 'Bio' })).toHaveValue(bio);
  await expect(page.getByText('please leave out phone numbers')).toBeInViewport({ ratio: 1 });
});

test('a member deletes the account before creating a profile', async ({ accounts, openApp }) => {
  const account = await accounts.signUp();
  const page = await openApp(account);

  await page.getByRole('button', { name: 'Sign out' }).click();
  await page.getByRole('button', { name: 'Delete my account instead' }).click();
  await page.getByRole('checkbox').click();
  await pressButton(page, 'Delete my account');

  await expect(page.getByRole('button', { name: 'Create an account' })).toBeVisible();
  await expect(account.api.get('/me')).rejects.toThrow('invalid_token');
});

test('the Profile tab shows an edit with full-width digits', async ({
  createMember,
  openApp,
  t,
}) => {
  const page = await openApp(await createMember({ verification: 'none' }));
  await openFromProfileTab(page, t, 'Edit profile');

  await page.getByRole('textbox', { name: 'Average score' }).fill('８８');
  await page.getByRole('button', { name: 'Save' }).click();

  await expect(page.getByText('88', { exact: true })).toBeVisible();
});

test('an added photo becomes the main photo', async ({ createMember, openApp, t }) => {
  const member = await createMember({ verification: 'none' });
  const page = await openApp(member);
  await openFromProfileTab(page, t, 'Edit profile');
  await addLibraryPhotos(page, t, 'Add photos', getImagePath('woman-02'));

  await page.getByRole('button', { name: 'Make photo 2 the main photo' }).click();
  await page.getByRole('button', { name: 'Save' }).click();

  await expect(page.getByText('Profile saved')).toBeVisible();
  const { profile } = await member.api.get('/me');
  expect(profile.photos.map(({ key }) => key)).toEqual([expect.any(String), member.photos[0].key]);
});

test('the counter and the server accept a nickname at the limit', async ({
  createMember,
  openApp,
  t,
}) => {
  const member = await createMember({ verification: 'none' });
  const page = await openApp(member);
  await openFromProfileTab(page, t, 'Edit profile');

  await page.getByRole('textbox', { name: 'Nickname' }).fill(NICKNAME_AT_LIMIT);
  await expect(page.getByText('20/20')).toBeVisible();
  await page.getByRole('button', { name: 'Save' }).click();

  await expect(page.getByText('Profile saved')).toBeVisible();
  expect((await member.api.get('/me')).profile.nickname).toBe(NICKNAME_AT_LIMIT);
});

test('the counter and the server refuse a nickname one above the limit', async ({
  createMember,
  openApp,
  t,
}) => {
  const nickname = `${NICKNAME_AT_LIMIT}𠮷`;
  const page = await openApp(await createMember({ verification: 'none' }));
  await openFromProfileTab(page, t, 'Edit profile');

  await page.getByRole('textbox', { name: 'Nickname' }).fill(nickname);
  await page.getByRole('button', { name: 'Save' }).click();

  await expect(page.getByText('21/20')).toBeVisible();
  await expect(page.getByText('Use 2 to 20 characters.')).toBeVisible();
  await expect(createMember({ nickname })).rejects.toThrow('too_long');
});

test('the editor scrolls to an invalid choice that is out of view', async ({
  createMember,
  openApp,
  t,
}) => {
  const page = await openApp(await createMember({ verification: 'none' }));
  await openFromProfileTab(page, t, 'Edit profile');
  await page.getByRole('button', { name: 'Remove photo 1' }).click();
  await page.getByRole('button', { name: 'Prefecture' }).scrollIntoViewIfNeeded();

  await page.getByRole('button', { name: 'Save' }).click();

  await expect(page.getByText('Add at least one photo.')).toBeInViewport();
});
