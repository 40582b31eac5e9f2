from datetime import date, timedelta

import pytest

from teeyori.core.clock import get_japan_instant
from teeyori.models.profiles import Gender, Purpose, SkillLevel, VerificationState
from tests.support.availability import mark_day
from tests.support.candidates import get_candidate_ids
from tests.support.fakes import TODAY

SATURDAY = TODAY + timedelta(days=3)
SUNDAY = TODAY + timedelta(days=4)


@pytest.mark.parametrize(
    ("parameters", "column", "included_value", "excluded_value"),
    [
        ({"prefectures": ["14", "27"]}, "prefecture", "27", "13"),
        ({"skillLevels": ["advanced"]}, "skill_level", SkillLevel.ADVANCED, SkillLevel.BEGINNER),
        ({"gender": "man"}, "gender", Gender.MAN, Gender.WOMAN),
        ({"ageMin": 30}, "birth_date", date(1997, 1, 13), date(1997, 1, 14)),
        ({"ageMax": 30}, "birth_date", date(1996, 1, 14), date(1996, 1, 13)),
        ({"averageScoreMin": 90}, "average_score", 90, 89),
        ({"averageScoreMax": 100}, "average_score", 100, 101),
        ({"averageScoreMax": 149}, "average_score", 100, None),
        (
            {"requireVerified": True},
            "verification",
            VerificationState.APPROVED,
            VerificationState.PENDING,
        ),
        (
            {"purposes": ["golf_friend", "competition_mates"]},
            "purposes",
            [Purpose.ROUND_PARTNER, Purpose.GOLF_FRIEND],
            [Purpose.ROUND_PARTNER],
        ),
    ],
)
def test_a_filter_keeps_only_matching_profiles(
    client, create_member, viewer, parameters, column, included_value, excluded_value
):
    included_member = create_member(**{column: included_value})
    create_member(**{column: excluded_value})

    assert get_candidate_ids(client, viewer, **parameters) == [included_member.id]


def test_a_candidate_must_pass_every_filter(client, create_member, viewer):
    included_member = create_member()
    create_member(prefecture="14")
    create_member(skill_level=SkillLevel.ADVANCED)
    create_member(average_score=101)

    candidate_ids = get_candidate_ids(
        client, viewer, prefectures=["13"], skillLevels=["intermediate"], averageScoreMax=100
    )

    assert candidate_ids == [included_member.id]


def test_ranges_at_their_limits_exclude_nobody(client, create_member, viewer):
    member = create_member(birth_date=date(1940, 1, 1), average_score=None)

    candidate_ids = get_candidate_ids(
        client, viewer, ageMin=18, ageMax=80, averageScoreMin=60, averageScoreMax=150
    )

    assert candidate_ids == [member.id]


@pytest.mark.parametrize(
    ("today", "expected_age"), [(date(2027, 2, 28), 26), (date(2027, 3, 1), 27)]
)
def test_a_leap_day_birthday_is_on_the_first_of_march(
    client, clock, create_member, viewer, today, expected_age
):
    member = create_member(birth_date=date(2000, 2, 29))
    clock.set(get_japan_instant(today))

    candidate_ids = get_candidate_ids(client, viewer, ageMin=expected_age, ageMax=expected_age)

    assert candidate_ids == [member.id]


def test_the_overlap_filter_requires_an_intersecting_slot(client, create_member, viewer):
    included_member = create_member()
    mark_day(client, viewer, SATURDAY, "am")
    mark_day(client, included_member, SATURDAY, "full")
    mark_day(client, create_member(), SATURDAY, "pm")

    candidate_ids = get_candidate_ids(client, viewer, requireAvailabilityOverlap=True)

    assert candidate_ids == [included_member.id]


def test_the_day_filter_requires_an_overlap_on_that_day(client, create_member, viewer):
    included_member = create_member()
    mark_day(client, viewer, SATURDAY)
    mark_day(client, viewer, SUNDAY)
    mark_day(client, included_member, SATURDAY)
    mark_day(client, create_member(), SUNDAY)

    assert get_candidate_ids(client, viewer, day=str(SATURDAY)) == [included_member.id]


def test_the_day_filter_refuses_a_marked_day_beyond_thirty(client, viewer):
    day = TODAY + timedelta(days=30)
    mark_day(client, viewer, day)

    response = client.get("/candidates", params={"day": str(day)}, headers=viewer.headers)

    assert response.json()["fields"] == {"day": "day_not_available"}


@pytest.mark.parametrize(
    ("parameters", "expected_parameter"),
    [
        ({"prefectures": ["13", "48"]}, "prefectures"),
        ({"skillLevels": ["professional"]}, "skillLevels"),
        ({"ageMin": 17}, "ageMin"),
        ({"ageMin": 40, "ageMax": 30}, "ageMin"),
        ({"averageScoreMax": 151}, "averageScoreMax"),
        ({"averageScoreMin": 100, "averageScoreMax": 90}, "averageScoreMin"),
        ({"day": "2027-01-12"}, "day"),
        ({"limit": 101}, "limit"),
        ({"prefecture": "13"}, "prefecture"),
    ],
)
def test_an_invalid_filter_names_the_parameter(client, viewer, parameters, expected_parameter):
    response = client.get("/candidates", params=parameters, headers=viewer.headers)

    assert response.status_code == 422
    assert list(response.json()["fields"]) == [expected_parameter]
    assert expected_parameter in response.json()["detail"]
