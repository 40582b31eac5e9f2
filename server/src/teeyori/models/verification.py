from datetime import datetime
from enum import StrEnum

from sqlalchemy import Index
from sqlalchemy.orm import Mapped, mapped_column

from teeyori.models.base import Base, UserReference, UuidPrimaryKey
from teeyori.models.profiles import VerificationState


class RejectionReason(StrEnum):
    UNREADABLE = "unreadable"
    BIRTH_DATE_MISMATCH = "birth_date_mismatch"
    GENDER_MISMATCH = "gender_mismatch"
    FACE_MISMATCH = "face_mismatch"
    DOCUMENT_NOT_ACCEPTED = "document_not_accepted"
    DOCUMENT_EXPIRED = "document_expired"
    OTHER = "other"


class VerificationRequest(Base):
    __tablename__ = "verification_requests"
    __table_args__ = (Index(None, "state", "submitted_at", "id"),)

    id: Mapped[UuidPrimaryKey]
    user_id: Mapped[UserReference] = mapped_column(index=True)
    doc_key: Mapped[str]
    selfie_key: Mapped[str]
    state: Mapped[VerificationState] = mapped_column(default=VerificationState.PENDING)
    reviewer_id: Mapped[UserReference | None]
    reason: Mapped[RejectionReason | None]
    submitted_at: Mapped[datetime]
    decided_at: Mapped[datetime | None]
