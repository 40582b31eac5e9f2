from datetime import datetime
from enum import StrEnum

from sqlalchemy import Index
from sqlalchemy.orm import Mapped, mapped_column

from teeyori.models.base import Base, UserReference


class Plan(StrEnum):
    MONTH1 = "month1"
    MONTH6 = "month6"
    MONTH12 = "month12"


class SubscriptionState(StrEnum):
    ACTIVE = "active"
    CANCELED_ACTIVE = "canceled_active"
    PAST_DUE = "past_due"
    EXPIRED = "expired"


class Subscription(Base):
    __tablename__ = "subscriptions"
    __table_args__ = (Index(None, "state", "current_period_end"),)

    user_id: Mapped[UserReference] = mapped_column(primary_key=True)
    provider_sub_id: Mapped[str]
    plan: Mapped[Plan]
    state: Mapped[SubscriptionState]
    current_period_end: Mapped[datetime]
    last_event_at: Mapped[datetime]


class AppliedBillingEvent(Base):
    """The id of a provider event that was applied, kept to ignore its duplicates."""

    __tablename__ = "applied_billing_events"

    id: Mapped[str] = mapped_column(primary_key=True)
    user_id: Mapped[UserReference] = mapped_column(index=True)
