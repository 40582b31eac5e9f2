from datetime import date, datetime, time, timedelta
from uuid import UUID

from teeyori.core.clock import get_japan_day, get_japan_instant
from teeyori.core.errors import ConflictError, ForbiddenError, InvalidInputError
from teeyori.features.availability.rules import get_last_editable_day
from teeyori.models.rounds import Round, RoundState

REMINDER_TIME = time(18)

# For each state, the states from which a round can reach it.
SOURCE_STATES = {
    RoundState.ACCEPTED: [RoundState.PROPOSED],
    RoundState.DECLINED: [RoundState.PROPOSED],
    RoundState.CANCELED: [RoundState.PROPOSED, RoundState.ACCEPTED],
}


def require_valid_start(day: date, tee_time: time, now: datetime) -> None:
    today = get_japan_day(now)
    last_day = get_last_editable_day(today)
    if day > last_day:
        raise InvalidInputError(
            "round_too_far_ahead", f"day {day} is after {last_day}", field="day"
        )
    if day < today:
        raise InvalidInputError("tee_time_in_past", f"day {day} has passed", field="day")
    if get_japan_instant(day, tee_time) <= now:
        raise InvalidInputError(
            "tee_time_in_past", f"teeTime {tee_time:%H:%M} has passed", field="teeTime"
        )


def require_invitee(golf_round: Round, user_id: UUID) -> None:
    if user_id != golf_round.invitee_id:
        raise ForbiddenError(
            "own_round_proposal", f"only the invitee can answer round {golf_round.id}"
        )


def require_valid_transition(golf_round: Round, state: RoundState, now: datetime) -> None:
    if golf_round.state not in SOURCE_STATES[state]:
        raise ConflictError(
            "round_not_open", f"round {golf_round.id} is {golf_round.state} and cannot be {state}"
        )
    if golf_round.starts_at <= now:
        raise ConflictError("round_in_past", f"the tee time of round {golf_round.id} has passed")


def get_partner_id(golf_round: Round, user_id: UUID) -> UUID:
    return golf_round.invitee_id if user_id == golf_round.proposer_id else golf_round.proposer_id


def get_reminder_cutoff(now: datetime) -> datetime:
    """Return the instant before which rounds are due a reminder.

    That is the end of tomorrow from 18:00 in Japan, and the end of today before then.
    """
    today = get_japan_day(now)
    is_evening = now >= get_japan_instant(today, REMINDER_TIME)
    return get_japan_instant(today + timedelta(days=2 if is_evening else 1))
