"""Who may send and who may read messages."""

from dataclasses import dataclass
from datetime import datetime
from enum import StrEnum
from uuid import UUID

from teeyori.core.errors import ForbiddenError
from teeyori.features.billing.rules import has_premium
from teeyori.models.profiles import Gender, VerificationState
from teeyori.models.subscriptions import SubscriptionState
from teeyori.models.users import UserStatus


class SendRestriction(StrEnum):
    CLOSED = "closed"
    PARTNER_UNAVAILABLE = "partner_unavailable"
    UNVERIFIED = "unverified"
    PREMIUM_REQUIRED = "premium_required"


ERROR_CODES = {
    SendRestriction.CLOSED: "match_closed",
    SendRestriction.PARTNER_UNAVAILABLE: "partner_unavailable",
    SendRestriction.UNVERIFIED: "verification_required",
    SendRestriction.PREMIUM_REQUIRED: "premium_required",
}


@dataclass(frozen=True)
class Membership:
    """A match from the side of the member `user_id`."""

    match_id: UUID
    closed_at: datetime | None
    last_sequence: int
    user_id: UUID
    status: UserStatus
    gender: Gender
    verification: VerificationState
    subscription_state: SubscriptionState | None
    current_period_end: datetime | None
    partner_id: UUID
    # These are None once a deleted partner's profile is purged.
    partner_status: UserStatus | None
    partner_verification: VerificationState | None


def get_send_restrictions(membership: Membership, now: datetime) -> list[SendRestriction]:
    """Return what prevents the member from sending, in the order in which to resolve it.

    A restriction that the member cannot resolve is returned alone, so that the app never offers
    a plan for a conversation that the plan would not unlock.
    """
    if membership.closed_at is not None:
        return [SendRestriction.CLOSED]
    if membership.status != UserStatus.ACTIVE or membership.partner_status != UserStatus.ACTIVE:
        return [SendRestriction.PARTNER_UNAVAILABLE]

    restrictions = []
    if membership.verification != VerificationState.APPROVED:
        restrictions.append(SendRestriction.UNVERIFIED)
    is_premium = has_premium(membership.subscription_state, membership.current_period_end, now)
    if membership.gender == Gender.MAN and not is_premium:
        restrictions.append(SendRestriction.PREMIUM_REQUIRED)
    return restrictions


def require_send_permission(membership: Membership, now: datetime) -> None:
    if restrictions := get_send_restrictions(membership, now):
        raise ForbiddenError(
            ERROR_CODES[restrictions[0]],
            f"sending in match {membership.match_id} is restricted: {', '.join(restrictions)}",
        )


def can_read_messages(verification: VerificationState | None) -> bool:
    """Japan requires an age check before a member receives message content."""
    return verification == VerificationState.APPROVED
