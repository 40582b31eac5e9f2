"""Proposes rounds and changes their state.

Repeating an accept, decline or cancel changes nothing, so that a lost response can be retried.
"""

from collections.abc import Sequence
from datetime import datetime, time
from uuid import UUID, uuid4

from sqlalchemy import select
from sqlalchemy.orm import Session

from teeyori.core.clock import get_japan_day, get_japan_instant
from teeyori.core.database import lock_users
from teeyori.core.errors import ConflictError
from teeyori.core.events import queue_socket_event
from teeyori.features.chat.service import append_message
from teeyori.features.matches.memberships import lock_membership
from teeyori.features.matches.rules import require_send_permission
from teeyori.features.notifications.schemas import NotificationEvent
from teeyori.features.notifications.service import queue_notification
from teeyori.features.rounds import calendars, loaders, rules
from teeyori.features.rounds.schemas import RoundProposal
from teeyori.models.rounds import Round, RoundState

EVENTS_BY_TRANSITION = {
    (RoundState.PROPOSED, RoundState.ACCEPTED): NotificationEvent.ROUND_ACCEPTED,
    (RoundState.PROPOSED, RoundState.DECLINED): NotificationEvent.ROUND_DECLINED,
    (RoundState.PROPOSED, RoundState.CANCELED): NotificationEvent.ROUND_WITHDRAWN,
    (RoundState.ACCEPTED, RoundState.CANCELED): NotificationEvent.ROUND_CANCELED,
}


def propose_round(
    session: Session, user_id: UUID, match_id: UUID, proposal: RoundProposal, now: datetime
) -> Round:
    """Create a round, and its invitation as a message in the conversation."""
    membership = lock_membership(session, user_id, match_id)
    require_send_permission(membership, now)
    tee_time = time.fromisoformat(proposal.tee_time)
    rules.require_valid_start(proposal.day, tee_time, now)
    require_no_open_proposal(session, match_id, now)

    golf_round = Round(
        match_id=match_id,
        proposer_id=user_id,
        invitee_id=membership.partner_id,
        starts_at=get_japan_instant(proposal.day, tee_time),
        course=proposal.course,
        type=proposal.type,
        meeting_point=proposal.meeting_point or None,
        cost_split=proposal.cost_split,
        created_at=now,
    )
    session.add(golf_round)
    session.flush()
    append_message(session, membership, body="", client_id=uuid4(), now=now, round_id=golf_round.id)
    queue_round_events(session, golf_round, NotificationEvent.ROUND_PROPOSED, user_id, now)
    return golf_round


def require_no_open_proposal(session: Session, match_id: UUID, now: datetime) -> None:
    open_round_id = session.scalar(
        select(Round.id).where(
            Round.match_id == match_id, Round.state == RoundState.PROPOSED, Round.starts_at > now
        )
    )
    if open_round_id:
        raise ConflictError(
            "round_already_proposed", f"match {match_id} has the open proposal {open_round_id}"
        )


def accept_round(
    session: Session, user_id: UUID, round_id: UUID, now: datetime, *, confirm_same_day: bool
) -> Round:
    golf_round = lock_round(session, user_id, round_id)
    rules.require_invitee(golf_round, user_id)
    if golf_round.state == RoundState.ACCEPTED:
        return golf_round
    rules.require_valid_transition(golf_round, RoundState.ACCEPTED, now)
    require_send_permission(lock_membership(session, user_id, golf_round.match_id), now)
    day = get_japan_day(golf_round.starts_at)
    if not confirm_same_day and loaders.has_accepted_round(session, user_id, day):
        raise ConflictError(
            "round_on_same_day", f"a second round on {day} requires confirmSameDay to be true"
        )
    set_round_state(session, golf_round, RoundState.ACCEPTED, user_id, now)
    return golf_round


