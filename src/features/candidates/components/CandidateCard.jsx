import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, View } from 'react-native';

import { useCurrentUser } from '../../../api/useCurrentUser';
import { IconButton, Photo, Tag } from '../../../components';
import { formatDetails, formatList } from '../../../i18n';
import { radii, shadows, sizes, spacing } from '../../../theme';
import { formatSharedDays, listSimilarities } from '../rankReasons';
import { useSearchStore } from '../store';
import { CandidateDetails } from './CandidateDetails';

export function CandidateCard({ profile, isDisabled, onPress, onReport }) {
  const { t } = useTranslation('candidates');
  const { nickname, age } = profile;
  const selectedDay = useSearchStore((state) => state.selectedDay);
  const sharedDays = formatSharedDays(profile.overlappingDays, selectedDay);
  const similarities = formatDetails(listSimilarities(profile, useCurrentUser().profile));
  const labelParts = [
    t('common:member.nameWithAge', { nickname, age }),
    t(profile.isVerified ? 'common:member.verified' : 'common:member.notVerified'),
    profile.relationship === 'likes_you' && t('likes:likesYou'),
    t(`golf:prefectures.${profile.prefecture}`),
    t(`golf:skillLevels.${profile.skillLevel}`),
    sharedDays,
    similarities,
  ];

  return (
    <View style={styles.card}>
      <Pressable
        role="button"
        aria-label={formatList(labelParts.filter(Boolean))}
        accessibilityHint={t('card.openHint')}
        disabled={isDisabled}
        onPress={onPress}
        style={({ pressed }) => [styles.content, pressed && styles.pressed]}
      >
        <Photo url={profile.photos[0].url} placeholderSize={56} style={StyleSheet.absoluteFill} />
        <View style={styles.sharedDays}>
          {sharedDays && <Tag variant="solid" icon="calendar-check-outline" label={sharedDays} />}
        </View>
        <CandidateDetails profile={profile} similarities={similarities} />
      </Pressable>
      <IconButton
        variant="overlay"
        icon="alert-octagon-outline"
        label={t('card.report', { nickname })}
        isDisabled={isDisabled}
        onPress={onReport}
        style={styles.report}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  card: { flex: 1 },
  content: {
    flex: 1,
    justifyContent: 'space-between',
    borderRadius: radii.photo,
    overflow: 'hidden',
    boxShadow: shadows.card,
  },
  // `Touchable` would fade the card at the start of every swipe.
  pressed: { transform: [{ scale: 0.99 }] },
  sharedDays: {
    alignItems: 'flex-start',
    paddingTop: 14,
    paddingLeft: 14,
    paddingRight: sizes.touchTarget + spacing.sm,
  },
  report: { position: 'absolute', top: spacing.sm, right: spacing.sm },
});
