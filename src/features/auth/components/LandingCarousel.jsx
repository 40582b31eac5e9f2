import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, useWindowDimensions, View } from 'react-native';
import { Carousel } from 'react-native-reanimated-carousel';

import { images } from '../../../assets/images';
import { Text, Touchable } from '../../../components';
import { createThemedStyles, radii, shadows, sizes, spacing } from '../../../theme';

const SLIDES = [
  { name: 'match', image: images.welcomeFairway },
  { name: 'calendar', image: images.welcomeGreen },
  { name: 'safety', image: images.welcomeTerrace },
];

const NARROW_SCREEN_WIDTH = 370;
const CARD_ASPECT_RATIO = 0.72;
const MAX_CARD_WIDTH_RATIO = 0.7;
const ADJACENT_CARD_SCALE = 0.85;
// The carousel clips its content, so it includes the space that a card's shadow covers.
const CARD_MARGIN = spacing.xxl;

function SlideCards({ ref, width, height, onSnapToItem }) {
  const styles = useStyles();
  const cardWidth = Math.min(
    (height - 2 * CARD_MARGIN) * CARD_ASPECT_RATIO,
    width * MAX_CARD_WIDTH_RATIO,
  );
  const cardSize = { width: cardWidth, height: cardWidth / CARD_ASPECT_RATIO };
  const cardDistance = (cardWidth * (1 + ADJACENT_CARD_SCALE)) / 2 + spacing.lg;

  return (
    <View aria-hidden style={styles.cards}>
      <Carousel
        ref={ref}
        data={SLIDES}
        loop
        layout={{
          type: 'parallax',
          offset: width - cardDistance,
          scale: 1,
          adjacentScale: ADJACENT_CARD_SCALE,
        }}
        onSnapToItem={onSnapToItem}
        onConfigurePanGesture={(gesture) => gesture.activeOffsetX([-10, 10])}
        style={{ width, height }}
        renderItem={({ item }) => (
          <View style={styles.slide}>
            <View style={styles.card}>
              <Image source={item.image} style={[styles.image, cardSize]} />
            </View>
          </View>
        )}
      />
    </View>
  );
}

/** Three illustrated slides, which shrink to the height that the screen has left. */
export function LandingCarousel() {
  const { t } = useTranslation('auth');
  const styles = useStyles();
  const isNarrow = useWindowDimensions().width < NARROW_SCREEN_WIDTH;
  const carouselRef = useRef(null);
  const [layout, setLayout] = useState(null);
  const [activeIndex, setActiveIndex] = useState(0);

  return (
    <View style={styles.carousel}>
      <View style={styles.cardArea} onLayout={(event) => setLayout(event.nativeEvent.layout)}>
        {layout?.width > 0 && (
          <SlideCards
            ref={carouselRef}
            width={layout.width}
            height={layout.height}
            onSnapToItem={setActiveIndex}
          />
        )}
      </View>
      <View style={styles.captions}>
        {SLIDES.map(({ name }, index) => (
          <View
            key={name}
            aria-hidden={index !== activeIndex}
            style={[styles.caption, index !== activeIndex && styles.hiddenCaption]}
          >
            <Text
              role="heading"
              variant={isNarrow ? 'subtitle' : 'title'}
              color="accent"
              align="center"
            >
              {t(`landing.slides.${name}.title`)}
            </Text>
            <Text variant={isNarrow ? 'small' : 'body'} color="textMuted" align="center">
              {t(`landing.slides.${name}.description`)}
            </Text>
          </View>
        ))}
      </View>
      <Touchable
        aria-label={t('landing.nextSlide')}
        onPress={() => carouselRef.current.next()}
        style={styles.dots}
      >
        {SLIDES.map(({ name }, index) => (
          <View key={name} style={[styles.dot, index === activeIndex && styles.activeDot]} />
        ))}
      </Touchable>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  carousel: { flexGrow: 1 },
  cardArea: {
    flexGrow: 1,
    minHeight: 220,
    maxHeight: 460,
    marginTop: -CARD_MARGIN,
    marginHorizontal: -spacing.gutter,
  },
  cards: { position: 'absolute' },
  slide: { flex: 1, alignItems: 'center', justifyContent: 'center' },
  card: { borderRadius: radii.photo, backgroundColor: colors.surface, boxShadow: shadows.card },
  image: { borderRadius: radii.photo },
  captions: { flexDirection: 'row' },
  // The captions overlap, so that the tallest sets the height and a swipe moves nothing else.
  caption: { width: '100%', marginRight: '-100%', gap: spacing.sm },
  hiddenCaption: { opacity: 0 },
  dots: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignSelf: 'center',
    alignItems: 'center',
    gap: spacing.sm,
  },
  dot: { width: 8, height: 8, borderRadius: radii.pill, backgroundColor: colors.border },
  activeDot: { width: 24, backgroundColor: colors.brand },
}));
