"""Every process runs every job at its start. A row lock makes two of those runs overlap."""

from datetime import timedelta
from functools import partial
from uuid import UUID

import pytest

from teeyori.core.clock import JAPAN_TIMEZONE
from teeyori.features.accounts.jobs import PURGE_DELAY
from teeyori.models.posts import Post
from teeyori.models.rounds import Round
from teeyori.models.users import User
from tests.support.databases import requires_postgresql
from tests.support.locks import wait_for_blocked_transactions
from tests.support.matches import build_send_payload, create_match
from tests.support.media import publish_post
from tests.support.redis_server import requires_redis
from tests.support.rounds import create_accepted_round
from tests.support.safety import delete_account
from tests.support.waiting import run_simultaneously, wait_until

pytestmark = [requires_postgresql, requires_redis]


@pytest.fixture
def start_blocked_servers(start_server, database):
    """Return a function that starts two servers, and waits until a job of each is blocked."""

    def start():
        start_one = partial(start_server, TEEYORI_DATABASE_TIMEOUT_SECONDS="300")
        servers = run_simultaneously([start_one, start_one])
        wait_for_blocked_transactions(database, 2)
        return servers

    return start


def wait_for_jobs(database, model, row_id):
    """Wait until the jobs that were blocked on the row `row_id` have committed."""
    wait_for_blocked_transactions(database, 0)
    with database.begin_write() as session:
        session.get(model, row_id, with_for_update=True)


def test_round_reminder_is_sent_once(
    start_blocked_servers,
    client,
    clock,
    database,
    create_member,
    connect_socket_to,
    wait_for_event_relay,
):
    member, partner = create_member(), create_member()
    match_id = create_match(member, partner)
    starts_at = (clock.now() + timedelta(hours=1)).astimezone(JAPAN_TIMEZONE)
    proposal = {"day": starts_at.date(), "teeTime": f"{starts_at:%H:%M}"}
    round_id = UUID(create_accepted_round(client, member, partner, **proposal))

    with database.begin_write() as session:
        session.get(Round, round_id, with_for_update=True)
        servers = start_blocked_servers()
        wait_for_event_relay(servers[1].url, servers[0].url)
        socket = connect_socket_to(servers[0].url, member.access_token)
    wait_for_jobs(database, Round, round_id)

    # A process emits its events in order, so its reminder precedes its message.
    for server in servers:
        partner_socket = connect_socket_to(server.url, partner.access_token)
        partner_socket.call("message:send", build_send_payload(match_id))
    wait_until(lambda: len(socket.get_payloads("message:new")) == 2, "both messages")
    events = [payload["event"] for payload in socket.get_payloads("notification:new")]
    assert events.count("round_reminder") == 1


def test_purge_subtracts_the_like_of_a_deleted_member_once(
    start_blocked_servers, client, clock, database, create_member
):
    clock.set(clock.now() - PURGE_DELAY)
    member = create_member()
    post_id = publish_post(client, create_member())["id"]
    for liker in (member, create_member()):
        client.put(f"/posts/{post_id}/like", headers=liker.headers).raise_for_status()
    delete_account(client, member)

    with database.begin_write() as session:
        session.get(User, member.id, with_for_update=True)
        start_blocked_servers()
    wait_for_jobs(database, User, member.id)

    with database.begin_read() as session:
        assert session.get(Post, UUID(post_id)).like_count == 1
