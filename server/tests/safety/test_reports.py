from functools import partial
from uuid import uuid4

import pytest

from teeyori.features.safety.router import REPORTS_PER_USER
from teeyori.models.profiles import Visibility
from tests.support.candidates import get_candidate_ids
from tests.support.matches import create_match
from tests.support.media import publish_post
from tests.support.responses import get_error
from tests.support.safety import block_member, create_report, fetch_reports, send_report
from tests.support.waiting import run_simultaneously


def test_report_is_open_for_moderators(client, moderator, member, target):
    create_report(client, member, target, "solicitation", note=" Sells lessons. ")

    [report] = fetch_reports(client, moderator, target)

    assert (report["state"], report["reason"]) == ("open", "solicitation")
    assert (report["reporter"]["nickname"], report["note"]) == ("Misaki", "Sells lessons.")


def test_target_is_not_told_of_a_report(client, publisher, member, target):
    create_report(client, member, target)

    assert publisher.events == []


@pytest.mark.parametrize(
    ("elapsed_minutes", "expected_result"),
    [(24 * 60 - 1, (409, "already_reported")), (24 * 60, (201, None))],
)
def test_target_can_be_reported_once_in_24_hours(
    client, clock, member, target, elapsed_minutes, expected_result
):
    create_report(client, member, target)
    clock.advance(minutes=elapsed_minutes)

    assert get_error(send_report(client, member, target)) == expected_result


def test_24_hour_limit_covers_every_post_of_the_target(client, member, target):
    create_report(client, member, target)

    response = send_report(client, member, target, postId=publish_post(client, target)["id"])

    assert get_error(response) == (409, "already_reported")


def test_simultaneous_reports_store_one(client, moderator, member, target):
    run_simultaneously([partial(send_report, client, member, target)] * 8)

    assert len(fetch_reports(client, moderator, target)) == 1


def test_three_reporters_hide_the_target_from_discover(client, create_member, member, target):
    for _ in range(3):
        create_report(client, create_member(), target)

    assert target.id not in get_candidate_ids(client, member)


def test_reports_are_rate_limited(client, member, target):
    for _ in range(REPORTS_PER_USER.amount):
        send_report(client, member, target)

    assert get_error(send_report(client, member, target)) == (429, "rate_limited")


def test_member_cannot_report_themselves(client, member):
    assert get_error(send_report(client, member, member)) == (422, "self_reference")


def test_hidden_profile_cannot_be_reported(client, create_member, member):
    response = send_report(client, member, create_member(visibility=Visibility.PAUSED))

    assert get_error(response) == (404, "member_not_found")


def test_post_of_another_author_cannot_be_attributed(client, create_member, member, target):
    post = publish_post(client, create_member())

    response = send_report(client, member, target, postId=post["id"])

    assert get_error(response) == (404, "post_not_found")


def test_conversation_with_another_partner_cannot_be_attributed(
    client, create_member, member, target
):
    response = send_report(client, member, target, matchId=create_match(member, create_member()))

    assert get_error(response) == (404, "match_not_found")


def test_conversation_of_other_members_cannot_be_reported(client, create_member, member, target):
    response = send_report(client, member, target, matchId=create_match(target, create_member()))

    assert get_error(response) == (404, "match_not_found")


def test_blocking_first_does_not_prevent_a_report(client, member, target):
    match_id = create_match(member, target)
    block_member(client, target, member).raise_for_status()

    assert send_report(client, member, target, matchId=match_id).status_code == 201


def test_post_and_conversation_cannot_be_reported_together(client, member, target):
    response = send_report(client, member, target, postId=uuid4(), matchId=uuid4())

    assert get_error(response) == (422, "invalid_request")


@pytest.mark.parametrize(("length", "expected_status"), [(300, 201), (301, 422)])
def test_note_length_counts_code_points(client, member, target, length, expected_status):
    assert send_report(client, member, target, note="𠮷" * length).status_code == expected_status
