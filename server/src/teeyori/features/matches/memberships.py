"""Finds the matches of a member, with everything that the send rule reads."""

from collections.abc import Collection
from uuid import UUID

from sqlalchemy import bindparam, exists, select
from sqlalchemy.orm import Session, aliased

from teeyori.core.database import has_row_locks, lock_users
from teeyori.core.errors import NotFoundError
from teeyori.features.matches.rules import Membership
from teeyori.models.matches import Match, MatchMember
from teeyori.models.profiles import Profile
from teeyori.models.safety import Block
from teeyori.models.subscriptions import Subscription

PartnerProfile = aliased(Profile, name="partner_profile")

# A block hides the match only from the blocker, so that the blocked member can still report it.
IS_MATCH_VISIBLE = ~exists().where(
    Block.blocker_id == MatchMember.user_id, Block.blocked_id == MatchMember.partner_id
)

# These are built once, because every message runs them.
MEMBERSHIPS_QUERY = (
    select(
        MatchMember.match_id,
        Match.closed_at,
        Match.last_sequence,
        MatchMember.user_id,
        Profile.account_status.label("status"),
        Profile.gender,
        Profile.verification,
        Subscription.state.label("subscription_state"),
        Subscription.current_period_end,
        MatchMember.partner_id,
        PartnerProfile.account_status.label("partner_status"),
        PartnerProfile.verification.label("partner_verification"),
    )
    .join_from(MatchMember, Match)
    .join(Profile, Profile.user_id == MatchMember.user_id)
    .outerjoin(Subscription, Subscription.user_id == MatchMember.user_id)
    .outerjoin(PartnerProfile, PartnerProfile.user_id == MatchMember.partner_id)
    .where(MatchMember.user_id == bindparam("user_id"))
)
MEMBERSHIP_QUERY = MEMBERSHIPS_QUERY.where(MatchMember.match_id == bindparam("match_id"))
VISIBLE_MEMBERSHIPS_QUERY = MEMBERSHIPS_QUERY.where(
    MatchMember.match_id.in_(bindparam("match_ids")), IS_MATCH_VISIBLE
)


class MatchNotFoundError(NotFoundError):
    def __init__(self, match_id: UUID) -> None:
        super().__init__("match_not_found", f"match {match_id} is not one of the caller's matches")


def load_visible_memberships(
    session: Session, user_id: UUID, match_ids: Collection[UUID]
) -> dict[UUID, Membership]:
    parameters = {"user_id": user_id, "match_ids": list(match_ids)}
    rows = session.execute(VISIBLE_MEMBERSHIPS_QUERY, parameters).mappings()
    return {row["match_id"]: Membership(**row) for row in rows}


def get_visible_membership(session: Session, user_id: UUID, match_id: UUID) -> Membership:
    membership = load_visible_memberships(session, user_id, [match_id]).get(match_id)
    if membership is None:
        raise MatchNotFoundError(match_id)
    return membership


def lock_membership(session: Session, user_id: UUID, match_id: UUID) -> Membership:
    """Lock both members for a write, and return the membership as it is under that lock.

    It includes a match that a block has hidden, so that the blocker's queued messages are refused
    as `closed` like the partner's.
    """
    membership = get_membership(session, user_id, match_id)
    if not has_row_locks(session):
        return membership
    lock_users(session, user_id, membership.partner_id)
    return get_membership(session, user_id, match_id)


def get_membership(session: Session, user_id: UUID, match_id: UUID) -> Membership:
    # The connection runs a statement in half the time of the session, but does not autoflush.
    session.flush()
    parameters = {"user_id": user_id, "match_id": match_id}
    row = session.connection().execute(MEMBERSHIP_QUERY, parameters).mappings().one_or_none()
    if row is None:
        raise MatchNotFoundError(match_id)
    return Membership(**row)
