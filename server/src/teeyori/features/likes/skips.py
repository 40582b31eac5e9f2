from datetime import datetime
from uuid import UUID

from sqlalchemy import delete, update
from sqlalchemy.orm import Session

from teeyori.core.database import lock_users
from teeyori.features.likes.rules import SKIP_DURATION, require_other_member
from teeyori.features.visibility.service import get_visible_profile
from teeyori.models.likes import Like, Skip


def create_skip(session: Session, viewer_id: UUID, user_id: UUID, now: datetime) -> None:
    require_other_member(viewer_id, user_id)
    lock_users(session, viewer_id)
    get_visible_profile(session, viewer_id, user_id)
    session.merge(Skip(from_id=viewer_id, to_id=user_id, until=now + SKIP_DURATION))
    set_like_dismissed(session, sender_id=user_id, recipient_id=viewer_id, is_dismissed=True)


def delete_skip(session: Session, viewer_id: UUID, user_id: UUID) -> None:
    lock_users(session, viewer_id)
    session.execute(delete(Skip).filter_by(from_id=viewer_id, to_id=user_id))
    set_like_dismissed(session, sender_id=user_id, recipient_id=viewer_id, is_dismissed=False)


def set_like_dismissed(
    session: Session, *, sender_id: UUID, recipient_id: UUID, is_dismissed: bool
) -> None:
    session.execute(
        update(Like)
        .filter_by(from_id=sender_id, to_id=recipient_id)
        .values(is_dismissed=is_dismissed)
    )
