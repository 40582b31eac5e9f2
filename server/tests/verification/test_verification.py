from functools import partial
from uuid import uuid4

import pytest
from sqlalchemy import select

from teeyori.core.errors import ConflictError, NotFoundError
from teeyori.features.media.jobs import purge_expired_uploads
from teeyori.features.verification import service
from teeyori.models.profiles import VerificationState
from teeyori.models.verification import RejectionReason, VerificationRequest
from tests.support.media import list_stored_files, submit_verification, upload_id_images
from tests.support.waiting import run_simultaneously

APPROVAL = service.approve_request
REJECTION = partial(service.reject_request, reason=RejectionReason.UNREADABLE)
DECISIONS = [pytest.param(APPROVAL, id="approval"), pytest.param(REJECTION, id="rejection")]


@pytest.fixture
def member(create_member):
    return create_member(verification=VerificationState.NONE)


@pytest.fixture
def request_id(client, database, member):
    submit_verification(client, member)
    with database.begin_read() as session:
        return session.scalars(select(VerificationRequest.id)).one()


@pytest.fixture
def apply_decision(database, clock, create_moderator):
    def apply(decision, request_id):
        moderator = create_moderator()
        with database.begin_write() as session:
            decision(session, request_id, moderator.id, now=clock.now())

    return apply


def fetch_status(client, member):
    status = client.get("/me/verification", headers=member.headers).json()
    return status["state"], status["reason"]


def send_submission(client, member, keys):
    return client.post("/me/verification", json=keys, headers=member.headers)


def test_state_is_none_before_a_submission(client, member):
    assert fetch_status(client, member) == ("none", None)


def test_submission_is_pending(client, member):
    submit_verification(client, member)

    assert fetch_status(client, member) == ("pending", None)


def test_selfie_is_refused_as_the_document(client, member):
    keys = upload_id_images(client, member)

    response = send_submission(client, member, keys | {"docKey": keys["selfieKey"]})

    assert response.json()["fields"] == {"docKey": "invalid_upload"}


def test_images_of_another_member_are_refused(client, create_member, member):
    keys = upload_id_images(client, create_member())

    assert send_submission(client, member, keys).json()["code"] == "invalid_upload"


def test_one_of_simultaneous_submissions_succeeds(client, member):
    submit = partial(send_submission, client, member, upload_id_images(client, member))

    responses = run_simultaneously([submit] * 4)

    assert sorted(response.status_code for response in responses) == [201, 409, 409, 409]


def test_approval_verifies_the_profile(client, member, request_id, apply_decision):
    apply_decision(APPROVAL, request_id)

    assert client.get("/me", headers=member.headers).json()["profile"]["isVerified"]


def test_verified_member_cannot_submit_again(client, member, request_id, apply_decision):
    apply_decision(APPROVAL, request_id)

    response = send_submission(client, member, upload_id_images(client, member))

    assert response.json()["code"] == "already_verified"


def test_rejection_gives_its_reason(client, member, request_id, apply_decision):
    apply_decision(REJECTION, request_id)

    assert fetch_status(client, member) == ("rejected", "unreadable")


def test_rejected_member_can_resubmit(client, member, request_id, apply_decision):
    apply_decision(REJECTION, request_id)

    submit_verification(client, member)

    assert fetch_status(client, member) == ("pending", None)


@pytest.mark.parametrize("first_decision", DECISIONS)
@pytest.mark.parametrize("second_decision", DECISIONS)
def test_second_decision_is_a_conflict(request_id, apply_decision, first_decision, second_decision):
    apply_decision(first_decision, request_id)

    with pytest.raises(ConflictError):
        apply_decision(second_decision, request_id)


def test_unknown_request_is_not_found(apply_decision):
    with pytest.raises(NotFoundError):
        apply_decision(APPROVAL, uuid4())


@pytest.mark.parametrize("decision", DECISIONS)
def test_decision_emits_an_account_update(publisher, member, request_id, apply_decision, decision):
    previous_count = len(publisher.get_payloads(member.id, "account:updated"))

    apply_decision(decision, request_id)

    assert len(publisher.get_payloads(member.id, "account:updated")) == previous_count + 1


@pytest.mark.parametrize(
    ("decision", "expected_event"),
    [(APPROVAL, "verification_approved"), (REJECTION, "verification_rejected")],
)
def test_decision_notifies_the_member(
    publisher, member, request_id, apply_decision, decision, expected_event
):
    apply_decision(decision, request_id)

    [notification] = publisher.get_payloads(member.id, "notification:new")
    assert notification["event"] == expected_event


@pytest.mark.parametrize("decision", DECISIONS)
def test_id_images_are_purged_within_72_hours_of_the_decision(
    context, clock, request_id, apply_decision, decision
):
    apply_decision(decision, request_id)
    clock.advance(hours=71)

    purge_expired_uploads(context)

    assert list_stored_files(context.settings) == []


def test_id_images_are_kept_while_the_request_is_pending(client, context, clock, member):
    keys = submit_verification(client, member)
    clock.advance(days=10)

    purge_expired_uploads(context)

    assert client.get(f"/media/{keys['docKey']}", headers=member.headers).status_code == 200
