"""Reads matches as one member sees them, in a constant number of queries per page."""

from collections.abc import Collection, Sequence
from uuid import UUID

from sqlalchemy import Select, exists, func, select
from sqlalchemy.orm import Session

from teeyori.core.pagination import Page, PageRequest, load_page
from teeyori.features.matches.memberships import (
    IS_MATCH_VISIBLE,
    get_visible_membership,
    load_visible_memberships,
)
from teeyori.features.matches.rules import Membership, get_send_restrictions
from teeyori.features.matches.schemas import (
    MatchCategory,
    MatchPartner,
    MatchResponse,
    MessageResponse,
    redact_message,
)
from teeyori.features.media.urls import Viewer
from teeyori.features.profiles.loaders import load_profile_summaries, load_public_profiles
from teeyori.models.matches import Match, MatchMember, Message
from teeyori.models.users import User, UserStatus

IS_MATCH_AVAILABLE = Match.closed_at.is_(None) & exists().where(
    User.id == MatchMember.partner_id, User.status == UserStatus.ACTIVE
)
IS_MATCH_NEW = IS_MATCH_AVAILABLE & (Match.last_sequence == 0)
CATEGORY_FILTERS = {
    MatchCategory.NEW: IS_MATCH_NEW,
    MatchCategory.CONVERSATIONS: ~IS_MATCH_NEW,
    MatchCategory.UNACKNOWLEDGED: IS_MATCH_AVAILABLE & ~MatchMember.is_acknowledged,
}


def load_match_page(
    session: Session, viewer: Viewer, category: MatchCategory | None, page_request: PageRequest
) -> Page[MatchResponse]:
    statement = (
        select(Match.id).join(MatchMember).where(MatchMember.user_id == viewer.id, IS_MATCH_VISIBLE)
    )
    if category:
        statement = statement.where(CATEGORY_FILTERS[category])
    match_ids, next_cursor = load_page(
        session, statement, [Match.last_activity_at, Match.id], page_request
    )
    memberships = load_visible_memberships(session, viewer.id, match_ids)
    # On PostgreSQL, a block can commit between the two queries.
    ordered = [memberships[match_id] for match_id in match_ids if match_id in memberships]
    return Page(items=load_match_responses(session, viewer, ordered), next_cursor=next_cursor)


def load_match(session: Session, viewer: Viewer, match_id: UUID) -> MatchResponse:
    membership = get_visible_membership(session, viewer.id, match_id)
    return load_match_responses(session, viewer, [membership])[0]


def count_unread_messages(session: Session, user_id: UUID) -> int:
    return sum(count for _, count in session.execute(select_unread_counts(user_id)))


def select_unread_counts(user_id: UUID) -> Select[UUID, int]:
    """Select the id and the unread count of each match in which `user_id` has unread messages."""
    return (
        select(MatchMember.match_id, func.count())
        .join(Message, Message.match_id == MatchMember.match_id)
        .where(
            MatchMember.user_id == user_id,
            IS_MATCH_VISIBLE,
            Message.sequence > MatchMember.read_sequence,
            Message.sender_id != user_id,
        )
        .group_by(MatchMember.match_id)
    )


def load_match_responses(
    session: Session, viewer: Viewer, memberships: Sequence[Membership]
) -> list[MatchResponse]:
    match_ids = [membership.match_id for membership in memberships]
    matches = load_matches(session, match_ids)
    partners = load_partners(session, viewer, memberships)
    last_messages = load_last_messages(session, match_ids)
    unread_counts = load_unread_counts(session, viewer.id, match_ids)
    members = load_match_members(session, match_ids)

    def build_response(membership: Membership) -> MatchResponse:
        match = matches[membership.match_id]
        message = last_messages.get(match.id)
        return MatchResponse(
            id=match.id,
            partner=partners[membership.partner_id],
            created_at=match.created_at,
            last_activity_at=match.last_activity_at,
            is_closed=match.closed_at is not None,
            is_acknowledged=members[match.id, viewer.id].is_acknowledged,
            last_message=redact_message(message, membership.verification) if message else None,
            unread_count=unread_counts.get(match.id, 0),
            read_sequence=members[match.id, viewer.id].read_sequence,
            partner_read_sequence=members[match.id, membership.partner_id].read_sequence,
            send_restrictions=get_send_restrictions(membership, viewer.now),
        )

    return [build_response(membership) for membership in memberships]


def load_partners(
    session: Session, viewer: Viewer, memberships: Sequence[Membership]
) -> dict[UUID, MatchPartner]:
    partner_ids = [membership.partner_id for membership in memberships]
    open_match_partner_ids = [
        membership.partner_id for membership in memberships if membership.closed_at is None
    ]
    summaries = load_profile_summaries(session, viewer, partner_ids)
    profiles = load_public_profiles(session, viewer, open_match_partner_ids)
    return {
        partner_id: MatchPartner(
            user_id=partner_id,
            nickname=summaries[partner_id].nickname if partner_id in summaries else None,
            profile=profiles.get(partner_id),
        )
        for partner_id in partner_ids
    }


def load_matches(session: Session, match_ids: Collection[UUID]) -> dict[UUID, Match]:
    matches = session.scalars(select(Match).where(Match.id.in_(match_ids)))
    return {match.id: match for match in matches}


def load_last_messages(
    session: Session, match_ids: Collection[UUID]
) -> dict[UUID, MessageResponse]:
    messages = session.scalars(
        select(Message)
        .join_from(Match, Message)
        .where(Match.id.in_(match_ids), Message.sequence == Match.last_sequence)
    )
    return {message.match_id: MessageResponse.model_validate(message) for message in messages}


def load_unread_counts(
    session: Session, user_id: UUID, match_ids: Collection[UUID]
) -> dict[UUID, int]:
    statement = select_unread_counts(user_id).where(MatchMember.match_id.in_(match_ids))
    return dict(session.execute(statement).all())


def load_match_members(
    session: Session, match_ids: Collection[UUID]
) -> dict[tuple[UUID, UUID], MatchMember]:
    members = session.scalars(select(MatchMember).where(MatchMember.match_id.in_(match_ids)))
    return {(member.match_id, member.user_id): member for member in members}
