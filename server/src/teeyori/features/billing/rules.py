from datetime import datetime

from teeyori.adapters.billing import BillingEvent, BillingEventType
from teeyori.models.subscriptions import Subscription, SubscriptionState

PAID_STATES = frozenset({SubscriptionState.ACTIVE, SubscriptionState.CANCELED_ACTIVE})


def has_premium(
    state: SubscriptionState | None, current_period_end: datetime | None, now: datetime
) -> bool:
    return state in PAID_STATES and current_period_end is not None and now < current_period_end


def get_next_state(
    state: SubscriptionState | None, event_type: BillingEventType
) -> SubscriptionState:
    """Return the state after an event. `state` is None before a member's first event."""
    match event_type:
        case BillingEventType.PAYMENT_SUCCEEDED:
            return SubscriptionState.ACTIVE
        case BillingEventType.CANCELED:
            # A cancellation without a state arrived before its payment event, so it was paid.
            is_paid = state is None or state in PAID_STATES
            return SubscriptionState.CANCELED_ACTIVE if is_paid else SubscriptionState.EXPIRED
        case BillingEventType.RENEWAL_FAILED:
            has_expired = state == SubscriptionState.EXPIRED
            return SubscriptionState.EXPIRED if has_expired else SubscriptionState.PAST_DUE
        case BillingEventType.PERIOD_ENDED:
            return SubscriptionState.EXPIRED


def is_superseded(event: BillingEvent, subscription: Subscription) -> bool:
    """Return whether `event` is late, or ends a subscription that a newer purchase replaced."""
    ends_replaced_subscription = (
        event.provider_sub_id != subscription.provider_sub_id
        and event.type != BillingEventType.PAYMENT_SUCCEEDED
    )
    return event.occurred_at < subscription.last_event_at or ends_replaced_subscription
