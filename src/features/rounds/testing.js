import { buildId } from '../../testing';

/** Builds an open proposal with the default arrangements. */
export function buildRound(overrides) {
  return {
    id: buildId(),
    matchId: buildId(),
    proposerId: buildId(),
    inviteeId: buildId(),
    state: 'proposed',
    isPast: false,
    day: '2027-01-16',
    teeTime: '08:24',
    course: 'Hiyori Hills Golf Club',
    type: 'eighteen_holes',
    meetingPoint: null,
    costSplit: 'each_pays_own',
    ...overrides,
  };
}
