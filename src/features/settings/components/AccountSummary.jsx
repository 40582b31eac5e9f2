import { StyleSheet, View } from 'react-native';

import { Avatar, MemberName, Text } from '../../../components';
import { spacing } from '../../../theme';

export function AccountSummary({ email, profile }) {
  return (
    <View style={styles.summary}>
      <Avatar url={profile.photos[0].thumbnailUrl} />
      <View style={styles.texts}>
        <MemberName nickname={profile.nickname} isVerified={profile.isVerified} variant="heading" />
        <Text variant="small" color="textMuted">
          {email}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, paddingTop: spacing.xs },
  texts: { flex: 1 },
});
