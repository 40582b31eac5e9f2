from dataclasses import replace
from datetime import timedelta
from uuid import uuid4

import pytest

from teeyori.adapters.billing import BillingEvent, BillingEventType
from teeyori.models.subscriptions import Plan, SubscriptionState
from tests.support.billing import build_subscription
from tests.support.fakes import NOW
from tests.support.responses import get_error

TRANSITIONS = [
    ("active", "payment_succeeded", "active"),
    ("active", "canceled", "canceled_active"),
    ("active", "period_ended", "expired"),
    ("active", "renewal_failed", "past_due"),
    ("canceled_active", "payment_succeeded", "active"),
    ("canceled_active", "canceled", "canceled_active"),
    ("canceled_active", "period_ended", "expired"),
    ("canceled_active", "renewal_failed", "past_due"),
    ("past_due", "payment_succeeded", "active"),
    ("past_due", "canceled", "expired"),
    ("past_due", "period_ended", "expired"),
    ("past_due", "renewal_failed", "past_due"),
    ("expired", "payment_succeeded", "active"),
    ("expired", "canceled", "expired"),
    ("expired", "period_ended", "expired"),
    ("expired", "renewal_failed", "expired"),
]


def build_event(member, event_type, **fields):
    event = BillingEvent(
        id=uuid4().hex,
        type=BillingEventType(event_type),
        occurred_at=NOW,
        user_id=member.id,
        provider_sub_id="subscription-1",
        plan=Plan.MONTH1,
        current_period_end=NOW + timedelta(days=30),
    )
    return replace(event, **fields)


@pytest.fixture
def post_event(client, billing_provider):
    def post(event):
        payload, headers = billing_provider.build_webhook_request(event)
        return client.post("/billing/events", content=payload, headers=headers).raise_for_status()

    return post


@pytest.mark.parametrize(("state", "event_type", "expected"), TRANSITIONS)
def test_event_changes_the_state(
    insert_rows, post_event, get_subscription, man, state, event_type, expected
):
    insert_rows(build_subscription(user_id=man.id, state=state))

    post_event(build_event(man, event_type))

    assert get_subscription(man)["state"] == expected


@pytest.mark.parametrize(
    ("event_type", "expected"),
    [
        ("payment_succeeded", "active"),
        ("canceled", "canceled_active"),
        ("period_ended", "expired"),
        ("renewal_failed", "past_due"),
    ],
)
def test_first_event_creates_the_subscription(
    post_event, get_subscription, man, event_type, expected
):
    post_event(build_event(man, event_type))

    assert get_subscription(man)["state"] == expected


@pytest.mark.parametrize("event_type", BillingEventType)
@pytest.mark.parametrize("state", SubscriptionState)
def test_late_event_changes_nothing(
    insert_rows, post_event, get_subscription, man, state, event_type
):
    insert_rows(build_subscription(user_id=man.id, state=state, plan=Plan.MONTH12))
    expected = get_subscription(man)

    post_event(build_event(man, event_type, occurred_at=NOW - timedelta(seconds=1)))

    assert get_subscription(man) == expected


@pytest.mark.parametrize("next_event_type", BillingEventType)
@pytest.mark.parametrize("event_type", BillingEventType)
def test_duplicate_changes_nothing_even_when_event_times_are_equal(
    post_event, get_subscription, man, event_type, next_event_type
):
    event = build_event(man, event_type)
    post_event(event)
    post_event(build_event(man, next_event_type, plan=Plan.MONTH12))
    expected = get_subscription(man)

    post_event(event)

    assert get_subscription(man) == expected


def test_end_of_a_replaced_subscription_keeps_the_new_one(post_event, get_subscription, man):
    post_event(build_event(man, "payment_succeeded", provider_sub_id="old"))
    post_event(build_event(man, "payment_succeeded", provider_sub_id="new"))

    post_event(build_event(man, "period_ended", provider_sub_id="old"))

    assert get_subscription(man)["state"] == "active"


def test_applied_event_tells_the_app_to_refetch(publisher, post_event, man):
    post_event(build_event(man, "payment_succeeded"))

    assert len(publisher.get_payloads(man.id, "account:updated")) == 1


def test_event_of_an_unknown_member_is_acknowledged(post_event, man):
    response = post_event(build_event(man, "payment_succeeded", user_id=uuid4()))

    assert response.status_code == 204


def test_access_token_does_not_authenticate_an_event(
    client, billing_provider, get_subscription, man
):
    payload, _ = billing_provider.build_webhook_request(build_event(man, "payment_succeeded"))

    response = client.post("/billing/events", content=payload, headers=man.headers)

    assert get_error(response) == (401, "invalid_billing_event")
    assert not get_subscription(man)["hasPremium"]


def test_event_that_was_changed_after_signing_is_refused(client, billing_provider, man):
    payload, headers = billing_provider.build_webhook_request(build_event(man, "renewal_failed"))
    changed_payload = payload.replace(b"renewal_failed", b"payment_succeeded")

    response = client.post("/billing/events", content=changed_payload, headers=headers)

    assert get_error(response) == (401, "invalid_billing_event")


@pytest.mark.parametrize("billing_provider", [None])
def test_event_is_refused_without_a_provider(client):
    response = client.post("/billing/events", json={"type": "payment_succeeded"})

    assert get_error(response) == (401, "invalid_billing_event")
