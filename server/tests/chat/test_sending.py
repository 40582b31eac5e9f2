from functools import partial
from unittest.mock import Mock
from uuid import uuid4

import pytest

from teeyori.core.errors import UnavailableError
from teeyori.features.chat.rate_limits import MESSAGES_PER_MEMBER
from teeyori.models.profiles import Gender, VerificationState
from teeyori.models.users import UserStatus
from tests.support.accounts import set_status, set_verification
from tests.support.billing import build_subscription
from tests.support.matches import (
    block_partner,
    close_match,
    create_match,
    list_messages,
    send_message,
)
from tests.support.waiting import run_simultaneously


@pytest.mark.parametrize(
    ("body", "expected"),
    [
        ("a" * 1000, "a" * 1000),
        ("𠮷" * 1000, "𠮷" * 1000),
        ("\u3000土曜日は？\n", "土曜日は？"),
        (" " + "a" * 1000 + " ", "a" * 1000),
        ("<b>1 & 2</b>\nline two", "<b>1 & 2</b>\nline two"),
    ],
    ids=["at-limit", "astral-at-limit", "trimmed", "trimmed-to-limit", "markup"],
)
def test_body_is_stored_trimmed(client, sender, recipient, match_id, body, expected):
    send_message(sender, match_id, body)

    assert list_messages(client, recipient, match_id)[0]["body"] == expected


def test_body_over_the_limit_is_too_long(sender, match_id):
    assert send_message(sender, match_id, "𠮷" * 1001)["error"] == "too_long"


@pytest.mark.parametrize(
    "body",
    ["", " \u3000\n", "\u200b", "a\x00b", "\ud800", b"a\x00b", None, 5],
    ids=["empty", "whitespace", "invisible", "nul", "lone-surrogate", "bytes", "null", "number"],
)
def test_unusable_body_is_refused(sender, match_id, body):
    acknowledgement = send_message(sender, match_id, body)

    assert acknowledgement == {"error": "not_allowed", "reason": "invalid_payload"}


@pytest.mark.parametrize(
    ("profile_fields", "reason"),
    [
        ({"gender": Gender.MAN}, "premium_required"),
        ({"verification": VerificationState.PENDING}, "unverified"),
        ({"gender": Gender.MAN, "verification": VerificationState.NONE}, "unverified"),
        ({"status": UserStatus.SUSPENDED}, "account_suspended"),
    ],
)
def test_restricted_sender_is_refused(create_member, recipient, profile_fields, reason):
    sender = create_member(**profile_fields)

    acknowledgement = send_message(sender, create_match(sender, recipient))

    assert acknowledgement == {"error": "not_allowed", "reason": reason}


def test_man_with_premium_can_send(create_member, insert_rows, recipient):
    man = create_member(gender=Gender.MAN)
    insert_rows(build_subscription(user_id=man.id))

    acknowledgement = send_message(man, create_match(man, recipient), "Hello")

    assert acknowledgement["message"]["body"] == "Hello"


def test_sending_to_a_suspended_partner_is_refused(sender, recipient, match_id):
    set_status(recipient, UserStatus.SUSPENDED)

    acknowledgement = send_message(sender, match_id)

    assert acknowledgement == {"error": "not_allowed", "reason": "partner_unavailable"}


def test_block_refuses_both_members_as_closed(sender, recipient, match_id):
    block_partner(recipient, sender)

    assert send_message(sender, match_id) == {"error": "closed", "reason": None}
    assert send_message(recipient, match_id) == {"error": "closed", "reason": None}


def test_third_member_cannot_send(create_member, match_id):
    acknowledgement = send_message(create_member(), match_id)

    assert acknowledgement == {"error": "not_allowed", "reason": "match_not_found"}


def test_resend_is_not_emitted_again(publisher, sender, recipient, match_id):
    client_id = uuid4()
    send_message(sender, match_id, client_id=client_id)

    send_message(sender, match_id, client_id=client_id)

    assert len(publisher.get_payloads(recipient.id, "message:new")) == 1


def test_resend_returns_the_stored_message_whatever_changed(sender, recipient, match_id):
    client_id = uuid4()
    first_acknowledgement = send_message(sender, match_id, "Hello", client_id)
    close_match(recipient, sender)

    assert send_message(sender, match_id, "a" * 1001, client_id) == first_acknowledgement


def test_simultaneous_resends_store_one_message(client, sender, match_id):
    run_simultaneously([partial(send_message, sender, match_id, client_id=uuid4())] * 8)

    assert len(list_messages(client, sender, match_id)) == 1


def test_client_id_is_unique_only_per_sender(sender, recipient, match_id):
    client_id = uuid4()
    send_message(sender, match_id, "Hello", client_id)

    assert send_message(recipient, match_id, "Hi", client_id)["message"]["body"] == "Hi"


def test_simultaneous_messages_get_consecutive_sequences(sender, recipient, match_id):
    sends = [partial(send_message, member, match_id) for member in [sender, recipient] * 10]

    acknowledgements = run_simultaneously(sends)

    sequences = [acknowledgement["message"]["sequence"] for acknowledgement in acknowledgements]
    assert sorted(sequences) == list(range(1, 21))


def test_unverified_recipient_gets_the_event_without_the_body(
    publisher, sender, recipient, match_id
):
    set_verification(recipient, VerificationState.PENDING)

    send_message(sender, match_id)

    assert publisher.get_payloads(recipient.id, "message:new")[0]["body"] is None


def test_recipient_is_notified_without_the_message_text(publisher, sender, recipient, match_id):
    send_message(sender, match_id, "Tee time Saturday?")

    notification = publisher.get_payloads(recipient.id, "notification:new")[-1]
    assert notification["event"] == "message"
    assert "Saturday" not in str(notification)


def test_rate_limit_is_a_temporary_failure(context, sender, match_id):
    for _ in range(MESSAGES_PER_MEMBER.amount):
        context.rate_limiter.enforce(MESSAGES_PER_MEMBER, sender.id)

    acknowledgement = send_message(sender, match_id)

    assert acknowledgement == {"error": "temporary_failure", "reason": "rate_limited"}


@pytest.mark.parametrize(
    "error", [UnavailableError("database_unavailable", "locked"), RuntimeError("unexpected")]
)
def test_server_error_is_a_temporary_failure(monkeypatch, database, sender, match_id, error):
    monkeypatch.setattr(database, "begin_write", Mock(side_effect=error))

    acknowledgement = send_message(sender, match_id)

    assert acknowledgement == {"error": "temporary_failure", "reason": "server_error"}
