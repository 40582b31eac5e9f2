"""The SQL conditions that decide which profiles are candidates."""

from collections.abc import Iterator, Mapping
from datetime import date, datetime
from uuid import UUID

from sqlalchemy import ColumnElement, and_, distinct, func, literal, select, union_all

from teeyori.core.age import MINIMUM_AGE
from teeyori.features.availability.masks import get_period
from teeyori.features.candidates.overlap import build_overlap_mask
from teeyori.features.candidates.rules import HIDING_REPORTER_COUNT, get_latest_birth_date
from teeyori.features.candidates.schemas import MAX_FILTER_AGE, CandidateQuery
from teeyori.features.profiles.schemas import MAX_AVERAGE_SCORE, MIN_AVERAGE_SCORE
from teeyori.features.visibility.service import build_visibility_filter
from teeyori.models.availability import Slot
from teeyori.models.likes import Like, Skip
from teeyori.models.matches import MatchMember
from teeyori.models.profiles import Profile, VerificationState
from teeyori.models.safety import Report, ReportState


def build_eligibility_filter(viewer_id: UUID, now: datetime) -> ColumnElement[bool]:
    """Return the exclusions that apply whatever the search filters are."""
    excluded_ids = union_all(
        select(Like.to_id).where(Like.from_id == viewer_id),
        select(Skip.to_id).where(Skip.from_id == viewer_id, Skip.until > now),
        select(MatchMember.partner_id).where(MatchMember.user_id == viewer_id),
        select(Report.target_user_id)
        .where(Report.state == ReportState.OPEN)
        .group_by(Report.target_user_id)
        .having(func.count(distinct(Report.reporter_id)) >= HIDING_REPORTER_COUNT),
    )
    return and_(
        Profile.user_id != viewer_id,
        Profile.user_id.not_in(excluded_ids),
        build_visibility_filter(viewer_id),
    )


def build_profile_filters(query: CandidateQuery, today: date) -> Iterator[ColumnElement[bool]]:
    if query.prefectures:
        yield Profile.prefecture.in_(query.prefectures)
    if query.skill_levels:
        yield Profile.skill_level.in_(query.skill_levels)
    if query.purposes:
        yield Profile.purposes.bitwise_and(query.purposes) != literal(0)
    if query.gender:
        yield Profile.gender == query.gender
    if query.age_min > MINIMUM_AGE:
        yield Profile.birth_date <= get_latest_birth_date(query.age_min, today)
    if query.age_max < MAX_FILTER_AGE:
        yield Profile.birth_date > get_latest_birth_date(query.age_max + 1, today)
    if query.average_score_min > MIN_AVERAGE_SCORE or query.average_score_max < MAX_AVERAGE_SCORE:
        yield Profile.average_score.between(query.average_score_min, query.average_score_max)
    if query.require_verified:
        yield Profile.verification == VerificationState.APPROVED


def build_availability_filters(
    query: CandidateQuery, viewer_slots: Mapping[date, Slot], today: date
) -> Iterator[ColumnElement[bool]]:
    period = get_period(today)
    if query.day:
        yield build_overlap_mask({query.day: viewer_slots[query.day]}, period) != 0
    if query.require_availability_overlap:
        yield build_overlap_mask(viewer_slots, period) != 0
