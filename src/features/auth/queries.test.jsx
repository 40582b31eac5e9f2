import { waitFor } from '@testing-library/react-native';

import { Button } from '../../components';
import { fakeApi, fakeNetwork, renderScreen } from '../../testing';
import { useSignOut } from './queries';
import { pressButton } from './testing';

function SignOutScreen() {
  const signOut = useSignOut();
  return <Button label="Sign out" onPress={() => signOut.mutate()} />;
}

test('a sign-out revokes the refresh token', async () => {
  fakeApi.on('POST /auth/logout', null);
  const { user, platform } = await renderScreen(SignOutScreen);
  const { refreshToken } = await platform.tokenStorage.loadTokens();

  await pressButton(user, 'Sign out');

  await waitFor(() =>
    expect(fakeApi.getRequests('POST /auth/logout')).toMatchObject([{ body: { refreshToken } }]),
  );
});

test('an offline sign-out clears the keychain', async () => {
  const { user, platform } = await renderScreen(SignOutScreen);
  await fakeNetwork.setOnline(false);

  await pressButton(user, 'Sign out');

  await waitFor(() => expect(platform.tokenStorage.clearTokens).toHaveBeenCalled());
});
