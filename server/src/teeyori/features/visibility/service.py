"""The one rule for "may this viewer see this member", used by every list, profile and photo."""

from uuid import UUID

from sqlalchemy import ColumnElement, and_, exists, or_, select, union_all
from sqlalchemy.orm import Session, aliased

from teeyori.core.errors import NotFoundError
from teeyori.models.likes import Like
from teeyori.models.matches import MatchMember
from teeyori.models.profiles import Profile, VerificationState, Visibility
from teeyori.models.safety import Block
from teeyori.models.users import UserStatus

ViewerProfile = aliased(Profile, name="viewer_profile")


class MemberNotFoundError(NotFoundError):
    def __init__(self, user_id: UUID) -> None:
        super().__init__("member_not_found", f"userId {user_id} is not a visible member")


def build_visibility_filter(viewer_id: UUID | ColumnElement[UUID]) -> ColumnElement[bool]:
    """Return the condition on `Profile` that holds for the members whom `viewer_id` may see.

    Every subquery depends only on the viewer, so a scan evaluates each of them at most once.
    """
    blocked_ids = union_all(
        select(Block.blocked_id).where(Block.blocker_id == viewer_id),
        select(Block.blocker_id).where(Block.blocked_id == viewer_id),
    )
    partner_ids = select(MatchMember.partner_id).where(MatchMember.user_id == viewer_id)
    like_sender_ids = select(Like.from_id).where(Like.to_id == viewer_id)
    is_viewer_verified = exists().where(
        ViewerProfile.user_id == viewer_id,
        ViewerProfile.verification == VerificationState.APPROVED,
    )
    return and_(
        Profile.account_status == UserStatus.ACTIVE,
        Profile.user_id.not_in(blocked_ids),
        or_(
            Profile.visibility == Visibility.EVERYONE,
            and_(Profile.visibility == Visibility.VERIFIED_ONLY, is_viewer_verified),
            Profile.user_id == viewer_id,
            Profile.user_id.in_(partner_ids),
            Profile.user_id.in_(like_sender_ids),
        ),
    )


def get_visible_profile(session: Session, viewer_id: UUID, user_id: UUID) -> Profile:
    """Return the profile of `user_id`, or raise `MemberNotFoundError` if absent or hidden."""
    profile = session.scalar(
        select(Profile).where(Profile.user_id == user_id, build_visibility_filter(viewer_id))
    )
    if profile is None:
        raise MemberNotFoundError(user_id)
    return profile
