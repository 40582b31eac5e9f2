from teeyori.models.profiles import VerificationState
from tests.support.accounts import set_verification
from tests.support.matches import get_match, list_messages, send_message
from tests.support.responses import get_error


def set_read_position(client, member, match_id, sequence):
    return client.put(
        f"/matches/{match_id}/read-position", json={"sequence": sequence}, headers=member.headers
    )


def test_messages_after_the_read_position_stay_unread(client, sender, recipient, match_id):
    for _ in range(3):
        send_message(sender, match_id)

    set_read_position(client, recipient, match_id, 2)

    assert get_match(client, recipient, match_id)["unreadCount"] == 1


def test_match_reports_the_read_position_of_the_partner(client, sender, recipient, match_id):
    send_message(sender, match_id)

    set_read_position(client, recipient, match_id, 1)

    match = get_match(client, sender, match_id)
    assert (match["readSequence"], match["partnerReadSequence"]) == (0, 1)


def test_read_position_is_emitted_to_the_partner(client, publisher, sender, recipient, match_id):
    send_message(sender, match_id)

    set_read_position(client, recipient, match_id, 1)

    assert publisher.get_payloads(sender.id, "message:read") == [
        {"matchId": str(match_id), "readerId": str(recipient.id), "sequence": 1}
    ]


def test_only_received_messages_get_a_read_time(client, sender, recipient, match_id):
    send_message(sender, match_id)
    send_message(recipient, match_id)

    set_read_position(client, recipient, match_id, 2)

    own_message, received_message = list_messages(client, recipient, match_id)
    assert own_message["readAt"] is None
    assert received_message["readAt"] is not None


def test_read_position_never_decreases(client, sender, recipient, match_id):
    send_message(sender, match_id)
    set_read_position(client, recipient, match_id, 1)

    set_read_position(client, recipient, match_id, 0)

    assert get_match(client, recipient, match_id)["readSequence"] == 1


def test_read_position_cannot_cover_future_messages(client, sender, recipient, match_id):
    set_read_position(client, recipient, match_id, 99)

    send_message(sender, match_id)

    assert get_match(client, recipient, match_id)["unreadCount"] == 1


def test_messages_stay_unread_for_an_unverified_member(client, sender, recipient, match_id):
    set_verification(recipient, VerificationState.PENDING)
    send_message(sender, match_id)

    set_read_position(client, recipient, match_id, 1)

    assert get_match(client, recipient, match_id)["unreadCount"] == 1


def test_third_member_cannot_set_a_read_position(client, create_member, match_id):
    response = set_read_position(client, create_member(), match_id, 1)

    assert get_error(response) == (404, "match_not_found")
