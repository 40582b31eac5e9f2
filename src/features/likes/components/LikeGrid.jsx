import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { images } from '../../../assets/images';
import { EmptyState, PagedList, showToast, Skeleton, SkeletonGroup } from '../../../components';
import { radii, spacing } from '../../../theme';
import { useLike, usePendingUserIds, useSkip, useUndoSkip } from '../decisions';
import { useLikeList } from '../queries';
import { CARD_MARGIN, LikeCard } from './LikeCard';

const SKELETON_CELL_COUNT = 4;
const EMPTY_IMAGES = { received: images.cherryBlossomHole, sent: images.ballOnTee };

export function LikeGrid({ direction, onOpenProfile, onBrowse }) {
  const { t } = useTranslation('likes');
  const query = useLikeList(direction);
  const pendingUserIds = usePendingUserIds();
  const like = useLike();
  const skip = useSkip();
  const undoSkip = useUndoSkip();
  const isReceived = direction === 'received';

  function offerUndo(_response, { nickname }, skipRecord) {
    showToast(t('skipped', { nickname }), {
      tone: 'info',
      action: { label: t('undo'), onPress: () => undoSkip.mutate(skipRecord) },
    });
  }

  function renderCard({ item: profile }) {
    return (
      <LikeCard
        profile={profile}
        onPress={() => onOpenProfile(profile.userId)}
        onLike={isReceived ? () => like.mutate(profile) : undefined}
        onSkip={isReceived ? () => skip.mutate(profile, { onSuccess: offerUndo }) : undefined}
      />
    );
  }

  return (
    <PagedList
      query={query}
      data={query.data?.filter(({ userId }) => !pendingUserIds.includes(userId))}
      numColumns={2}
      keyExtractor={(profile) => profile.userId}
      renderItem={renderCard}
      skeleton={<GridSkeleton />}
      emptyState={
        <EmptyState
          image={EMPTY_IMAGES[direction]}
          title={t(`empty.${direction}.title`)}
          message={t(`empty.${direction}.message`)}
          action={{ label: t('empty.browse'), onPress: onBrowse }}
        />
      }
      contentContainerStyle={styles.grid}
    />
  );
}

function GridSkeleton() {
  return (
    <SkeletonGroup style={[styles.grid, styles.skeleton]}>
      {Array.from({ length: SKELETON_CELL_COUNT }, (_, index) => (
        <View key={index} style={styles.skeletonCell}>
          <Skeleton height={278} radius={radii.card} />
        </View>
      ))}
    </SkeletonGroup>
  );
}

const styles = StyleSheet.create({
  grid: { paddingHorizontal: spacing.gutter - CARD_MARGIN, paddingBottom: spacing.sm },
  skeleton: { flexDirection: 'row', flexWrap: 'wrap' },
  skeletonCell: { width: '50%', padding: CARD_MARGIN },
});
