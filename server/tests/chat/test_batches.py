"""Events that wait together are stored in one transaction."""

from unittest.mock import Mock
from uuid import uuid4

from sqlalchemy import event

from teeyori.features.chat import service
from teeyori.features.chat.sockets import SendEvent
from tests.support.matches import build_send_event, build_send_payload, list_messages, send_batch

TEMPORARY_FAILURE = {"error": "temporary_failure", "reason": "server_error"}


def test_batch_commits_once(context, sender, recipient, match_id):
    events = [build_send_event(member, match_id) for member in (sender, recipient)]
    commit_listener = Mock()
    event.listen(context.database.engine, "commit", commit_listener)

    send_batch(context, events)

    assert commit_listener.call_count == 1


def test_messages_of_one_match_get_consecutive_sequences(context, sender, recipient, match_id):
    events = [build_send_event(member, match_id) for member in (sender, recipient, sender)]

    acknowledgements = send_batch(context, events)

    assert [item["message"]["sequence"] for item in acknowledgements] == [1, 2, 3]


def test_resend_within_a_batch_is_stored_once(client, context, sender, match_id):
    send_event = build_send_event(sender, match_id)

    acknowledgements = send_batch(context, [send_event, send_event])

    (stored_message,) = list_messages(client, sender, match_id)
    assert acknowledgements == [{"message": stored_message}, {"message": stored_message}]


def test_each_event_gets_its_own_acknowledgement(context, sender, match_id):
    events = [
        SendEvent("invalid", build_send_payload(match_id)),
        build_send_event(sender, match_id, "First"),
        build_send_event(sender, uuid4()),
        SendEvent(sender.access_token, None),
        build_send_event(sender, match_id, "Second"),
    ]

    acknowledgements = send_batch(context, events)

    outcomes = [item.get("reason") or item["message"]["body"] for item in acknowledgements]
    assert outcomes == ["invalid_token", "First", "match_not_found", "invalid_payload", "Second"]


def test_refused_message_is_not_committed_with_the_others(client, context, sender, match_id):
    events = [build_send_event(sender, match_id, body) for body in ("Hello", "a" * 1001)]

    send_batch(context, events)

    assert [message["body"] for message in list_messages(client, sender, match_id)] == ["Hello"]


def test_failed_commit_acknowledges_no_message(context, publisher, sender, recipient, match_id):
    events = [build_send_event(member, match_id) for member in (sender, recipient)]
    event.listen(context.database.engine, "commit", Mock(side_effect=RuntimeError))

    acknowledgements = send_batch(context, events)

    assert acknowledgements == [TEMPORARY_FAILURE, TEMPORARY_FAILURE]
    assert publisher.get_payloads(recipient.id, "message:new") == []


def test_error_after_an_insert_rolls_back_the_batch(monkeypatch, client, context, sender, match_id):
    events = [build_send_event(sender, match_id, body) for body in ("First", "Second")]
    monkeypatch.setattr(service, "queue_notification", Mock(side_effect=[None, RuntimeError]))

    acknowledgements = send_batch(context, events)

    assert acknowledgements == [TEMPORARY_FAILURE, TEMPORARY_FAILURE]
    assert list_messages(client, sender, match_id) == []
