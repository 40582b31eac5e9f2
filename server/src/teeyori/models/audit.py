from datetime import datetime
from enum import StrEnum

from sqlalchemy import Index
from sqlalchemy.orm import Mapped, mapped_column

from teeyori.models.base import Base, UserReference, UuidPrimaryKey


class AuditAction(StrEnum):
    READ_ID_IMAGE = "read_id_image"
    APPROVE_VERIFICATION = "approve_verification"
    REJECT_VERIFICATION = "reject_verification"
    SUSPEND = "suspend"
    REMOVE_POST = "remove_post"
    DISMISS = "dismiss"
    REINSTATE = "reinstate"


class AuditEntry(Base):
    """A moderator's decision, or read of an ID image. It holds no text that a member wrote."""

    __tablename__ = "audit_entries"
    __table_args__ = (Index(None, "created_at", "id"), Index(None, "action", "created_at", "id"))

    id: Mapped[UuidPrimaryKey]
    actor_id: Mapped[UserReference]
    action: Mapped[AuditAction]
    target_user_id: Mapped[UserReference] = mapped_column(index=True)
    # The type of the ID image, the rejection reason or the reason of the report.
    detail: Mapped[str | None]
    created_at: Mapped[datetime]
