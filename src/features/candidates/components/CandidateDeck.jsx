import { useEffect, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Skeleton, SkeletonGroup, usePhotoUri } from '../../../components';
import { usePlatform } from '../../../platform';
import { radii, spacing } from '../../../theme';
import { RENDERED_CARD_COUNT } from '../deck';
import { DeckActions } from './DeckActions';
import { SwipeableCard } from './SwipeableCard';

/** Loads the photo of the first card that is not rendered yet. */
function usePhotoPreload(profiles) {
  const { imageCache } = usePlatform();
  const getPhotoUri = usePhotoUri();
  const url = profiles[RENDERED_CARD_COUNT]?.photos[0].url;

  useEffect(() => {
    if (url) {
      imageCache.preloadImages([getPhotoUri(url)]);
    }
  }, [getPhotoUri, imageCache, url]);
}

/**
 * `onDecide(profile, action)` returns a promise that rejects when the action fails. Without
 * `onUndo`, the undo button is disabled.
 */
export function CandidateDeck({ profiles, onDecide, onUndo, onOpenProfile, onReport }) {
  const topCardRef = useRef(null);
  // A card that mounts again, after a failure or an undo, enters from the side where it left.
  const [actionsByUserId, setActionsByUserId] = useState({});
  const [topProfile] = profiles;
  const profilesFromBottom = profiles.slice(0, RENDERED_CARD_COUNT).reverse();

  usePhotoPreload(profiles);

  function handleDecision(profile, action) {
    setActionsByUserId((actions) => ({ ...actions, [profile.userId]: action }));
    return onDecide(profile, action);
  }

  return (
    <>
      <View style={styles.cards}>
        {profilesFromBottom.map((profile) => (
          <SwipeableCard
            key={profile.userId}
            ref={profile === topProfile ? topCardRef : null}
            profile={profile}
            isTop={profile === topProfile}
            revertedAction={actionsByUserId[profile.userId]}
            onDecide={(action) => handleDecision(profile, action)}
            onOpenProfile={() => onOpenProfile(profile)}
            onReport={() => onReport(profile)}
          />
        ))}
      </View>
      <DeckActions
        onAction={(action) => topCardRef.current.swipeCard(action)}
        onUndo={onUndo}
        onOpenProfile={() => onOpenProfile(topProfile)}
      />
    </>
  );
}

export function DeckSkeleton() {
  return (
    <SkeletonGroup style={styles.skeleton}>
      <Skeleton radius={radii.photo} style={styles.cards} />
      <View style={styles.skeletonActions}>
        <Skeleton width={62} height={62} radius={radii.pill} />
        <Skeleton width={76} height={76} radius={radii.pill} />
      </View>
    </SkeletonGroup>
  );
}

const styles = StyleSheet.create({
  cards: { flex: 1, marginTop: spacing.sm, marginHorizontal: spacing.lg },
  skeleton: { flex: 1 },
  skeletonActions: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.gutter,
    paddingVertical: 14,
  },
});
