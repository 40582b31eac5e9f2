import { useRef, useState } from 'react';
import { View } from 'react-native';
import {
  GestureDetector,
  useCompetingGestures,
  usePanGesture,
  useTapGesture,
} from 'react-native-gesture-handler';
import { clamp } from 'react-native-reanimated';

import { createThemedStyles, radii, shadows, sizes } from '../../../theme';

const THUMB_SIZE = 28;
const ACTIVATION_DISTANCE = 4;
const STEPS_BY_ACTION = { increment: 1, decrement: -1 };
const ACCESSIBILITY_ACTIONS = Object.keys(STEPS_BY_ACTION).map((name) => ({ name }));

/**
 * Selects an inclusive range of integers. `value`, `limits` and `thumbLabels` are `{min, max}`.
 * A drag or a tap moves the nearest thumb, and a screen reader adjusts each thumb by one.
 */
export function DualThumbSlider({ value, limits, thumbLabels, onChange }) {
  const styles = useStyles();
  const [trackWidth, setTrackWidth] = useState(0);
  const fixedBoundRef = useRef(null);
  const span = limits.max - limits.min;

  const getValueAt = (x) => limits.min + ((x - THUMB_SIZE / 2) / trackWidth) * span;
  const getPercentage = (length) => `${(100 * length) / span}%`;

  function fixFartherBound({ x }) {
    const isMinNearer = getValueAt(x) < (value.min + value.max) / 2;
    fixedBoundRef.current = isMinNearer ? value.max : value.min;
  }

  function moveFreeBound({ x }) {
    const freeBound = clamp(Math.round(getValueAt(x)), limits.min, limits.max);
    const min = Math.min(freeBound, fixedBoundRef.current);
    const max = Math.max(freeBound, fixedBoundRef.current);
    if (min !== value.min || max !== value.max) {
      onChange({ min, max });
    }
  }

  const panGesture = usePanGesture({
    disableReanimated: true,
    activeOffsetX: [-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE],
    onBegin: fixFartherBound,
    onUpdate: moveFreeBound,
  });
  const tapGesture = useTapGesture({
    disableReanimated: true,
    maxDistance: THUMB_SIZE / 2,
    onBegin: fixFartherBound,
    onActivate: moveFreeBound,
  });
  const gesture = useCompetingGestures(panGesture, tapGesture);

  return (
    <GestureDetector gesture={gesture}>
      <View collapsable={false} style={styles.slider}>
        <View
          onLayout={(event) => setTrackWidth(event.nativeEvent.layout.width)}
          style={styles.track}
        >
          <View
            style={[
              styles.selection,
              {
                left: getPercentage(value.min - limits.min),
                width: getPercentage(value.max - value.min),
              },
            ]}
          />
          <Thumb
            label={thumbLabels.min}
            value={value.min}
            limits={{ min: limits.min, max: value.max }}
            left={getPercentage(value.min - limits.min)}
            onChange={(min) => onChange({ ...value, min })}
          />
          <Thumb
            label={thumbLabels.max}
            value={value.max}
            limits={{ min: value.min, max: limits.max }}
            left={getPercentage(value.max - limits.min)}
            onChange={(max) => onChange({ ...value, max })}
          />
        </View>
      </View>
    </GestureDetector>
  );
}

function Thumb({ label, value, limits, left, onChange }) {
  const styles = useStyles();

  function adjustValue({ nativeEvent }) {
    onChange(clamp(value + STEPS_BY_ACTION[nativeEvent.actionName], limits.min, limits.max));
  }

  return (
    <View
      accessible
      // On iOS, `role="slider"` does not set the adjustable trait.
      accessibilityRole="adjustable"
      aria-label={label}
      aria-valuemin={limits.min}
      aria-valuemax={limits.max}
      aria-valuenow={value}
      // Without a text, screen readers announce a percentage.
      aria-valuetext={String(value)}
      accessibilityActions={ACCESSIBILITY_ACTIONS}
      onAccessibilityAction={adjustValue}
      style={[styles.thumb, { left }]}
    />
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  slider: {
    height: sizes.touchTarget,
    justifyContent: 'center',
    paddingHorizontal: THUMB_SIZE / 2,
  },
  track: {
    height: 4,
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.border,
  },
  selection: { position: 'absolute', height: '100%', backgroundColor: colors.accentFill },
  thumb: {
    position: 'absolute',
    width: THUMB_SIZE,
    height: THUMB_SIZE,
    marginLeft: -THUMB_SIZE / 2,
    borderWidth: 3,
    borderRadius: radii.pill,
    borderColor: colors.onFill,
    backgroundColor: colors.accentFill,
    boxShadow: shadows.control,
  },
}));
