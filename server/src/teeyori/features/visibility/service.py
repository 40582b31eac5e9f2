"""The one rule for "may this viewer see this member", used by every list, profile and photo."""

from uuid import UUID

from sqlalchemy import Uuid, and_, bindparam, exists, or_, select, union_all
from sqlalchemy.orm import Session, aliased

from teeyori.core.errors import NotFoundError
from teeyori.models.likes import Like
from teeyori.models.matches import MatchMember
from teeyori.models.profiles import Profile, VerificationState, Visibility
from teeyori.models.safety import Block
from teeyori.models.users import UserStatus

ViewerProfile = aliased(Profile, name="viewer_profile")

VIEWER_ID = bindparam("viewer_id", type_=Uuid[UUID]())

# These subqueries depend only on the viewer, so a scan evaluates each of them at most once.
BLOCKED_IDS = union_all(
    select(Block.blocked_id).where(Block.blocker_id == VIEWER_ID),
    select(Block.blocker_id).where(Block.blocked_id == VIEWER_ID),
)
PARTNER_IDS = select(MatchMember.partner_id).where(MatchMember.user_id == VIEWER_ID)
LIKE_SENDER_IDS = select(Like.from_id).where(Like.to_id == VIEWER_ID)
IS_VIEWER_VERIFIED = exists().where(
    ViewerProfile.user_id == VIEWER_ID, ViewerProfile.verification == VerificationState.APPROVED
)

# A condition on `Profile`. A statement that includes it needs the parameter `viewer_id`.
IS_PROFILE_VISIBLE = and_(
    Profile.account_status == UserStatus.ACTIVE,
    Profile.user_id.not_in(BLOCKED_IDS),
    or_(
        Profile.visibility == Visibility.EVERYONE,
        and_(Profile.visibility == Visibility.VERIFIED_ONLY, IS_VIEWER_VERIFIED),
        Profile.user_id == VIEWER_ID,
        Profile.user_id.in_(PARTNER_IDS),
        Profile.user_id.in_(LIKE_SENDER_IDS),
    ),
)
VISIBLE_PROFILE_QUERY = select(Profile).where(
    Profile.user_id == bindparam("user_id"), IS_PROFILE_VISIBLE
)


class MemberNotFoundError(NotFoundError):
    def __init__(self, user_id: UUID) -> None:
        super().__init__("member_not_found", f"userId {user_id} is not a visible member")


def get_visible_profile(session: Session, viewer_id: UUID, user_id: UUID) -> Profile:
    """Return the profile of `user_id`, or raise `MemberNotFoundError` if absent or hidden."""
    profile = session.scalar(VISIBLE_PROFILE_QUERY, {"viewer_id": viewer_id, "user_id": user_id})
    if profile is None:
        raise MemberNotFoundError(user_id)
    return profile
