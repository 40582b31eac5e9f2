import { View } from 'react-native';

import { Gradient, Text, Touchable } from '../../../components';
import { formatDay } from '../../../i18n';
import { createThemedStyles, radii, useTheme } from '../../../theme';
import { getToday } from '../../../utils/days';

const VARIANTS = {
  unmarked: { foreground: 'text', background: 'background' },
  disabled: { foreground: 'textDisabled', background: 'background' },
  holiday: { foreground: 'accent', background: 'background' },
  am: { foreground: 'success', background: 'successTint' },
  pm: { foreground: 'success', background: 'successTint' },
  full: { foreground: 'onFill', background: 'successFill' },
  round: { foreground: 'onFill', background: 'accentFill' },
};

/** One cell of the month grid. Its size is fixed, so it limits the system text size. */
export function DayTile({ day, variant, caption, ...touchableProps }) {
  const styles = useStyles();
  const { colors } = useTheme();
  const { foreground, background } = VARIANTS[variant];

  return (
    <Touchable style={styles.target} {...touchableProps}>
      <View style={[styles.tile, { backgroundColor: colors[background] }]}>
        {variant === 'round' && <Gradient />}
        {day === getToday() && <View style={styles.todayOutline} />}
        <Text variant="label" color={foreground} maxFontSizeMultiplier={1.3} style={styles.number}>
          {formatDay(day, 'dayOfMonth')}
        </Text>
        {Boolean(caption) && (
          <Text
            weight="bold"
            color={foreground}
            numberOfLines={1}
            allowFontScaling={false}
            style={styles.caption}
          >
            {caption}
          </Text>
        )}
      </View>
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  target: { aspectRatio: 1, padding: 2 },
  tile: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.tile,
    overflow: 'hidden',
  },
  todayOutline: {
    position: 'absolute',
    inset: 0,
    borderWidth: 1.5,
    borderRadius: radii.tile,
    borderColor: colors.text,
  },
  number: { lineHeight: 19 },
  caption: { fontSize: 10, lineHeight: 13 },
}));
