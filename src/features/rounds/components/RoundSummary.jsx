import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useCurrentUser } from '../../../api/useCurrentUser';
import { DateTile, Icon, Text } from '../../../components';
import { formatDay, formatDetails } from '../../../i18n';
import { spacing, tones } from '../../../theme';
import { formatStartTime } from '../formatters';
import { getRoundStatus, isRoundActive } from '../status';

/** The status, day, course and arrangements of a `round` whose details the member may read. */
export function RoundSummary({ round, partnerName }) {
  const { t } = useTranslation('rounds');
  const isProposer = useCurrentUser().id === round.proposerId;
  const tone = isRoundActive(round) ? 'success' : 'neutral';
  // A member who is late still needs the meeting point after the tee time.
  const hasArrangements = isRoundActive(round) || round.state === 'accepted';
  const { meetingPoint } = round;

  return (
    <View style={styles.summary}>
      <View style={styles.heading}>
        <DateTile day={round.day} tone={tone} />
        <View style={styles.text}>
          <Text variant="caption" weight="semibold" color={tones[tone].foreground}>
            {t(`statuses.${getRoundStatus(round)}`)}
          </Text>
          <Text variant="label" weight="bold">
            {round.course}
          </Text>
          <Text variant="small" color="textMuted">
            {formatDetails([formatDay(round.day, 'monthDay'), formatStartTime(round)])}
          </Text>
        </View>
      </View>
      {hasArrangements && (
        <View style={styles.details}>
          <Detail icon="golf" text={t(`types.${round.type}`)} />
          <Detail
            icon="map-marker-outline"
            text={meetingPoint ? t('meetingPoint', { meetingPoint }) : t('defaultMeetingPoint')}
          />
          <Detail
            icon="wallet-outline"
            text={t(`costSplits.${round.costSplit}`, {
              nickname: partnerName,
              context: isProposer ? 'self' : undefined,
            })}
          />
        </View>
      )}
    </View>
  );
}

function Detail({ icon, text }) {
  return (
    <View style={styles.detail}>
      <Icon name={icon} size={20} color="textMuted" />
      <Text variant="small" color="textMuted" style={styles.text}>
        {text}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { gap: spacing.md },
  heading: { flexDirection: 'row', alignItems: 'flex-start', gap: spacing.md },
  text: { flex: 1, minWidth: 0 },
  details: { gap: spacing.xs },
  detail: { flexDirection: 'row', gap: spacing.sm },
});
