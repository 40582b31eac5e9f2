import { useImperativeHandle } from 'react';
import { StyleSheet } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { useCardSwipe } from '../useCardSwipe';
import { CandidateCard } from './CandidateCard';
import { DecisionDisc } from './DecisionDisc';

const COVERED_SCALE = 0.94;

/** `ref` has `swipeCard(action)`, for the buttons. See `useCardSwipe` for the swipe's props. */
export function SwipeableCard({
  ref,
  profile,
  isTop,
  revertedAction,
  onDecide,
  onOpenProfile,
  onReport,
}) {
  const { gesture, motionStyle, progress, swipeCard, isDisplaced } = useCardSwipe({
    isEnabled: isTop,
    revertedAction,
    onDecide,
  });
  const scaleStyle = useAnimatedStyle(() => ({
    transform: [{ scale: withTiming(isTop ? 1 : COVERED_SCALE) }],
  }));

  useImperativeHandle(ref, () => ({ swipeCard }));

  // The card moves with the pointer, so the release of a drag is still inside the pressed view.
  function ignoreDrag(onPress) {
    return () => {
      if (!isDisplaced()) {
        onPress();
      }
    };
  }

  return (
    <Animated.View
      aria-hidden={!isTop}
      style={[StyleSheet.absoluteFill, !isTop && styles.covered, scaleStyle]}
    >
      <GestureDetector gesture={gesture}>
        <Animated.View style={[styles.card, motionStyle]}>
          <CandidateCard
            profile={profile}
            isDisabled={!isTop}
            onPress={ignoreDrag(onOpenProfile)}
            onReport={ignoreDrag(onReport)}
          />
          <DecisionDisc action="like" progress={progress} />
          <DecisionDisc action="skip" progress={progress} />
        </Animated.View>
      </GestureDetector>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  card: { flex: 1 },
  covered: { pointerEvents: 'none' },
});
