import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useCurrentUser } from '../../../api/useCurrentUser';
import { Button, ErrorState, Header, Screen, Skeleton, SkeletonGroup } from '../../../components';
import { ROUTES } from '../../../routes/names';
import { radii, spacing } from '../../../theme';
import { RetentionNote } from '../components/RetentionNote';
import { ReviewStatus } from '../components/ReviewStatus';
import { useVerification } from '../queries';
import { SubmissionForm } from './SubmissionForm';

function VerificationSkeleton() {
  return (
    <SkeletonGroup style={styles.skeleton}>
      <Skeleton width="45%" height={18} />
      <Skeleton width="100%" height={180} radius={radii.card} />
      <Skeleton width="30%" height={18} />
      <Skeleton width="100%" height={140} radius={radii.card} />
    </SkeletonGroup>
  );
}

export function VerificationScreen({ navigation }) {
  const { t } = useTranslation('verification');
  const { profile } = useCurrentUser();
  const { data: status, error, refetch } = useVerification();
  const header = <Header title={t('title')} onBack={navigation.goBack} />;

  if (!status) {
    return (
      <Screen header={header}>
        {error ? <ErrorState error={error} onRetry={refetch} /> : <VerificationSkeleton />}
      </Screen>
    );
  }
  if (status.state === 'none' || status.state === 'rejected') {
    return (
      <SubmissionForm
        header={header}
        status={status}
        profile={profile}
        onEditProfile={() => navigation.navigate(ROUTES.PROFILE_EDITOR)}
      />
    );
  }
  return (
    <Screen isScrollable header={header}>
      <ReviewStatus status={status} gender={profile.gender} />
      <RetentionNote />
      <Button label={t('common:actions.done')} onPress={navigation.goBack} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  skeleton: { gap: spacing.lg, padding: spacing.gutter },
});
