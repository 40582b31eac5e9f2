"""The source of the current time, and the calendar of Japan, which defines every "day"."""

from datetime import UTC, date, datetime, time, timedelta, timezone
from typing import Protocol

# Japan has no daylight saving time, so a fixed offset is exact.
JAPAN_TIMEZONE = timezone(timedelta(hours=9), "JST")


class Clock(Protocol):
    def now(self) -> datetime:
        """Return the current instant as an aware datetime in UTC."""


class SystemClock:
    def now(self) -> datetime:
        return datetime.now(UTC)


def get_japan_day(instant: datetime) -> date:
    return instant.astimezone(JAPAN_TIMEZONE).date()


def get_japan_instant(day: date, time_of_day: time = time.min) -> datetime:
    """Return the UTC instant of `time_of_day` (by default midnight) on `day` in Japan."""
    return datetime.combine(day, time_of_day, JAPAN_TIMEZONE).astimezone(UTC)
