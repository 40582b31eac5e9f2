from pathlib import Path
from string import Template

from dev.billing.plans import PLAN_OFFERS
from teeyori.adapters.billing import BillingEvent, BillingEventType
from teeyori.core.clock import get_japan_day

TEMPLATE = Template(Path(__file__).with_suffix(".html").read_text(encoding="utf-8"))

STATUS_LABELS = {
    BillingEventType.PAYMENT_SUCCEEDED: "Active",
    BillingEventType.CANCELED: "Canceled",
    BillingEventType.PERIOD_ENDED: "Expired",
    BillingEventType.RENEWAL_FAILED: "Payment failed",
}


def render_management_page(last_event: BillingEvent) -> str:
    offer = PLAN_OFFERS[last_event.plan]
    return TEMPLATE.substitute(
        event_type=last_event.type,
        status=STATUS_LABELS[last_event.type],
        month_count=offer.month_count,
        price=f"¥{offer.price:,}",
        period_end=get_japan_day(last_event.current_period_end),
    )
