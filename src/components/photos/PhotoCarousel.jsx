import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Carousel } from 'react-native-reanimated-carousel';

import { spacing } from '../../theme';
import { Touchable } from '../buttons/Touchable';
import { Tag } from '../display/Tag';
import { Photo } from './Photo';

const SWIPE_THRESHOLD = 10;

/** Leave vertical drags to the surrounding list. */
function configurePanGesture(gesture) {
  gesture.activeOffsetX([-SWIPE_THRESHOLD, SWIPE_THRESHOLD]);
}

/** Pages through `photos` by a swipe or a tap on either side. `style` must give it a size. */
export function PhotoCarousel({ photos, label, style, counterStyle }) {
  if (photos.length <= 1) {
    return <Photo url={photos[0]?.url} label={label} style={style} />;
  }
  // The key resets the position when a recycled list row receives other photos.
  return (
    <PhotoPager
      key={photos[0].url}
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
  const total = photos.length;

  function renderSlide({ item, index }) {
    return (
      <View style={styles.fill}>
        <Photo
          url={item.url}
          label={t('carousel.photo', { label, position: index + 1, total })}
          style={styles.fill}
        />
        {index === currentIndex && index > 0 && (
          <Touchable
            aria-label={t('carousel.previous')}
            onPress={() => carouselRef.current.prev()}
            style={[styles.tapArea, styles.previous]}
          />
        )}
        {index === currentIndex && index < total - 1 && (
          <Touchable
            aria-label={t('carousel.next')}
            onPress={() => carouselRef.current.next()}
            style={[styles.tapArea, styles.next]}
          />
        )}
      </View>
    );
  }

  return (
    <View style={[styles.frame, style]}>
      <Carousel
        ref={carouselRef}
        data={photos}
        loop={false}
        keyExtractor={(photo) => photo.url}
        renderItem={renderSlide}
        onSnapToItem={setCurrentIndex}
        onConfigurePanGesture={configurePanGesture}
        style={styles.fill}
      />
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
  tapArea: { position: 'absolute', top: 0, bottom: 0, width: '35%' },
  previous: { left: 0 },
  next: { right: 0 },
  counter: { position: 'absolute', top: spacing.md, right: spacing.md, pointerEvents: 'none' },
});
