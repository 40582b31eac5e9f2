import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmationSheet } from '../../../components';
import { useDeclineRound, useRound } from '../queries';
import { OpenRoundSheetContext } from '../sheetContext';
import { getRoundStatus } from '../status';
import { useInvitationAcceptance } from '../useInvitationAcceptance';
import { CancellationSheet } from './CancellationSheet';
import { RoundDetailSheet } from './RoundDetailSheet';

// A sheet closes when its round leaves `status`.
const SHEETS_BY_NAME = {
  sameDay: { status: 'proposed', Component: SameDaySheet },
  decline: { status: 'proposed', Component: DeclineSheet },
  withdrawal: { status: 'proposed', Component: WithdrawalSheet },
  details: { status: 'accepted', Component: DetailSheet },
};

/**
 * Renders the sheet that a `RoundCard` in `children` opens. A card cannot hold it, because the list
 * unmounts the card when older messages load or it recycles the row.
 */
export function RoundSheetProvider({ match, children }) {
  const [sheet, setSheet] = useState(null);

  return (
    <OpenRoundSheetContext value={setSheet}>
      {children}
      {sheet && <RoundSheet {...sheet} partner={match.partner} onClose={() => setSheet(null)} />}
    </OpenRoundSheetContext>
  );
}

function RoundSheet({ name, roundId, partner, onClose }) {
  const { data: round } = useRound(roundId);
  const { status, Component } = SHEETS_BY_NAME[name];

  if (!round || getRoundStatus(round) !== status) {
    return null;
  }
  return <Component round={round} partner={partner} onClose={onClose} />;
}

function SameDaySheet({ round, onClose }) {
  const { t } = useTranslation('rounds');
  const acceptInvitation = useInvitationAcceptance(round.id);

  return (
    <ConfirmationSheet
      isOpen
      onClose={onClose}
      title={t('sameDay.title')}
      message={t('sameDay.message')}
      confirmLabel={t('sameDay.confirm')}
      cancelLabel={t('notNow')}
      onConfirm={() => acceptInvitation({ confirmSameDay: true })}
    />
  );
}

function DeclineSheet({ round, onClose }) {
  const { t } = useTranslation('rounds');
  const declineMutation = useDeclineRound(round.id);

  return (
    <ConfirmationSheet
      isDestructive
      isOpen
      onClose={onClose}
      title={t('decline.title')}
      message={t('decline.message')}
      confirmLabel={t('decline.confirm')}
      cancelLabel={t('notNow')}
      isLoading={declineMutation.isPending}
      onConfirm={declineMutation.mutate}
    />
  );
}

function WithdrawalSheet({ round, partner, onClose }) {
  const { t } = useTranslation();
  const partnerName = partner.nickname ?? t('member.deleted');

  return <CancellationSheet isOpen onClose={onClose} round={round} partnerName={partnerName} />;
}

function DetailSheet({ round, partner: { nickname, profile }, onClose }) {
  return (
    <RoundDetailSheet
      round={round}
      partner={{ nickname, isVerified: profile?.isVerified, photo: profile?.photos[0] }}
      onClose={onClose}
    />
  );
}
