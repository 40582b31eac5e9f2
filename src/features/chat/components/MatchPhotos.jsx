import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import Animated, { ZoomIn } from 'react-native-reanimated';

import { Icon, Photo } from '../../../components';
import { createThemedStyles, radii, shadows, spacing } from '../../../theme';

const MAX_PHOTO_WIDTH = 160;
const PHOTO_ASPECT_RATIO = 0.72;
// The height of the status bar and of the sheet's texts and buttons.
const RESERVED_HEIGHT = 450;
const MIN_PHOTO_HEIGHT = 110;
const BADGE_ENTRANCE = ZoomIn.delay(200).duration(300);

/** Two tilted photos, joined by a heart if both members seek a relationship, else by a golf flag. */
export function MatchPhotos({ ownProfile, partnerProfile }) {
  const { t } = useTranslation('chat');
  const styles = useStyles();
  const { height: windowHeight } = useWindowDimensions();
  const availableHeight = Math.max(MIN_PHOTO_HEIGHT, windowHeight - RESERVED_HEIGHT);
  const width = Math.min(MAX_PHOTO_WIDTH, availableHeight * PHOTO_ASPECT_RATIO);
  const isRomantic = [ownProfile, partnerProfile].every(({ purposes }) =>
    purposes.includes('serious_relationship'),
  );

  return (
    <View
      accessible
      role="img"
      aria-label={t(isRomantic ? 'matchSheet.photosWithHeart' : 'matchSheet.photosWithFlag')}
      style={styles.photos}
    >
      <View style={[styles.frame, styles.ownFrame, { width }]}>
        <Photo url={ownProfile.photos[0].url} style={styles.photo} />
      </View>
      <View style={[styles.frame, styles.partnerFrame, { width, marginTop: width / 4 }]}>
        <Photo url={partnerProfile.photos[0].url} style={styles.photo} />
      </View>
      <Animated.View entering={BADGE_ENTRANCE} style={[styles.badge, { padding: width / 11 }]}>
        <Icon
          name={isRomantic ? 'heart' : 'golf'}
          size={Math.max(24, width / 5)}
          color={isRomantic ? 'brand' : 'success'}
        />
      </Animated.View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  photos: {
    flexDirection: 'row-reverse',
    alignItems: 'flex-start',
    justifyContent: 'center',
    paddingVertical: spacing.md,
  },
  frame: { marginHorizontal: -spacing.sm, borderRadius: radii.photo, boxShadow: shadows.card },
  ownFrame: { transform: [{ rotate: '9deg' }] },
  partnerFrame: { transform: [{ rotate: '-9deg' }] },
  photo: { aspectRatio: PHOTO_ASPECT_RATIO, borderRadius: radii.photo },
  badge: {
    position: 'absolute',
    bottom: spacing.lg,
    borderRadius: radii.pill,
    backgroundColor: colors.elevated,
    boxShadow: shadows.control,
  },
}));
