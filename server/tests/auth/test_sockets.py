import pytest

from teeyori.core.events import queue_socket_event
from teeyori.features.auth.sessions import revoke_user_sessions
from teeyori.features.notifications.schemas import AccountUpdate
from teeyori.models.users import UserStatus
from tests.support.auth import EMAIL, PASSWORD, sign_in, sign_out


def emit_event(database, user_id, name):
    with database.begin_write() as session:
        queue_socket_event(session, user_id, name, AccountUpdate(user_id=user_id))


@pytest.mark.parametrize("token", [None, 7, "a.b.c", "\ud800"])
def test_handshake_with_a_malformed_token_is_refused(connect_socket, token):
    with pytest.raises(ConnectionRefusedError, match="invalid_token"):
        connect_socket(token)


def test_handshake_with_a_revoked_token_is_refused(client, connect_socket, create_user):
    user = create_user()
    sign_out(client, user.refresh_token)

    with pytest.raises(ConnectionRefusedError, match="invalid_token"):
        connect_socket(user.access_token)


def test_handshake_reports_a_suspension(connect_socket, create_user):
    user = create_user(status=UserStatus.SUSPENDED)

    with pytest.raises(ConnectionRefusedError, match="account_suspended"):
        connect_socket(user.access_token)


def test_socket_receives_only_the_events_of_its_user(connect_socket, create_user, database):
    user, other_user = create_user(), create_user()
    socket = connect_socket(user.access_token)

    emit_event(database, other_user.id, "other")
    emit_event(database, user.id, "own")

    assert socket.wait_for_event("own") == {"userId": str(user.id)}
    assert socket.get_payloads("other") == []


def test_sign_out_closes_only_the_socket_of_that_device(
    client, connect_socket, create_user, database
):
    user = create_user(email=EMAIL, password=PASSWORD)
    socket = connect_socket(user.access_token)
    other_socket = connect_socket(sign_in(client, password=PASSWORD).json()["accessToken"])

    sign_out(client, user.refresh_token)
    emit_event(database, user.id, "later")

    socket.wait_for_disconnect()
    assert socket.get_payloads("later") == []
    assert other_socket.wait_for_event("later") == {"userId": str(user.id)}


def test_revocation_closes_the_sockets_of_every_device(
    client, connect_socket, create_user, database
):
    user = create_user(email=EMAIL, password=PASSWORD)
    other_token = sign_in(client, password=PASSWORD).json()["accessToken"]
    sockets = [connect_socket(user.access_token), connect_socket(other_token)]

    with database.begin_write() as session:
        revoke_user_sessions(session, user.id)

    for socket in sockets:
        socket.wait_for_disconnect()
    assert [socket.is_connected for socket in sockets] == [False, False]
