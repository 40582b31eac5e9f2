import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { textVariants } from '../../theme';
import { Text } from '../basics/Text';
import { VerifiedBadge } from './VerifiedBadge';

const MAX_BADGE_SIZE = 24;

/** "Misaki, 29" and the verified badge. Further props go to the `Text`. */
export function MemberName({ nickname, age, isVerified, variant = 'label', style, ...textProps }) {
  const { t } = useTranslation();

  return (
    <View style={[styles.row, style]}>
      <Text variant={variant} numberOfLines={age ? 2 : 1} style={styles.name} {...textProps}>
        {age ? t('member.nameWithAge', { nickname, age }) : nickname}
      </Text>
      {isVerified && (
        <VerifiedBadge size={Math.min(textVariants[variant].fontSize, MAX_BADGE_SIZE)} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { maxWidth: '100%', flexShrink: 1, flexDirection: 'row', alignItems: 'center', gap: 6 },
  name: { flexShrink: 1 },
});
