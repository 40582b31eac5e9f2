import { useIsFocused } from '@react-navigation/native';
import { useState } from 'react';
import { ScrollView, StatusBar, StyleSheet, useWindowDimensions, View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Gradient, Header, PhotoCarousel, Screen } from '../../../components';
import { createThemedStyles, radii, sizes, spacing } from '../../../theme';

const PHOTO_HEIGHT_RATIO = 0.54;
const ACTIONS_HEIGHT = 76;

/**
 * A panel of `children` that overlaps `photos`, with `actions` on its upper edge. The header gains
 * a background and `title` once the panel scrolls under it.
 */
export function ProfileDetailLayout({ title, photos, actions, headerRight, onBack, children }) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isFocused = useIsFocused();
  const photoHeight = Math.round(useWindowDimensions().height * PHOTO_HEIGHT_RATIO);
  const [isPhotoVisible, setIsPhotoVisible] = useState(true);
  const isPhotoUnderStatusBar = photos.length > 0 && isPhotoVisible && insets.top > 0;
  const fadeStyle = useAnimatedStyle(() => ({
    opacity: withTiming(isPhotoVisible ? 0 : 1, { duration: 150 }),
  }));

  function handleScroll({ nativeEvent }) {
    const actionsTop = photoHeight - radii.sheet - ACTIONS_HEIGHT / 2 - nativeEvent.contentOffset.y;
    setIsPhotoVisible(actionsTop > insets.top + sizes.header);
  }

  return (
    <Screen edges={[]}>
      {isFocused && isPhotoUnderStatusBar && <StatusBar barStyle="light-content" />}
      <View style={[styles.header, { paddingTop: insets.top }]}>
        {isPhotoUnderStatusBar && <Gradient variant="scrim" style={styles.statusBarScrim} />}
        <Animated.View style={[StyleSheet.absoluteFill, styles.headerBackground, fadeStyle]} />
        <Header title={isPhotoVisible ? undefined : title} onBack={onBack} right={headerRight} />
      </View>
      <ScrollView bounces={false} onScroll={handleScroll} scrollEventThrottle={16}>
        <PhotoCarousel
          photos={photos}
          label={title}
          style={{ height: photoHeight }}
          counterStyle={styles.photoCounter}
        />
        <View style={[styles.panel, { paddingBottom: insets.bottom + spacing.lg }]}>
          {actions && <View style={styles.actions}>{actions}</View>}
          {children}
        </View>
      </ScrollView>
    </Screen>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  header: { position: 'absolute', top: 0, left: 0, right: 0, zIndex: 1 },
  headerBackground: {
    borderBottomWidth: 1,
    borderBottomColor: colors.border,
    backgroundColor: colors.background,
  },
  statusBarScrim: { opacity: 0.4, transform: [{ scaleY: -1 }] },
  photoCounter: { top: 'auto', right: spacing.gutter, bottom: radii.sheet + spacing.md },
  panel: {
    gap: spacing.gutter,
    marginTop: -radii.sheet,
    paddingTop: spacing.xl,
    paddingHorizontal: spacing.gutter,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.background,
  },
  actions: {
    minHeight: ACTIONS_HEIGHT,
    alignSelf: 'center',
    justifyContent: 'center',
    marginTop: -spacing.xl - ACTIONS_HEIGHT / 2,
    marginBottom: -spacing.md,
  },
}));
