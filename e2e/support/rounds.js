import { addToDay, getToday } from '../../src/utils/days';

export const ROUND_DAY = addToDay(getToday(), 6, 'day');

/** `fields` replace those of an invitation to Hiyori Hills Golf Club on `ROUND_DAY`. */
export function proposeRound(member, matchId, fields) {
  return member.api.post(`/matches/${matchId}/rounds`, {
    day: ROUND_DAY,
    teeTime: '08:24',
    course: 'Hiyori Hills Golf Club',
    ...fields,
  });
}

export async function createAcceptedRound(proposer, invitee, matchId, fields) {
  const round = await proposeRound(proposer, matchId, fields);
  return invitee.api.post(`/rounds/${round.id}/accept`);
}
