import { StyleSheet } from 'react-native';

import { Text, Touchable } from '../../../components';
import { sizes, spacing } from '../../../theme';

/** A small accent-coloured action, optionally after a muted `prompt` that is tappable too. */
export function TextLink({ prompt, label, onPress, style }) {
  return (
    <Touchable aria-label={label} onPress={onPress} style={[styles.link, style]}>
      {prompt && (
        <Text variant="small" color="textMuted">
          {prompt}
        </Text>
      )}
      <Text variant="small" weight="bold" color="accent">
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  link: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'center',
    justifyContent: 'center',
    columnGap: spacing.xs,
  },
});
