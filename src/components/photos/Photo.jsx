import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { usePlatform } from '../../platform';
import { selectIsOffline, useConnectivityStore } from '../../store/connectivityStore';
import { createThemedStyles } from '../../theme';
import { Icon } from '../basics/Icon';
import { usePhotoUri } from './usePhotoUri';

/** An image view never repeats a failed download, so this remounts it when the API next answers. */
function RetryingImage({ uri }) {
  const { CachedImage } = usePlatform();
  const [hasFailed, setHasFailed] = useState(false);

  useEffect(() => {
    if (!hasFailed) {
      return undefined;
    }
    // Each successful request updates this store, also when its values stay the same.
    return useConnectivityStore.subscribe((connectivity) => {
      if (!selectIsOffline(connectivity)) {
        setHasFailed(false);
      }
    });
  }, [hasFailed]);

  if (hasFailed) {
    return null;
  }
  return (
    <CachedImage
      aria-hidden
      uri={uri}
      onError={() => setHasFailed(true)}
      style={StyleSheet.absoluteFill}
    />
  );
}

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
  const getPhotoUri = usePhotoUri();
  const accessibilityProps = label && { accessible: true, role: 'img', 'aria-label': label };

  return (
    <View style={[styles.frame, style]} {...accessibilityProps}>
      <Icon name={placeholderIcon} size={placeholderSize} color="textDisabled" />
      {/* The key prevents a recycled list row from showing the previous row's photo. */}
      {Boolean(url) && <RetryingImage key={url} uri={getPhotoUri(url)} />}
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