def decline_round(session: Session, user_id: UUID, round_id: UUID, now: datetime) -> Round:
    golf_round = lock_round(session, user_id, round_id)
    rules.require_invitee(golf_round, user_id)
    if golf_round.state != RoundState.DECLINED:
        rules.require_valid_transition(golf_round, RoundState.DECLINED, now)
        set_round_state(session, golf_round, RoundState.DECLINED, user_id, now)
    return golf_round


def cancel_round(session: Session, user_id: UUID, round_id: UUID, now: datetime) -> Round:
    golf_round = lock_round(session, user_id, round_id)
    if golf_round.state != RoundState.CANCELED:
        rules.require_valid_transition(golf_round, RoundState.CANCELED, now)
        set_round_state(session, golf_round, RoundState.CANCELED, user_id, now)
    return golf_round


def cancel_upcoming_rounds(
    session: Session, user_id: UUID, now: datetime, partner_id: UUID | None = None
) -> None:
    """Cancel the proposed and accepted rounds of `user_id`: all, or those with `partner_id`.

    Lock the pair first, or without `partner_id` call `lock_user_and_round_partners`.
    """
    participant_ids = [user_id, partner_id] if partner_id else [user_id]
    for golf_round in load_cancelable_rounds(session, participant_ids, now):
        cancel_round(session, user_id, golf_round.id, now)


def lock_user_and_round_partners(session: Session, user_id: UUID, now: datetime) -> None:
    """Lock `user_id` and the partners of their upcoming rounds, as a transaction's first locks.

    Locking a partner later would break the id order, and deadlock with that pair's own writes.
    """

    def load_partner_ids() -> set[UUID]:
        rounds = load_cancelable_rounds(session, [user_id], now)
        return {rules.get_partner_id(golf_round, user_id) for golf_round in rounds}

    while True:
        with session.begin_nested() as savepoint:
            partner_ids = load_partner_ids()
            lock_users(session, user_id, *partner_ids)
            if load_partner_ids() <= partner_ids:
                return
            # A round with another partner was proposed meanwhile. The rollback releases the locks.
            savepoint.rollback()


def load_cancelable_rounds(
    session: Session, participant_ids: list[UUID], now: datetime
) -> Sequence[Round]:
    return session.scalars(
        select(Round).where(
            *map(loaders.build_participant_filter, participant_ids),
            Round.state.in_(rules.SOURCE_STATES[RoundState.CANCELED]),
            Round.starts_at > now,
        )
    ).all()


def lock_round(session: Session, user_id: UUID, round_id: UUID) -> Round:
    """Lock both members for a write, and return the round as it is under that lock."""
    golf_round = loaders.get_round(session, user_id, round_id)
    lock_users(session, golf_round.proposer_id, golf_round.invitee_id)
    session.refresh(golf_round)
    return golf_round


def set_round_state(
    session: Session, golf_round: Round, state: RoundState, actor_id: UUID, now: datetime
) -> None:
    event = EVENTS_BY_TRANSITION[golf_round.state, state]
    golf_round.state = state
    day = get_japan_day(golf_round.starts_at)
    for user_id in (golf_round.proposer_id, golf_round.invitee_id):
        if state == RoundState.ACCEPTED:
            calendars.clear_day(session, user_id, day, today=get_japan_day(now))
        elif state == RoundState.CANCELED:
            calendars.restore_day(session, user_id, day, today=get_japan_day(now))
    queue_round_events(session, golf_round, event, actor_id, now)


def queue_round_events(
    session: Session, golf_round: Round, event: NotificationEvent, actor_id: UUID, now: datetime
) -> None:
    """Emit the round to both members, and notify the one who did not change it."""
    for user_id in (golf_round.proposer_id, golf_round.invitee_id):
        response = loaders.load_round_response(session, user_id, golf_round, now)
        queue_socket_event(session, user_id, "round:updated", response)
    queue_notification(
        session,
        rules.get_partner_id(golf_round, actor_id),
        event,
        # A block, a suspension or a deletion also cancels a round, so a cancellation names nobody.
        actor_id=None if golf_round.state == RoundState.CANCELED else actor_id,
        match_id=golf_round.match_id,
    )
