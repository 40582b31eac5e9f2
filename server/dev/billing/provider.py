import hmac
import secrets
import threading
from collections.abc import Mapping
from dataclasses import replace
from pathlib import Path
from uuid import UUID, uuid4

from pydantic import TypeAdapter

from dev.billing.plans import PLAN_PERIODS
from teeyori.adapters.billing import BillingEvent, BillingEventType
from teeyori.core.clock import Clock
from teeyori.core.errors import NotFoundError
from teeyori.models.subscriptions import Plan

SIGNATURE_HEADER = "x-billing-signature"

EVENT_ADAPTER = TypeAdapter(BillingEvent)
STATE_ADAPTER = TypeAdapter(dict[UUID, BillingEvent])

# What the end of a period brings, by the type of the subscription's last event.
DUE_EVENT_TYPES = {
    BillingEventType.PAYMENT_SUCCEEDED: BillingEventType.PAYMENT_SUCCEEDED,
    BillingEventType.CANCELED: BillingEventType.PERIOD_ENDED,
}


class FakeBillingProvider:
    """A provider that charges nothing.

    Like a real one it has its own records, the last event of each member, and signs its webhook
    requests with a key that members do not have.
    """

    def __init__(self, data_directory: Path, clock: Clock) -> None:
        self._clock = clock
        self._signing_key = secrets.token_bytes(32)
        self._checkouts: dict[str, tuple[UUID, Plan]] = {}
        self._state_path = data_directory / "fake-billing.json"
        self._state_lock = threading.Lock()
        state = self._state_path.read_bytes() if self._state_path.exists() else b"{}"
        self._last_events = STATE_ADAPTER.validate_json(state)

    def create_checkout(self, user_id: UUID, plan: Plan) -> str:
        checkout_id = uuid4().hex
        self._checkouts[checkout_id] = (user_id, plan)
        return checkout_id

    def authenticate_event(self, payload: bytes, headers: Mapping[str, str]) -> BillingEvent | None:
        signature = headers.get(SIGNATURE_HEADER, "")
        if not hmac.compare_digest(signature.encode(), self._sign_payload(payload).encode()):
            return None
        return EVENT_ADAPTER.validate_json(payload)

    def fetch_due_events(self, provider_sub_id: str) -> list[BillingEvent]:
        last_event = self.get_last_event(provider_sub_id)
        due_event_type = DUE_EVENT_TYPES.get(last_event.type)
        if due_event_type is None or self._clock.now() < last_event.current_period_end:
            return [last_event]
        return [last_event, self.create_event(provider_sub_id, due_event_type)]

    def get_management_url(self, provider_sub_id: str) -> str:
        return f"/dev/billing/subscriptions/{provider_sub_id}"

    def complete_checkout(self, checkout_id: str) -> BillingEvent:
        """Start a subscription, which replaces any earlier one of the same member."""
        if checkout_id not in self._checkouts:
            raise NotFoundError("checkout_not_found", f"checkout {checkout_id!r} is not open")
        user_id, plan = self._checkouts.pop(checkout_id)
        now = self._clock.now()
        event = BillingEvent(
            id=uuid4().hex,
            type=BillingEventType.PAYMENT_SUCCEEDED,
            occurred_at=now,
            user_id=user_id,
            provider_sub_id=uuid4().hex,
            plan=plan,
            current_period_end=now + PLAN_PERIODS[plan],
        )
        self._save_event(event)
        return event

    def create_event(self, provider_sub_id: str, event_type: BillingEventType) -> BillingEvent:
        """Record an event. Every type but a cancellation acts as if the period had just ended."""
        last_event = self.get_last_event(provider_sub_id)
        now = self._clock.now()
        period_ends = {
            BillingEventType.PAYMENT_SUCCEEDED: now + PLAN_PERIODS[last_event.plan],
            BillingEventType.CANCELED: last_event.current_period_end,
        }
        event = replace(
            last_event,
            id=uuid4().hex,
            type=event_type,
            occurred_at=now,
            current_period_end=period_ends.get(event_type, min(now, last_event.current_period_end)),
        )
        self._save_event(event)
        return event

    def get_last_event(self, provider_sub_id: str) -> BillingEvent:
        with self._state_lock:
            for event in self._last_events.values():
                if event.provider_sub_id == provider_sub_id:
                    return event
        raise NotFoundError("subscription_not_found", f"no subscription {provider_sub_id!r}")

    def find_last_member_event(self, user_id: UUID) -> BillingEvent | None:
        return self._last_events.get(user_id)

    def build_webhook_request(self, event: BillingEvent) -> tuple[bytes, dict[str, str]]:
        """Return the payload and the headers with which the provider reports `event`."""
        payload = EVENT_ADAPTER.dump_json(event)
        return payload, {SIGNATURE_HEADER: self._sign_payload(payload)}

    def _sign_payload(self, payload: bytes) -> str:
        return hmac.digest(self._signing_key, payload, "sha256").hex()

    def _save_event(self, event: BillingEvent) -> None:
        with self._state_lock:
            self._last_events[event.user_id] = event
            self._state_path.write_bytes(STATE_ADAPTER.dump_json(self._last_events))
