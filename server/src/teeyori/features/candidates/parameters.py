from collections.abc import Mapping
from dataclasses import dataclass
from datetime import date, datetime
from uuid import UUID

from teeyori.core.age import MINIMUM_AGE
from teeyori.core.clock import get_japan_day
from teeyori.features.availability.masks import build_slot_masks
from teeyori.features.candidates.rules import SKILL_INDEXES, get_latest_birth_date
from teeyori.features.candidates.schemas import MAX_FILTER_AGE, CandidateQuery
from teeyori.features.profiles.schemas import MAX_AVERAGE_SCORE, MIN_AVERAGE_SCORE
from teeyori.models.availability import Slot
from teeyori.models.profiles import Gender, Profile, Purpose, SkillLevel

ALL_PREFECTURES = [f"{code:02}" for code in range(1, 48)]


@dataclass(frozen=True)
class RankingParameters:
    """The bind parameters of `RANKING_STATEMENT`."""

    now: datetime
    viewer_id: UUID
    viewer_prefecture: str
    viewer_skill_index: int
    viewer_am_mask: int
    viewer_pm_mask: int
    # An unset filter lists every value, because `ix_profiles_ranking` can apply the minimum only
    # when each of its preceding columns has a condition.
    prefectures: list[str]
    skill_levels: list[SkillLevel]
    genders: list[Gender]
    min_overlap_count: int
    has_age_filter: bool
    born_after: date
    born_on_or_before: date
    has_score_filter: bool
    average_score_min: int
    average_score_max: int
    has_purpose_filter: bool
    purposes: list[Purpose]
    has_day_filter: bool
    day_am_mask: int
    day_pm_mask: int
    has_verification_filter: bool
    limit: int


def build_ranking_parameters(
    viewer: Profile, viewer_slots: Mapping[date, Slot], query: CandidateQuery, now: datetime
) -> RankingParameters:
    today = get_japan_day(now)
    viewer_masks = build_slot_masks(viewer_slots)
    day_masks = build_slot_masks({query.day: viewer_slots[query.day]} if query.day else {})
    has_age_maximum = query.age_max < MAX_FILTER_AGE
    score_range = (query.average_score_min, query.average_score_max)
    return RankingParameters(
        now=now,
        viewer_id=viewer.user_id,
        viewer_prefecture=viewer.prefecture,
        viewer_skill_index=SKILL_INDEXES[viewer.skill_level],
        viewer_am_mask=viewer_masks.am_mask,
        viewer_pm_mask=viewer_masks.pm_mask,
        prefectures=query.prefectures or ALL_PREFECTURES,
        skill_levels=query.skill_levels or list(SkillLevel),
        genders=[query.gender] if query.gender else list(Gender),
        min_overlap_count=1 if query.require_availability_overlap or query.day else 0,
        has_age_filter=has_age_maximum or query.age_min > MINIMUM_AGE,
        born_after=get_latest_birth_date(query.age_max + 1, today) if has_age_maximum else date.min,
        born_on_or_before=get_latest_birth_date(query.age_min, today),
        has_score_filter=score_range != (MIN_AVERAGE_SCORE, MAX_AVERAGE_SCORE),
        average_score_min=query.average_score_min,
        average_score_max=query.average_score_max,
        has_purpose_filter=bool(query.purposes),
        purposes=query.purposes,
        has_day_filter=query.day is not None,
        day_am_mask=day_masks.am_mask,
        day_pm_mask=day_masks.pm_mask,
        has_verification_filter=query.require_verified,
        limit=query.limit,
    )
