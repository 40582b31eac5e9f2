from enum import StrEnum
from uuid import UUID

from teeyori.core.schemas import ResponseModel, SocketPayload


class LikeDirection(StrEnum):
    RECEIVED = "received"
    SENT = "sent"


class MatchReference(ResponseModel):
    id: UUID


class LikeResult(ResponseModel):
    match: MatchReference | None
    remaining_like_count: int


class LikeSummary(ResponseModel):
    received_count: int
    remaining_like_count: int


class NewLikePayload(SocketPayload):
    """The payload of `like:new`. `userId` is the sender of the like."""

    user_id: UUID
