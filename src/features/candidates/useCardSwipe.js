import { useEffect } from 'react';
import { useWindowDimensions } from 'react-native';
import { usePanGesture } from 'react-native-gesture-handler';
import {
  clamp,
  useAnimatedStyle,
  useDerivedValue,
  useReducedMotion,
  useSharedValue,
  withSpring,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { usePlatform } from '../../platform';

export const DIRECTIONS_BY_ACTION = { like: 1, skip: -1 };

const ACTIVATION_DISTANCE = 8;
const DECISION_DISTANCE = 110;
// A fling decides by where the card would be after this time at its release velocity.
const PROJECTION_SECONDS = 0.1;
const MAX_TILT_DEGREES = 15;
// A tilted card needs more than one window width to leave the window.
const EXIT_WIDTH_RATIO = 1.4;
const EXIT_TIMING = { duration: 240 };
const RETURN_SPRING = { duration: 350, dampingRatio: 0.8 };

/** Returns 'like' or 'skip' for a released drag, or null when the card returns to the deck. */
export function getSwipeAction({ translationX, velocityX }) {
  'worklet';
  const projectedX = translationX + velocityX * PROJECTION_SECONDS;
  const isReversed = Math.sign(projectedX) !== Math.sign(translationX);
  if (isReversed || Math.abs(projectedX) < DECISION_DISTANCE) {
    return null;
  }
  return projectedX > 0 ? 'like' : 'skip';
}

/**
 * Moves a card on the UI thread.
 *
 * @param {object} options
 * @param {boolean} options.isEnabled
 * @param {'like' | 'skip'} [options.revertedAction] The card enters from this action's side.
 * @param {(action: 'like' | 'skip') => Promise<unknown>} options.onDecide Called once the card has
 *   left the window. The card returns when the promise rejects.
 */
export function useCardSwipe({ isEnabled, revertedAction, onDecide }) {
  const { haptics } = usePlatform();
  const { width } = useWindowDimensions();
  const maxTilt = useReducedMotion() ? 0 : MAX_TILT_DEGREES;
  const exitDistance = width * EXIT_WIDTH_RATIO;
  const offsetX = useSharedValue(
    revertedAction ? DIRECTIONS_BY_ACTION[revertedAction] * exitDistance : 0,
  );
  const offsetY = useSharedValue(0);
  const isExiting = useSharedValue(false);

  useEffect(() => {
    offsetX.set(withSpring(0, RETURN_SPRING));
  }, [offsetX]);

  const returnCard = () => {
    'worklet';
    isExiting.set(false);
    offsetX.set(withSpring(0, RETURN_SPRING));
    offsetY.set(withSpring(0, RETURN_SPRING));
  };

  const submitAction = (action) => onDecide(action).catch(returnCard);
  const signalThreshold = () => haptics.triggerFeedback('selection');

  const swipeCard = (action) => {
    'worklet';
    if (isExiting.get()) {
      return;
    }
    isExiting.set(true);
    offsetX.set(
      withTiming(DIRECTIONS_BY_ACTION[action] * exitDistance, EXIT_TIMING, () =>
        scheduleOnRN(submitAction, action),
      ),
    );
  };

  const gesture = usePanGesture({
    enabled: isEnabled,
    minDistance: ACTIVATION_DISTANCE,
    onUpdate: ({ translationX, translationY }) => {
      if (isExiting.get()) {
        return;
      }
      const wasBelowThreshold = Math.abs(offsetX.get()) < DECISION_DISTANCE;
      if (wasBelowThreshold && Math.abs(translationX) >= DECISION_DISTANCE) {
        scheduleOnRN(signalThreshold);
      }
      offsetX.set(translationX);
      offsetY.set(translationY);
    },
    onDeactivate: (event) => {
      const action = event.canceled ? null : getSwipeAction(event);
      if (action) {
        swipeCard(action);
      } else if (!isExiting.get()) {
        returnCard();
      }
    },
  });

  const motionStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: offsetX.get() },
      { translateY: offsetY.get() },
      { rotate: `${clamp((2 * offsetX.get()) / exitDistance, -1, 1) * maxTilt}deg` },
    ],
  }));

  return {
    gesture,
    motionStyle,
    swipeCard,
    /** From -1, where a release skips, to 1, where it likes. */
    progress: useDerivedValue(() => clamp(offsetX.get() / DECISION_DISTANCE, -1, 1)),
    isDisplaced: () => Math.hypot(offsetX.get(), offsetY.get()) > ACTIVATION_DISTANCE,
  };
}
