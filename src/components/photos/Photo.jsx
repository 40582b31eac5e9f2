import { StyleSheet, View } from 'react-native';

import { usePlatform } from '../../platform';
import { createThemedStyles } from '../../theme';
import { Icon } from '../basics/Icon';
import { usePhotoUri } from './usePhotoUri';

/**
 * A cached photo, sized by `style`. The placeholder icon shows while it loads, after a failure and
 * without `url`. Without `label` the photo is decorative.
 */
export function Photo({
  url,
  label,
  placeholderIcon = 'image-outline',
  placeholderSize = 32,
  style,
}) {
  const styles = useStyles();
  const { CachedImage } = usePlatform();
  const getPhotoUri = usePhotoUri();
  const accessibilityProps = label && { accessible: true, role: 'img', 'aria-label': label };

  return (
    <View style={[styles.frame, style]} {...accessibilityProps}>
      <Icon name={placeholderIcon} size={placeholderSize} color="textDisabled" />
      {/* The key prevents a recycled list row from showing the previous row's photo. */}
      {Boolean(url) && (
        <CachedImage key={url} aria-hidden uri={getPhotoUri(url)} style={StyleSheet.absoluteFill} />
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  frame: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    backgroundColor: colors.surface,
  },
}));
