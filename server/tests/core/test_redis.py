"""Two applications that share the Redis server at `TEEYORI_TEST_REDIS_URL`."""

import os
from uuid import uuid4

import pytest
from limits import RateLimitItemPerHour

from teeyori.core.errors import RateLimitError
from teeyori.core.rate_limiter import RateLimiter
from teeyori.features.auth.sessions import revoke_user_sessions
from teeyori.features.notifications.service import queue_account_update
from teeyori.main import create_app
from tests.support.sockets import serve_in_thread
from tests.support.waiting import wait_until

REDIS_URL = os.environ.get("TEEYORI_TEST_REDIS_URL")

pytestmark = pytest.mark.skipif(not REDIS_URL, reason="TEEYORI_TEST_REDIS_URL is not set")


@pytest.fixture
def settings(settings):
    return settings.model_copy(update={"redis_url": REDIS_URL})


@pytest.fixture
def other_database(settings, adapters):
    """The `Database` of a second application, to which no socket is connected."""
    other_app = create_app(settings, adapters)
    with serve_in_thread(other_app):
        yield other_app.state.context.database
    other_app.state.context.database.engine.dispose()


def publish_until_received(database, user, socket):
    """Repeat an event, because an application subscribes to Redis in the background."""

    def publish_event():
        with database.begin_write() as session:
            queue_account_update(session, user.id)
        return socket.get_payloads("account:updated")

    return wait_until(publish_event, "an event from the other application")[0]


def test_event_reaches_a_socket_of_the_other_application(
    other_database, create_user, connect_socket
):
    user = create_user()
    socket = connect_socket(user.access_token)

    payload = publish_until_received(other_database, user, socket)

    assert payload == {"userId": str(user.id)}


def test_revocation_closes_a_socket_of_the_other_application(
    other_database, create_user, connect_socket
):
    user = create_user()
    socket = connect_socket(user.access_token)
    publish_until_received(other_database, user, socket)

    with other_database.begin_write() as session:
        revoke_user_sessions(session, user.id)

    socket.wait_for_disconnect()
    assert not socket.is_connected


def test_rate_limits_are_shared():
    limit, key = RateLimitItemPerHour(1), uuid4()
    RateLimiter(REDIS_URL).enforce(limit, key)

    with pytest.raises(RateLimitError):
        RateLimiter(REDIS_URL).enforce(limit, key)
