from functools import partial
from uuid import uuid4

import pytest

from teeyori.models.profiles import VerificationState
from tests.support.media import submit_verification
from tests.support.responses import fetch_items, fetch_json, get_error
from tests.support.safety import resolve_report
from tests.support.waiting import run_simultaneously

QUEUE_PATH = "/moderation/verifications"


@pytest.fixture
def applicant(client, create_member):
    member = create_member(nickname="Hina", verification=VerificationState.NONE)
    submit_verification(client, member)
    return member


@pytest.fixture
def queue_item(client, moderator, applicant):
    [item] = fetch_items(client, moderator, QUEUE_PATH)
    return item


def approve_request(client, moderator, request_id):
    return client.post(f"{QUEUE_PATH}/{request_id}/approve", headers=moderator.headers)


def reject_request(client, moderator, request_id, reason="unreadable"):
    path = f"{QUEUE_PATH}/{request_id}/reject"
    return client.post(path, json={"reason": reason}, headers=moderator.headers)


def test_queue_is_paginated_from_the_oldest(client, clock, create_member, moderator):
    for nickname in ("Yui", "Aoi", "Mei"):
        clock.advance(minutes=1)
        member = create_member(nickname=nickname, verification=VerificationState.NONE)
        submit_verification(client, member)

    first_page = fetch_json(client, moderator, QUEUE_PATH, limit=2)
    last_page = fetch_json(client, moderator, QUEUE_PATH, cursor=first_page["nextCursor"])

    items = first_page["items"] + last_page["items"]
    assert [item["member"]["nickname"] for item in items] == ["Yui", "Aoi", "Mei"]


def test_item_has_the_declared_identity(queue_item):
    identity = (queue_item["birthDate"], queue_item["age"], queue_item["gender"])

    assert identity == ("1992-04-01", 34, "woman")


def test_approval_verifies_the_member(client, moderator, applicant, queue_item):
    approve_request(client, moderator, queue_item["id"])

    assert fetch_json(client, applicant, "/me/verification")["state"] == "approved"


def test_approval_removes_the_item_from_the_queue(client, moderator, queue_item):
    approve_request(client, moderator, queue_item["id"])

    assert fetch_items(client, moderator, QUEUE_PATH) == []


def test_rejection_gives_the_member_its_reason(client, moderator, applicant, queue_item):
    reject_request(client, moderator, queue_item["id"], "document_expired")

    status = fetch_json(client, applicant, "/me/verification")
    assert (status["state"], status["reason"]) == ("rejected", "document_expired")


def test_rejection_needs_a_preset_reason(client, moderator, queue_item):
    response = reject_request(client, moderator, queue_item["id"], "Looks wrong")

    assert get_error(response) == (422, "invalid_request")


def test_resubmission_shows_the_previous_rejection(client, moderator, applicant, queue_item):
    reject_request(client, moderator, queue_item["id"], "face_mismatch")

    submit_verification(client, applicant)

    [item] = fetch_items(client, moderator, QUEUE_PATH)
    assert item["previousRejections"] == ["face_mismatch"]


def test_report_count_omits_dismissed_reports(client, report_member, moderator, applicant):
    report_member(applicant)
    resolve_report(client, moderator, report_member(applicant), "dismiss")

    [item] = fetch_items(client, moderator, QUEUE_PATH)

    assert item["reportCount"] == 1


def test_one_of_two_simultaneous_decisions_gets_a_conflict(client, create_moderator, queue_item):
    responses = run_simultaneously(
        [
            partial(approve_request, client, create_moderator(), queue_item["id"]),
            partial(reject_request, client, create_moderator(), queue_item["id"]),
        ]
    )

    assert sorted(response.status_code for response in responses) == [204, 409]


def test_unknown_request_is_not_found(client, moderator):
    assert get_error(approve_request(client, moderator, uuid4())) == (404, "verification_not_found")


@pytest.mark.parametrize(
    ("decide_request", "expected_entry"),
    [
        (approve_request, ("approve_verification", None)),
        (reject_request, ("reject_verification", "unreadable")),
    ],
)
def test_decision_is_audited(client, moderator, queue_item, decide_request, expected_entry):
    decide_request(client, moderator, queue_item["id"])

    [entry] = fetch_items(client, moderator, "/moderation/audit-entries")
    assert (entry["action"], entry["detail"]) == expected_entry


@pytest.mark.parametrize("image_type", ["document", "selfie"])
def test_reading_an_image_of_an_item_is_audited(client, moderator, queue_item, image_type):
    client.get(queue_item[f"{image_type}Url"], headers=moderator.headers)

    [entry] = fetch_items(client, moderator, "/moderation/audit-entries")
    assert (entry["action"], entry["detail"]) == ("read_id_image", image_type)
