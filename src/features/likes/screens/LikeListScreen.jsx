import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { LargeHeader, Screen, SegmentedControl } from '../../../components';
import { formatDetails } from '../../../i18n';
import { ROUTES } from '../../../routes/names';
import { spacing } from '../../../theme';
import { LikeGrid } from '../components/LikeGrid';
import { useReceivedLikeCount } from '../queries';

export function LikeListScreen({ navigation, route }) {
  const { t } = useTranslation('likes');
  // A route parameter, so that the notification of a like can select Received.
  const direction = route.params?.direction ?? 'received';
  const receivedCount = useReceivedLikeCount();

  return (
    <Screen edges={['top']} header={<LargeHeader title={t('title')} />}>
      <View style={styles.tabs}>
        <SegmentedControl
          isTabs
          label={t('title')}
          options={[
            { value: 'received', label: formatDetails([t('received'), receivedCount]) },
            { value: 'sent', label: t('sent') },
          ]}
          value={direction}
          onChange={(value) => navigation.setParams({ direction: value })}
        />
      </View>
      <LikeGrid
        key={direction}
        direction={direction}
        onOpenProfile={(userId) => navigation.navigate(ROUTES.PROFILE_DETAIL, { userId })}
        onBrowse={() => navigation.navigate(ROUTES.CANDIDATES)}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  tabs: { paddingHorizontal: spacing.gutter, paddingBottom: spacing.sm },
});
