"""The routes of the fake provider, which the app's fake Billing and a browser call."""

from http import HTTPStatus
from typing import Annotated

from fastapi import APIRouter, Body, Depends, Form
from fastapi.responses import HTMLResponse, RedirectResponse

from dev.billing.delivery import deliver_event
from dev.billing.management_page import render_management_page
from dev.billing.plans import PLAN_OFFERS, PlanOffer
from dev.billing.provider import FakeBillingProvider
from teeyori.adapters.billing import BillingEventType
from teeyori.core.dependencies import AppContext
from teeyori.core.errors import NotFoundError
from teeyori.features.auth.dependencies import CurrentMember

router = APIRouter(prefix="/dev/billing", include_in_schema=False)


async def get_fake_provider(context: AppContext) -> FakeBillingProvider:
    return context.adapters.billing_provider


FakeProvider = Annotated[FakeBillingProvider, Depends(get_fake_provider)]


@router.get("/plans")
async def list_plans() -> list[PlanOffer]:
    return list(PLAN_OFFERS.values())


@router.post("/checkouts/{checkout_id}/payment", status_code=HTTPStatus.NO_CONTENT)
def pay_checkout(checkout_id: str, provider: FakeProvider, context: AppContext) -> None:
    deliver_event(context, provider.complete_checkout(checkout_id))


@router.post("/restore", status_code=HTTPStatus.NO_CONTENT)
def restore_purchase(
    current_user: CurrentMember, provider: FakeProvider, context: AppContext
) -> None:
    if last_event := provider.find_last_member_event(current_user.id):
        deliver_event(context, last_event)


@router.post("/events", status_code=HTTPStatus.NO_CONTENT)
def emit_member_event(
    event_type: Annotated[BillingEventType, Body(alias="type", embed=True)],
    current_user: CurrentMember,
    provider: FakeProvider,
    context: AppContext,
) -> None:
    last_event = provider.find_last_member_event(current_user.id)
    if last_event is None:
        raise NotFoundError("subscription_not_found", f"user {current_user.id} has no subscription")
    deliver_event(context, provider.create_event(last_event.provider_sub_id, event_type))


@router.get("/subscriptions/{provider_sub_id}")
def get_management_page(provider_sub_id: str, provider: FakeProvider) -> HTMLResponse:
    return HTMLResponse(render_management_page(provider.get_last_event(provider_sub_id)))


@router.post("/subscriptions/{provider_sub_id}")
def submit_management_form(
    provider_sub_id: str,
    event_type: Annotated[BillingEventType, Form(alias="type")],
    provider: FakeProvider,
    context: AppContext,
) -> RedirectResponse:
    deliver_event(context, provider.create_event(provider_sub_id, event_type))
    return RedirectResponse(provider.get_management_url(provider_sub_id), HTTPStatus.SEE_OTHER)
