"""Reads matches as one member sees them, in a constant number of queries per page."""

from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import bindparam, exists, func, select
from sqlalchemy.orm import Session, aliased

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

PartnerMember = aliased(MatchMember, name="partner_member")
LastMessage = aliased(Message, name="last_message")

UNREAD_COUNT_QUERY = select(func.count()).where(
    Message.match_id == MatchMember.match_id,
    Message.sequence > MatchMember.read_sequence,
    Message.sender_id != MatchMember.user_id,
)
TOTAL_UNREAD_COUNT_QUERY = UNREAD_COUNT_QUERY.where(
    MatchMember.user_id == bindparam("user_id"), IS_MATCH_VISIBLE
)
MATCH_DETAILS_QUERY = (
    select(
        MatchMember.match_id,
        Match.created_at,
        Match.last_activity_at,
        Match.closed_at,
        MatchMember.is_acknowledged,
        MatchMember.read_sequence,
        PartnerMember.read_sequence.label("partner_read_sequence"),
        UNREAD_COUNT_QUERY.label("unread_count"),
        LastMessage,
    )
    .join_from(MatchMember, Match)
    .join(
        PartnerMember,
        (PartnerMember.match_id == Match.id) & (PartnerMember.user_id == MatchMember.partner_id),
    )
    .outerjoin(
        LastMessage,
        (LastMessage.match_id == Match.id) & (LastMessage.sequence == Match.last_sequence),
    )
    .where(
        MatchMember.user_id == bindparam("user_id"),
        MatchMember.match_id.in_(bindparam("match_ids")),
    )
)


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
    return session.execute(TOTAL_UNREAD_COUNT_QUERY, {"user_id": user_id}).scalar_one()


def load_match_responses(
    session: Session, viewer: Viewer, memberships: Sequence[Membership]
) -> list[MatchResponse]:
    match_ids = [membership.match_id for membership in memberships]
    rows = session.execute(MATCH_DETAILS_QUERY, {"user_id": viewer.id, "match_ids": match_ids})
    rows_by_match_id = {row.match_id: row for row in rows}
    partners = load_partners(session, viewer, memberships)

    def build_response(membership: Membership) -> MatchResponse:
        row = rows_by_match_id[membership.match_id]
        message = MessageResponse.model_validate(row.last_message) if row.last_message else None
        return MatchResponse(
            id=row.match_id,
            partner=partners[membership.partner_id],
            created_at=row.created_at,
            last_activity_at=row.last_activity_at,
            is_closed=row.closed_at is not None,
            is_acknowledged=row.is_acknowledged,
            last_message=redact_message(message, membership.verification) if message else None,
            unread_count=row.unread_count,
            read_sequence=row.read_sequence,
            partner_read_sequence=row.partner_read_sequence,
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
