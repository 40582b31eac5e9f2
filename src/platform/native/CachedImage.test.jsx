import { render, screen } from '@testing-library/react-native';

import { nativeModules } from './testing/nativeModules';
import { CachedImage, imageCache } from './CachedImage';

const { FastImageViewModule } = nativeModules;
const URI = 'https://api.example/media/key';

test('gives the URI to the native view, which covers its frame', () => {
  render(<CachedImage uri={URI} accessibilityLabel="Photo" />);

  expect(screen.getByLabelText('Photo').props).toMatchObject({
    source: { uri: URI },
    resizeMode: 'cover',
  });
});

test('preloads images', () => {
  imageCache.preloadImages([URI]);

  expect(FastImageViewModule.preload).toHaveBeenCalledWith([{ uri: URI }]);
});

test('clears the memory and disk caches', async () => {
  await imageCache.clearImages();

  expect(FastImageViewModule.clearMemoryCache).toHaveBeenCalled();
  expect(FastImageViewModule.clearDiskCache).toHaveBeenCalled();
});
