"""Calendars as bitmasks, so that ranking compares two members in a few integer operations.

A mask is a ring buffer of the 63 days from the day on which it was built: a day's bit is its
ordinal modulo 63. Masks built on different days are therefore comparable. A mask covers the 30-day
overlap window for 33 days after it was built, and a job rebuilds it well before then.
"""

from collections.abc import Mapping
from datetime import date, timedelta
from typing import NamedTuple

from teeyori.models.availability import Slot

MASK_DAY_COUNT = 63


class SlotMasks(NamedTuple):
    am_mask: int
    pm_mask: int


def build_slot_masks(slots_by_day: Mapping[date, Slot]) -> SlotMasks:
    """Return the masks of days that span at most 63. A full day sets its bit in both."""
    am_mask = pm_mask = 0
    for day, slot in slots_by_day.items():
        day_bit = 1 << (day.toordinal() % MASK_DAY_COUNT)
        if slot != Slot.PM:
            am_mask |= day_bit
        if slot != Slot.AM:
            pm_mask |= day_bit
    return SlotMasks(am_mask, pm_mask)


def build_mask_columns(upcoming_slots: Mapping[date, Slot], today: date) -> dict[str, object]:
    """Return the `Profile` columns derived from a calendar that has no day before `today`."""
    end_day = today + timedelta(days=MASK_DAY_COUNT)
    covered_slots = {day: slot for day, slot in upcoming_slots.items() if day < end_day}
    am_mask, pm_mask = build_slot_masks(covered_slots)
    return {
        "am_mask": am_mask,
        "pm_mask": pm_mask,
        "marked_day_count": len(covered_slots),
        # The masks of an empty calendar never need rebuilding.
        "masks_built_on": today if upcoming_slots else None,
    }
