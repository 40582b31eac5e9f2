"""The contract between the server and the service that charges members."""

from collections.abc import Mapping
from dataclasses import dataclass
from datetime import datetime
from enum import StrEnum
from typing import Protocol
from uuid import UUID

from teeyori.models.subscriptions import Plan


class BillingEventType(StrEnum):
    PAYMENT_SUCCEEDED = "payment_succeeded"
    CANCELED = "canceled"
    PERIOD_ENDED = "period_ended"
    RENEWAL_FAILED = "renewal_failed"


@dataclass(frozen=True)
class BillingEvent:
    """An authenticated event. `id` is the same in every delivery of one event."""

    id: str
    type: BillingEventType
    occurred_at: datetime
    user_id: UUID
    provider_sub_id: str
    plan: Plan
    current_period_end: datetime


class BillingProvider(Protocol):
    """The methods may block: the server calls them in a worker thread, outside transactions.

    They raise `UnavailableError` with the code `billing_unavailable` if the service is unreachable.
    """

    def create_checkout(self, user_id: UUID, plan: Plan) -> str:
        """Return the id of a checkout whose payment the provider attributes to `user_id`."""

    def authenticate_event(self, payload: bytes, headers: Mapping[str, str]) -> BillingEvent | None:
        """Return the event of a webhook request, or None if the provider did not send it."""

    def fetch_due_events(self, provider_sub_id: str) -> list[BillingEvent]:
        """Return the events of a subscription whose period has ended, oldest first.

        The result may include events that the provider has already delivered.
        """

    def get_management_url(self, provider_sub_id: str) -> str:
        """Return the URL of the management page, absolute or relative to the API's address."""
