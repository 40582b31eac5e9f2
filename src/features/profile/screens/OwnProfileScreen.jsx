import { useTranslation } from 'react-i18next';

import { useCurrentUser } from '../../../api/useCurrentUser';
import {
  GolfStatistics,
  IconButton,
  LargeHeader,
  ListRow,
  ListSection,
  Notice,
  Screen,
  useRefreshControl,
} from '../../../components';
import { ROUTES } from '../../../routes/names';
import { useAvailability } from '../../availability/queries';
import { SubscriptionRow } from '../../billing/components/SubscriptionRow';
import { canSubscribe } from '../../billing/subscription';
import { MemberPostGrid } from '../../feed/components/MemberPostGrid';
import { OwnProfileSummary } from '../components/OwnProfileSummary';
import { VerificationPrompt } from '../components/VerificationPrompt';
import { refetchOwnProfile } from '../ownProfileQueries';

export function OwnProfileScreen({ navigation }) {
  const { t } = useTranslation('profile');
  const { id: userId, profile } = useCurrentUser();
  const { data: availableDays } = useAvailability();
  const refreshControl = useRefreshControl(refetchOwnProfile);
  const openSettings = () => navigation.navigate(ROUTES.ACCOUNT_SETTINGS);
  const openVerification = () => navigation.navigate(ROUTES.VERIFICATION);

  return (
    <Screen
      edges={['top']}
      isScrollable
      refreshControl={refreshControl}
      header={
        <LargeHeader
          title={t('own.title')}
          right={<IconButton icon="cog-outline" label={t('own.settings')} onPress={openSettings} />}
        />
      }
    >
      <OwnProfileSummary
        profile={profile}
        onPreview={() => navigation.navigate(ROUTES.PROFILE_DETAIL, { userId })}
        onEdit={() => navigation.navigate(ROUTES.PROFILE_EDITOR)}
      />
      {!profile.isVerified && (
        <VerificationPrompt verification={profile.verification} onVerify={openVerification} />
      )}
      {profile.visibility === 'paused' && (
        <Notice
          tone="warning"
          icon="eye-off-outline"
          title={t('own.paused.title')}
          message={t('own.paused.message')}
          actionLabel={t('own.paused.action')}
          onAction={openSettings}
        />
      )}
      <GolfStatistics profile={profile} />
      <ListSection>
        <ListRow
          icon="calendar-month-outline"
          title={t('own.availability')}
          value={availableDays && t('own.dayCount', { count: availableDays.length })}
          onPress={() => navigation.navigate(ROUTES.CALENDAR)}
        />
        <ListRow
          icon="shield-check-outline"
          title={t('own.identity')}
          value={t(`own.verificationStates.${profile.verification}`)}
          onPress={openVerification}
        />
        {canSubscribe(profile) && (
          <SubscriptionRow onPress={() => navigation.navigate(ROUTES.PLANS)} />
        )}
      </ListSection>
      <MemberPostGrid
        userId={userId}
        title={t('own.posts')}
        onPostPress={(postId) => navigation.navigate(ROUTES.MEMBER_POSTS, { userId, postId })}
        onCompose={profile.isVerified ? () => navigation.navigate(ROUTES.COMPOSE_POST) : undefined}
      />
    </Screen>
  );
}
