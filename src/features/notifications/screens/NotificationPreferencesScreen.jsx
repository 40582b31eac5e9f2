import { useTranslation } from 'react-i18next';

import { Header, ListCard, ListSkeleton, QueryState, Screen, Text } from '../../../components';
import { PreferenceSwitch } from '../components/PreferenceSwitch';
import { PushStatusNotice } from '../components/PushStatusNotice';
import { NOTIFICATION_TYPES } from '../notificationTypes';
import { useNotificationPreferences } from '../queries';

export function NotificationPreferencesScreen({ navigation }) {
  const { t } = useTranslation('notifications');
  const query = useNotificationPreferences();

  return (
    <Screen
      isScrollable={query.data !== undefined}
      header={<Header title={t('title')} onBack={() => navigation.goBack()} />}
    >
      <QueryState query={query} skeleton={<ListSkeleton />}>
        {(preferences) => (
          <>
            <PushStatusNotice />
            <ListCard title={t('typesTitle')}>
              {NOTIFICATION_TYPES.map((type) => (
                <PreferenceSwitch key={type} type={type} isEnabled={preferences[type]} />
              ))}
            </ListCard>
            <Text variant="small" color="textMuted" align="center">
              {t('privacy')}
            </Text>
          </>
        )}
      </QueryState>
    </Screen>
  );
}
