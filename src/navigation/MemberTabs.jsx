import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useTranslation } from 'react-i18next';

import { CandidatesScreen } from '../features/candidates/screens/CandidatesScreen';
import { useUnreadMessageCount } from '../features/chat/queries';
import { MatchListScreen } from '../features/chat/screens/MatchListScreen';
import { FeedScreen } from '../features/feed/screens/FeedScreen';
import { useReceivedLikeCount } from '../features/likes/queries';
import { LikeListScreen } from '../features/likes/screens/LikeListScreen';
import { OwnProfileScreen } from '../features/profile/screens/OwnProfileScreen';
import { ROUTES } from '../routes/names';
import { TabBar } from './TabBar';

const Tab = createBottomTabNavigator();

export function MemberTabs() {
  const { t } = useTranslation('shell');
  const receivedLikeCount = useReceivedLikeCount();
  const unreadMessageCount = useUnreadMessageCount();

  return (
    <Tab.Navigator screenOptions={{ headerShown: false }} tabBar={(props) => <TabBar {...props} />}>
      <Tab.Screen
        name={ROUTES.CANDIDATES}
        component={CandidatesScreen}
        options={{ title: t('tabs.candidates') }}
      />
      <Tab.Screen
        name={ROUTES.LIKE_LIST}
        component={LikeListScreen}
        options={{ title: t('tabs.likes'), tabBarBadge: receivedLikeCount }}
      />
      <Tab.Screen name={ROUTES.FEED} component={FeedScreen} options={{ title: t('tabs.feed') }} />
      <Tab.Screen
        name={ROUTES.MATCH_LIST}
        component={MatchListScreen}
        options={{ title: t('tabs.matches'), tabBarBadge: unreadMessageCount }}
      />
      <Tab.Screen
        name={ROUTES.OWN_PROFILE}
        component={OwnProfileScreen}
        options={{ title: t('tabs.profile') }}
      />
    </Tab.Navigator>
  );
}
