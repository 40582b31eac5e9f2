from calendar import monthrange
from datetime import date, timedelta

from teeyori.core.errors import InvalidInputError
from teeyori.models.availability import Slot

OVERLAP_WINDOW_DAYS = 30
MAX_MONTHS_AHEAD = 6


def get_last_overlap_day(today: date) -> date:
    """Return the last day on which two members' calendars are compared."""
    return today + timedelta(days=OVERLAP_WINDOW_DAYS - 1)


def get_last_editable_day(today: date) -> date:
    """Return the same day of the month 6 months later, or the last day of a shorter month."""
    year_offset, month_index = divmod(today.month - 1 + MAX_MONTHS_AHEAD, 12)
    year, month = today.year + year_offset, month_index + 1
    _, day_count = monthrange(year, month)
    return date(year, month, min(today.day, day_count))


def require_editable_day(day: date, today: date) -> None:
    if day < today:
        raise InvalidInputError(
            "day_in_past", f"day {day} is before today in Japan, {today}", field="day"
        )
    last_day = get_last_editable_day(today)
    if day > last_day:
        raise InvalidInputError(
            "day_too_far_ahead",
            f"day {day} is after the last editable day, {last_day}",
            field="day",
        )


def intersect_slots(first_slot: Slot, second_slot: Slot) -> Slot | None:
    if first_slot == Slot.FULL:
        return second_slot
    if second_slot in (Slot.FULL, first_slot):
        return first_slot
    return None
