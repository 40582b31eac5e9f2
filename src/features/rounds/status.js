const STATUSES_AFTER_TEE_TIME = { proposed: 'expired', accepted: 'past' };

/** @returns {'proposed' | 'accepted' | 'declined' | 'canceled' | 'expired' | 'past'} */
export function getRoundStatus({ state, isPast }) {
  return (isPast && STATUSES_AFTER_TEE_TIME[state]) || state;
}

/** Whether `round` can still change state. */
export function isRoundActive(round) {
  return ['proposed', 'accepted'].includes(getRoundStatus(round));
}

/** The server omits the day, course and arrangements until the member is verified. */
export function hasRoundDetails(round) {
  return round.course !== null;
}
