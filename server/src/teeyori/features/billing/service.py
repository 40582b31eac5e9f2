from uuid import UUID

from sqlalchemy.orm import Session

from teeyori.adapters.billing import BillingEvent
from teeyori.core.database import lock_users
from teeyori.core.errors import ForbiddenError
from teeyori.features.billing.rules import get_next_state, is_superseded
from teeyori.features.notifications.service import queue_account_update
from teeyori.models.profiles import Gender, Profile
from teeyori.models.subscriptions import AppliedBillingEvent, Subscription


def require_plan_eligibility(session: Session, user_id: UUID) -> None:
    if session.get_one(Profile, user_id).gender != Gender.MAN:
        raise ForbiddenError("plans_for_men_only", f"user {user_id} is a woman and needs no plan")


def apply_event(session: Session, event: BillingEvent) -> None:
    """Apply an event of the provider. No other function changes a subscription.

    A duplicate, a superseded event and an event of a purged member change nothing. They are not
    errors, because a provider repeats a delivery until it succeeds.
    """
    lock_users(session, event.user_id)
    if session.get(AppliedBillingEvent, event.id) or not session.get(Profile, event.user_id):
        return
    subscription = session.get(Subscription, event.user_id)
    if subscription and is_superseded(event, subscription):
        return

    session.merge(
        Subscription(
            user_id=event.user_id,
            provider_sub_id=event.provider_sub_id,
            plan=event.plan,
            state=get_next_state(subscription.state if subscription else None, event.type),
            current_period_end=event.current_period_end,
            last_event_at=event.occurred_at,
        )
    )
    session.add(AppliedBillingEvent(id=event.id, user_id=event.user_id))
    queue_account_update(session, event.user_id)
