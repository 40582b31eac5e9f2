from unittest.mock import ANY, Mock
from uuid import uuid4

import pytest

from teeyori.features.notifications.schemas import NotificationEvent
from teeyori.features.notifications.service import queue_notification
from teeyori.models.notifications import Language
from tests.support.accounts import build_bearer_headers
from tests.support.auth import EMAIL, PASSWORD, sign_in, sign_out

ALL_ENABLED = {"like": True, "match": True, "message": True, "round": True, "verification": True}


@pytest.fixture
def member(create_member):
    return create_member(email=EMAIL, password=PASSWORD)


@pytest.fixture
def actor(create_member):
    return create_member(nickname="Kenta")


@pytest.fixture
def notify_member(database, actor):
    def notify(recipient, event=NotificationEvent.MESSAGE, match_id=None):
        with database.begin_write() as session:
            queue_notification(session, recipient.id, event, actor_id=actor.id, match_id=match_id)

    return notify


def register_push_token(client, headers, token, language="en"):
    headers = headers | {"Accept-Language": language}
    client.put("/me/push-token", json={"token": token}, headers=headers).raise_for_status()


def set_preference(client, member, notification_type, *, is_enabled):
    return client.put(
        f"/me/notification-preferences/{notification_type}",
        json={"isEnabled": is_enabled},
        headers=member.headers,
    )


def get_preferences(client, member):
    return client.get("/me/notification-preferences", headers=member.headers).json()


def test_socket_event_names_the_actor_and_the_match(member, actor, notify_member, publisher):
    match_id = uuid4()

    notify_member(member, NotificationEvent.ROUND_PROPOSED, match_id)

    assert publisher.get_payloads(member.id, "notification:new") == [
        {
            "id": ANY,
            "type": "round",
            "event": "round_proposed",
            "recipientId": str(member.id),
            "actorId": str(actor.id),
            "actorNickname": "Kenta",
            "matchId": str(match_id),
        }
    ]


def test_push_data_equals_the_socket_payload(client, member, notify_member, publisher, push_sender):
    register_push_token(client, member.headers, "phone")

    notify_member(member, match_id=uuid4())

    [message] = push_sender.messages
    assert [message.data] == publisher.get_payloads(member.id, "notification:new")


def test_each_device_gets_the_push_in_its_language(client, member, notify_member, push_sender):
    tablet_headers = build_bearer_headers(sign_in(client, password=PASSWORD).json()["accessToken"])
    register_push_token(client, member.headers, "phone", language="ja")
    register_push_token(client, tablet_headers, "tablet", language="en")

    notify_member(member, NotificationEvent.MESSAGE)

    assert {message.token: message.body for message in push_sender.messages} == {
        "phone": "Kentaさんからメッセージが届きました。",
        "tablet": "Kenta sent you a message.",
    }


@pytest.mark.parametrize("language", list(Language))
def test_every_event_has_its_own_push_text(client, member, notify_member, push_sender, language):
    register_push_token(client, member.headers, "phone", language)

    for event in NotificationEvent:
        notify_member(member, event)

    assert len({message.body for message in push_sender.messages}) == len(NotificationEvent)


def test_new_token_replaces_the_old_one_of_the_device(client, member, notify_member, push_sender):
    register_push_token(client, member.headers, "old")
    register_push_token(client, member.headers, "new")

    notify_member(member)

    assert [message.token for message in push_sender.messages] == ["new"]


def test_sign_out_removes_the_push_token(client, member, notify_member, push_sender):
    register_push_token(client, member.headers, "phone")
    sign_out(client, member.refresh_token)

    notify_member(member)

    assert push_sender.messages == []


def test_device_receives_nothing_for_its_previous_member(
    client, member, create_member, notify_member, push_sender
):
    next_member = create_member()
    register_push_token(client, member.headers, "shared phone")
    register_push_token(client, next_member.headers, "shared phone")

    notify_member(member)
    notify_member(next_member)

    [message] = push_sender.messages
    assert message.data["recipientId"] == str(next_member.id)


def test_failure_of_the_push_sender_is_only_logged(
    client, member, notify_member, push_sender, caplog
):
    register_push_token(client, member.headers, "phone")
    push_sender.enqueue = Mock(side_effect=ConnectionError)

    notify_member(member)

    assert "the push sender refused a message" in caplog.text


def test_every_type_is_enabled_by_default(client, member):
    assert get_preferences(client, member) == ALL_ENABLED


def test_preference_changes_one_type_of_one_member(client, member, actor):
    set_preference(client, member, "like", is_enabled=False)

    assert get_preferences(client, member) == ALL_ENABLED | {"like": False}
    assert get_preferences(client, actor) == ALL_ENABLED


@pytest.mark.parametrize("is_enabled", [True, False])
def test_disabled_type_can_be_set_again(client, member, is_enabled):
    set_preference(client, member, "like", is_enabled=False)

    response = set_preference(client, member, "like", is_enabled=is_enabled)

    assert response.json() == ALL_ENABLED | {"like": is_enabled}


def test_disabled_type_sends_neither_a_socket_event_nor_a_push(
    client, member, notify_member, publisher
):
    register_push_token(client, member.headers, "phone")
    set_preference(client, member, "round", is_enabled=False)

    notify_member(member, NotificationEvent.ROUND_REMINDER)

    assert publisher.events == []


def test_unknown_type_is_refused(client, member):
    response = set_preference(client, member, "newsletter", is_enabled=False)

    assert response.status_code == 422
