from uuid import uuid4

import pytest

from teeyori.features.matches.service import close_match
from teeyori.models.profiles import Gender, VerificationState, Visibility
from teeyori.models.users import UserStatus
from tests.support.fakes import NOW
from tests.support.likes import send_like
from tests.support.responses import get_error
from tests.support.safety import insert_block


def test_a_one_sided_like_creates_no_match(client, sender, recipient):
    response = send_like(client, sender, recipient)

    assert response.json() == {"match": None, "remainingLikeCount": 99}


def test_liking_back_creates_one_match_for_both_members(client, sender, recipient):
    send_like(client, sender, recipient)

    match_id = send_like(client, recipient, sender).json()["match"]["id"]

    for member in (sender, recipient):
        matches = client.get("/matches", headers=member.headers).json()["items"]
        assert [match["id"] for match in matches] == [match_id]


def test_repeating_a_like_returns_the_same_match(client, sender, recipient):
    send_like(client, sender, recipient)
    first_result = send_like(client, recipient, sender).json()

    assert send_like(client, recipient, sender).json() == first_result


def test_repeating_a_like_does_not_return_a_closed_match(client, database, sender, recipient):
    send_like(client, sender, recipient)
    send_like(client, recipient, sender)
    with database.begin_write() as session:
        close_match(session, sender.id, recipient.id, NOW)

    assert send_like(client, sender, recipient).json()["match"] is None


def test_a_repeated_like_emits_one_event(client, publisher, sender, recipient):
    send_like(client, sender, recipient)
    send_like(client, sender, recipient)

    assert publisher.get_payloads(recipient.id, "like:new") == [{"userId": str(sender.id)}]


def test_a_like_notifies_the_recipient(client, publisher, sender, recipient):
    send_like(client, sender, recipient)

    [notification] = publisher.get_payloads(recipient.id, "notification:new")
    assert (notification["event"], notification["actorNickname"]) == ("like", "Haruka")


def test_a_like_back_is_announced_only_as_a_match(client, publisher, sender, recipient):
    send_like(client, sender, recipient)

    send_like(client, recipient, sender)

    assert publisher.get_payloads(sender.id, "like:new") == []
    assert len(publisher.get_payloads(sender.id, "match:new")) == 1


def test_an_unverified_man_without_premium_can_like(client, create_member, recipient):
    man = create_member(gender=Gender.MAN, verification=VerificationState.NONE)

    assert send_like(client, man, recipient).status_code == 200


def test_a_paused_members_like_can_be_returned(client, create_member, recipient):
    paused_member = create_member(visibility=Visibility.PAUSED)
    send_like(client, paused_member, recipient)

    assert send_like(client, recipient, paused_member).json()["match"] is not None


def test_refuses_a_like_for_oneself(client, sender):
    response = send_like(client, sender, sender)

    assert get_error(response) == (422, "self_reference")


def test_refuses_a_like_for_an_unknown_member(client, sender):
    assert client.put(f"/likes/{uuid4()}", headers=sender.headers).status_code == 404


@pytest.mark.parametrize(
    "attributes", [{"status": UserStatus.SUSPENDED}, {"visibility": Visibility.PAUSED}]
)
def test_refuses_a_like_for_a_hidden_member(client, create_member, sender, attributes):
    assert send_like(client, sender, create_member(**attributes)).status_code == 404


def test_refuses_a_like_for_a_member_who_blocked_the_sender(client, sender, recipient):
    insert_block(recipient, sender)

    assert send_like(client, sender, recipient).status_code == 404
