from datetime import timedelta

from teeyori.models.subscriptions import Plan, Subscription, SubscriptionState
from tests.support.fakes import NOW


def build_subscription(**columns):
    defaults = {
        "provider_sub_id": "subscription-1",
        "plan": Plan.MONTH1,
        "state": SubscriptionState.ACTIVE,
        "current_period_end": NOW + timedelta(days=30),
        "last_event_at": NOW,
    }
    return Subscription(**defaults | columns)
