import { Image, StyleSheet, useWindowDimensions, View } from 'react-native';

import { images } from '../../../assets/images';
import { Gradient, Text } from '../../../components';
import { radii, spacing } from '../../../theme';

const WINDOW_HEIGHT_RATIO = 0.19;
const COMPACT_HEIGHT = 96;

export function useHeroHeight() {
  return Math.round(useWindowDimensions().height * WINDOW_HEIGHT_RATIO);
}

export function PremiumHero({ title, right, isCompact = false, style }) {
  const fullHeight = useHeroHeight();

  return (
    <View style={[styles.hero, { minHeight: isCompact ? COMPACT_HEIGHT : fullHeight }, style]}>
      <Image aria-hidden source={images.sunsetFlag} style={styles.image} />
      <Gradient variant="scrim" style={styles.scrim} />
      <View style={styles.caption}>
        <Text role="heading" variant="title" color="onFill" style={styles.title}>
          {title}
        </Text>
        {right}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  hero: {
    justifyContent: 'flex-end',
    padding: spacing.lg,
    borderRadius: radii.photo,
    overflow: 'hidden',
  },
  image: { position: 'absolute', inset: 0, width: 'auto', height: 'auto' },
  scrim: { top: '35%' },
  caption: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.xs,
  },
  title: { flexShrink: 1 },
});
