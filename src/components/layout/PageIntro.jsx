import { StyleSheet, View } from 'react-native';

import { spacing } from '../../theme';
import { Text } from '../basics/Text';

export function PageIntro({ title, description }) {
  return (
    <View style={styles.intro}>
      <Text role="heading" variant="display">
        {title}
      </Text>
      {Boolean(description) && <Text color="textMuted">{description}</Text>}
    </View>
  );
}

const styles = StyleSheet.create({
  intro: { gap: spacing.sm, paddingTop: spacing.sm },
});
