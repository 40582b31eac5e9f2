import shutil
from uuid import uuid4

import pytest
from limits import RateLimitItemPerHour

from teeyori.core import circuit_breaker
from teeyori.core.errors import RateLimitError
from teeyori.core.rate_limiter import RateLimiter
from teeyori.main import create_app
from tests.support.auth import EMAIL, PASSWORD, sign_in
from tests.support.matches import build_send_payload, create_match
from tests.support.redis_server import RedisServer, requires_redis
from tests.support.sockets import serve_in_thread
from tests.support.waiting import wait_until

pytestmark = [
    requires_redis,
    pytest.mark.skipif(not shutil.which("redis-server"), reason="redis-server is not on PATH"),
]

ONE_PER_HOUR = RateLimitItemPerHour(1)


@pytest.fixture
def redis_server():
    server = RedisServer()
    server.start()
    yield server
    server.stop()


@pytest.fixture
def redis_url(redis_server):
    return redis_server.url


@pytest.fixture
def other_server_url(settings, adapters):
    other_app = create_app(settings, adapters)
    with serve_in_thread(other_app) as url:
        yield url
    other_app.state.context.database.engine.dispose()


def test_member_signs_in_without_redis(client, create_member, redis_server):
    create_member(email=EMAIL, password=PASSWORD)
    redis_server.stop()

    assert sign_in(client, password=PASSWORD).status_code == 200


def test_each_process_enforces_rate_limits_without_redis(context, redis_server):
    key = uuid4()
    redis_server.stop()
    context.rate_limiter.enforce(ONE_PER_HOUR, key)

    with pytest.raises(RateLimitError):
        context.rate_limiter.enforce(ONE_PER_HOUR, key)


def test_rate_limits_are_shared_again_after_the_outage(context, redis_server, monkeypatch):
    monkeypatch.setattr(circuit_breaker, "OPEN_SECONDS", 0)
    key = uuid4()
    redis_server.stop()
    context.rate_limiter.enforce(ONE_PER_HOUR, uuid4())

    redis_server.start()
    context.rate_limiter.enforce(ONE_PER_HOUR, key)

    with pytest.raises(RateLimitError):
        RateLimiter(redis_server.url).enforce(ONE_PER_HOUR, key)


@pytest.mark.parametrize("interrupt", [RedisServer.stop, RedisServer.suspend])
def test_messages_reach_sockets_of_the_same_process_without_redis(
    create_member, connect_socket, redis_server, interrupt
):
    sender, recipient = create_member(), create_member()
    match_id = create_match(sender, recipient)
    sender_socket = connect_socket(sender.access_token)
    recipient_socket = connect_socket(recipient.access_token)
    bodies = [str(index) for index in range(20)]
    interrupt(redis_server)

    for body in bodies:
        sender_socket.emit("message:send", build_send_payload(match_id, body))

    wait_until(lambda: len(recipient_socket.get_payloads("message:new")) == 20, "20 messages")
    assert [message["body"] for message in recipient_socket.get_payloads("message:new")] == bodies


def test_socket_that_can_have_missed_events_is_closed_after_the_outage(
    server_url, other_server_url, create_member, connect_socket, redis_server, wait_for_event_relay
):
    socket = connect_socket(create_member().access_token)
    wait_for_event_relay(other_server_url, server_url)

    redis_server.stop()
    redis_server.start()

    socket.wait_for_disconnect()
    assert not socket.is_connected


def test_events_cross_processes_again_after_the_outage(
    server_url,
    other_server_url,
    create_member,
    connect_socket_to,
    redis_server,
    wait_for_event_relay,
):
    sender, recipient = create_member(), create_member()
    match_id = create_match(sender, recipient)
    wait_for_event_relay(other_server_url, server_url)
    sockets = [
        connect_socket_to(url, sender.access_token) for url in (server_url, other_server_url)
    ]
    redis_server.stop()
    redis_server.start()
    for socket in sockets:
        socket.wait_for_disconnect()
    sender_socket = connect_socket_to(other_server_url, sender.access_token)
    recipient_socket = connect_socket_to(server_url, recipient.access_token)

    sender_socket.call("message:send", build_send_payload(match_id, "Still on?"))

    assert recipient_socket.wait_for_event("message:new")["body"] == "Still on?"
