import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { images } from '../../../assets/images';
import {
  EmptyState,
  ErrorState,
  Header,
  Screen,
  Skeleton,
  SkeletonGroup,
} from '../../../components';
import { radii, spacing } from '../../../theme';
import { ProfileDetailLayout } from './ProfileDetailLayout';

/** The screen while `query`, from `usePublicProfile`, has no profile: unavailable, failed or loading. */
export function ProfileDetailFallback({ query, onBack }) {
  const { t } = useTranslation('profileDetail');

  if (query.data === null) {
    return (
      <Screen header={<Header onBack={onBack} />}>
        <EmptyState
          image={images.cartPath}
          title={t('unavailable.title')}
          message={t('unavailable.message')}
          action={{ label: t('unavailable.action'), onPress: onBack }}
        />
      </Screen>
    );
  }
  if (query.isError) {
    return (
      <Screen header={<Header onBack={onBack} />}>
        <ErrorState error={query.error} onRetry={query.refetch} />
      </Screen>
    );
  }
  return (
    <ProfileDetailLayout photos={[]} onBack={onBack}>
      <SkeletonGroup style={styles.skeleton}>
        <Skeleton width="50%" height={28} />
        <Skeleton width="35%" height={14} />
        <Skeleton height={70} radius={radii.field} />
        <Skeleton width="90%" height={14} />
        <Skeleton width="70%" height={14} />
      </SkeletonGroup>
    </ProfileDetailLayout>
  );
}

const styles = StyleSheet.create({
  skeleton: { gap: spacing.md },
});
