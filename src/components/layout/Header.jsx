import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { sizes, spacing } from '../../theme';
import { Text } from '../basics/Text';
import { IconButton } from '../buttons/IconButton';

/** A centred title between two controls. `children` replace the title and fill the row. */
export function Header({ title, subtitle, isProminent = false, onBack, left, right, children }) {
  const { t } = useTranslation();
  const sideStyle = !children && styles.side;

  return (
    <View style={styles.header}>
      <View style={[sideStyle, styles.left]}>
        {onBack ? (
          <IconButton icon="chevron-left" label={t('actions.back')} onPress={onBack} />
        ) : (
          left
        )}
      </View>
      {children ? (
        <View style={styles.fill}>{children}</View>
      ) : (
        <View style={styles.titles}>
          {Boolean(title) && (
            <Text
              role="heading"
              variant={isProminent ? 'title' : 'heading'}
              align="center"
              numberOfLines={2}
            >
              {title}
            </Text>
          )}
          {Boolean(subtitle) && (
            <Text variant="caption" color="textMuted" align="center" numberOfLines={1}>
              {subtitle}
            </Text>
          )}
        </View>
      )}
      <View style={[sideStyle, styles.right]}>{right}</View>
    </View>
  );
}

/** The left-aligned title of a tab. */
export function LargeHeader({ title, right }) {
  return (
    <View style={styles.header}>
      <Text role="heading" variant="display" style={styles.fill}>
        {title}
      </Text>
      {right}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: sizes.header,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.gutter,
    paddingVertical: spacing.sm,
  },
  side: { flex: 1, minWidth: sizes.headerButton },
  left: { flexDirection: 'row' },
  right: { flexDirection: 'row', justifyContent: 'flex-end' },
  titles: { flexShrink: 1, maxWidth: '57%' },
  fill: { flex: 1 },
});
