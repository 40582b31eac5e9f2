"""A member's download of their own data."""

from typing import Any
from uuid import UUID

from sqlalchemy import Select, select
from sqlalchemy.orm import Session

from teeyori.features.accounts.schemas import AccountExport
from teeyori.features.feed.service import load_feed_posts
from teeyori.features.media.urls import Viewer
from teeyori.features.notifications.service import load_preferences
from teeyori.features.profiles.service import load_account
from teeyori.features.rounds.loaders import build_participant_filter
from teeyori.features.rounds.schemas import RoundResponse, build_round_response
from teeyori.models.availability import Availability
from teeyori.models.likes import Like, Skip
from teeyori.models.matches import Match, MatchMember, Message
from teeyori.models.posts import Post, PostLike
from teeyori.models.profiles import Profile
from teeyori.models.rounds import Round
from teeyori.models.safety import Block, Report
from teeyori.models.subscriptions import Subscription
from teeyori.models.verification import VerificationRequest


def load_export(session: Session, viewer: Viewer) -> AccountExport:
    lists = {
        field_name: session.scalars(query).all()
        for field_name, query in build_list_queries(viewer.id).items()
    }
    posts = session.scalars(select(Post).filter_by(author_id=viewer.id).order_by(Post.created_at))
    return AccountExport.model_validate(
        {
            **lists,
            "exported_at": viewer.now,
            "account": load_account(session, viewer),
            "posts": load_feed_posts(session, viewer, posts.all()),
            "rounds": load_rounds(session, viewer),
            "subscription": session.get(Subscription, viewer.id),
            "notification_preferences": load_preferences(session, viewer.id),
        }
    )


def build_list_queries(user_id: UUID) -> dict[str, Select[Any]]:
    """Return the query of each `AccountExport` field that is a list of stored rows."""
    return {
        "verification_requests": select(VerificationRequest)
        .filter_by(user_id=user_id)
        .order_by(VerificationRequest.submitted_at),
        "availability": select(Availability).filter_by(user_id=user_id).order_by(Availability.day),
        "sent_likes": select(Like).filter_by(from_id=user_id).order_by(Like.created_at),
        "skips": select(Skip).filter_by(from_id=user_id).order_by(Skip.until),
        "matches": select(Match)
        .join(MatchMember)
        .where(MatchMember.user_id == user_id)
        .order_by(Match.created_at),
        "sent_messages": select(Message)
        .filter_by(sender_id=user_id)
        .order_by(Message.match_id, Message.sequence),
        "liked_post_ids": select(PostLike.post_id).filter_by(user_id=user_id),
        "blocks": select(Block).filter_by(blocker_id=user_id).order_by(Block.created_at),
        "sent_reports": select(Report).filter_by(reporter_id=user_id).order_by(Report.created_at),
    }


def load_rounds(session: Session, viewer: Viewer) -> list[RoundResponse]:
    rows = session.execute(
        select(Round, Profile)
        .join(Profile, Profile.user_id == viewer.id)
        .where(build_participant_filter(viewer.id))
        .order_by(Round.starts_at)
    )
    return [build_round_response(golf_round, profile, viewer.now) for golf_round, profile in rows]
