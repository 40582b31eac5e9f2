import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { GolfStatistics, MemberName, SectionTitle, Tag, Text } from '../../../components';
import { formatDay, formatDetails } from '../../../i18n';
import { spacing } from '../../../theme';

/** The name, statistics, shared days and introduction of a public `profile`. */
export function ProfileDetailSections({ profile, isOwnProfile }) {
  const { t } = useTranslation('profileDetail');
  const { nickname, age, isVerified } = profile;

  return (
    <>
      <View style={styles.identity}>
        <View style={styles.names}>
          <MemberName
            role="heading"
            variant="title"
            nickname={nickname}
            age={age}
            isVerified={isVerified}
            numberOfLines={undefined}
          />
          <Text variant="small" color="textMuted">
            {formatDetails([
              t(`golf:prefectures.${profile.prefecture}`),
              t(isVerified ? 'common:member.verified' : 'common:member.notVerified'),
            ])}
          </Text>
        </View>
        {profile.relationship === 'likes_you' && <Tag icon="heart" label={t('likes:likesYou')} />}
      </View>
      <GolfStatistics profile={profile} />
      {!isOwnProfile && <SharedDays days={profile.overlappingDays} />}
      {Boolean(profile.bio) && (
        <View style={styles.section}>
          <SectionTitle title={t('about')} />
          <Text color="textMuted">{profile.bio}</Text>
        </View>
      )}
      <View style={styles.section}>
        <SectionTitle title={t('purposes')} />
        <View style={styles.tags}>
          {profile.purposes.map((purpose) => (
            <Tag key={purpose} label={t(`golf:purposes.${purpose}`)} />
          ))}
        </View>
      </View>
    </>
  );
}

function SharedDays({ days }) {
  const { t } = useTranslation('profileDetail');

  if (days.length === 0) {
    return (
      <View style={styles.tags}>
        <Tag variant="neutral" icon="calendar-blank-outline" label={t('noSharedDays')} />
      </View>
    );
  }
  return (
    <View style={styles.section}>
      <SectionTitle title={t('sharedDays')} />
      <View style={styles.tags}>
        {days.map(({ day, slot }) => (
          <Tag
            key={day}
            variant="success"
            label={formatDetails([formatDay(day, 'short'), t(`golf:shortSlots.${slot}`)])}
          />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  identity: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.sm,
  },
  names: { flexShrink: 1, gap: 2 },
  section: { gap: spacing.sm },
  tags: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
});
