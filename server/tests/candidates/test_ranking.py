from datetime import timedelta

import pytest

from teeyori.models.profiles import SkillLevel
from tests.support.availability import mark_day, unmark_day
from tests.support.candidates import get_candidate_ids
from tests.support.fakes import NOW, TODAY
from tests.support.media import save_profile

SATURDAY = TODAY + timedelta(days=3)
OSAKA = "27"


def test_a_shared_day_outranks_the_same_prefecture(client, create_member, viewer):
    neighbor = create_member()
    available_member = create_member(prefecture=OSAKA)
    mark_day(client, available_member, SATURDAY)

    mark_day(client, viewer, SATURDAY)

    assert get_candidate_ids(client, viewer) == [available_member.id, neighbor.id]


def test_a_distant_member_displaces_a_full_page_of_neighbors(client, create_member, viewer):
    create_member()
    available_member = create_member(prefecture=OSAKA)
    mark_day(client, available_member, SATURDAY)
    mark_day(client, viewer, SATURDAY)

    assert get_candidate_ids(client, viewer, limit=1) == [available_member.id]


def test_an_unmarked_day_no_longer_counts(client, create_member, viewer):
    neighbor = create_member()
    distant_member = create_member(prefecture=OSAKA)
    mark_day(client, distant_member, SATURDAY)
    mark_day(client, viewer, SATURDAY)

    unmark_day(client, distant_member, SATURDAY)

    assert get_candidate_ids(client, viewer) == [neighbor.id, distant_member.id]


def test_a_marked_day_still_counts_after_a_profile_edit(client, create_member, viewer):
    member = create_member()
    mark_day(client, member, SATURDAY)
    mark_day(client, viewer, SATURDAY)

    save_profile(client, member)

    assert get_candidate_ids(client, viewer, day=str(SATURDAY)) == [member.id]


def test_the_same_prefecture_outranks_the_same_level(client, create_member, viewer):
    same_level = create_member(prefecture=OSAKA)
    same_prefecture = create_member(skill_level=SkillLevel.ADVANCED)

    assert get_candidate_ids(client, viewer) == [same_prefecture.id, same_level.id]


def test_a_closer_level_ranks_higher(client, create_member):
    viewer = create_member(skill_level=SkillLevel.BEGINNER)
    members_by_distance = [create_member(skill_level=level) for level in SkillLevel]

    assert get_candidate_ids(client, viewer) == [member.id for member in members_by_distance]


def test_recent_activity_breaks_a_tie(client, create_member, viewer):
    members = [create_member(last_active_at=NOW - timedelta(days=days)) for days in range(4)]

    assert get_candidate_ids(client, viewer) == [member.id for member in members]


def test_the_id_breaks_a_tie_in_activity(client, create_member, viewer):
    member_ids = [create_member().id for _ in range(4)]

    assert get_candidate_ids(client, viewer) == sorted(member_ids)


def test_thirty_shared_days_outrank_twenty_nine(client, create_member, viewer):
    always_available, neighbor = create_member(prefecture=OSAKA), create_member()
    for member, day_count in ((viewer, 30), (always_available, 30), (neighbor, 29)):
        for offset in range(day_count):
            mark_day(client, member, TODAY + timedelta(days=offset))

    assert get_candidate_ids(client, viewer) == [always_available.id, neighbor.id]


@pytest.mark.parametrize(
    ("viewer_slot", "candidate_slot", "expected_slots"),
    [
        ("full", "full", ["full"]),
        ("full", "am", ["am"]),
        ("pm", "full", ["pm"]),
        ("am", "am", ["am"]),
        ("am", "pm", []),
    ],
)
def test_a_candidate_shows_the_intersection_of_the_slots(
    client, create_member, viewer, viewer_slot, candidate_slot, expected_slots
):
    mark_day(client, viewer, SATURDAY, viewer_slot)
    mark_day(client, create_member(), SATURDAY, candidate_slot)

    [candidate] = client.get("/candidates", headers=viewer.headers).json()["items"]

    assert [shared["slot"] for shared in candidate["overlappingDays"]] == expected_slots


def test_a_candidate_shows_only_shared_days_within_thirty(client, create_member, viewer):
    member = create_member()
    last_day = TODAY + timedelta(days=29)
    mark_day(client, member, SATURDAY)
    for day in (last_day, last_day + timedelta(days=1)):
        mark_day(client, viewer, day)
        mark_day(client, member, day)

    [candidate] = client.get("/candidates", headers=viewer.headers).json()["items"]

    assert candidate["overlappingDays"] == [{"day": str(last_day), "slot": "full"}]
