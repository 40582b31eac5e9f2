"""Creates, acknowledges and closes matches."""

from datetime import datetime
from uuid import UUID

from sqlalchemy import select, update
from sqlalchemy.orm import Session

from teeyori.core.database import lock_users
from teeyori.core.events import queue_socket_event
from teeyori.features.matches.memberships import get_visible_membership
from teeyori.features.matches.schemas import MatchEvent
from teeyori.features.notifications.schemas import NotificationEvent
from teeyori.features.notifications.service import queue_notification
from teeyori.models.matches import Match, MatchMember


def create_match(session: Session, user_id: UUID, partner_id: UUID, now: datetime) -> Match:
    """Create the match of two members and tell both. A pair that has a match keeps that one."""
    lock_users(session, user_id, partner_id)
    if existing_match := find_match(session, user_id, partner_id):
        return existing_match

    user_a_id, user_b_id = sorted((user_id, partner_id))
    match = Match(user_a_id=user_a_id, user_b_id=user_b_id, created_at=now, last_activity_at=now)
    session.add(match)
    session.flush()
    for member_id, other_id in ((user_id, partner_id), (partner_id, user_id)):
        session.add(MatchMember(match_id=match.id, user_id=member_id, partner_id=other_id))
        queue_socket_event(session, member_id, "match:new", MatchEvent(match_id=match.id))
        queue_notification(
            session, member_id, NotificationEvent.MATCH, actor_id=other_id, match_id=match.id
        )
    return match


def find_match(session: Session, user_id: UUID, partner_id: UUID) -> Match | None:
    user_a_id, user_b_id = sorted((user_id, partner_id))
    return session.scalar(select(Match).filter_by(user_a_id=user_a_id, user_b_id=user_b_id))


def acknowledge_match(session: Session, user_id: UUID, match_id: UUID) -> None:
    get_visible_membership(session, user_id, match_id)
    session.execute(
        update(MatchMember)
        .filter_by(match_id=match_id, user_id=user_id)
        .values(is_acknowledged=True)
    )


def close_match(session: Session, user_id: UUID, partner_id: UUID, now: datetime) -> None:
    """Close the match of two members, if they have an open one."""
    lock_users(session, user_id, partner_id)
    match = find_match(session, user_id, partner_id)
    if match and match.closed_at is None:
        mark_match_closed(session, match, now)


def close_all_matches(session: Session, user_id: UUID, now: datetime) -> None:
    # Every other write to a match locks both of its members, so one lock excludes them all.
    lock_users(session, user_id)
    open_matches = session.scalars(
        select(Match)
        .join(MatchMember)
        .where(MatchMember.user_id == user_id, Match.closed_at.is_(None))
    )
    for match in open_matches:
        mark_match_closed(session, match, now)


def mark_match_closed(session: Session, match: Match, now: datetime) -> None:
    match.closed_at = now
    for member_id in (match.user_a_id, match.user_b_id):
        queue_socket_event(session, member_id, "match:closed", MatchEvent(match_id=match.id))
