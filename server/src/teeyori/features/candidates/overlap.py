"""SQL expressions that compare a candidate's `AvailabilityMask` row with the viewer's calendar."""

from collections.abc import Mapping
from datetime import date

from sqlalchemy import ColumnElement, literal

from teeyori.features.availability.masks import PERIOD_LENGTH_DAYS, build_slot_masks
from teeyori.models.availability import AvailabilityMask, Slot

DIGIT_BIT_COUNT = 5
LOWEST_BIT_OF_EACH_DIGIT = sum(
    1 << index for index in range(0, PERIOD_LENGTH_DAYS, DIGIT_BIT_COUNT)
)


def build_overlap_mask(viewer_slots: Mapping[date, Slot], period: int) -> ColumnElement[int]:
    """Return a mask with one bit for each day on which the candidate shares a slot."""
    am_mask, pm_mask = build_slot_masks(viewer_slots, period)
    shared_am_mask = AvailabilityMask.am_mask.bitwise_and(am_mask)
    shared_pm_mask = AvailabilityMask.pm_mask.bitwise_and(pm_mask)
    return shared_am_mask.bitwise_or(shared_pm_mask)


def count_set_bits(mask: ColumnElement[int]) -> ColumnElement[int]:
    """Return the population count of `mask`, which must have at most 30 bits set.

    SQLite has no such function. This one counts the set bits of every base-32 digit at once.
    The remainder modulo 31 then adds the digits, as modulo 9 does in base 10.
    """
    digit_counts = mask.bitwise_and(LOWEST_BIT_OF_EACH_DIGIT)
    for shift in range(1, DIGIT_BIT_COUNT):
        # Without `literal`, the shift would be a BIGINT, by which PostgreSQL cannot shift.
        digit_counts += mask.bitwise_rshift(literal(shift)).bitwise_and(LOWEST_BIT_OF_EACH_DIGIT)
    return digit_counts % (2**DIGIT_BIT_COUNT - 1)
