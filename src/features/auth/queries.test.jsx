import { waitFor } from '@testing-library/react-native';

import { Button } from '../../components';
import { fakeApi, fakeNetwork, pressButton, renderScreen } from '../../testing';
import { useSignOut } from './queries';

function SignOutScreen() {
  const signOut = useSignOut();
  return <Button label="Sign out" onPress={() => signOut.mutate()} />;
}

async function expectRevocation(refreshToken) {
  await waitFor(() =>
    expect(fakeApi.getBodies('POST /auth/logout')).toContainEqual({ refreshToken }),
  );
}

test('a sign-out revokes the refresh token', async () => {
  fakeApi.on('POST /auth/logout', null);
  const { user, platform } = await renderScreen(SignOutScreen);
  const { refreshToken } = await platform.tokenStorage.loadTokens();

  await pressButton(user, 'Sign out');

  await expectRevocation(refreshToken);
});

test('an offline sign-out clears the keychain', async () => {
  const { user, platform } = await renderScreen(SignOutScreen);
  await fakeNetwork.setOnline(false);

  await pressButton(user, 'Sign out');

  await waitFor(() => expect(platform.tokenStorage.clearTokens).toHaveBeenCalled());
});

test('an offline sign-out is revoked when the network returns', async () => {
  fakeApi.on('POST /auth/logout', null);
  const { user, platform } = await renderScreen(SignOutScreen);
  const { refreshToken } = await platform.tokenStorage.loadTokens();
  await fakeNetwork.setOnline(false);
  await pressButton(user, 'Sign out');
  await waitFor(() => expect(platform.tokenStorage.clearTokens).toHaveBeenCalled());

  await fakeNetwork.setOnline(true);

  await expectRevocation(refreshToken);
});
