import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import {
  Avatar,
  DateTile,
  Notice,
  SectionTitle,
  Skeleton,
  SkeletonGroup,
  Text,
  Touchable,
} from '../../../components';
import { formatDay, formatList } from '../../../i18n';
import { createThemedStyles, radii, spacing } from '../../../theme';
import { formatTeeTime } from '../formatters';

/** A section with the result of `useUpcomingRounds` as `query`, in all its states. */
export function UpcomingRoundList({ query, onRoundPress }) {
  const { t } = useTranslation('rounds');
  const styles = useStyles();

  return (
    <View style={styles.section}>
      <SectionTitle title={t(query.data?.length > 1 ? 'list.upcomingRounds' : 'list.nextRound')} />
      <ListContent query={query} onRoundPress={onRoundPress} />
    </View>
  );
}

function ListContent({ query, onRoundPress }) {
  const { t } = useTranslation('rounds');
  const rounds = query.data;

  if (rounds?.length === 0) {
    return <Notice icon="golf" message={t('list.empty')} />;
  }
  if (rounds) {
    return rounds.map((round) => (
      <RoundRow key={round.id} round={round} onPress={() => onRoundPress(round.id)} />
    ));
  }
  if (query.isError) {
    return (
      <Notice
        tone="warning"
        message={t('list.error')}
        actionLabel={t('common:actions.retry')}
        onAction={query.refetch}
      />
    );
  }
  return (
    <SkeletonGroup>
      <Skeleton height={84} radius={radii.card} />
    </SkeletonGroup>
  );
}

function RoundRow({ round, onPress }) {
  const { t } = useTranslation('rounds');
  const styles = useStyles();
  const { nickname, photo } = round.partner;
  const description = t('list.description', {
    day: formatDay(round.day, 'monthDay'),
    time: formatTeeTime(round.teeTime),
    nickname,
  });

  return (
    <Touchable
      aria-label={formatList([round.course, description])}
      onPress={onPress}
      style={styles.row}
    >
      <DateTile day={round.day} />
      <View style={styles.texts}>
        <Text variant="label" numberOfLines={2}>
          {round.course}
        </Text>
        <Text variant="small" color="textMuted" numberOfLines={2}>
          {description}
        </Text>
      </View>
      <Avatar url={photo?.thumbnailUrl} size={44} />
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  section: { gap: spacing.sm },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.md,
    borderWidth: 1,
    borderRadius: radii.card,
    borderColor: colors.border,
  },
  texts: { flex: 1 },
}));
