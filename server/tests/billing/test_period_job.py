from dev.billing.delivery import deliver_event, purchase_plan
from teeyori.adapters.billing import BillingEventType
from teeyori.features.billing.jobs import apply_due_events
from teeyori.models.profiles import Gender
from teeyori.models.subscriptions import Plan
from tests.support.billing import build_subscription


def test_premium_ends_with_the_period_before_the_job_runs(clock, context, get_subscription, man):
    purchase_plan(context, man.id, Plan.MONTH1)

    clock.advance(days=32)

    assert not get_subscription(man)["hasPremium"]


def test_job_applies_a_renewal(clock, context, get_subscription, man):
    purchase_plan(context, man.id, Plan.MONTH1)
    clock.advance(days=32)

    apply_due_events(context)

    assert get_subscription(man)["hasPremium"]


def test_job_expires_a_canceled_subscription(
    clock, context, billing_provider, get_subscription, man
):
    purchase_plan(context, man.id, Plan.MONTH1)
    provider_sub_id = billing_provider.find_last_member_event(man.id).provider_sub_id
    cancellation = billing_provider.create_event(provider_sub_id, BillingEventType.CANCELED)
    deliver_event(context, cancellation)
    clock.advance(days=32)

    apply_due_events(context)

    assert get_subscription(man)["state"] == "expired"


def test_failing_subscription_does_not_stop_the_job(
    clock, context, create_member, insert_rows, get_subscription, man
):
    other_man = create_member(gender=Gender.MAN)
    insert_rows(build_subscription(user_id=other_man.id, provider_sub_id="unknown"))
    purchase_plan(context, man.id, Plan.MONTH1)
    clock.advance(days=32)

    apply_due_events(context)

    assert get_subscription(man)["hasPremium"]
