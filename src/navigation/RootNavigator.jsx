import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useEffect } from 'react';

import { useCurrentUserQuery } from '../api/useCurrentUser';
import { useQueryCacheCheckpoints } from '../api/useQueryCacheCheckpoints';
import { AccountErrorScreen } from '../features/auth/screens/AccountErrorScreen';
import { ProfileSetupScreen } from '../features/profile/screens/ProfileSetupScreen';
import { usePlatform } from '../platform';
import { ROUTES } from '../routes/names';
import { useSessionStore } from '../store/sessionStore';
import { LaunchScreen } from './LaunchScreen';
import { MemberNavigator } from './MemberNavigator';
import { NavigationRoot } from './NavigationRoot';
import { SignedOutNavigator } from './SignedOutNavigator';

const Stack = createNativeStackNavigator();

function ProfileSetupNavigator() {
  return (
    <NavigationRoot>
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        <Stack.Screen name={ROUTES.PROFILE_SETUP} component={ProfileSetupScreen} />
      </Stack.Navigator>
    </NavigationRoot>
  );
}

export function RootNavigator() {
  const { crashReporter } = usePlatform();
  const isSignedIn = useSessionStore((state) => state.status === 'signed_in');
  const { data: currentUser, error, refetch } = useCurrentUserQuery();
  const userId = currentUser?.id ?? null;

  useQueryCacheCheckpoints(userId);

  useEffect(() => {
    crashReporter.setUserId(userId);
  }, [crashReporter, userId]);

  if (!isSignedIn) {
    return <SignedOutNavigator />;
  }
  if (!currentUser) {
    return error ? <AccountErrorScreen error={error} onRetry={refetch} /> : <LaunchScreen />;
  }
  return currentUser.profile ? <MemberNavigator /> : <ProfileSetupNavigator />;
}
