from datetime import date, datetime
from enum import StrEnum
from uuid import uuid4

from sqlalchemy import Index, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column

from teeyori.models.base import Base, UserReference, UuidPrimaryKey


class UserRole(StrEnum):
    MEMBER = "member"
    MODERATOR = "moderator"


class UserStatus(StrEnum):
    ACTIVE = "active"
    SUSPENDED = "suspended"
    DELETED = "deleted"


class User(Base):
    """An account. The row outlives deletion, anonymized, because messages refer to it."""

    __tablename__ = "users"
    __table_args__ = (
        # Referenced by the foreign key of `Profile.account_status`.
        UniqueConstraint("id", "status"),
        Index(None, "status", "created_at", "id"),
    )

    id: Mapped[UuidPrimaryKey]
    auth_id: Mapped[str] = mapped_column(unique=True, default=lambda: uuid4().hex)
    email: Mapped[str | None] = mapped_column(unique=True)
    password_hash: Mapped[str | None]
    signup_birth_date: Mapped[date | None]
    role: Mapped[UserRole] = mapped_column(default=UserRole.MEMBER)
    status: Mapped[UserStatus] = mapped_column(default=UserStatus.ACTIVE)
    created_at: Mapped[datetime]
    deleted_at: Mapped[datetime | None]
    purged_at: Mapped[datetime | None]


class AuthSession(Base):
    """One sign-in on one device. Deleting the row revokes its access and refresh tokens."""

    __tablename__ = "auth_sessions"

    id: Mapped[UuidPrimaryKey]
    user_id: Mapped[UserReference] = mapped_column(index=True)
    refresh_generation: Mapped[int] = mapped_column(default=0)
    expires_at: Mapped[datetime] = mapped_column(index=True)


class SignInCode(Base):
    __tablename__ = "sign_in_codes"

    email: Mapped[str] = mapped_column(primary_key=True)
    code_hmac: Mapped[str]
    failed_attempt_count: Mapped[int] = mapped_column(default=0)
    created_at: Mapped[datetime]
