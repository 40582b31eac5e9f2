import { StyleSheet, View } from 'react-native';

/** @param {import('../../../src/platform/types').CachedImageProps} props */
export function CachedImage({ uri, style, onError, ...viewProps }) {
  return (
    <View {...viewProps} style={[styles.frame, style]}>
      <img className="system-image" src={uri} alt="" onError={onError} />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { overflow: 'hidden' },
});
