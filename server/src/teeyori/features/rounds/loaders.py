"""Reads the rounds of one member."""

from datetime import date, datetime, timedelta
from uuid import UUID

from sqlalchemy import ColumnElement, exists, select
from sqlalchemy.orm import Session

from teeyori.core.clock import get_japan_day, get_japan_instant
from teeyori.core.errors import NotFoundError
from teeyori.core.pagination import Page, PageRequest, load_page
from teeyori.features.media.urls import Viewer
from teeyori.features.profiles.loaders import load_profile_summaries
from teeyori.features.rounds.rules import get_partner_id
from teeyori.features.rounds.schemas import RoundResponse, UpcomingRound, build_round_response
from teeyori.models.matches import Match
from teeyori.models.profiles import Profile
from teeyori.models.rounds import Round, RoundState


def build_participant_filter(user_id: UUID) -> ColumnElement[bool]:
    return (Round.proposer_id == user_id) | (Round.invitee_id == user_id)


def get_round(session: Session, user_id: UUID, round_id: UUID) -> Round:
    golf_round = session.get(Round, round_id)
    if golf_round is None or user_id not in (golf_round.proposer_id, golf_round.invitee_id):
        raise NotFoundError("round_not_found", f"round {round_id} is not one of the caller's")
    return golf_round


def load_round_response(
    session: Session, user_id: UUID, golf_round: Round, now: datetime
) -> RoundResponse:
    return build_round_response(golf_round, session.get_one(Profile, user_id), now)


def has_accepted_round(session: Session, user_id: UUID, day: date) -> bool:
    accepted_round_exists = exists().where(
        build_participant_filter(user_id),
        Round.state == RoundState.ACCEPTED,
        Round.starts_at >= get_japan_instant(day),
        Round.starts_at < get_japan_instant(day + timedelta(days=1)),
    )
    return session.execute(select(accepted_round_exists)).scalar_one()


def load_upcoming_round_page(
    session: Session, viewer: Viewer, page_request: PageRequest
) -> Page[UpcomingRound]:
    statement = (
        select(Round)
        .join(Match)
        .where(
            build_participant_filter(viewer.id),
            Round.state == RoundState.ACCEPTED,
            # A round stays for its whole day, so that a member who is late still finds it.
            Round.starts_at >= get_japan_instant(get_japan_day(viewer.now)),
            Match.closed_at.is_(None),
        )
    )
    rounds, next_cursor = load_page(
        session, statement, [Round.starts_at, Round.id], page_request, ascending=True
    )
    viewer_profile = session.get_one(Profile, viewer.id)
    partner_ids = [get_partner_id(golf_round, viewer.id) for golf_round in rounds]
    partners = load_profile_summaries(session, viewer, partner_ids)
    items = [
        UpcomingRound(
            **dict(build_round_response(golf_round, viewer_profile, viewer.now)),
            partner=partners[partner_id],
        )
        for golf_round, partner_id in zip(rounds, partner_ids, strict=True)
        if partner_id in partners
    ]
    return Page(items=items, next_cursor=next_cursor)
