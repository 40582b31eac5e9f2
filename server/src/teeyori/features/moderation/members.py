"""Finds members, and reads what a moderator may know about one."""

from uuid import UUID

from sqlalchemy import ColumnElement, distinct, func, select
from sqlalchemy.orm import Session

from teeyori.core.pagination import Page, PageRequest, load_page
from teeyori.core.text import normalize_width
from teeyori.features.candidates.rules import HIDING_REPORTER_COUNT
from teeyori.features.media.urls import Viewer
from teeyori.features.moderation.audit_log import load_recent_decisions
from teeyori.features.moderation.report_queue import IS_OPEN
from teeyori.features.moderation.schemas import MemberRecord, MemberSummary
from teeyori.features.moderation.summaries import IS_PROFILE_REVIEWABLE, load_member_summaries
from teeyori.features.profiles.service import build_own_profile
from teeyori.features.safety.service import get_member
from teeyori.models.profiles import Profile, build_search_key
from teeyori.models.safety import Report
from teeyori.models.users import User, UserRole, UserStatus

LAST_CODE_POINT = "\U0010ffff"


def search_members(
    session: Session, moderator: Viewer, query: str, page_request: PageRequest
) -> Page[MemberSummary]:
    user_ids, next_cursor = find_user_ids(session, query, page_request)
    members = load_member_summaries(session, moderator, user_ids)
    return Page(items=[members[user_id] for user_id in user_ids], next_cursor=next_cursor)


def find_user_ids(
    session: Session, query: str, page_request: PageRequest
) -> tuple[list[UUID], str | None]:
    member_ids = select(User.id).where(User.role == UserRole.MEMBER)
    if not query:
        suspended_ids = member_ids.where(User.status == UserStatus.SUSPENDED)
        return load_page(session, suspended_ids, [User.created_at, User.id], page_request)
    if user_id := session.scalar(member_ids.where(build_identifier_filter(query))):
        return [user_id], None
    prefix = build_search_key(query)
    return load_page(
        session,
        select(Profile.user_id).where(
            Profile.search_key >= prefix,
            Profile.search_key < prefix + LAST_CODE_POINT,
            IS_PROFILE_REVIEWABLE,
        ),
        [Profile.search_key, Profile.user_id],
        page_request,
        ascending=True,
    )


def build_identifier_filter(query: str) -> ColumnElement[bool]:
    """Return the condition that `query` is the user's id or e-mail address."""
    identifier = normalize_width(query).lower()
    try:
        return User.id == UUID(identifier)
    except ValueError:
        return User.email == identifier


def load_member_record(session: Session, moderator: Viewer, user_id: UUID) -> MemberRecord:
    user = get_member(session, user_id)
    profile = session.scalar(
        select(Profile).where(Profile.user_id == user_id, IS_PROFILE_REVIEWABLE)
    )
    reporter_count = session.scalars(
        select(func.count(distinct(Report.reporter_id))).where(
            Report.target_user_id == user_id, IS_OPEN
        )
    ).one()
    return MemberRecord(
        **dict(load_member_summaries(session, moderator, [user_id])[user_id]),
        created_at=user.created_at,
        profile=build_own_profile(moderator, profile) if profile else None,
        is_hidden_by_reports=reporter_count >= HIDING_REPORTER_COUNT,
        decisions=load_recent_decisions(session, moderator, user_id),
    )
