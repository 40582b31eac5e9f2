from enum import StrEnum
from uuid import UUID

from pydantic import Field

from teeyori.core.schemas import RequestModel, ResponseModel, SocketPayload
from teeyori.models.notifications import NotificationType


class NotificationEvent(StrEnum):
    LIKE = "like"
    MATCH = "match"
    MESSAGE = "message"
    ROUND_PROPOSED = "round_proposed"
    ROUND_ACCEPTED = "round_accepted"
    ROUND_DECLINED = "round_declined"
    ROUND_WITHDRAWN = "round_withdrawn"
    ROUND_CANCELED = "round_canceled"
    ROUND_REMINDER = "round_reminder"
    VERIFICATION_APPROVED = "verification_approved"
    VERIFICATION_REJECTED = "verification_rejected"

    @property
    def type(self) -> NotificationType:
        """The preference that switches this event off: the first word of its value."""
        return NotificationType(self.value.partition("_")[0])


class Notification(SocketPayload):
    """The payload of `notification:new`, and the data of the push message with the same `id`."""

    id: UUID
    type: NotificationType
    event: NotificationEvent
    recipient_id: UUID
    actor_id: UUID | None
    actor_nickname: str | None
    match_id: UUID | None


class AccountUpdate(SocketPayload):
    """The payload of `account:updated`, after which the app refetches the member's state."""

    user_id: UUID


class PushTokenRequest(RequestModel):
    token: str = Field(min_length=1, max_length=512)


class NotificationPreferences(ResponseModel):
    """Whether each type of notification is enabled."""

    like: bool
    match: bool
    message: bool
    round: bool
    verification: bool


class NotificationPreferenceRequest(RequestModel):
    is_enabled: bool
