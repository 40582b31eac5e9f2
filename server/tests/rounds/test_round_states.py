from functools import partial

import pytest

from teeyori.features.rounds.service import cancel_upcoming_rounds
from teeyori.models.profiles import Gender, VerificationState
from tests.support.fakes import NOW
from tests.support.responses import get_error
from tests.support.rounds import (
    change_round,
    create_accepted_round,
    create_proposed_round,
    get_round,
)
from tests.support.waiting import run_simultaneously

ACTION_STATES = {"accept": "accepted", "decline": "declined", "cancel": "canceled"}


@pytest.fixture
def round_id(client, proposer, invitee):
    return create_proposed_round(client, proposer, invitee)


@pytest.mark.parametrize(("action", "state"), ACTION_STATES.items())
def test_new_state_is_emitted_to_both_members(
    client, publisher, proposer, invitee, round_id, action, state
):
    change_round(client, invitee, round_id, action)

    assert publisher.get_payloads(proposer.id, "round:updated")[-1]["state"] == state
    assert publisher.get_payloads(invitee.id, "round:updated")[-1]["state"] == state


@pytest.mark.parametrize(
    ("action", "event"),
    [("accept", "round_accepted"), ("decline", "round_declined"), ("cancel", "round_withdrawn")],
)
def test_repeated_action_notifies_the_partner_once(
    client, publisher, proposer, invitee, round_id, action, event
):
    for _ in range(2):
        change_round(client, invitee, round_id, action).raise_for_status()

    notifications = publisher.get_payloads(proposer.id, "notification:new")
    assert [notification["event"] for notification in notifications] == ["match", event]


def test_canceling_an_accepted_round_notifies_without_a_name(client, publisher, proposer, invitee):
    round_id = create_accepted_round(client, proposer, invitee)

    change_round(client, proposer, round_id, "cancel")

    notification = publisher.get_payloads(invitee.id, "notification:new")[-1]
    assert (notification["event"], notification["actorNickname"]) == ("round_canceled", None)


@pytest.mark.parametrize(
    ("first_action", "second_action"),
    [
        ("accept", "decline"),
        ("decline", "accept"),
        ("decline", "cancel"),
        ("cancel", "accept"),
        ("cancel", "decline"),
    ],
)
def test_invalid_transition_is_a_conflict(client, invitee, round_id, first_action, second_action):
    change_round(client, invitee, round_id, first_action)

    response = change_round(client, invitee, round_id, second_action)

    assert get_error(response) == (409, "round_not_open")


@pytest.mark.parametrize("action", ["accept", "decline"])
def test_proposer_cannot_answer_their_own_proposal(client, proposer, round_id, action):
    response = change_round(client, proposer, round_id, action)

    assert get_error(response) == (403, "own_round_proposal")


@pytest.mark.parametrize("action", ACTION_STATES)
def test_third_member_cannot_change_a_round(client, create_member, round_id, action):
    response = change_round(client, create_member(), round_id, action)

    assert get_error(response) == (404, "round_not_found")


@pytest.mark.parametrize("action", ACTION_STATES)
def test_round_cannot_change_after_its_tee_time(client, clock, invitee, round_id, action):
    clock.advance(days=3)

    assert get_error(change_round(client, invitee, round_id, action)) == (409, "round_in_past")


def test_round_is_reported_as_past_after_its_tee_time(client, clock, invitee, round_id):
    clock.advance(days=3)

    assert get_round(client, invitee, round_id)["isPast"]


@pytest.mark.parametrize(
    ("profile_fields", "code"),
    [
        ({"gender": Gender.MAN}, "premium_required"),
        ({"verification": VerificationState.NONE}, "verification_required"),
    ],
)
def test_accepting_requires_permission_to_send(
    client, create_member, proposer, profile_fields, code
):
    invitee = create_member(**profile_fields)
    round_id = create_proposed_round(client, proposer, invitee)

    assert get_error(change_round(client, invitee, round_id, "accept")) == (403, code)


@pytest.mark.parametrize("action", ["decline", "cancel"])
def test_declining_and_canceling_need_no_permission_to_send(
    client, create_member, proposer, action
):
    man = create_member(gender=Gender.MAN, verification=VerificationState.NONE)
    round_id = create_proposed_round(client, proposer, man)

    assert change_round(client, man, round_id, action).json()["state"] == ACTION_STATES[action]


def test_second_round_on_a_day_needs_confirmation(client, create_member, invitee, round_id):
    create_accepted_round(client, invitee, create_member(), teeTime="23:30")

    response = change_round(client, invitee, round_id, "accept")

    assert get_error(response) == (409, "round_on_same_day")


def test_confirmed_second_round_on_a_day_is_accepted(client, create_member, invitee, round_id):
    create_accepted_round(client, invitee, create_member())

    response = change_round(client, invitee, round_id, "accept", {"confirmSameDay": True})

    assert response.json()["state"] == "accepted"


def test_accepting_does_not_reveal_another_round_of_the_proposer(
    client, create_member, proposer, invitee, round_id
):
    create_accepted_round(client, proposer, create_member())

    assert change_round(client, invitee, round_id, "accept").json()["state"] == "accepted"


def test_simultaneous_accept_and_cancel_end_canceled_for_both(
    client, publisher, proposer, invitee, round_id
):
    run_simultaneously(
        [
            partial(change_round, client, invitee, round_id, "accept"),
            partial(change_round, client, proposer, round_id, "cancel"),
        ]
    )

    for member in (proposer, invitee):
        assert get_round(client, member, round_id)["state"] == "canceled"
        assert publisher.get_payloads(member.id, "round:updated")[-1]["state"] == "canceled"


def test_canceling_all_upcoming_rounds_includes_proposed_and_accepted(
    client, database, create_member, invitee, round_id
):
    accepted_round_id = create_accepted_round(client, invitee, create_member())

    with database.begin_write() as session:
        cancel_upcoming_rounds(session, invitee.id, NOW)

    assert get_round(client, invitee, round_id)["state"] == "canceled"
    assert get_round(client, invitee, accepted_round_id)["state"] == "canceled"


def test_canceling_the_rounds_with_one_partner_keeps_the_others(
    client, database, create_member, proposer, invitee, round_id
):
    other_round_id = create_accepted_round(client, invitee, create_member())

    with database.begin_write() as session:
        cancel_upcoming_rounds(session, invitee.id, NOW, partner_id=proposer.id)

    assert get_round(client, invitee, round_id)["state"] == "canceled"
    assert get_round(client, invitee, other_round_id)["state"] == "accepted"


def test_canceling_upcoming_rounds_keeps_a_played_round(client, clock, database, proposer, invitee):
    round_id = create_accepted_round(client, proposer, invitee)
    clock.advance(days=3)

    with database.begin_write() as session:
        cancel_upcoming_rounds(session, invitee.id, clock.now())

    assert get_round(client, proposer, round_id)["state"] == "accepted"
