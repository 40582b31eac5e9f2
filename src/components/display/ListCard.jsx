import { View } from 'react-native';

import { createThemedStyles, radii, spacing } from '../../theme';
import { Text } from '../basics/Text';
import { ListSection } from './ListSection';

/** A `ListSection` in an outlined card, with `title` above it. */
export function ListCard({ title, children }) {
  const styles = useStyles();

  return (
    <View style={styles.group}>
      {Boolean(title) && (
        <Text
          role="heading"
          variant="small"
          weight="semibold"
          color="textMuted"
          style={styles.title}
        >
          {title}
        </Text>
      )}
      <View style={styles.card}>
        <ListSection>{children}</ListSection>
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  group: { gap: spacing.sm },
  title: { paddingHorizontal: spacing.xs },
  card: {
    paddingHorizontal: spacing.md,
    borderWidth: 1,
    borderRadius: radii.card,
    borderColor: colors.border,
  },
}));
