import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { act, render, userEvent, waitFor } from '@testing-library/react-native';

import { useCurrentUser } from '../api/useCurrentUser';
import { useSocketConnection } from '../api/useSocketConnection';
import { NavigationRoot } from '../navigation/NavigationRoot';
import { ROUTES } from '../routes/names';
import { navigationRef } from '../routes/navigationRef';
import { AppProviders } from '../shell/AppProviders';
import { buildCurrentUser } from './factories';
import { buildPlatform } from './fakePlatform';
import { storeSession } from './session';

const Stack = createNativeStackNavigator();

function BlankScreen() {
  return null;
}

function TestNavigator({ routeName, component, useEvents }) {
  useSocketConnection();
  useEvents();

  return (
    <NavigationRoot>
      <Stack.Navigator initialRouteName={ROUTES.TABS} screenOptions={{ headerShown: false }}>
        {[...new Set([...Object.values(ROUTES), routeName])].map((name) => (
          <Stack.Screen
            key={name}
            name={name}
            component={name === routeName ? component : BlankScreen}
          />
        ))}
      </Stack.Navigator>
    </NavigationRoot>
  );
}

function SignedInGate({ children }) {
  return useCurrentUser() ? children : null;
}

/**
 * Mounts one screen for a signed-in member, in the app's providers and a real stack. Every other
 * route is blank: assert navigation with `getCurrentRoute()`.
 *
 * @param {import('react').ComponentType} component
 * @param {object} [options]
 * @param {string} [options.routeName]
 * @param {object} [options.params] Route parameters.
 * @param {object} [options.currentUser]
 * @param {import('../platform/types').Platform} [options.platform]
 * @param {() => void} [options.useEvents] The feature's hook of socket subscriptions.
 */
export async function renderScreen(
  component,
  {
    routeName = 'ScreenUnderTest',
    params,
    currentUser = buildCurrentUser(),
    platform = buildPlatform(),
    useEvents = () => {},
  } = {},
) {
  await storeSession(platform, currentUser);
  render(
    <AppProviders platform={platform}>
      <SignedInGate>
        <TestNavigator routeName={routeName} component={component} useEvents={useEvents} />
      </SignedInGate>
    </AppProviders>,
  );
  await navigateTo(routeName, params);
  return { user: userEvent.setup(), platform, currentUser };
}

export async function navigateTo(routeName, params) {
  await waitFor(() => expect(navigationRef.isReady()).toBe(true));
  await act(async () => navigationRef.navigate(routeName, params));
}

/** @returns {{name: string, params?: object}} */
export function getCurrentRoute() {
  const { name, params } = navigationRef.isReady() ? navigationRef.getCurrentRoute() : {};
  return { name, params };
}
