from datetime import time, timedelta
from functools import partial

import pytest

from teeyori.core.clock import get_japan_instant
from teeyori.features.rounds.jobs import send_round_reminders
from tests.support.rounds import ROUND_DAY, change_round, create_accepted_round
from tests.support.waiting import run_simultaneously

PREVIOUS_DAY = ROUND_DAY - timedelta(days=1)
PREVIOUS_EVENING = get_japan_instant(PREVIOUS_DAY, time(18))


def count_reminders(publisher, member):
    notifications = publisher.get_payloads(member.id, "notification:new")
    return sum(notification["event"] == "round_reminder" for notification in notifications)


@pytest.mark.parametrize(
    ("now", "expected_count"),
    [
        pytest.param(PREVIOUS_EVENING - timedelta(days=1), 0, id="two-evenings-before"),
        pytest.param(PREVIOUS_EVENING - timedelta(minutes=1), 0, id="before-the-evening"),
        pytest.param(PREVIOUS_EVENING, 1, id="evening-before"),
        pytest.param(get_japan_instant(ROUND_DAY, time(6)), 1, id="after-downtime"),
        pytest.param(get_japan_instant(ROUND_DAY, time(9)), 0, id="after-the-tee-time"),
    ],
)
def test_reminder_is_due_from_the_previous_evening_until_the_tee_time(
    client, clock, context, publisher, proposer, invitee, now, expected_count
):
    create_accepted_round(client, proposer, invitee, teeTime="08:24")
    clock.set(now)

    send_round_reminders(context)

    assert count_reminders(publisher, proposer) == expected_count
    assert count_reminders(publisher, invitee) == expected_count


def test_later_run_does_not_repeat_a_reminder(client, clock, context, publisher, proposer, invitee):
    create_accepted_round(client, proposer, invitee)
    clock.set(PREVIOUS_EVENING)
    send_round_reminders(context)
    clock.advance(hours=12)

    send_round_reminders(context)

    assert count_reminders(publisher, invitee) == 1


def test_simultaneous_runs_send_one_reminder(client, clock, context, publisher, proposer, invitee):
    create_accepted_round(client, proposer, invitee)
    clock.set(PREVIOUS_EVENING)

    run_simultaneously([partial(send_round_reminders, context)] * 4)

    assert count_reminders(publisher, invitee) == 1


def test_canceled_round_gets_no_reminder(client, clock, context, publisher, proposer, invitee):
    change_round(client, proposer, create_accepted_round(client, proposer, invitee), "cancel")
    clock.set(PREVIOUS_EVENING)

    send_round_reminders(context)

    assert count_reminders(publisher, invitee) == 0
