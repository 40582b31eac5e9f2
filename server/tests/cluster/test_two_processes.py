"""Two `teeyori serve` processes that share PostgreSQL, Redis and a data directory."""

from functools import partial

import pytest

from teeyori.features.accounts.router import EXPORTS_PER_USER
from tests.support.databases import requires_postgresql
from tests.support.likes import send_like
from tests.support.matches import build_send_payload, create_match
from tests.support.media import upload_image
from tests.support.redis_server import requires_redis
from tests.support.responses import fetch_items
from tests.support.safety import suspend_member
from tests.support.waiting import run_simultaneously

pytestmark = [requires_postgresql, requires_redis]


@pytest.fixture
def servers(start_server):
    return run_simultaneously([start_server, start_server])


def test_message_sent_through_one_process_arrives_through_the_other(
    servers, create_member, connect_socket_to, wait_for_event_relay
):
    sender, recipient = create_member(), create_member()
    match_id = create_match(sender, recipient)
    wait_for_event_relay(servers[0].url, servers[1].url)
    sender_socket = connect_socket_to(servers[0].url, sender.access_token)
    recipient_socket = connect_socket_to(servers[1].url, recipient.access_token)

    acknowledgement = sender_socket.call("message:send", build_send_payload(match_id))

    assert recipient_socket.wait_for_event("message:new") == acknowledgement["message"]


def test_suspension_closes_a_socket_of_the_other_process(
    servers, create_member, create_moderator, connect_socket_to, wait_for_event_relay
):
    member = create_member()
    wait_for_event_relay(servers[0].url, servers[1].url)
    socket = connect_socket_to(servers[1].url, member.access_token)

    suspend_member(servers[0].client, create_moderator(), member).raise_for_status()

    socket.wait_for_disconnect()
    assert not socket.is_connected


def test_simultaneous_mutual_likes_through_both_processes_lose_no_match(servers, create_member):
    pairs = [(create_member(), create_member()) for _ in range(30)]

    for member, partner in pairs:
        run_simultaneously(
            [
                partial(send_like, servers[0].client, member, partner),
                partial(send_like, servers[1].client, partner, member),
            ]
        )

    match_counts = [len(fetch_items(servers[0].client, member, "/matches")) for member, _ in pairs]
    assert match_counts == [1] * len(pairs)


def test_rate_limit_counts_the_requests_of_both_processes(servers, create_member):
    headers = create_member().headers
    for _ in range(EXPORTS_PER_USER.amount):
        servers[0].client.get("/me/export", headers=headers).raise_for_status()

    response = servers[1].client.get("/me/export", headers=headers)

    assert response.status_code == 429


def test_photo_uploaded_through_one_process_is_served_by_the_other(servers, create_member):
    photo = upload_image(servers[0].client, create_member())

    response = servers[1].client.get(photo["url"])

    assert response.status_code == 200
