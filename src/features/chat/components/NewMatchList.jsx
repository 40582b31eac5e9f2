import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';

import { Avatar, SectionTitle, Text, Touchable } from '../../../components';
import { spacing } from '../../../theme';
import { getPartnerName, getPartnerThumbnailUrl } from '../partner';

const AVATAR_SIZE = 72;

/** The matches without a message, as a row of avatars. */
export function NewMatchList({ matches, onMatchPress, onEndReached }) {
  const { t } = useTranslation('chat');

  return (
    <View>
      <SectionTitle title={t('list.newMatches')} style={styles.title} />
      <FlatList
        horizontal
        data={matches}
        onEndReached={onEndReached}
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={styles.content}
        renderItem={({ item: match }) => (
          <Touchable
            aria-label={t('list.newMatch', { nickname: getPartnerName(match) })}
            onPress={() => onMatchPress(match)}
            style={styles.match}
          >
            <Avatar hasRing url={getPartnerThumbnailUrl(match)} size={AVATAR_SIZE} />
            <Text variant="small" weight="semibold" align="center" numberOfLines={1}>
              {getPartnerName(match)}
            </Text>
          </Touchable>
        )}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  title: { paddingHorizontal: spacing.gutter },
  content: {
    gap: spacing.lg,
    paddingHorizontal: spacing.gutter,
    paddingTop: spacing.md,
    paddingBottom: spacing.gutter,
  },
  match: { width: AVATAR_SIZE, gap: spacing.xs },
});
