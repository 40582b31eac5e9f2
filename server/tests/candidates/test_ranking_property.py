from datetime import date, timedelta
from random import Random

import pytest

from teeyori.core.clock import get_japan_day, get_japan_instant
from teeyori.features.availability.jobs import refresh_old_calendars
from teeyori.features.availability.masks import MASK_DAY_COUNT
from teeyori.features.candidates.schemas import CandidateQuery
from teeyori.features.candidates.service import rank_candidates
from teeyori.models.profiles import Gender, Purpose, SkillLevel
from tests.support.ranking_model import list_shared_days, rank_by_brute_force
from tests.support.ranking_population import (
    AGES,
    AVERAGE_SCORES,
    PREFECTURES,
    create_population,
    edit_calendar,
)

VIEWERS_PER_INSTANT = 5


def list_instants_around_midnight(first_day):
    """Return both sides of every midnight in Japan, until the masks have wrapped around."""
    return [
        get_japan_instant(first_day) + timedelta(days=day_offset, microseconds=microsecond_offset)
        for day_offset in range(1, MASK_DAY_COUNT + 1)
        for microsecond_offset in (-1, 0)
    ]


def draw_query(random, viewer, now):
    age_min, age_max = sorted(random.sample([18, *AGES], 2))
    score_min, score_max = sorted(random.sample(AVERAGE_SCORES, 2))
    possible_filters = [
        {"prefectures": random.sample(PREFECTURES, random.randint(1, 2))},
        {"skill_levels": random.sample(list(SkillLevel), random.randint(1, 2))},
        {"purposes": random.sample(list(Purpose), random.randint(1, 2))},
        {"gender": random.choice(list(Gender))},
        {"age_min": age_min, "age_max": age_max},
        {"average_score_min": score_min, "average_score_max": score_max},
        {"require_verified": True},
        {"require_availability_overlap": True},
        {"day": random.choice(list_shared_days(viewer, viewer, get_japan_day(now)) or [None])},
    ]
    # Small limits let the nearest group fill the result; large ones need the full query.
    parameters = {"limit": random.choice([1, 1, 2, 3, 5, 100])}
    for filters in random.sample(possible_filters, random.randint(0, 3)):
        parameters |= filters
    return CandidateQuery(**parameters)


@pytest.mark.parametrize(
    "first_day",
    [
        pytest.param(date(2027, 1, 30), id="common February"),
        pytest.param(date(2027, 12, 30), id="year end and leap February"),
    ],
)
def test_ranking_equals_brute_force(context, clock, database, first_day):
    random = Random(first_day.toordinal())
    with database.begin_write() as session:
        members = create_population(session, random, first_day)

    for now in list_instants_around_midnight(first_day):
        clock.set(now)
        refresh_old_calendars(context)
        with database.begin_write() as session:
            edit_calendar(session, random, random.choice(members), get_japan_day(now))
        for viewer in random.sample(members, VIEWERS_PER_INSTANT):
            query = draw_query(random, viewer, now)
            with database.begin_read() as session:
                actual_ids = rank_candidates(session, viewer.id, query, now)

            assert actual_ids == rank_by_brute_force(members, viewer, query, now), (now, query)
