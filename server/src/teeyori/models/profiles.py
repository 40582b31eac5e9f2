from datetime import date, datetime
from enum import StrEnum

from sqlalchemy.orm import Mapped, mapped_column

from teeyori.models.base import Base, UserReference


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


class Profile(Base):
    __tablename__ = "profiles"

    user_id: Mapped[UserReference] = mapped_column(primary_key=True)
    gender: Mapped[Gender]
    birth_date: Mapped[date]
    prefecture: Mapped[str]
    skill_level: Mapped[SkillLevel]
    average_score: Mapped[int | None]
    verification: Mapped[VerificationState] = mapped_column(default=VerificationState.NONE)
    visibility: Mapped[Visibility] = mapped_column(default=Visibility.EVERYONE)
    last_active_at: Mapped[datetime]
    purposes: Mapped[list[str]]
    years_playing: Mapped[int]
    nickname: Mapped[str]
    bio: Mapped[str]
    photo_keys: Mapped[list[str]]
