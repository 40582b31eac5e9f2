"""A write that has taken its first lock, while a suspension or a deletion starts."""

from concurrent.futures import ThreadPoolExecutor
from functools import partial

import pytest

from teeyori.core.database import lock_users
from teeyori.features.chat.schemas import SendRequest
from teeyori.features.chat.service import send_message
from teeyori.features.media.urls import build_viewer
from teeyori.features.moderation import service as moderation_service
from teeyori.features.rounds.schemas import RoundProposal
from teeyori.features.rounds.service import propose_round
from teeyori.models.users import User
from tests.support.databases import requires_postgresql
from tests.support.locks import wait_for_blocked_transactions
from tests.support.matches import build_send_payload, create_match
from tests.support.responses import get_error
from tests.support.rounds import ROUND_DAY, create_accepted_round, get_round
from tests.support.safety import create_report, resolve_report, suspend_member

pytestmark = requires_postgresql


@pytest.fixture
def sorted_members(create_member):
    """Two members, in the order in which a send locks them."""
    return sorted([create_member(), create_member()], key=lambda member: member.id)


@pytest.fixture(params=["suspension", "report-resolution", "deletion"])
def deactivate_second_member(request, client, create_moderator, sorted_members):
    partner, member = sorted_members
    moderator = create_moderator()
    report_id = create_report(client, partner, member)
    return {
        "suspension": partial(suspend_member, client, moderator, member),
        "report-resolution": partial(resolve_report, client, moderator, report_id, "suspend"),
        "deletion": partial(client.delete, "/me", headers=member.headers),
    }[request.param]


def test_cancellation_of_rounds_does_not_deadlock_with_a_send(
    client, clock, database, sorted_members, deactivate_second_member
):
    partner, member = sorted_members
    send_request = SendRequest(**build_send_payload(create_match(partner, member)))
    round_id = create_accepted_round(client, partner, member)

    with ThreadPoolExecutor() as executor, database.begin_write() as session:
        lock_users(session, partner.id)
        deactivation = executor.submit(deactivate_second_member)
        wait_for_blocked_transactions(database, 1)
        send_message(session, partner.id, send_request, clock.now())

    assert deactivation.result().status_code == 204
    assert get_round(client, partner, round_id)["state"] == "canceled"


def test_round_proposed_while_the_deactivation_waits_is_canceled(
    client, clock, database, sorted_members, deactivate_second_member
):
    partner, member = sorted_members
    match_id = create_match(partner, member)
    proposal = RoundProposal(day=ROUND_DAY, tee_time="08:24", course="Hiyori Hills")

    with ThreadPoolExecutor() as executor, database.begin_write() as session:
        golf_round = propose_round(session, partner.id, match_id, proposal, clock.now())
        executor.submit(deactivate_second_member)
        wait_for_blocked_transactions(database, 1)

    assert get_round(client, partner, golf_round.id)["state"] == "canceled"


def test_suspension_does_not_deadlock_with_a_push_token_registration(
    client, context, database, create_member, create_moderator
):
    member, moderator = create_member(), build_viewer(context, create_moderator().id)

    with ThreadPoolExecutor() as executor, database.begin_write() as session:
        # A change of the status takes this lock, because a foreign key refers to that column.
        session.get(User, member.id, with_for_update=True)
        registration = executor.submit(
            client.put, "/me/push-token", json={"token": "phone"}, headers=member.headers
        )
        wait_for_blocked_transactions(database, 1)
        moderation_service.suspend_member(session, moderator, member.id)

    assert get_error(registration.result()) == (401, "invalid_token")
