from datetime import datetime
from enum import StrEnum
from uuid import UUID

from pydantic import Field

from teeyori.core.schemas import ResponseModel, SocketPayload
from teeyori.features.matches.rules import SendRestriction, can_read_messages
from teeyori.features.profiles.schemas import PublicProfile
from teeyori.models.profiles import VerificationState


class MatchCategory(StrEnum):
    """A subset of a member's matches.

    `new` is the open matches without a message, and `conversations` all the others.
    `unacknowledged` is the open matches whose match sheet the member has not seen.
    """

    NEW = "new"
    CONVERSATIONS = "conversations"
    UNACKNOWLEDGED = "unacknowledged"


class MessageResponse(SocketPayload):
    """A stored message, and the payload of `message:new`."""

    id: UUID
    match_id: UUID
    sequence: int = Field(description="Counts from 1 without gaps within the match.")
    sender_id: UUID
    client_id: UUID
    body: str | None = Field(description="Null until the viewer is verified.")
    round_id: UUID | None = Field(description="Set on a round invitation, whose `body` is empty.")
    created_at: datetime
    read_at: datetime | None


class MatchPartner(ResponseModel):
    user_id: UUID
    nickname: str | None = Field(description="Null if the partner deleted their account.")
    profile: PublicProfile | None = Field(
        description="Null if the match is closed or the partner is suspended."
    )


class MatchResponse(ResponseModel):
    id: UUID
    partner: MatchPartner
    created_at: datetime
    last_activity_at: datetime
    is_closed: bool
    is_acknowledged: bool
    last_message: MessageResponse | None
    unread_count: int
    read_sequence: int
    partner_read_sequence: int
    send_restrictions: list[SendRestriction] = Field(description="Empty if the viewer may send.")


class MatchEvent(SocketPayload):
    """The payload of `match:new` and `match:closed`."""

    match_id: UUID


class UnreadCount(ResponseModel):
    unread_count: int


def redact_message(
    message: MessageResponse, viewer_verification: VerificationState | None
) -> MessageResponse:
    """Return `message` without its body if the viewer may not read it."""
    if can_read_messages(viewer_verification):
        return message
    return message.model_copy(update={"body": None})
