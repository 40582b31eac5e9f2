import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Avatar, Button, ListRow } from '../../../components';
import { formatDay } from '../../../i18n';
import { createThemedStyles, sizes, spacing } from '../../../theme';
import { getJapanDay } from '../../../utils/days';

/** The avatar is a placeholder, because a block also hides the member's photos. */
export function BlockedMemberRow({ member, onUnblock }) {
  const { t } = useTranslation('safety');
  const styles = useStyles();
  const { nickname, blockedAt } = member;

  return (
    <View style={styles.row}>
      <ListRow
        left={<Avatar size={sizes.touchTarget} />}
        title={nickname}
        description={formatDay(getJapanDay(blockedAt), 'long')}
        right={
          <Button
            variant="tinted"
            isCompact
            label={t('unblock.action')}
            aria-label={t('unblock.label', { nickname })}
            onPress={() => onUnblock(member)}
          />
        }
      />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  row: { marginHorizontal: spacing.gutter, borderBottomWidth: 1, borderBottomColor: colors.border },
}));
