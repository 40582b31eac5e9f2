import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Gradient, MemberName, Tag, Text, useIsCompactLayout } from '../../../components';
import { formatDetails } from '../../../i18n';
import { spacing } from '../../../theme';

// The card does not scroll. Profile Detail shows the same facts at the full text size.
const MAX_TEXT_SCALE = 1.4;

/** The text at the bottom of a card. `similarities` is a label, empty when there are none. */
export function CandidateDetails({ profile, similarities }) {
  const { t } = useTranslation('golf');
  const isCompact = useIsCompactLayout();
  const prefecture = t(`prefectures.${profile.prefecture}`);
  const skillLevel = t(`skillLevels.${profile.skillLevel}`);
  const averageScore = profile.averageScore && t('averageScore', { score: profile.averageScore });
  const details = isCompact
    ? [prefecture, skillLevel, averageScore]
    : [prefecture, t('yearsPlaying', { count: profile.yearsPlaying })];

  return (
    <View style={[styles.details, isCompact && styles.compact]}>
      <Gradient variant="scrim" style={[styles.scrim, isCompact && styles.compactScrim]} />
      <View style={styles.tags}>
        {profile.relationship === 'likes_you' && (
          <Tag isSmall variant="highlight" label={t('likes:likesYou')} />
        )}
        {!profile.isVerified && (
          <Tag
            isSmall
            variant="overlay"
            icon="shield-alert-outline"
            label={t('common:member.notVerified')}
          />
        )}
        {Boolean(similarities) && <Tag isSmall variant="overlay" label={similarities} />}
      </View>
      <MemberName
        nickname={profile.nickname}
        age={profile.age}
        isVerified={profile.isVerified}
        variant={isCompact ? 'subtitle' : 'title'}
        color="onFill"
        maxFontSizeMultiplier={MAX_TEXT_SCALE}
      />
      <Text variant="small" weight="medium" color="onFill" maxFontSizeMultiplier={MAX_TEXT_SCALE}>
        {formatDetails(details)}
      </Text>
      {!isCompact && (
        <View style={[styles.tags, styles.golfTags]}>
          <Tag variant="photo" label={skillLevel} />
          {averageScore && <Tag variant="photo" label={averageScore} />}
          <Tag variant="photo" label={t(`purposes.${profile.purposes[0]}`)} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  details: { gap: spacing.xs, padding: spacing.lg },
  compact: { gap: 2, padding: 14 },
  scrim: { top: -72 },
  compactScrim: { top: -spacing.xxl },
  tags: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
  golfTags: { marginTop: spacing.xs },
});
