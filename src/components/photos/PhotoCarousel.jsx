import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Carousel } from 'react-native-reanimated-carousel';

import { sizes, spacing } from '../../theme';
import { IconButton } from '../buttons/IconButton';
import { Tag } from '../display/Tag';
import { Photo } from './Photo';

const SWIPE_THRESHOLD = 10;

/** Leave vertical drags to the surrounding list. */
function configurePanGesture(gesture) {
  gesture.activeOffsetX([-SWIPE_THRESHOLD, SWIPE_THRESHOLD]);
}

/** Pages through `photos` by a swipe or with buttons. `style` must give it a size. */
export function PhotoCarousel({ photos, label, style, counterStyle }) {
  if (photos.length <= 1) {
    return <Photo url={photos[0]?.url} label={label} style={style} />;
  }
  // The key resets the position when a recycled list row receives other photos.
  return (
    <PhotoPager
      key={photos.map((photo) => photo.url).join()}
      photos={photos}
      label={label}
      style={style}
      counterStyle={counterStyle}
    />
  );
}

function PhotoPager({ photos, label, style, counterStyle }) {
  const { t } = useTranslation();
  const carouselRef = useRef(null);
  const [currentIndex, setCurrentIndex] = useState(0);
  const [layout, setLayout] = useState({ width: 0, height: 0 });
  const total = photos.length;

  function renderPhoto(index) {
    return (
      <Photo
        url={photos[index].url}
        label={t('carousel.photo', { label, position: index + 1, total })}
        style={styles.fill}
      />
    );
  }

  return (
    <View onLayout={(event) => setLayout(event.nativeEvent.layout)} style={[styles.frame, style]}>
      {layout.width > 0 ? (
        <Carousel
          ref={carouselRef}
          data={photos}
          loop={false}
          defaultIndex={currentIndex}
          keyExtractor={(photo) => photo.url}
          renderItem={({ index }) => renderPhoto(index)}
          onSnapToItem={setCurrentIndex}
          onConfigurePanGesture={configurePanGesture}
          style={{ width: layout.width, height: layout.height }}
        />
      ) : (
        renderPhoto(currentIndex)
      )}
      {currentIndex > 0 && (
        <IconButton
          variant="overlay"
          icon="chevron-left"
          label={t('carousel.previous')}
          onPress={() => carouselRef.current.prev()}
          style={[styles.button, styles.previous]}
        />
      )}
      {currentIndex < total - 1 && (
        <IconButton
          variant="overlay"
          icon="chevron-right"
          label={t('carousel.next')}
          onPress={() => carouselRef.current.next()}
          style={[styles.button, styles.next]}
        />
      )}
      <Tag
        isSmall
        variant="overlay"
        label={`${currentIndex + 1}/${total}`}
        style={[styles.counter, counterStyle]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { overflow: 'hidden' },
  fill: { flex: 1 },
  button: { position: 'absolute', top: '50%', marginTop: -sizes.touchTarget / 2 },
  previous: { left: spacing.xs },
  next: { right: spacing.xs },
  counter: { position: 'absolute', top: spacing.md, right: spacing.md, pointerEvents: 'none' },
});
