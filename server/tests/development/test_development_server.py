import pytest
from fastapi.testclient import TestClient

from dev.app import create_development_app
from dev.settings import build_development_settings
from teeyori.features.notifications.schemas import NotificationEvent
from teeyori.features.notifications.service import queue_notification
from tests.support.auth import EMAIL, sign_up


@pytest.fixture
def app(tmp_path):
    app = create_development_app(tmp_path)
    yield app
    app.state.context.database.engine.dispose()


@pytest.fixture
def client(app):
    with TestClient(app) as client:
        yield client


def test_mail_route_returns_the_code_sent_to_an_address(client):
    client.post("/auth/code", json={"email": EMAIL})
    client.post("/auth/code", json={"email": "ren@example.com"})

    [mail] = client.get("/dev/mail", params={"to": EMAIL}).json()

    assert sign_up(client, code=mail["code"]).status_code == 201


def test_mail_route_lists_the_newest_mail_first(client):
    client.post("/auth/code", json={"email": "first@example.com"})
    client.post("/auth/code", json={"email": "second@example.com"})

    mails = client.get("/dev/mail").json()

    assert [mail["to"] for mail in mails] == ["second@example.com", "first@example.com"]


def test_device_fetches_each_push_message_once(client, database, create_user):
    user = create_user()
    client.put("/me/push-token", json={"token": "phone"}, headers=user.headers)
    with database.begin_write() as session:
        queue_notification(session, user.id, NotificationEvent.VERIFICATION_APPROVED)

    [message] = client.get("/dev/push/phone").json()

    assert message["body"] == "Your identity is verified."
    assert client.get("/dev/push/phone").json() == []


def test_requested_push_message_reaches_only_the_devices_of_the_caller(client, create_user):
    user, other_user = create_user(), create_user()
    client.put("/me/push-token", json={"token": "phone"}, headers=user.headers)
    client.put("/me/push-token", json={"token": "other-phone"}, headers=other_user.headers)

    client.post("/dev/push/test-messages", headers=user.headers)

    [message] = client.get("/dev/push/phone").json()
    assert message["data"]["recipientId"] == str(user.id)
    assert client.get("/dev/push/other-phone").json() == []


def test_logins_include_members_and_a_moderator(client):
    logins = client.get("/dev/logins").json()

    assert {login["role"] for login in logins} == {"member", "moderator"}


def test_database_of_the_environment_is_never_used(tmp_path, monkeypatch):
    monkeypatch.setenv("TEEYORI_DATABASE_URL", "postgresql:///production")

    settings = build_development_settings(tmp_path, smtp_port=2525)

    assert settings.get_database_url().get_backend_name() == "sqlite"
