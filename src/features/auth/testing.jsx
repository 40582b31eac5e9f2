import { render, userEvent } from '@testing-library/react-native';

import { Text } from '../../components';
import { SignedOutNavigator } from '../../navigation/SignedOutNavigator';
import { AppProviders } from '../../shell/AppProviders';
import { useSessionStore } from '../../store/sessionStore';
import { buildPlatform, fakeApi, pressButton } from '../../testing';

function SignedOutApp() {
  const isSignedIn = useSessionStore((state) => state.status === 'signed_in');
  return isSignedIn ? <Text>Signed in</Text> : <SignedOutNavigator />;
}

/** Launches the signed-out screens and presses `buttonName`. A sign-in shows "Signed in". */
export async function openFromWelcome(buttonName) {
  const user = userEvent.setup();
  const platform = buildPlatform();
  fakeApi.on('POST /auth/code', null);
  render(
    <AppProviders platform={platform}>
      <SignedOutApp />
    </AppProviders>,
  );
  await pressButton(user, buttonName);
  return { user, platform };
}
