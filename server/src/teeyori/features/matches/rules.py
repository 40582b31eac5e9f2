"""Who may send and who may read messages."""

from dataclasses import dataclass
from datetime import datetime
from enum import StrEnum
from uuid import UUID

from teeyori.core.errors import ForbiddenError
from teeyori.features.billing.rules import has_premium
from teeyori.models.matches import Match
from teeyori.models.profiles import Gender, Profile, VerificationState
from teeyori.models.subscriptions import Subscription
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
    """A match from the side of the member who owns `profile` and `subscription`."""

    match: Match
    profile: Profile
    subscription: Subscription | None
    partner_id: UUID
    # None once a deleted partner's data is purged.
    partner_profile: Profile | None

    @property
    def user_id(self) -> UUID:
        return self.profile.user_id


def get_send_restrictions(membership: Membership, now: datetime) -> list[SendRestriction]:
    """Return what prevents the member from sending, in the order in which to resolve it.

    A restriction that the member cannot resolve is returned alone, so that the app never offers
    a plan for a conversation that the plan would not unlock.
    """
    if membership.match.closed_at is not None:
        return [SendRestriction.CLOSED]
    if not (is_active(membership.profile) and is_active(membership.partner_profile)):
        return [SendRestriction.PARTNER_UNAVAILABLE]

    restrictions = []
    if membership.profile.verification != VerificationState.APPROVED:
        restrictions.append(SendRestriction.UNVERIFIED)
    if membership.profile.gender == Gender.MAN and not has_premium(membership.subscription, now):
        restrictions.append(SendRestriction.PREMIUM_REQUIRED)
    return restrictions


def require_send_permission(membership: Membership, now: datetime) -> None:
    if restrictions := get_send_restrictions(membership, now):
        raise ForbiddenError(
            ERROR_CODES[restrictions[0]],
            f"sending in match {membership.match.id} is restricted: {', '.join(restrictions)}",
        )


def can_read_messages(profile: Profile | None) -> bool:
    """Japanese law requires an age check before a member receives message content."""
    return profile is not None and profile.verification == VerificationState.APPROVED


def is_active(profile: Profile | None) -> bool:
    return profile is not None and profile.account_status == UserStatus.ACTIVE
