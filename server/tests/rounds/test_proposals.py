from datetime import date, timedelta
from functools import partial

import pytest

from teeyori.models.profiles import Gender, VerificationState
from tests.support.accounts import set_verification
from tests.support.fakes import TODAY
from tests.support.matches import close_match, create_match, get_match
from tests.support.responses import get_error
from tests.support.rounds import ROUND_DAY, create_proposed_round, get_round, propose_round
from tests.support.waiting import run_simultaneously

DETAIL_FIELDS = ["day", "teeTime", "course", "type", "meetingPoint", "costSplit"]


@pytest.fixture
def match_id(proposer, invitee):
    return create_match(proposer, invitee)


def get_details(golf_round):
    return {name: golf_round[name] for name in DETAIL_FIELDS}


def test_proposal_needs_only_day_tee_time_and_course(client, proposer, invitee):
    round_id = create_proposed_round(client, proposer, invitee)

    assert get_details(get_round(client, invitee, round_id)) == {
        "day": ROUND_DAY.isoformat(),
        "teeTime": "08:24",
        "course": "Hiyori Hills",
        "type": "eighteen_holes",
        "meetingPoint": None,
        "costSplit": "each_pays_own",
    }


def test_proposal_stores_the_optional_fields(client, proposer, match_id):
    fields = {"type": "range", "meetingPoint": "千葉駅", "costSplit": "proposer_pays"}

    response = propose_round(client, proposer, match_id, **fields)

    assert response.json().items() >= fields.items()


def test_blank_meeting_point_means_the_clubhouse(client, proposer, match_id):
    response = propose_round(client, proposer, match_id, meetingPoint="\u3000")

    assert response.json()["meetingPoint"] is None


def test_invitation_is_an_unread_message(client, proposer, invitee, match_id):
    round_id = propose_round(client, proposer, match_id).json()["id"]

    match = get_match(client, invitee, match_id)
    assert (match["unreadCount"], match["lastMessage"]["roundId"]) == (1, round_id)


def test_proposal_notifies_the_invitee(client, publisher, proposer, invitee):
    create_proposed_round(client, proposer, invitee)

    notifications = publisher.get_payloads(invitee.id, "notification:new")
    assert [notification["event"] for notification in notifications] == ["match", "round_proposed"]


@pytest.mark.parametrize(
    ("fields", "expected"),
    [
        ({"day": TODAY, "teeTime": "12:00"}, {"teeTime": "tee_time_in_past"}),
        ({"day": TODAY - timedelta(days=1)}, {"day": "tee_time_in_past"}),
        ({"day": date.min}, {"day": "tee_time_in_past"}),
        ({"day": date(2027, 7, 14)}, {"day": "round_too_far_ahead"}),
        ({"teeTime": "24:00"}, {"teeTime": "invalid"}),
        ({"course": " "}, {"course": "too_short"}),
        ({"course": "a" * 61}, {"course": "too_long"}),
        ({"meetingPoint": "a" * 61}, {"meetingPoint": "too_long"}),
    ],
)
def test_invalid_proposal_names_the_field(client, proposer, match_id, fields, expected):
    response = propose_round(client, proposer, match_id, **fields)

    assert (response.status_code, response.json()["fields"]) == (422, expected)


@pytest.mark.parametrize("day", [TODAY, date(2027, 7, 13)])
def test_proposal_is_valid_from_now_to_six_months_ahead(client, proposer, match_id, day):
    assert propose_round(client, proposer, match_id, day, teeTime="12:01").status_code == 201


def test_second_open_proposal_is_refused(client, proposer, invitee, match_id):
    propose_round(client, proposer, match_id)

    assert get_error(propose_round(client, invitee, match_id)) == (409, "round_already_proposed")


def test_simultaneous_proposals_create_one_round(client, proposer, invitee, match_id):
    proposals = [partial(propose_round, client, member, match_id) for member in (proposer, invitee)]

    responses = run_simultaneously(proposals)

    assert sorted(response.status_code for response in responses) == [201, 409]


def test_proposal_is_no_longer_open_after_its_tee_time(client, clock, proposer, match_id):
    propose_round(client, proposer, match_id, TODAY, teeTime="13:00").raise_for_status()

    clock.advance(hours=1)

    assert propose_round(client, proposer, match_id).status_code == 201


def test_man_without_premium_cannot_propose(client, create_member, invitee):
    man = create_member(gender=Gender.MAN)

    response = propose_round(client, man, create_match(man, invitee))

    assert get_error(response) == (403, "premium_required")


def test_proposal_in_a_closed_match_is_refused(client, proposer, invitee, match_id):
    close_match(invitee, proposer)

    assert get_error(propose_round(client, proposer, match_id)) == (403, "match_closed")


def test_unverified_invitee_gets_no_details_over_http(client, proposer, invitee):
    set_verification(invitee, VerificationState.PENDING)

    round_id = create_proposed_round(client, proposer, invitee, meetingPoint="Chiba Station")

    assert get_details(get_round(client, invitee, round_id)) == dict.fromkeys(DETAIL_FIELDS)


def test_unverified_invitee_gets_no_details_over_the_socket(client, publisher, proposer, invitee):
    set_verification(invitee, VerificationState.PENDING)

    create_proposed_round(client, proposer, invitee, meetingPoint="Chiba Station")

    [payload] = publisher.get_payloads(invitee.id, "round:updated")
    assert get_details(payload) == dict.fromkeys(DETAIL_FIELDS)


def test_round_is_not_found_for_a_third_member(client, create_member, proposer, invitee):
    round_id = create_proposed_round(client, proposer, invitee)

    response = client.get(f"/rounds/{round_id}", headers=create_member().headers)

    assert get_error(response) == (404, "round_not_found")
