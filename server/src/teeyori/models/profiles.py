import unicodedata
from datetime import date, datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import (
    BigInteger,
    Dialect,
    ForeignKeyConstraint,
    Index,
    Integer,
    String,
    TypeDecorator,
)
from sqlalchemy.orm import Mapped, mapped_column, validates

from teeyori.models.base import Base
from teeyori.models.users import UserStatus

HIRAGANA_BY_KATAKANA = {code: code - 0x60 for code in range(ord("ァ"), ord("ヶ") + 1)}
# NFKC can lengthen a nickname, and its search key must fit in a cursor.
SEARCH_KEY_LENGTH = 20
# The C collation orders by code point, as SQLite does, so that a prefix is one index range.
CODE_POINT_ORDERED_STRING = String().with_variant(String(collation="C"), "postgresql")


class Gender(StrEnum):
    WOMAN = "woman"
    MAN = "man"


class SkillLevel(StrEnum):
    BEGINNER = "beginner"
    INTERMEDIATE = "intermediate"
    ADVANCED = "advanced"


class Purpose(StrEnum):
    ROUND_PARTNER = "round_partner"
    COMPETITION_MATES = "competition_mates"
    GOLF_FRIEND = "golf_friend"
    SERIOUS_RELATIONSHIP = "serious_relationship"


class VerificationState(StrEnum):
    NONE = "none"
    PENDING = "pending"
    APPROVED = "approved"
    REJECTED = "rejected"


class Visibility(StrEnum):
    EVERYONE = "everyone"
    VERIFIED_ONLY = "verified_only"
    PAUSED = "paused"


class PurposeMask(TypeDecorator[list[Purpose]]):
    """Purposes as an integer, which an index can cover. Bit n is the nth member of `Purpose`."""

    impl = Integer
    cache_ok = True

    def process_bind_param(self, value: list[Purpose] | None, dialect: Dialect) -> int | None:
        if value is None:
            return None
        return sum(1 << index for index, purpose in enumerate(Purpose) if purpose in value)

    def process_result_value(self, value: int | None, dialect: Dialect) -> list[Purpose] | None:
        if value is None:
            return None
        return [purpose for index, purpose in enumerate(Purpose) if value & (1 << index)]


def build_search_key(nickname: str) -> str:
    """Return `nickname` without the differences of letter case, width and kana script."""
    folded_nickname = unicodedata.normalize("NFKC", nickname).casefold()
    return folded_nickname.translate(HIRAGANA_BY_KATAKANA)[:SEARCH_KEY_LENGTH]


class Profile(Base):
    __tablename__ = "profiles"
    __table_args__ = (
        ForeignKeyConstraint(
            ["user_id", "account_status"], ["users.id", "users.status"], onupdate="CASCADE"
        ),
        Index(None, "search_key", "user_id"),
        # Covers every column that candidate ranking reads.
        Index(
            "ix_profiles_ranking",
            "prefecture",
            "skill_level",
            "gender",
            "marked_day_count",
            "am_mask",
            "pm_mask",
            "birth_date",
            "average_score",
            "purposes",
            "verification",
            "account_status",
            "visibility",
            "last_active_at",
            "user_id",
        ),
    )

    user_id: Mapped[UUID] = mapped_column(primary_key=True)
    # A copy of `User.status`, kept current by the foreign key, so that a scan needs no join.
    account_status: Mapped[UserStatus] = mapped_column(default=UserStatus.ACTIVE)
    gender: Mapped[Gender]
    birth_date: Mapped[date]
    prefecture: Mapped[str]
    skill_level: Mapped[SkillLevel]
    average_score: Mapped[int | None]
    verification: Mapped[VerificationState] = mapped_column(default=VerificationState.NONE)
    visibility: Mapped[Visibility] = mapped_column(default=Visibility.EVERYONE)
    last_active_at: Mapped[datetime]
    purposes: Mapped[list[Purpose]] = mapped_column(PurposeMask)
    years_playing: Mapped[int]
    nickname: Mapped[str]
    search_key: Mapped[str] = mapped_column(CODE_POINT_ORDERED_STRING)
    bio: Mapped[str]
    photo_keys: Mapped[list[str]]
    # The calendar in the form that ranking reads. See `features/availability/masks.py`.
    am_mask: Mapped[int] = mapped_column(BigInteger, default=0)
    pm_mask: Mapped[int] = mapped_column(BigInteger, default=0)
    marked_day_count: Mapped[int] = mapped_column(default=0)
    masks_built_on: Mapped[date | None] = mapped_column(index=True)

    @validates("nickname")
    def update_search_key(self, _attribute_name: str, nickname: str) -> str:
        self.search_key = build_search_key(nickname)
        return nickname

    @property
    def is_verified(self) -> bool:
        return self.verification is VerificationState.APPROVED
