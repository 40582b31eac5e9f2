from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import func, select
from sqlalchemy.orm import Session

from teeyori.core.clock import get_japan_day, get_japan_instant
from teeyori.core.database import lock_users
from teeyori.core.errors import RateLimitError
from teeyori.core.events import queue_socket_event
from teeyori.features.likes.rules import DAILY_LIKE_LIMIT, require_other_member
from teeyori.features.likes.schemas import LikeResult, MatchReference, NewLikePayload
from teeyori.features.matches.service import create_match, find_match
from teeyori.features.notifications.schemas import NotificationEvent
from teeyori.features.notifications.service import queue_notification
from teeyori.features.visibility.service import get_visible_profile
from teeyori.models.likes import Like


def create_like(session: Session, sender_id: UUID, recipient_id: UUID, now: datetime) -> LikeResult:
    """Store the like, and the match if the reverse like exists. A repeat changes nothing."""
    require_other_member(sender_id, recipient_id)
    lock_users(session, sender_id, recipient_id)
    get_visible_profile(session, sender_id, recipient_id)
    if session.get(Like, (sender_id, recipient_id)) is None:
        require_remaining_like(session, sender_id, now)
        session.add(Like(from_id=sender_id, to_id=recipient_id, created_at=now))
        if session.get(Like, (recipient_id, sender_id)):
            create_match(session, sender_id, recipient_id, now)
        else:
            queue_socket_event(session, recipient_id, "like:new", NewLikePayload(user_id=sender_id))
            queue_notification(session, recipient_id, NotificationEvent.LIKE, actor_id=sender_id)
    match = find_match(session, sender_id, recipient_id)
    return LikeResult(
        match=MatchReference(id=match.id) if match and match.closed_at is None else None,
        remaining_like_count=count_remaining_likes(session, sender_id, now),
    )


def count_remaining_likes(session: Session, sender_id: UUID, now: datetime) -> int:
    """Return how many more likes `sender_id` can send until midnight in Japan."""
    day_start = get_japan_instant(get_japan_day(now))
    sent_count = session.execute(
        select(func.count()).where(Like.from_id == sender_id, Like.created_at >= day_start)
    ).scalar_one()
    return DAILY_LIKE_LIMIT - sent_count


def require_remaining_like(session: Session, sender_id: UUID, now: datetime) -> None:
    if count_remaining_likes(session, sender_id, now) <= 0:
        next_day_start = get_japan_instant(get_japan_day(now) + timedelta(days=1))
        raise RateLimitError(
            "like_limit_reached",
            f"the limit of {DAILY_LIKE_LIMIT} likes per day is reached",
            retry_after=next_day_start - now,
        )
