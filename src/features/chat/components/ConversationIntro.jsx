import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Avatar, Notice, Text } from '../../../components';
import { formatDetails } from '../../../i18n';
import { spacing } from '../../../theme';

export function ConversationIntro({ profile, hasSuggestion }) {
  const { t } = useTranslation('chat');
  const { nickname, photos, skillLevel, averageScore, prefecture } = profile;

  return (
    <View style={styles.intro}>
      <Avatar hasRing url={photos[0].thumbnailUrl} size={108} />
      <Text role="heading" variant="heading" align="center">
        {t('intro', { nickname })}
      </Text>
      <Text variant="small" color="textMuted" align="center">
        {formatDetails([
          t(`golf:skillLevels.${skillLevel}`),
          averageScore && t('golf:averageScore', { score: averageScore }),
          t(`golf:prefectures.${prefecture}`),
        ])}
      </Text>
      {hasSuggestion && (
        <Notice icon="lightbulb-on-outline" message={t('suggestion')} style={styles.suggestion} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  intro: {
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.gutter,
    paddingTop: 2 * spacing.xxl,
    paddingBottom: spacing.lg,
  },
  suggestion: { alignSelf: 'stretch', marginTop: spacing.lg },
});
