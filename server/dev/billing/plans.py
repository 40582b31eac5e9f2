from datetime import timedelta

from teeyori.core.schemas import ResponseModel
from teeyori.models.subscriptions import Plan


class PlanOffer(ResponseModel):
    plan: Plan
    month_count: int
    price: int
    currency: str = "JPY"


PLAN_OFFERS = {
    Plan.MONTH1: PlanOffer(plan=Plan.MONTH1, month_count=1, price=3_800),
    Plan.MONTH6: PlanOffer(plan=Plan.MONTH6, month_count=6, price=14_400),
    Plan.MONTH12: PlanOffer(plan=Plan.MONTH12, month_count=12, price=20_400),
}

PLAN_PERIODS = {
    Plan.MONTH1: timedelta(days=31),
    Plan.MONTH6: timedelta(days=183),
    Plan.MONTH12: timedelta(days=365),
}
