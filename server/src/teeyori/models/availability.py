from datetime import date
from enum import StrEnum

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
