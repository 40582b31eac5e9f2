"""Calendars as bitmasks, so that ranking compares two members in a few integer operations.

A period starts every 32 days and spans 61. The periods overlap, so the 30 days from any day lie
within one period, and a day belongs to at most two. Bit `i` of a mask is day `i` of its period.
"""

from collections.abc import Mapping
from datetime import date
from typing import NamedTuple

from teeyori.features.availability.rules import OVERLAP_WINDOW_DAYS
from teeyori.models.availability import Slot

PERIOD_INTERVAL_DAYS = 32
PERIOD_LENGTH_DAYS = PERIOD_INTERVAL_DAYS + OVERLAP_WINDOW_DAYS - 1


class SlotMasks(NamedTuple):
    am_mask: int
    pm_mask: int


def get_period(day: date) -> int:
    """Return the period that contains the whole overlap window starting on `day`."""
    return day.toordinal() // PERIOD_INTERVAL_DAYS


def get_bit_index(day: date, period: int) -> int:
    return day.toordinal() - period * PERIOD_INTERVAL_DAYS


def is_in_period(day: date, period: int) -> bool:
    return 0 <= get_bit_index(day, period) < PERIOD_LENGTH_DAYS


def list_periods(day: date) -> list[int]:
    """Return the periods that contain `day`."""
    latest_period = get_period(day)
    return [period for period in (latest_period - 1, latest_period) if is_in_period(day, period)]


def build_slot_masks(slots_by_day: Mapping[date, Slot], period: int) -> SlotMasks:
    """Return the masks of the days in `period`. A full day sets its bit in both masks."""
    am_mask = pm_mask = 0
    for day, slot in slots_by_day.items():
        if is_in_period(day, period):
            day_bit = 1 << get_bit_index(day, period)
            if slot != Slot.PM:
                am_mask |= day_bit
            if slot != Slot.AM:
                pm_mask |= day_bit
    return SlotMasks(am_mask, pm_mask)
