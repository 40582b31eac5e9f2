"""Sends the fake provider's events to the server through the webhook's authentication."""

from uuid import UUID

from teeyori.adapters.billing import BillingEvent
from teeyori.core.context import Context
from teeyori.features.billing.provider import receive_event
from teeyori.models.subscriptions import Plan


def deliver_event(context: Context, event: BillingEvent) -> None:
    payload, headers = context.adapters.billing_provider.build_webhook_request(event)
    receive_event(context, payload, headers)


def purchase_plan(context: Context, user_id: UUID, plan: Plan) -> None:
    """Check out and pay in one step. Call it outside any transaction."""
    provider = context.adapters.billing_provider
    deliver_event(context, provider.complete_checkout(provider.create_checkout(user_id, plan)))
