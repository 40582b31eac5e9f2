import { Image, StyleSheet, useWindowDimensions, View } from 'react-native';

import { images } from '../../../assets/images';
import { Gradient, Text } from '../../../components';
import { radii, spacing } from '../../../theme';

const WINDOW_HEIGHT_RATIO = 0.19;

export function useHeroHeight() {
  return Math.round(useWindowDimensions().height * WINDOW_HEIGHT_RATIO);
}

export function PremiumHero({ title }) {
  const minHeight = useHeroHeight();

  return (
    <View style={[styles.hero, { minHeight }]}>
      <Image aria-hidden source={images.sunsetFlag} style={styles.image} />
      <Gradient variant="scrim" style={styles.scrim} />
      <Text role="heading" variant="title" color="onFill">
        {title}
      </Text>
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
});
