"""Profiles as other members see them. The query count does not depend on the number of ids."""

from collections.abc import Collection
from uuid import UUID

from sqlalchemy import bindparam, case, exists, select
from sqlalchemy.orm import Session

from teeyori.core.age import calculate_age
from teeyori.core.clock import get_japan_day
from teeyori.features.availability.service import load_overlapping_days
from teeyori.features.media.urls import Viewer, build_photo
from teeyori.features.profiles.schemas import (
    ProfileFields,
    ProfileSummary,
    PublicProfile,
    Relationship,
)
from teeyori.features.visibility.service import IS_PROFILE_VISIBLE, VIEWER_ID
from teeyori.models.likes import Like
from teeyori.models.matches import MatchMember
from teeyori.models.profiles import Profile
from teeyori.models.users import UserStatus

# Every list runs these, and building them takes longer than running them.
MATCH_ID_QUERY = select(MatchMember.match_id).where(
    MatchMember.user_id == VIEWER_ID, MatchMember.partner_id == Profile.user_id
)
IS_LIKED = exists().where(Like.from_id == VIEWER_ID, Like.to_id == Profile.user_id)
LIKES_VIEWER = exists().where(Like.from_id == Profile.user_id, Like.to_id == VIEWER_ID)
RELATIONSHIP = case(
    (MATCH_ID_QUERY.exists(), Relationship.MATCHED.value),
    (IS_LIKED, Relationship.LIKED.value),
    (LIKES_VIEWER, Relationship.LIKES_YOU.value),
    else_=Relationship.NONE.value,
)
PUBLIC_PROFILES_QUERY = select(Profile, RELATIONSHIP, MATCH_ID_QUERY.scalar_subquery()).where(
    Profile.user_id.in_(bindparam("user_ids")), IS_PROFILE_VISIBLE
)
SUMMARIES_QUERY = select(Profile, IS_PROFILE_VISIBLE).where(
    Profile.user_id.in_(bindparam("user_ids")), Profile.account_status != UserStatus.DELETED
)


def load_public_profiles(
    session: Session, viewer: Viewer, user_ids: Collection[UUID]
) -> dict[UUID, PublicProfile]:
    """Return the profiles that `viewer` may see, by user id and in the order of `user_ids`."""
    parameters = {"viewer_id": viewer.id, "user_ids": list(user_ids)}
    rows = session.execute(PUBLIC_PROFILES_QUERY, parameters).all()
    today = get_japan_day(viewer.now)
    overlapping_days = load_overlapping_days(session, viewer.id, user_ids, today)
    profiles = {
        profile.user_id: PublicProfile(
            **dict(ProfileFields.model_validate(profile)),
            age=calculate_age(profile.birth_date, today),
            photos=[build_photo(viewer, key) for key in profile.photo_keys],
            overlapping_days=overlapping_days[profile.user_id],
            relationship=relationship,
            match_id=match_id,
        )
        for profile, relationship, match_id in rows
    }
    return {user_id: profiles[user_id] for user_id in user_ids if user_id in profiles}


def load_profile_summaries(
    session: Session, viewer: Viewer, user_ids: Collection[UUID]
) -> dict[UUID, ProfileSummary]:
    """Return the summaries by user id. A hidden member keeps one; a deleted member has none."""
    rows = session.execute(SUMMARIES_QUERY, {"viewer_id": viewer.id, "user_ids": list(user_ids)})
    return {
        profile.user_id: ProfileSummary(
            user_id=profile.user_id,
            nickname=profile.nickname,
            is_verified=profile.is_verified,
            prefecture=profile.prefecture if is_visible else None,
            photo=build_photo(viewer, profile.photo_keys[0]) if is_visible else None,
        )
        for profile, is_visible in rows
    }
