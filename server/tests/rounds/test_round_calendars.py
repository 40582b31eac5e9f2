from datetime import timedelta

from sqlalchemy import select

from teeyori.features.rounds.jobs import purge_past_cleared_availability
from teeyori.models.rounds import ClearedAvailability
from tests.support.availability import mark_day
from tests.support.fakes import TODAY
from tests.support.matches import block_partner
from tests.support.responses import fetch_items
from tests.support.rounds import (
    ROUND_DAY,
    change_round,
    create_accepted_round,
    create_proposed_round,
)


def set_slot(client, member, slot, day=ROUND_DAY):
    mark_day(client, member, day, slot).raise_for_status()


def list_slots(client, member):
    return [day["slot"] for day in fetch_items(client, member, "/me/availability")]


def list_rounds(client, member):
    return fetch_items(client, member, "/rounds")


def test_accepted_round_is_listed_for_both_members_with_the_partner(client, proposer, invitee):
    create_accepted_round(client, proposer, invitee)

    assert list_rounds(client, proposer)[0]["partner"]["nickname"] == "Saki"
    assert list_rounds(client, invitee)[0]["partner"]["nickname"] == "Misaki"


def test_proposal_is_not_listed(client, proposer, invitee):
    create_proposed_round(client, proposer, invitee)

    assert list_rounds(client, invitee) == []


def test_rounds_are_listed_earliest_first(client, proposer, invitee):
    later_id = create_accepted_round(client, proposer, invitee, day=ROUND_DAY + timedelta(days=1))
    earlier_id = create_accepted_round(client, proposer, invitee, day=ROUND_DAY)

    round_ids = [golf_round["id"] for golf_round in list_rounds(client, invitee)]

    assert round_ids == [earlier_id, later_id]


def test_round_is_listed_until_midnight_in_japan(client, clock, proposer, invitee):
    create_accepted_round(client, proposer, invitee, day=TODAY, teeTime="13:00")

    clock.advance(hours=11, minutes=59)
    rounds_before_midnight = list_rounds(client, invitee)
    clock.advance(minutes=1)

    assert len(rounds_before_midnight) == 1
    assert list_rounds(client, invitee) == []


def test_block_hides_a_round_that_has_started(client, clock, proposer, invitee):
    create_accepted_round(client, proposer, invitee, day=TODAY, teeTime="13:00")
    clock.advance(hours=2)

    block_partner(invitee, proposer)

    assert list_rounds(client, invitee) == []


def test_accepting_clears_the_day_for_both_members(client, proposer, invitee):
    set_slot(client, proposer, "full")
    set_slot(client, invitee, "am")

    create_accepted_round(client, proposer, invitee)

    assert (list_slots(client, proposer), list_slots(client, invitee)) == ([], [])


def test_canceling_restores_the_slot_of_each_member(client, proposer, invitee):
    set_slot(client, proposer, "full")
    set_slot(client, invitee, "am")
    round_id = create_accepted_round(client, proposer, invitee)

    change_round(client, proposer, round_id, "cancel")

    assert (list_slots(client, proposer), list_slots(client, invitee)) == (["full"], ["am"])


def test_canceling_does_not_mark_a_day_that_was_unmarked(client, proposer, invitee):
    round_id = create_accepted_round(client, proposer, invitee)

    change_round(client, proposer, round_id, "cancel").raise_for_status()

    assert list_slots(client, invitee) == []


def test_canceling_keeps_a_slot_that_was_marked_after_accepting(client, proposer, invitee):
    set_slot(client, invitee, "full")
    round_id = create_accepted_round(client, proposer, invitee)
    set_slot(client, invitee, "pm")

    change_round(client, proposer, round_id, "cancel").raise_for_status()

    assert list_slots(client, invitee) == ["pm"]


def test_day_with_two_rounds_is_restored_only_by_the_last_cancellation(
    client, create_member, proposer, invitee
):
    set_slot(client, invitee, "full")
    first_round_id = create_accepted_round(client, proposer, invitee)
    second_round_id = create_accepted_round(client, create_member(), invitee)

    change_round(client, invitee, first_round_id, "cancel")
    slots_with_one_round = list_slots(client, invitee)
    change_round(client, invitee, second_round_id, "cancel")

    assert slots_with_one_round == []
    assert list_slots(client, invitee) == ["full"]


def test_job_purges_only_the_cleared_slots_of_past_days(client, clock, context, proposer, invitee):
    for day in (TODAY, ROUND_DAY):
        set_slot(client, invitee, "full", day)
        create_accepted_round(client, proposer, invitee, day=day, teeTime="13:00")
    clock.advance(days=3)

    purge_past_cleared_availability(context)

    with context.database.begin_read() as session:
        assert session.scalars(select(ClearedAvailability.day)).all() == [ROUND_DAY]
