"""Exact ranking that rarely needs to score every member.

score = 3 x overlapping days + affinity, where affinity = 2 for the same prefecture - skill distance

The nearest group is the candidates with the highest affinity that the filters permit. It is a
short index range, so it is ranked first. If it fills the result, any other candidate, whose
affinity is lower, can enter only with more overlapping days than the result's last row. A scan of
the availability masks finds those few without reading the other profiles.
"""

from collections.abc import Sequence
from datetime import datetime
from uuid import UUID

from sqlalchemy import ColumnElement, and_, case, func, select
from sqlalchemy.orm import Session

from teeyori.core.clock import get_japan_day
from teeyori.features.availability.masks import get_period
from teeyori.features.availability.rules import get_last_overlap_day
from teeyori.features.availability.service import load_slots_by_day
from teeyori.features.candidates.filters import (
    build_availability_filters,
    build_eligibility_filter,
    build_profile_filters,
)
from teeyori.features.candidates.overlap import build_overlap_mask, count_set_bits
from teeyori.features.candidates.rules import (
    POINTS_PER_OVERLAPPING_DAY,
    SAME_PREFECTURE_POINTS,
    get_skill_distance,
    validate_query,
)
from teeyori.features.candidates.schemas import CandidateQuery
from teeyori.models.availability import AvailabilityMask
from teeyori.models.profiles import Profile, SkillLevel


def rank_candidates(
    session: Session, viewer_id: UUID, query: CandidateQuery, now: datetime
) -> Sequence[UUID]:
    """Return the best `query.limit` candidates by score, then latest activity, then id."""
    today = get_japan_day(now)
    period = get_period(today)
    viewer = session.get_one(Profile, viewer_id)
    viewer_slots = load_slots_by_day(session, viewer_id, today, get_last_overlap_day(today))
    validate_query(query, viewer_slots)

    overlap_mask = build_overlap_mask(viewer_slots, period)
    overlap_count = func.coalesce(count_set_bits(overlap_mask), 0)
    score = POINTS_PER_OVERLAPPING_DAY * overlap_count + build_affinity(viewer)
    ranking = (
        select(Profile.user_id, overlap_count.label("overlap_count"))
        .outerjoin(
            AvailabilityMask,
            and_(AvailabilityMask.period == period, AvailabilityMask.user_id == Profile.user_id),
        )
        .where(
            *build_profile_filters(query, today),
            *build_availability_filters(query, viewer_slots, today),
            build_eligibility_filter(viewer_id, now),
        )
        .order_by(score.desc(), Profile.last_active_at.desc(), Profile.user_id)
        .limit(query.limit)
    )

    rows = list(session.execute(ranking.where(build_nearest_group_filter(viewer, query))))
    if len(rows) < query.limit:
        return session.scalars(ranking).all()
    if rows[-1].overlap_count < len(viewer_slots):
        # Unlike `overlap_count`, these conditions reject NULL, so the masks can drive the join.
        rows += session.execute(
            ranking.where(overlap_mask != 0, count_set_bits(overlap_mask) > rows[-1].overlap_count)
        )
    return session.scalars(ranking.where(Profile.user_id.in_(row.user_id for row in rows))).all()


def build_affinity(viewer: Profile) -> ColumnElement[int]:
    prefecture_points = case(
        (Profile.prefecture == viewer.prefecture, SAME_PREFECTURE_POINTS), else_=0
    )
    skill_distance = case(
        {level.value: get_skill_distance(level, viewer.skill_level) for level in SkillLevel},
        value=Profile.skill_level,
    )
    return prefecture_points - skill_distance


def build_nearest_group_filter(viewer: Profile, query: CandidateQuery) -> ColumnElement[bool]:
    distances = {
        level: get_skill_distance(level, viewer.skill_level)
        for level in query.skill_levels or SkillLevel
    }
    nearest_levels = [level for level in distances if distances[level] == min(distances.values())]
    is_own_prefecture_permitted = not query.prefectures or viewer.prefecture in query.prefectures
    nearest_prefectures = [viewer.prefecture] if is_own_prefecture_permitted else query.prefectures
    return and_(
        Profile.prefecture.in_(nearest_prefectures), Profile.skill_level.in_(nearest_levels)
    )
