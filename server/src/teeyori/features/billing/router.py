from http import HTTPStatus
from urllib.parse import urljoin

from fastapi import APIRouter, Request
from fastapi.concurrency import run_in_threadpool

from teeyori.core.dependencies import AppContext
from teeyori.features.auth.dependencies import CurrentMember
from teeyori.features.billing import service
from teeyori.features.billing.provider import get_provider, receive_event
from teeyori.features.billing.rules import has_premium
from teeyori.features.billing.schemas import Checkout, CheckoutRequest, SubscriptionStatus
from teeyori.models.subscriptions import Subscription

router = APIRouter(tags=["billing"])


@router.get("/me/subscription")
def get_subscription(
    request: Request, current_user: CurrentMember, context: AppContext
) -> SubscriptionStatus:
    with context.database.begin_read() as session:
        subscription = session.get(Subscription, current_user.id)
    if subscription is None:
        return SubscriptionStatus(has_premium=False)

    now = context.clock.now()
    status = SubscriptionStatus(
        has_premium=has_premium(subscription.state, subscription.current_period_end, now),
        state=subscription.state,
        plan=subscription.plan,
        current_period_end=subscription.current_period_end,
    )
    if provider := context.adapters.billing_provider:
        management_url = provider.get_management_url(subscription.provider_sub_id)
        status.management_url = urljoin(str(request.base_url), management_url)
    return status


@router.post("/billing/checkout")
def create_checkout(
    body: CheckoutRequest, current_user: CurrentMember, context: AppContext
) -> Checkout:
    """Start a purchase. The subscription changes only when the provider reports the payment."""
    with context.database.begin_read() as session:
        service.require_plan_eligibility(session, current_user.id)
    checkout_id = get_provider(context).create_checkout(current_user.id, body.plan)
    return Checkout(checkout_id=checkout_id)


@router.post("/billing/events", status_code=HTTPStatus.NO_CONTENT)
async def receive_billing_event(request: Request, context: AppContext) -> None:
    """The provider's webhook. The payload and its authentication are in the provider's format."""
    await run_in_threadpool(receive_event, context, await request.body(), request.headers)
