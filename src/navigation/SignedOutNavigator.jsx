import { createNativeStackNavigator } from '@react-navigation/native-stack';

import { LandingScreen } from '../features/auth/screens/LandingScreen';
import { PasswordResetCodeScreen } from '../features/auth/screens/PasswordResetCodeScreen';
import { PasswordResetScreen } from '../features/auth/screens/PasswordResetScreen';
import { SignInCodeScreen } from '../features/auth/screens/SignInCodeScreen';
import { SignInScreen } from '../features/auth/screens/SignInScreen';
import { SignUpCodeScreen } from '../features/auth/screens/SignUpCodeScreen';
import { SignUpScreen } from '../features/auth/screens/SignUpScreen';
import { LegalDocumentScreen } from '../features/settings/screens/LegalDocumentScreen';
import { ROUTES } from '../routes/names';
import { NavigationRoot } from './NavigationRoot';

const Stack = createNativeStackNavigator();

export function SignedOutNavigator() {
  return (
    <NavigationRoot>
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        <Stack.Screen name={ROUTES.LANDING} component={LandingScreen} />
        <Stack.Screen name={ROUTES.SIGN_UP} component={SignUpScreen} />
        <Stack.Screen name={ROUTES.SIGN_UP_CODE} component={SignUpCodeScreen} />
        <Stack.Screen name={ROUTES.SIGN_IN} component={SignInScreen} />
        <Stack.Screen name={ROUTES.SIGN_IN_CODE} component={SignInCodeScreen} />
        <Stack.Screen name={ROUTES.PASSWORD_RESET} component={PasswordResetScreen} />
        <Stack.Screen name={ROUTES.PASSWORD_RESET_CODE} component={PasswordResetCodeScreen} />
        <Stack.Screen name={ROUTES.LEGAL_DOCUMENT} component={LegalDocumentScreen} />
      </Stack.Navigator>
    </NavigationRoot>
  );
}
