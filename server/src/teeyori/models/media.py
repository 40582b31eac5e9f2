from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from teeyori.models.base import Base, UserReference


class UploadType(StrEnum):
    PROFILE = "profile"
    POST = "post"
    DOCUMENT = "document"
    SELFIE = "selfie"


ID_IMAGE_TYPES = (UploadType.DOCUMENT, UploadType.SELFIE)


class Upload(Base):
    __tablename__ = "uploads"

    key: Mapped[str] = mapped_column(primary_key=True)
    owner_id: Mapped[UserReference] = mapped_column(index=True)
    upload_type: Mapped[UploadType]
    post_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("posts.id", ondelete="SET NULL"), index=True
    )
    created_at: Mapped[datetime]
    # Null while a profile, post or pending verification request uses the upload.
    expires_at: Mapped[datetime | None] = mapped_column(index=True)

    @property
    def is_id_image(self) -> bool:
        return self.upload_type in ID_IMAGE_TYPES
