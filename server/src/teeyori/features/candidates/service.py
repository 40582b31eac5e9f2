"""Exact ranking that rarely needs to score every member.

score = 3 x overlapping days + affinity, where affinity = 2 for the same prefecture - skill distance

The nearest group is the prefectures and skill levels with the highest affinity that the filters
permit. It is a short index range, so it is ranked first. If it fills the result, any other
candidate, whose affinity is lower, can enter only with more overlapping days than the result's
last row. With that minimum, the second pass rejects most members without scoring them.
"""

from collections.abc import Mapping
from dataclasses import replace
from datetime import date, datetime
from uuid import UUID

from sqlalchemy.orm import Session

from teeyori.core.clock import get_japan_day
from teeyori.features.availability.masks import build_slot_masks
from teeyori.features.availability.rules import get_last_overlap_day
from teeyori.features.availability.service import load_slots_by_day
from teeyori.features.candidates.parameters import RankingParameters, build_ranking_parameters
from teeyori.features.candidates.rules import SKILL_INDEXES, validate_query
from teeyori.features.candidates.schemas import CandidateQuery
from teeyori.features.candidates.statement import RANKING_STATEMENT
from teeyori.models.availability import Slot
from teeyori.models.profiles import Profile


def rank_candidates(
    session: Session, viewer_id: UUID, query: CandidateQuery, now: datetime
) -> list[UUID]:
    """Return the best `query.limit` candidates by score, then latest activity, then id.

    The other candidates among `query.pinned_ids` follow them.
    """
    today = get_japan_day(now)
    viewer = session.get_one(Profile, viewer_id)
    viewer_slots = load_slots_by_day(session, viewer_id, today, get_last_overlap_day(today))
    validate_query(query, viewer_slots)
    parameters = build_ranking_parameters(viewer, viewer_slots, query, now)

    top_ids = load_top_ids(session, parameters, viewer_slots)
    unranked_ids = [user_id for user_id in query.pinned_ids if user_id not in top_ids]
    return top_ids + filter_candidate_ids(session, parameters, unranked_ids)


def load_top_ids(
    session: Session, parameters: RankingParameters, viewer_slots: Mapping[date, Slot]
) -> list[UUID]:
    rows = list(session.execute(RANKING_STATEMENT, vars(narrow_to_nearest_group(parameters))))
    if len(rows) == parameters.limit:
        parameters = require_overlap(parameters, viewer_slots, rows[-1].overlap_count + 1)
    if parameters.min_overlap_count <= len(viewer_slots):
        rows += session.execute(RANKING_STATEMENT, vars(parameters))

    rows.sort(key=lambda row: (-row.score, parameters.now - row.last_active_at, row.user_id))
    distinct_ids = dict.fromkeys(row.user_id for row in rows)
    return list(distinct_ids)[: parameters.limit]


def filter_candidate_ids(
    session: Session, parameters: RankingParameters, user_ids: list[UUID]
) -> list[UUID]:
    """Return those of `user_ids` that pass the filters and exclusions, in the same order."""
    if not user_ids:
        return []
    statement = RANKING_STATEMENT.where(Profile.user_id.in_(user_ids)).limit(None)
    candidate_ids = set(session.scalars(statement, vars(parameters)))
    return [user_id for user_id in user_ids if user_id in candidate_ids]


def narrow_to_nearest_group(parameters: RankingParameters) -> RankingParameters:
    distances = {
        level: abs(SKILL_INDEXES[level] - parameters.viewer_skill_index)
        for level in parameters.skill_levels
    }
    nearest_levels = [level for level in distances if distances[level] == min(distances.values())]
    if parameters.viewer_prefecture in parameters.prefectures:
        parameters = replace(parameters, prefectures=[parameters.viewer_prefecture])
    return replace(parameters, skill_levels=nearest_levels)


def require_overlap(
    parameters: RankingParameters, viewer_slots: Mapping[date, Slot], min_overlap_count: int
) -> RankingParameters:
    parameters = replace(parameters, min_overlap_count=min_overlap_count)
    if parameters.has_day_filter:
        return parameters
    # Sharing k of n days implies sharing one of any n - k + 1 of them, which the day filter tests
    # far faster than counting. Weekdays come first, because fewer members mark them.
    days = sorted(viewer_slots, key=date.weekday)[: len(viewer_slots) - min_overlap_count + 1]
    am_mask, pm_mask = build_slot_masks({day: viewer_slots[day] for day in days})
    return replace(parameters, has_day_filter=True, day_am_mask=am_mask, day_pm_mask=pm_mask)
