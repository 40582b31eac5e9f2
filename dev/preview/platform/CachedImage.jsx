import { StyleSheet, View } from 'react-native';

/** @param {import('../../../src/platform/types').CachedImageProps} props */
export function CachedImage({ uri, style, resizeMode = 'cover', onLoad, onError, ...viewProps }) {
  return (
    <View {...viewProps} style={[styles.frame, style]}>
      <img
        className="system-image"
        style={{ objectFit: resizeMode }}
        src={uri}
        alt=""
        onLoad={onLoad}
        onError={onError}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { overflow: 'hidden' },
});
