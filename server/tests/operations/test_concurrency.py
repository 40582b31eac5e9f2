import asyncio
from collections import Counter
from concurrent.futures import ThreadPoolExecutor
from threading import Event
from unittest.mock import Mock

import aiohttp
import httpx2
import pytest

from teeyori.features.auth import service as auth_service
from teeyori.features.auth.rate_limits import SIGN_INS_PER_IP_ADDRESS
from tests.support.auth import EMAIL, PASSWORD, sign_in
from tests.support.fakes import TODAY
from tests.support.waiting import TIMEOUT_SECONDS, wait_until

# More than the 40 worker threads that the other routes share.
SIGN_IN_COUNT = 50


@pytest.fixture
def client(server_url):
    with httpx2.Client(base_url=server_url, timeout=TIMEOUT_SECONDS) as client:
        yield client


@pytest.fixture
def blocked_password_check(client, context, monkeypatch):
    """Start `SIGN_IN_COUNT` sign-ins, and yield their password check, which does not return."""
    has_test_ended = Event()
    verify_password = Mock(side_effect=lambda *_: not has_test_ended.wait())
    enforce_limit = Mock()
    monkeypatch.setattr(auth_service, "verify_password", verify_password)
    monkeypatch.setattr(context.rate_limiter, "enforce", enforce_limit)

    def count_received_sign_ins():
        return sum(call.args[0] is SIGN_INS_PER_IP_ADDRESS for call in enforce_limit.call_args_list)

    with ThreadPoolExecutor(SIGN_IN_COUNT) as executor:
        try:
            for _ in range(SIGN_IN_COUNT):
                executor.submit(sign_in, client, password=PASSWORD)
            wait_until(lambda: count_received_sign_ins() == SIGN_IN_COUNT, "all sign-ins")
            wait_until(lambda: verify_password.called, "the first password check")
            yield verify_password
        finally:
            has_test_ended.set()


async def count_statuses(server_url, requests):
    """Send all `requests` at once, each on its own connection."""
    async with aiohttp.ClientSession(
        server_url, connector=aiohttp.TCPConnector(limit=0)
    ) as session:

        async def fetch_status(member, method, path, body):
            async with session.request(method, path, json=body, headers=member.headers) as response:
                return response.status

        return Counter(await asyncio.gather(*(fetch_status(*request) for request in requests)))


def test_400_simultaneous_reads_and_writes_all_succeed(server_url, create_member):
    members = [create_member() for _ in range(100)]
    requests = []
    for member, partner in zip(members, reversed(members), strict=True):
        requests += [
            (member, "GET", "/candidates", None),
            (member, "GET", "/matches", None),
            (member, "PUT", f"/likes/{partner.id}", None),
            (member, "PUT", f"/me/availability/{TODAY}", {"slot": "pm"}),
        ]

    status_counts = asyncio.run(count_statuses(server_url, requests))

    assert status_counts == {200: 400}


def test_one_password_is_hashed_at_a_time(blocked_password_check):
    assert blocked_password_check.call_count == 1


@pytest.mark.usefixtures("blocked_password_check")
def test_waiting_password_checks_do_not_block_other_routes(client, create_member):
    assert client.get("/matches", headers=create_member().headers).status_code == 200


@pytest.mark.usefixtures("blocked_password_check")
def test_waiting_password_checks_do_not_block_a_code_sign_in(client, create_member, mail_sender):
    create_member(email=EMAIL)
    client.post("/auth/code", json={"email": EMAIL})

    assert sign_in(client, code=mail_sender.get_last_code()).status_code == 200
