from datetime import date, datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import ForeignKey, Index
from sqlalchemy.orm import Mapped, mapped_column

from teeyori.models.availability import Slot
from teeyori.models.base import Base, UserReference, UuidPrimaryKey


class RoundState(StrEnum):
    PROPOSED = "proposed"
    ACCEPTED = "accepted"
    DECLINED = "declined"
    CANCELED = "canceled"


class RoundType(StrEnum):
    EIGHTEEN_HOLES = "eighteen_holes"
    NINE_HOLES = "nine_holes"
    RANGE = "range"
    SIMULATOR = "simulator"


class CostSplit(StrEnum):
    EACH_PAYS_OWN = "each_pays_own"
    PROPOSER_PAYS = "proposer_pays"
    UNDECIDED = "undecided"


class Round(Base):
    __tablename__ = "rounds"
    __table_args__ = (Index(None, "reminded_at", "starts_at"),)

    id: Mapped[UuidPrimaryKey]
    match_id: Mapped[UUID] = mapped_column(ForeignKey("matches.id"), index=True)
    proposer_id: Mapped[UserReference] = mapped_column(index=True)
    invitee_id: Mapped[UserReference] = mapped_column(index=True)
    state: Mapped[RoundState] = mapped_column(default=RoundState.PROPOSED)
    starts_at: Mapped[datetime]
    course: Mapped[str]
    type: Mapped[RoundType]
    # Null means the clubhouse, which each member reads in their own language.
    meeting_point: Mapped[str | None]
    cost_split: Mapped[CostSplit]
    created_at: Mapped[datetime]
    reminded_at: Mapped[datetime | None]


class ClearedAvailability(Base):
    """A slot that accepting a round cleared. Canceling the day's last round restores it."""

    __tablename__ = "cleared_availability"

    user_id: Mapped[UserReference] = mapped_column(primary_key=True)
    day: Mapped[date] = mapped_column(primary_key=True, index=True)
    slot: Mapped[Slot]
