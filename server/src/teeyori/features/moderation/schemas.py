from datetime import date, datetime
from enum import StrEnum
from uuid import UUID

from pydantic import Field

from teeyori.core.schemas import RequestModel, ResponseModel
from teeyori.features.media.schemas import Photo
from teeyori.features.profiles.schemas import OwnProfile
from teeyori.features.safety.schemas import EvidenceContent
from teeyori.models.audit import AuditAction
from teeyori.models.profiles import Gender
from teeyori.models.safety import ReportReason, ReportState
from teeyori.models.users import UserStatus
from teeyori.models.verification import RejectionReason


class ReportAction(StrEnum):
    SUSPEND = "suspend"
    REMOVE_POST = "remove_post"
    DISMISS = "dismiss"


class RejectionRequest(RequestModel):
    reason: RejectionReason


class ResolutionRequest(RequestModel):
    action: ReportAction


class QueueCounts(ResponseModel):
    verification_count: int
    report_count: int


class MemberSummary(ResponseModel):
    """`nickname` and `photo` are null before Profile Setup and after deletion."""

    user_id: UUID
    email: str | None
    status: UserStatus
    nickname: str | None
    photo: Photo | None


class PendingVerification(ResponseModel):
    id: UUID
    user_id: UUID
    member: MemberSummary
    submitted_at: datetime
    birth_date: date
    age: int
    gender: Gender
    document_url: str = Field(description="Needs the bearer token. Each read is audited.")
    selfie_url: str = Field(description="Needs the bearer token. Each read is audited.")
    previous_rejections: list[RejectionReason] = Field(description="Oldest first.")
    report_count: int = Field(description="Reports against the member that were not dismissed.")


class ReportGroup(ResponseModel):
    """The open reports against one member. `id` and `createdAt` are those of the oldest."""

    id: UUID
    target_user_id: UUID
    member: MemberSummary
    created_at: datetime
    report_count: int
    reasons: list[ReportReason] = Field(description="Most frequent first.")


class Evidence(EvidenceContent):
    images: list[Photo]


class ReportDetail(ResponseModel):
    id: UUID
    target_user_id: UUID
    reporter: MemberSummary
    post_id: UUID | None
    reason: ReportReason
    note: str | None
    state: ReportState
    evidence: Evidence | None = Field(description="Null after its retention period.")
    created_at: datetime


class AuditRecord(ResponseModel):
    id: UUID
    action: AuditAction
    detail: str | None = Field(
        description="The type of the ID image, the rejection reason or the reason of the report."
    )
    moderator_email: str | None
    member: MemberSummary
    created_at: datetime


class MemberRecord(MemberSummary):
    created_at: datetime
    profile: OwnProfile | None
    is_hidden_by_reports: bool = Field(description="Open reports hide the member from Discover.")
    decisions: list[AuditRecord] = Field(description="The most recent decisions, newest first.")
