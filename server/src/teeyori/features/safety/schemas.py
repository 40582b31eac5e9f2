from datetime import datetime
from enum import StrEnum
from typing import Annotated, Self
from uuid import UUID

from pydantic import Field, model_validator

from teeyori.core.schemas import RequestModel, ResponseModel
from teeyori.core.text import Text
from teeyori.models.safety import ReportReason


class ReportRequest(RequestModel):
    target_user_id: UUID
    reason: ReportReason
    post_id: UUID | None = Field(default=None, description="Report this post of the target.")
    match_id: UUID | None = Field(default=None, description="Report this conversation.")
    note: Annotated[Text, Field(max_length=300)] | None = None

    @model_validator(mode="after")
    def refuse_two_subjects(self) -> Self:
        if self.post_id and self.match_id:
            raise ValueError("postId and matchId are mutually exclusive")
        return self


class OwnReport(ResponseModel):
    id: UUID
    target_user_id: UUID
    reason: ReportReason
    note: str | None
    created_at: datetime


class BlockedMember(ResponseModel):
    user_id: UUID
    nickname: str
    blocked_at: datetime


class EvidenceType(StrEnum):
    PROFILE = "profile"
    POST = "post"
    CONVERSATION = "conversation"


class EvidenceMessage(ResponseModel):
    """`course` and `meetingPoint` are the text of a round invitation, whose `body` is empty."""

    sender_id: UUID
    body: str
    course: str | None
    meeting_point: str | None
    created_at: datetime


class EvidenceContent(ResponseModel):
    type: EvidenceType
    nickname: str | None = Field(default=None, description="The nickname of a reported profile.")
    text: str = Field(default="", description="The bio of a profile, or the caption of a post.")
    messages: list[EvidenceMessage] = Field(default_factory=list, description="Oldest first.")


class StoredEvidence(EvidenceContent):
    """The value of `Report.evidence`."""

    image_keys: list[str] = Field(default_factory=list)
