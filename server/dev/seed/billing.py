from dev.billing.delivery import purchase_plan
from dev.seed.records import UserIds
from teeyori.core.context import Context
from teeyori.models.subscriptions import Plan

PLANS_BY_NAME = {
    "Kenta": Plan.MONTH6,
    "Daichi": Plan.MONTH1,
    "Naoki": Plan.MONTH12,
    "Satoshi": Plan.MONTH1,
}


def seed_subscriptions(context: Context, user_ids: UserIds) -> None:
    for name, plan in PLANS_BY_NAME.items():
        purchase_plan(context, user_ids[name], plan)
