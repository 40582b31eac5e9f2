import pytest

from tests.support.matches import build_send_payload, create_match
from tests.support.redis_server import REDIS_URL
from tests.support.waiting import wait_until


@pytest.fixture
def redis_url():
    return REDIS_URL


@pytest.fixture
def settings(settings, redis_url):
    return settings.model_copy(update={"redis_url": redis_url})


@pytest.fixture
def wait_for_event_relay(create_member, connect_socket_to):
    """Return a function that waits until one server's events reach another server's sockets.

    A server subscribes to Redis in the background, when its first socket connects.
    """

    def wait(source_url, target_url):
        sender, recipient = create_member(), create_member()
        match_id = create_match(sender, recipient)
        sender_socket = connect_socket_to(source_url, sender.access_token)
        recipient_socket = connect_socket_to(target_url, recipient.access_token)

        def is_message_relayed():
            sender_socket.call("message:send", build_send_payload(match_id))
            return recipient_socket.get_payloads("message:new")

        wait_until(is_message_relayed, f"an event from {source_url} at {target_url}")

    return wait
