from datetime import datetime
from enum import StrEnum
from typing import Any
from uuid import UUID

from sqlalchemy import JSON, ForeignKey, Index
from sqlalchemy.orm import Mapped, mapped_column

from teeyori.models.base import Base, UserReference, UuidPrimaryKey


class ReportReason(StrEnum):
    FAKE = "fake"
    SOLICITATION = "solicitation"
    HARASSMENT = "harassment"
    INAPPROPRIATE = "inappropriate"
    OTHER = "other"


class ReportState(StrEnum):
    OPEN = "open"
    ACTIONED = "actioned"
    DISMISSED = "dismissed"


class Report(Base):
    __tablename__ = "reports"
    __table_args__ = (
        Index(None, "state", "target_user_id", "reporter_id"),
        Index(None, "state", "created_at", "id"),
        Index(None, "target_user_id", "state", "created_at", "id"),
    )

    id: Mapped[UuidPrimaryKey]
    reporter_id: Mapped[UserReference] = mapped_column(index=True)
    target_user_id: Mapped[UserReference]
    # Not a foreign key: the report outlives the post.
    post_id: Mapped[UUID | None]
    reason: Mapped[ReportReason]
    note: Mapped[str | None]
    state: Mapped[ReportState] = mapped_column(default=ReportState.OPEN)
    # A copy of the reported content; null after its retention period.
    evidence: Mapped[dict[str, Any] | None] = mapped_column(JSON(none_as_null=True))
    # Set by the resolution or the target's account deletion, and cleared with `evidence`.
    evidence_expires_at: Mapped[datetime | None] = mapped_column(index=True)
    created_at: Mapped[datetime]


class EvidenceImage(Base):
    """Prevents the deletion of an upload while a report's evidence includes it."""

    __tablename__ = "evidence_images"

    report_id: Mapped[UUID] = mapped_column(
        ForeignKey("reports.id", ondelete="CASCADE"), primary_key=True
    )
    upload_key: Mapped[str] = mapped_column(ForeignKey("uploads.key"), primary_key=True, index=True)


class Block(Base):
    __tablename__ = "blocks"

    blocker_id: Mapped[UserReference] = mapped_column(primary_key=True)
    blocked_id: Mapped[UserReference] = mapped_column(primary_key=True, index=True)
    created_at: Mapped[datetime]
