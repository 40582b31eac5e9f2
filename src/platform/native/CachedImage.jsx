import FastImage from '@d11/react-native-fast-image';

/** @param {import('../types').CachedImageProps} props */
export function CachedImage({ uri, ...imageProps }) {
  return <FastImage source={{ uri }} {...imageProps} />;
}

/** @type {import('../types').ImageCache} */
export const imageCache = {
  preloadImages(uris) {
    FastImage.preload(uris.map((uri) => ({ uri })));
  },

  async clearImages() {
    await Promise.all([FastImage.clearMemoryCache(), FastImage.clearDiskCache()]);
  },
};
