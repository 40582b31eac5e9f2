from datetime import date
from enum import StrEnum

from sqlalchemy import BigInteger
from sqlalchemy.orm import Mapped, mapped_column

from teeyori.models.base import Base, UserReference


class Slot(StrEnum):
    AM = "am"
    PM = "pm"
    FULL = "full"


class Availability(Base):
    __tablename__ = "availability"
    __table_args__ = ({"sqlite_with_rowid": False},)

    user_id: Mapped[UserReference] = mapped_column(primary_key=True)
    day: Mapped[date] = mapped_column(primary_key=True)
    slot: Mapped[Slot]


class AvailabilityMask(Base):
    """A member's `Availability` rows of one period as bitmasks, which ranking reads.

    `features/availability/masks.py` defines the periods and the bit layout.
    """

    __tablename__ = "availability_masks"
    # Stores the rows in primary key order, so that one period is one sequential scan.
    __table_args__ = ({"sqlite_with_rowid": False},)

    period: Mapped[int] = mapped_column(primary_key=True)
    user_id: Mapped[UserReference] = mapped_column(primary_key=True)
    am_mask: Mapped[int] = mapped_column(BigInteger)
    pm_mask: Mapped[int] = mapped_column(BigInteger)
