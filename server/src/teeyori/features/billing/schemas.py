from datetime import datetime

from pydantic import Field

from teeyori.core.schemas import RequestModel, ResponseModel
from teeyori.models.subscriptions import Plan, SubscriptionState


class CheckoutRequest(RequestModel):
    plan: Plan


class Checkout(ResponseModel):
    checkout_id: str = Field(description="Passed to the provider with the purchase.")


class SubscriptionStatus(ResponseModel):
    """Before the member's first purchase, every field but `hasPremium` is null."""

    has_premium: bool
    state: SubscriptionState | None = None
    plan: Plan | None = None
    current_period_end: datetime | None = None
    management_url: str | None = None
