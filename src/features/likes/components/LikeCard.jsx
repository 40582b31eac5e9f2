import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Gradient, Icon, MemberName, Photo, Tag, Text, Touchable } from '../../../components';
import { formatDetails, formatList } from '../../../i18n';
import { createThemedStyles, radii, sizes, spacing } from '../../../theme';

export const CARD_MARGIN = 6;
// Larger text would cover the face. Profile Detail shows the same facts at the full text size.
const MAX_TEXT_SCALE = 1.4;

/** A cell of the likes grid. A received like, which has `onLike` and `onSkip`, shows both buttons. */
export function LikeCard({ profile, onPress, onLike, onSkip }) {
  const { t } = useTranslation('likes');
  const styles = useStyles();
  const { nickname, age, isVerified, averageScore, overlappingDays } = profile;
  const sharedDays =
    overlappingDays.length > 0 ? t('sharedDays', { count: overlappingDays.length }) : null;
  const details = formatDetails([
    t(`golf:prefectures.${profile.prefecture}`),
    averageScore
      ? t('golf:averageScore', { score: averageScore })
      : t(`golf:skillLevels.${profile.skillLevel}`),
  ]);
  const verification = t(isVerified ? 'common:member.verified' : 'common:member.notVerified');
  const name = t('common:member.nameWithAge', { nickname, age });

  return (
    <View style={styles.card}>
      <Touchable
        aria-label={formatList([name, verification, details, sharedDays].filter(Boolean))}
        onPress={onPress}
        style={styles.summary}
      >
        <Photo url={profile.photos[0].thumbnailUrl} style={StyleSheet.absoluteFill} />
        <View style={styles.tags}>
          {sharedDays && <Tag isSmall variant="solid" label={sharedDays} />}
        </View>
        <View style={styles.texts}>
          <Gradient variant="scrim" style={styles.scrim} />
          {!isVerified && <Tag isSmall variant="overlay" label={verification} />}
          <MemberName
            nickname={nickname}
            age={age}
            isVerified={isVerified}
            weight="bold"
            color="onFill"
            maxFontSizeMultiplier={MAX_TEXT_SCALE}
          />
          <Text
            variant="caption"
            weight="medium"
            color="onFill"
            maxFontSizeMultiplier={MAX_TEXT_SCALE}
          >
            {details}
          </Text>
        </View>
      </Touchable>
      {onLike && (
        <View style={styles.actions}>
          <Touchable aria-label={t('skip', { nickname })} onPress={onSkip} style={styles.action}>
            <Icon name="close" color="textMuted" />
          </Touchable>
          <View style={styles.divider} />
          <Touchable
            aria-label={t('likeBack', { nickname })}
            onPress={onLike}
            style={styles.action}
          >
            <Icon name="heart" color="brand" />
          </Touchable>
        </View>
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  card: { flexGrow: 1, margin: CARD_MARGIN, borderRadius: radii.card, overflow: 'hidden' },
  summary: { flexGrow: 1, minHeight: 230, justifyContent: 'space-between' },
  tags: { alignItems: 'flex-start', padding: 10 },
  texts: { alignItems: 'flex-start', gap: 2, padding: spacing.md },
  scrim: { top: -48 },
  actions: {
    flexDirection: 'row',
    alignItems: 'center',
    borderWidth: 1,
    borderTopWidth: 0,
    borderColor: colors.border,
    borderBottomLeftRadius: radii.card,
    borderBottomRightRadius: radii.card,
  },
  action: { flex: 1, height: sizes.headerButton, alignItems: 'center', justifyContent: 'center' },
  divider: { width: 1, height: spacing.xl, backgroundColor: colors.border },
}));
