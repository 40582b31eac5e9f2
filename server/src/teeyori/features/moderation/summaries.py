from collections.abc import Collection
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import Session

from teeyori.features.media.urls import Viewer, build_photo
from teeyori.features.moderation.schemas import MemberSummary
from teeyori.models.profiles import Profile
from teeyori.models.users import User, UserStatus

# A deleted member's profile is hidden from moderators too, while it waits for the purge.
IS_PROFILE_REVIEWABLE = Profile.account_status != UserStatus.DELETED


def load_member_summaries(
    session: Session, moderator: Viewer, user_ids: Collection[UUID]
) -> dict[UUID, MemberSummary]:
    """Return a summary for each of `user_ids`, whatever the member's status and visibility."""
    rows = session.execute(
        select(User.id, User.email, User.status, Profile.nickname, Profile.photo_keys)
        .outerjoin(Profile, (Profile.user_id == User.id) & IS_PROFILE_REVIEWABLE)
        .where(User.id.in_(user_ids))
    )
    return {
        row.id: MemberSummary(
            user_id=row.id,
            email=row.email,
            status=row.status,
            nickname=row.nickname,
            photo=build_photo(moderator, row.photo_keys[0]) if row.photo_keys else None,
        )
        for row in rows
    }
