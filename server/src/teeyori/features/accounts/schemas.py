from datetime import datetime
from uuid import UUID

from teeyori.core.schemas import ResponseModel
from teeyori.features.availability.schemas import AvailableDay
from teeyori.features.feed.schemas import FeedPost
from teeyori.features.matches.schemas import MessageResponse
from teeyori.features.notifications.schemas import NotificationPreferences
from teeyori.features.profiles.schemas import Account
from teeyori.features.rounds.schemas import RoundResponse
from teeyori.features.safety.schemas import OwnReport
from teeyori.features.verification.schemas import VerificationStatus
from teeyori.models.subscriptions import Plan, SubscriptionState


class ExportedLike(ResponseModel):
    to_id: UUID
    created_at: datetime


class ExportedSkip(ResponseModel):
    to_id: UUID
    until: datetime


class ExportedMatch(ResponseModel):
    id: UUID
    user_a_id: UUID
    user_b_id: UUID
    created_at: datetime
    closed_at: datetime | None


class ExportedBlock(ResponseModel):
    blocked_id: UUID
    created_at: datetime


class ExportedSubscription(ResponseModel):
    plan: Plan
    state: SubscriptionState
    current_period_end: datetime


class AccountExport(ResponseModel):
    """What a member entered or did. Other members appear only as ids."""

    exported_at: datetime
    account: Account
    verification_requests: list[VerificationStatus]
    availability: list[AvailableDay]
    sent_likes: list[ExportedLike]
    skips: list[ExportedSkip]
    matches: list[ExportedMatch]
    sent_messages: list[MessageResponse]
    rounds: list[RoundResponse]
    posts: list[FeedPost]
    liked_post_ids: list[UUID]
    blocks: list[ExportedBlock]
    sent_reports: list[OwnReport]
    subscription: ExportedSubscription | None
    notification_preferences: NotificationPreferences
