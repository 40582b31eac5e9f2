"""Account deletion: what takes effect at once, and the purge that follows."""

from collections.abc import Sequence
from datetime import datetime
from uuid import UUID

from sqlalchemy import delete, select, update
from sqlalchemy.orm import Session

from teeyori.core.database import lock_users
from teeyori.features.auth.sessions import revoke_user_sessions
from teeyori.features.matches.service import close_all_matches
from teeyori.features.media.service import release_uploads
from teeyori.features.rounds.service import cancel_upcoming_rounds, lock_user_and_round_partners
from teeyori.features.safety.evidence import start_evidence_retention
from teeyori.models.availability import Availability
from teeyori.models.likes import Like, Skip
from teeyori.models.media import ID_IMAGE_TYPES, Upload
from teeyori.models.notifications import NotificationOptOut
from teeyori.models.posts import Post, PostLike
from teeyori.models.profiles import Profile
from teeyori.models.rounds import ClearedAvailability
from teeyori.models.safety import Block, Report
from teeyori.models.subscriptions import AppliedBillingEvent, Subscription
from teeyori.models.users import User, UserStatus
from teeyori.models.verification import VerificationRequest

# The purge deletes each row in which one of these columns is the member's id. Matches, messages,
# rounds, reports, audit entries and other members' blocks stay, and refer to the anonymous user.
PURGED_USER_COLUMNS = (
    AppliedBillingEvent.user_id,
    Availability.user_id,
    Block.blocker_id,
    ClearedAvailability.user_id,
    Like.from_id,
    Like.to_id,
    NotificationOptOut.user_id,
    Post.author_id,
    PostLike.user_id,
    Profile.user_id,
    Skip.from_id,
    Skip.to_id,
    Subscription.user_id,
    VerificationRequest.user_id,
)


def delete_account(session: Session, user_id: UUID, now: datetime) -> None:
    """Hide and sign out the member, end their matches and rounds, and free their e-mail address."""
    lock_user_and_round_partners(session, user_id, now)
    cancel_upcoming_rounds(session, user_id, now)
    close_all_matches(session, user_id, now)
    user = session.get_one(User, user_id)
    user.status = UserStatus.DELETED
    user.deleted_at = now
    user.email = None
    user.password_hash = None
    user.signup_birth_date = None
    revoke_user_sessions(session, user_id)
    start_evidence_retention(session, Report.target_user_id == user_id, now)


def withdraw_verification(session: Session, user_id: UUID, now: datetime) -> Sequence[Upload]:
    """Delete the member's verification requests, and return their ID images, now expired."""
    session.execute(delete(VerificationRequest).filter_by(user_id=user_id))
    id_images = session.scalars(
        select(Upload).where(Upload.owner_id == user_id, Upload.upload_type.in_(ID_IMAGE_TYPES))
    ).all()
    release_uploads(session, [upload.key for upload in id_images], expires_at=now)
    return id_images


def purge_account(session: Session, user_id: UUID, now: datetime) -> None:
    """Delete the rows of a deleted member, and expire their uploads."""
    lock_users(session, user_id)
    liked_post_ids = select(PostLike.post_id).filter_by(user_id=user_id)
    session.execute(
        update(Post).where(Post.id.in_(liked_post_ids)).values(like_count=Post.like_count - 1)
    )
    for column in PURGED_USER_COLUMNS:
        session.execute(delete(column.class_).where(column == user_id))
    session.execute(update(Upload).filter_by(owner_id=user_id).values(expires_at=now))
    session.get_one(User, user_id).purged_at = now
