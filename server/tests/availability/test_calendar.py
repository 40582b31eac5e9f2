from datetime import date, timedelta

import pytest

from teeyori.core.clock import get_japan_instant
from teeyori.features.availability.rules import get_last_editable_day
from tests.support.availability import mark_day, unmark_day
from tests.support.fakes import TODAY

YESTERDAY = TODAY - timedelta(days=1)
TOMORROW = TODAY + timedelta(days=1)


def get_calendar(client, member):
    return client.get("/me/availability", headers=member.headers).json()["items"]


def test_lists_marked_days_in_date_order(client, member):
    mark_day(client, member, TOMORROW, "pm")
    mark_day(client, member, TODAY, "am")

    assert get_calendar(client, member) == [
        {"day": str(TODAY), "slot": "am"},
        {"day": str(TOMORROW), "slot": "pm"},
    ]


def test_does_not_list_another_members_days(client, member, create_member):
    mark_day(client, create_member(), TODAY)

    assert get_calendar(client, member) == []


def test_does_not_list_a_day_that_has_passed(client, member, clock):
    mark_day(client, member, TODAY)

    clock.set(get_japan_instant(TOMORROW))

    assert get_calendar(client, member) == []


def test_marking_a_day_again_replaces_its_slot(client, member):
    mark_day(client, member, TODAY, "full")

    mark_day(client, member, TODAY, "am")

    assert get_calendar(client, member) == [{"day": str(TODAY), "slot": "am"}]


def test_unmarking_removes_only_that_day(client, member):
    mark_day(client, member, TODAY)
    mark_day(client, member, TOMORROW)

    unmark_day(client, member, TODAY)

    assert get_calendar(client, member) == [{"day": str(TOMORROW), "slot": "full"}]


def test_unmarking_an_unmarked_day_succeeds(client, member):
    assert unmark_day(client, member, TODAY).status_code == 204


def test_accepts_the_day_six_months_ahead(client, member):
    response = mark_day(client, member, "2027-07-13")

    assert response.json() == {"day": "2027-07-13", "slot": "full"}


@pytest.mark.parametrize(
    ("day", "slot", "expected_fields"),
    [
        (YESTERDAY, "full", {"day": "day_in_past"}),
        ("2027-07-14", "full", {"day": "day_too_far_ahead"}),
        ("2027-02-30", "full", {"day": "invalid"}),
        (TODAY, "night", {"slot": "invalid"}),
    ],
)
def test_invalid_edit_names_the_parameter(client, member, day, slot, expected_fields):
    response = mark_day(client, member, day, slot)

    assert response.status_code == 422
    assert response.json()["fields"] == expected_fields


def test_refuses_to_unmark_a_past_day(client, member):
    assert unmark_day(client, member, YESTERDAY).json()["code"] == "day_in_past"


@pytest.mark.parametrize(("seconds_after_midnight", "expected_status"), [(-1, 200), (0, 422)])
def test_a_day_is_editable_until_midnight_in_japan(
    client, member, clock, seconds_after_midnight, expected_status
):
    clock.set(get_japan_instant(TOMORROW) + timedelta(seconds=seconds_after_midnight))

    assert mark_day(client, member, TODAY).status_code == expected_status


@pytest.mark.parametrize(
    ("today", "expected_day"),
    [
        (date(2027, 6, 30), date(2027, 12, 30)),
        (date(2027, 7, 1), date(2028, 1, 1)),
        (date(2027, 8, 31), date(2028, 2, 29)),
    ],
)
def test_last_editable_day_is_six_calendar_months_ahead(today, expected_day):
    assert get_last_editable_day(today) == expected_day
