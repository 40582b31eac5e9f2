from enum import StrEnum
from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from teeyori.models.base import Base, UserReference


class Language(StrEnum):
    ENGLISH = "en"
    JAPANESE = "ja"


class NotificationType(StrEnum):
    LIKE = "like"
    MATCH = "match"
    MESSAGE = "message"
    ROUND = "round"
    VERIFICATION = "verification"


class PushToken(Base):
    """A device's push address. Revoking its authentication session deletes it."""

    __tablename__ = "push_tokens"

    token: Mapped[str] = mapped_column(primary_key=True)
    user_id: Mapped[UserReference] = mapped_column(index=True)
    auth_session_id: Mapped[UUID] = mapped_column(
        ForeignKey("auth_sessions.id", ondelete="CASCADE"), index=True
    )
    language: Mapped[Language]


class NotificationOptOut(Base):
    __tablename__ = "notification_opt_outs"

    user_id: Mapped[UserReference] = mapped_column(primary_key=True)
    type: Mapped[NotificationType] = mapped_column(primary_key=True)
