"""The Received and Sent lists: likes that have not led to a match."""

from uuid import UUID

from sqlalchemy import Select, func, select
from sqlalchemy.orm import Session

from teeyori.core.pagination import Page, PageRequest, load_page
from teeyori.features.likes.schemas import LikeDirection
from teeyori.features.media.urls import Viewer
from teeyori.features.profiles.loaders import load_public_profiles
from teeyori.features.profiles.schemas import PublicProfile
from teeyori.features.visibility.service import IS_PROFILE_VISIBLE, PARTNER_IDS
from teeyori.models.likes import Like
from teeyori.models.profiles import Profile

LISTED_MEMBER_COLUMNS = {LikeDirection.RECEIVED: Like.from_id, LikeDirection.SENT: Like.to_id}


def list_likes(
    session: Session, viewer: Viewer, direction: LikeDirection, page_request: PageRequest
) -> Page[PublicProfile]:
    member_ids, next_cursor = load_page(
        session,
        select_listed_member_ids(viewer.id, direction),
        [Like.created_at, LISTED_MEMBER_COLUMNS[direction]],
        page_request,
    )
    profiles = load_public_profiles(session, viewer, member_ids)
    return Page(items=list(profiles.values()), next_cursor=next_cursor)


def count_received_likes(session: Session, viewer_id: UUID) -> int:
    sender_ids = select_listed_member_ids(viewer_id, LikeDirection.RECEIVED).subquery()
    return session.execute(select(func.count()).select_from(sender_ids)).scalar_one()


def select_listed_member_ids(viewer_id: UUID, direction: LikeDirection) -> Select[UUID]:
    member_id = LISTED_MEMBER_COLUMNS[direction]
    statement = (
        select(member_id)
        .join(Profile, Profile.user_id == member_id)
        .where(member_id.not_in(PARTNER_IDS), IS_PROFILE_VISIBLE)
        .params(viewer_id=viewer_id)
    )
    if direction == LikeDirection.SENT:
        return statement.where(Like.from_id == viewer_id)
    return statement.where(Like.to_id == viewer_id, ~Like.is_dismissed)
