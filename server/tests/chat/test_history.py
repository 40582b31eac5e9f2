from teeyori.models.profiles import VerificationState
from tests.support.accounts import set_verification
from tests.support.matches import list_messages, send_message
from tests.support.responses import get_error


def test_catch_up_pages_return_every_later_message_once(client, sender, recipient, match_id):
    for _ in range(124):
        send_message(sender, match_id)

    first_page = client.get(
        f"/matches/{match_id}/messages?afterSequence=3&limit=100", headers=recipient.headers
    ).json()
    remaining_messages = list_messages(
        client, recipient, match_id, afterSequence=3, limit=100, cursor=first_page["nextCursor"]
    )

    sequences = [message["sequence"] for message in first_page["items"] + remaining_messages]
    assert sequences == list(range(124, 3, -1))


def test_unverified_member_gets_messages_without_bodies(client, sender, recipient, match_id):
    set_verification(recipient, VerificationState.PENDING)

    send_message(sender, match_id)

    assert [message["body"] for message in list_messages(client, recipient, match_id)] == [None]


def test_approval_reveals_the_earlier_messages(client, sender, recipient, match_id):
    set_verification(recipient, VerificationState.PENDING)
    send_message(sender, match_id, "Hello")

    set_verification(recipient, VerificationState.APPROVED)

    assert list_messages(client, recipient, match_id)[0]["body"] == "Hello"


def test_third_member_cannot_read_the_conversation(client, create_member, match_id):
    response = client.get(f"/matches/{match_id}/messages", headers=create_member().headers)

    assert get_error(response) == (404, "match_not_found")
