from calendar import monthrange
from collections.abc import Container
from datetime import date

from teeyori.core.errors import InvalidInputError
from teeyori.features.candidates.schemas import CandidateQuery
from teeyori.models.profiles import SkillLevel

POINTS_PER_OVERLAPPING_DAY = 3
SAME_PREFECTURE_POINTS = 2
SKILL_INDEXES = {SkillLevel.BEGINNER: 0, SkillLevel.INTERMEDIATE: 1, SkillLevel.ADVANCED: 2}
# Open reports from this many members hide their target from Discover.
HIDING_REPORTER_COUNT = 3


def get_latest_birth_date(age: int, today: date) -> date:
    """Return the latest birth date of a member who is at least `age` years old `today`."""
    year = today.year - age
    _, day_count = monthrange(year, today.month)
    return date(year, today.month, min(today.day, day_count))


def validate_query(query: CandidateQuery, viewer_days: Container[date]) -> None:
    require_ordered_range("age", query.age_min, query.age_max)
    require_ordered_range("averageScore", query.average_score_min, query.average_score_max)
    if query.day is not None and query.day not in viewer_days:
        raise InvalidInputError(
            "day_not_available",
            f"day {query.day} is not one of the caller's marked days in the next 30 days",
            field="day",
        )


def require_ordered_range(parameter_prefix: str, minimum: int, maximum: int) -> None:
    if minimum > maximum:
        raise InvalidInputError(
            "reversed_range",
            f"{parameter_prefix}Min {minimum} is greater than {parameter_prefix}Max {maximum}",
            field=f"{parameter_prefix}Min",
        )
