from datetime import date
from typing import Annotated
from uuid import UUID

from pydantic import Field

from teeyori.core.age import MINIMUM_AGE
from teeyori.core.pagination import DEFAULT_PAGE_SIZE, MAX_PAGE_SIZE
from teeyori.core.schemas import RequestModel, ResponseModel
from teeyori.features.profiles.schemas import (
    MAX_AVERAGE_SCORE,
    MIN_AVERAGE_SCORE,
    AverageScore,
    Prefecture,
    PublicProfile,
)
from teeyori.models.profiles import Gender, Purpose, SkillLevel

MAX_FILTER_AGE = 80
MAX_PINNED_ID_COUNT = 10

FilterAge = Annotated[int, Field(ge=MINIMUM_AGE, le=MAX_FILTER_AGE)]


class CandidateQuery(RequestModel):
    """Search filters. Bounds are inclusive, and a list matches any of its values."""

    prefectures: list[Prefecture] = Field(default_factory=list)
    skill_levels: list[SkillLevel] = Field(default_factory=list)
    purposes: list[Purpose] = Field(default_factory=list)
    gender: Gender | None = None
    age_min: FilterAge = MINIMUM_AGE
    age_max: FilterAge = Field(default=MAX_FILTER_AGE, description="80 includes older members.")
    average_score_min: AverageScore = MIN_AVERAGE_SCORE
    average_score_max: AverageScore = Field(
        default=MAX_AVERAGE_SCORE,
        description="A range narrower than 60 to 150 excludes members without a score.",
    )
    require_verified: bool = False
    require_availability_overlap: bool = False
    day: date | None = Field(
        default=None, description="One of the caller's marked days in the next 30 days."
    )
    limit: int = Field(default=DEFAULT_PAGE_SIZE, ge=1, le=MAX_PAGE_SIZE)
    pinned_ids: list[UUID] = Field(
        default_factory=list,
        max_length=MAX_PINNED_ID_COUNT,
        description="Members to append if they are still candidates but rank below `limit`.",
    )


class CandidateList(ResponseModel):
    items: list[PublicProfile]
