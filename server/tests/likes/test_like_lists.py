import pytest

from tests.support.likes import get_like_list_ids, get_like_summary, send_like, skip_member
from tests.support.safety import insert_block


def test_a_like_is_only_in_the_recipients_received_list(client, sender, recipient):
    send_like(client, sender, recipient)

    assert get_like_list_ids(client, recipient, "received") == [sender.id]
    assert get_like_list_ids(client, sender, "received") == []


def test_a_like_is_only_in_the_senders_sent_list(client, sender, recipient):
    send_like(client, sender, recipient)

    assert get_like_list_ids(client, sender, "sent") == [recipient.id]
    assert get_like_list_ids(client, recipient, "sent") == []


def test_lists_the_newest_like_first(client, clock, create_member, recipient):
    senders = [create_member() for _ in range(3)]
    for sender in senders:
        clock.advance(minutes=1)
        send_like(client, sender, recipient)

    listed_ids = get_like_list_ids(client, recipient, "received")

    assert listed_ids == [sender.id for sender in reversed(senders)]


def test_pages_contain_each_like_once_when_timestamps_are_equal(client, create_member, sender):
    recipients = [create_member() for _ in range(3)]
    for recipient in recipients:
        send_like(client, sender, recipient)
    parameters = {"direction": "sent", "limit": 2}

    first_page = client.get("/likes", params=parameters, headers=sender.headers).json()
    parameters["cursor"] = first_page["nextCursor"]
    second_page = client.get("/likes", params=parameters, headers=sender.headers).json()

    listed_ids = [item["userId"] for item in first_page["items"] + second_page["items"]]
    assert sorted(listed_ids) == sorted(str(recipient.id) for recipient in recipients)
    assert second_page["nextCursor"] is None


@pytest.mark.parametrize("direction", ["received", "sent"])
def test_a_matched_member_is_not_listed(client, sender, recipient, direction):
    send_like(client, sender, recipient)
    send_like(client, recipient, sender)

    assert get_like_list_ids(client, sender, direction) == []


def test_a_block_hides_the_like_from_both_members(client, sender, recipient):
    send_like(client, sender, recipient)

    insert_block(recipient, sender)

    assert get_like_list_ids(client, recipient, "received") == []
    assert get_like_list_ids(client, sender, "sent") == []


def test_the_received_count_includes_only_listed_likes(client, create_member, recipient):
    pending, matched, skipped, blocked = (create_member() for _ in range(4))
    for sender in (pending, matched, skipped, blocked):
        send_like(client, sender, recipient)
    send_like(client, recipient, matched)
    skip_member(client, recipient, skipped)
    insert_block(recipient, blocked)

    assert get_like_summary(client, recipient)["receivedCount"] == 1


def test_an_unknown_direction_names_the_parameter(client, sender):
    response = client.get("/likes", params={"direction": "both"}, headers=sender.headers)

    assert response.json()["fields"] == {"direction": "invalid"}
