import pytest

from dev.billing.delivery import purchase_plan
from dev.billing.router import router as fake_provider_router
from teeyori.models.subscriptions import Plan
from tests.support.matches import create_match, send_message
from tests.support.responses import get_error


@pytest.fixture
def app(app):
    app.include_router(fake_provider_router)
    return app


def create_checkout(client, member):
    return client.post("/billing/checkout", json={"plan": "month1"}, headers=member.headers)


def test_checkout_of_a_woman_is_refused(client, create_member):
    assert get_error(create_checkout(client, create_member())) == (403, "plans_for_men_only")


@pytest.mark.parametrize("billing_provider", [None])
def test_checkout_is_unavailable_without_a_provider(client, man):
    assert get_error(create_checkout(client, man)) == (503, "billing_unavailable")


def test_unpaid_checkout_creates_no_subscription(client, get_subscription, man):
    create_checkout(client, man).raise_for_status()

    assert get_subscription(man) == {
        "hasPremium": False,
        "state": None,
        "plan": None,
        "currentPeriodEnd": None,
        "managementUrl": None,
    }


def test_paid_checkout_allows_sending(client, create_member, man):
    match_id = create_match(man, create_member())
    checkout_id = create_checkout(client, man).json()["checkoutId"]

    client.post(f"/dev/billing/checkouts/{checkout_id}/payment")

    assert send_message(man, match_id, "Hello")["message"]["body"] == "Hello"


def test_restore_applies_a_payment_whose_event_was_lost(
    client, billing_provider, get_subscription, man
):
    billing_provider.complete_checkout(create_checkout(client, man).json()["checkoutId"])

    client.post("/dev/billing/restore", headers=man.headers)

    assert get_subscription(man)["hasPremium"]


def test_restore_without_a_purchase_restores_nothing(client, get_subscription, man):
    client.post("/dev/billing/restore", headers=man.headers).raise_for_status()

    assert get_subscription(man)["state"] is None


def test_management_page_cancels_the_subscription(client, context, get_subscription, man):
    purchase_plan(context, man.id, Plan.MONTH6)

    page = client.post(get_subscription(man)["managementUrl"], data={"type": "canceled"})

    assert "Canceled" in page.text
    assert get_subscription(man)["state"] == "canceled_active"


def test_development_route_emits_an_event_for_the_caller(client, context, get_subscription, man):
    purchase_plan(context, man.id, Plan.MONTH1)

    client.post("/dev/billing/events", json={"type": "renewal_failed"}, headers=man.headers)

    assert get_subscription(man)["state"] == "past_due"
