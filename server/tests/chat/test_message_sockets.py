import pytest

from tests.support.matches import build_send_payload, list_messages


def test_message_reaches_the_socket_of_the_partner(connect_socket, sender, recipient, match_id):
    sender_socket = connect_socket(sender.access_token)
    recipient_socket = connect_socket(recipient.access_token)

    acknowledgement = sender_socket.call("message:send", build_send_payload(match_id))

    assert recipient_socket.wait_for_event("message:new") == acknowledgement["message"]


def test_message_reaches_another_device_of_the_sender(connect_socket, sender, match_id):
    first_socket = connect_socket(sender.access_token)
    second_socket = connect_socket(sender.access_token)

    first_socket.call("message:send", build_send_payload(match_id, "Hello"))

    assert second_socket.wait_for_event("message:new")["body"] == "Hello"


def test_messages_emitted_without_waiting_are_stored_in_order(
    client, connect_socket, sender, match_id
):
    sender_socket = connect_socket(sender.access_token)
    bodies = [str(index) for index in range(50)]

    for body in bodies[:-1]:
        sender_socket.emit("message:send", build_send_payload(match_id, body))
    sender_socket.call("message:send", build_send_payload(match_id, bodies[-1]))

    messages = list_messages(client, sender, match_id, limit=100)
    assert [message["body"] for message in reversed(messages)] == bodies


@pytest.mark.parametrize(
    "payload",
    [None, "text", [], {}, ({}, {}), {"matchId": "1", "clientId": "2", "body": "Hello"}],
    ids=["no-argument", "string", "list", "no-fields", "two-arguments", "invalid-ids"],
)
def test_malformed_payload_gets_an_error_acknowledgement(connect_socket, sender, payload):
    acknowledgement = connect_socket(sender.access_token).call("message:send", payload)

    assert acknowledgement == {"error": "not_allowed", "reason": "invalid_payload"}


def test_token_that_expired_after_the_handshake_is_a_temporary_failure(
    clock, connect_socket, sender, match_id
):
    sender_socket = connect_socket(sender.access_token)
    clock.advance(minutes=15)

    acknowledgement = sender_socket.call("message:send", build_send_payload(match_id))

    assert acknowledgement == {"error": "temporary_failure", "reason": "invalid_token"}
