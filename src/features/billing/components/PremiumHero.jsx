import { Image, StyleSheet, useWindowDimensions, View } from 'react-native';

import { images } from '../../../assets/images';
import { Gradient, Text } from '../../../components';
import { radii, spacing } from '../../../theme';

const WINDOW_HEIGHT_RATIO = 0.19;
const MIN_LARGE_TITLE_WIDTH = 375;

export function useHeroHeight() {
  return Math.round(useWindowDimensions().height * WINDOW_HEIGHT_RATIO);
}

export function PremiumHero({ title }) {
  const minHeight = useHeroHeight();
  const hasLargeTitle = useWindowDimensions().width >= MIN_LARGE_TITLE_WIDTH;

  return (
    <View style={[styles.hero, { minHeight }]}>
      <Image aria-hidden source={images.sunsetFlag} style={styles.image} />
      <View style={styles.caption}>
        <Gradient variant="scrim" />
        <Text role="heading" variant={hasLargeTitle ? 'title' : 'subtitle'} color="onFill">
          {title}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  hero: { justifyContent: 'flex-end', borderRadius: radii.photo, overflow: 'hidden' },
  image: { position: 'absolute', width: '100%', height: '100%' },
  caption: { paddingHorizontal: spacing.lg, paddingTop: 40, paddingBottom: spacing.md },
});
