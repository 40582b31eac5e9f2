import { createNativeStackNavigator } from '@react-navigation/native-stack';

import { useSocketConnection } from '../api/useSocketConnection';
import { CalendarScreen } from '../features/availability/screens/CalendarScreen';
import { useBillingEvents } from '../features/billing/events';
import { PlansScreen } from '../features/billing/screens/PlansScreen';
import { MatchSheetHost } from '../features/chat/components/MatchSheetHost';
import { useChatEvents } from '../features/chat/events';
import { ConversationScreen } from '../features/chat/screens/ConversationScreen';
import { useMatchSheetStore } from '../features/chat/store';
import { ComposePostScreen } from '../features/feed/screens/ComposePostScreen';
import { MemberPostsScreen } from '../features/feed/screens/MemberPostsScreen';
import { useLikeEvents } from '../features/likes/events';
import { NotificationHost } from '../features/notifications/components/NotificationHost';
import { PermissionPromptHost } from '../features/notifications/components/PermissionPromptHost';
import { NotificationPreferencesScreen } from '../features/notifications/screens/NotificationPreferencesScreen';
import { ProfileDetailScreen } from '../features/profile/screens/ProfileDetailScreen';
import { ProfileEditorScreen } from '../features/profile/screens/ProfileEditorScreen';
import { useRoundEvents } from '../features/rounds/events';
import { BlockListScreen } from '../features/safety/screens/BlockListScreen';
import { SafetyAdviceScreen } from '../features/safety/screens/SafetyAdviceScreen';
import { AccountSettingsScreen } from '../features/settings/screens/AccountSettingsScreen';
import { LegalDocumentScreen } from '../features/settings/screens/LegalDocumentScreen';
import { VerificationScreen } from '../features/verification/screens/VerificationScreen';
import { ROUTES } from '../routes/names';
import { MemberTabs } from './MemberTabs';
import { NavigationRoot } from './NavigationRoot';

const Stack = createNativeStackNavigator();

/** Holds the socket and its subscriptions apart, so that their state does not render the stack. */
function MemberEvents() {
  useSocketConnection();
  useLikeEvents();
  useChatEvents();
  useRoundEvents();
  useBillingEvents();

  return null;
}

function MemberOverlays() {
  const dismissedMatchIds = useMatchSheetStore((state) => state.dismissedMatchIds);

  return (
    <>
      <MatchSheetHost />
      <PermissionPromptHost dismissedMatchIds={dismissedMatchIds} />
      <NotificationHost />
    </>
  );
}

export function MemberNavigator() {
  return (
    <NavigationRoot>
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        <Stack.Screen name={ROUTES.TABS} component={MemberTabs} />
        <Stack.Screen name={ROUTES.ACCOUNT_SETTINGS} component={AccountSettingsScreen} />
        <Stack.Screen name={ROUTES.BLOCK_LIST} component={BlockListScreen} />
        <Stack.Screen name={ROUTES.CALENDAR} component={CalendarScreen} />
        <Stack.Screen
          name={ROUTES.COMPOSE_POST}
          component={ComposePostScreen}
          options={{ animation: 'slide_from_bottom' }}
        />
        <Stack.Screen name={ROUTES.CONVERSATION} component={ConversationScreen} />
        <Stack.Screen name={ROUTES.LEGAL_DOCUMENT} component={LegalDocumentScreen} />
        <Stack.Screen name={ROUTES.MEMBER_POSTS} component={MemberPostsScreen} />
        <Stack.Screen
          name={ROUTES.NOTIFICATION_PREFERENCES}
          component={NotificationPreferencesScreen}
        />
        <Stack.Screen name={ROUTES.PLANS} component={PlansScreen} />
        <Stack.Screen name={ROUTES.PROFILE_DETAIL} component={ProfileDetailScreen} />
        <Stack.Screen name={ROUTES.PROFILE_EDITOR} component={ProfileEditorScreen} />
        <Stack.Screen name={ROUTES.SAFETY_ADVICE} component={SafetyAdviceScreen} />
        <Stack.Screen name={ROUTES.VERIFICATION} component={VerificationScreen} />
      </Stack.Navigator>
      <MemberEvents />
      <MemberOverlays />
    </NavigationRoot>
  );
}
