import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button, IconTile, Text } from '../../../components';
import { getErrorMessage } from '../../../i18n';
import { createThemedStyles, radii, spacing } from '../../../theme';
import { useRound } from '../queries';
import { getRoundStatus, hasRoundDetails } from '../status';
import { AcceptedRoundActions } from './AcceptedRoundActions';
import { InviteeActions } from './InviteeActions';
import { ProposerActions } from './ProposerActions';
import { RoundSkeleton } from './RoundSkeleton';
import { RoundSummary } from './RoundSummary';

/**
 * The invitation `roundId` in the conversation of `match`, with the actions that its state allows.
 * Render it inside a `RoundSheetProvider`.
 */
export function RoundCard({ roundId, match }) {
  const { t } = useTranslation('rounds');
  const styles = useStyles();

  return (
    <View role="group" aria-label={t('card.label')} style={styles.card}>
      <CardContent roundId={roundId} match={match} />
    </View>
  );
}

function CardContent({ roundId, match }) {
  const { t } = useTranslation('rounds');
  const { data: round, error, refetch } = useRound(roundId);

  if (round) {
    return <LoadedRound round={round} match={match} />;
  }
  if (error) {
    return (
      <>
        <CardMessage icon="golf" title={t('card.label')} message={getErrorMessage(error)} />
        <Button isCompact variant="tinted" label={t('common:actions.retry')} onPress={refetch} />
      </>
    );
  }
  return <RoundSkeleton />;
}

function LoadedRound({ round, match }) {
  const { t } = useTranslation('rounds');
  const status = getRoundStatus(round);
  const isInvitee = round.proposerId === match.partner.userId;
  const partnerName = match.partner.nickname ?? t('common:member.deleted');

  return (
    <>
      {hasRoundDetails(round) ? (
        <RoundSummary round={round} partnerName={partnerName} />
      ) : (
        <CardMessage
          icon="lock-outline"
          title={t(`statuses.${status}`)}
          message={t('card.hiddenDetails')}
        />
      )}
      {status === 'proposed' && isInvitee && (
        <InviteeActions round={round} restriction={match.sendRestrictions[0]} />
      )}
      {status === 'proposed' && !isInvitee && (
        <ProposerActions round={round} partnerName={partnerName} />
      )}
      {status === 'accepted' && <AcceptedRoundActions round={round} />}
    </>
  );
}

function CardMessage({ icon, title, message }) {
  const styles = useStyles();

  return (
    <View style={styles.row}>
      <IconTile icon={icon} tone="neutral" />
      <View style={styles.texts}>
        <Text variant="label">{title}</Text>
        <Text variant="small" color="textMuted">
          {message}
        </Text>
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  card: {
    gap: spacing.md,
    padding: spacing.lg,
    borderWidth: 1,
    borderRadius: radii.card,
    borderColor: colors.border,
  },
  row: { flexDirection: 'row', gap: spacing.md },
  texts: { flex: 1 },
}));
