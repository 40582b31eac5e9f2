import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useCurrentUser } from '../../../api/useCurrentUser';
import { IconButton, ListRow, ListSection, Notice } from '../../../components';
import { ROUTES } from '../../../routes/names';
import { MemberPostGrid } from '../../feed/components/MemberPostGrid';
import { RelationshipActions } from '../../likes/components/RelationshipActions';
import { BlockConfirmationSheet } from '../../safety/components/BlockConfirmationSheet';
import { ReportSheet } from '../../safety/components/ReportSheet';
import { ProfileDetailFallback } from '../components/ProfileDetailFallback';
import { ProfileDetailLayout } from '../components/ProfileDetailLayout';
import { ProfileDetailSections } from '../components/ProfileDetailSections';
import { usePublicProfile } from '../usePublicProfile';

export function ProfileDetailScreen({ navigation, route }) {
  const { userId } = route.params;
  const query = usePublicProfile(userId);
  const [reportTarget, setReportTarget] = useState(null);
  const [blockTarget, setBlockTarget] = useState(null);
  const profile = query.data;

  const goBack = () => navigation.goBack();

  // The sheets are outside the content, so that a typed note survives when the profile disappears.
  return (
    <>
      {profile ? (
        <ProfileContent
          key={userId}
          profile={profile}
          navigation={navigation}
          onReport={() => setReportTarget({ userId, nickname: profile.nickname })}
          onBlock={() => setBlockTarget({ userId, nickname: profile.nickname })}
        />
      ) : (
        <ProfileDetailFallback query={query} onBack={goBack} />
      )}
      <ReportSheet target={reportTarget} onClose={() => setReportTarget(null)} onBlocked={goBack} />
      <BlockConfirmationSheet
        target={blockTarget}
        onClose={() => setBlockTarget(null)}
        onBlocked={goBack}
      />
    </>
  );
}

function ProfileContent({ profile, navigation, onReport, onBlock }) {
  const { t } = useTranslation('profileDetail');
  const { userId, nickname, matchId } = profile;
  const isOwnProfile = userId === useCurrentUser().id;

  const goBack = () => navigation.goBack();
  // `pop` returns to the conversation when the profile was opened from it.
  const openChat = () => navigation.navigate(ROUTES.CONVERSATION, { matchId }, { pop: true });

  return (
    <ProfileDetailLayout
      title={nickname}
      photos={profile.photos}
      onBack={goBack}
      headerRight={
        isOwnProfile ? (
          <IconButton
            icon="pencil-outline"
            label={t('edit')}
            onPress={() => navigation.navigate(ROUTES.PROFILE_EDITOR)}
          />
        ) : (
          <IconButton icon="alert-octagon-outline" label={t('report')} onPress={onReport} />
        )
      }
      actions={
        !isOwnProfile && (
          <RelationshipActions profile={profile} onSkip={goBack} onOpenChat={openChat} />
        )
      }
    >
      {isOwnProfile && <Notice tone="accent" icon="eye-outline" message={t('ownProfileNotice')} />}
      <ProfileDetailSections profile={profile} isOwnProfile={isOwnProfile} />
      <MemberPostGrid
        userId={userId}
        title={t('posts')}
        onPostPress={(postId) => navigation.navigate(ROUTES.MEMBER_POSTS, { userId, postId })}
      />
      {!isOwnProfile && (
        <ListSection>
          <ListRow
            icon="alert-octagon-outline"
            title={t('reportMember', { nickname })}
            onPress={onReport}
          />
          <ListRow
            icon="cancel"
            tone="danger"
            title={t('blockMember', { nickname })}
            onPress={onBlock}
          />
        </ListSection>
      )}
    </ProfileDetailLayout>
  );
}
