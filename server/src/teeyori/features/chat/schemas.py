from enum import StrEnum
from uuid import UUID

from pydantic import Field

from teeyori.core.schemas import RequestModel, SocketPayload
from teeyori.core.text import Text
from teeyori.features.matches.schemas import MessageResponse

# The largest value of a PostgreSQL integer column.
MAX_SEQUENCE = 2**31 - 1


class SendError(StrEnum):
    """Why a message was not stored. Only after `temporary_failure` does the app resend it."""

    NOT_ALLOWED = "not_allowed"
    CLOSED = "closed"
    TOO_LONG = "too_long"
    TEMPORARY_FAILURE = "temporary_failure"


class SendErrorReason(StrEnum):
    """Refines `not_allowed`, or `temporary_failure` in the last three values."""

    UNVERIFIED = "unverified"
    PREMIUM_REQUIRED = "premium_required"
    PARTNER_UNAVAILABLE = "partner_unavailable"
    MATCH_NOT_FOUND = "match_not_found"
    ACCOUNT_SUSPENDED = "account_suspended"
    INVALID_PAYLOAD = "invalid_payload"
    INVALID_TOKEN = "invalid_token"  # noqa: S105
    RATE_LIMITED = "rate_limited"
    SERVER_ERROR = "server_error"


class SendRequest(RequestModel, SocketPayload):
    """The payload of `message:send`."""

    match_id: UUID
    client_id: UUID
    # Socket.IO can deliver bytes, which lax mode would decode after the check for NUL.
    body: Text = Field(strict=True)


class SendSuccess(SocketPayload):
    """The acknowledgement of a `message:send` whose message is stored."""

    message: MessageResponse


class SendFailure(SocketPayload):
    """The acknowledgement of any other `message:send`."""

    error: SendError
    reason: SendErrorReason | None


class ReadPositionRequest(RequestModel):
    sequence: int = Field(ge=0, le=MAX_SEQUENCE)


class ReadPosition(SocketPayload):
    """The payload of `message:read`: `readerId` has read every message through `sequence`."""

    match_id: UUID
    reader_id: UUID
    sequence: int
