"""Profiles as other members see them. The query count does not depend on the number of ids."""

from collections.abc import Collection
from uuid import UUID

from sqlalchemy import case, exists, select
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
from teeyori.features.visibility.service import build_visibility_filter
from teeyori.models.likes import Like
from teeyori.models.matches import MatchMember
from teeyori.models.profiles import Profile
from teeyori.models.users import UserStatus


def load_public_profiles(
    session: Session, viewer: Viewer, user_ids: Collection[UUID]
) -> dict[UUID, PublicProfile]:
    """Return the profiles that `viewer` may see, by user id and in the order of `user_ids`."""
    match_id_query = select(MatchMember.match_id).where(
        MatchMember.user_id == viewer.id, MatchMember.partner_id == Profile.user_id
    )
    is_liked = exists().where(Like.from_id == viewer.id, Like.to_id == Profile.user_id)
    likes_viewer = exists().where(Like.from_id == Profile.user_id, Like.to_id == viewer.id)
    relationship_column = case(
        (match_id_query.exists(), Relationship.MATCHED.value),
        (is_liked, Relationship.LIKED.value),
        (likes_viewer, Relationship.LIKES_YOU.value),
        else_=Relationship.NONE.value,
    )
    rows = session.execute(
        select(Profile, relationship_column, match_id_query.scalar_subquery()).where(
            Profile.user_id.in_(user_ids), build_visibility_filter(viewer.id)
        )
    ).all()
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
    rows = session.execute(
        select(Profile, build_visibility_filter(viewer.id)).where(
            Profile.user_id.in_(user_ids), Profile.account_status != UserStatus.DELETED
        )
    )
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
