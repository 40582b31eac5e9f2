"""SQL expressions that compare a profile's availability masks with the viewer's."""

from sqlalchemy import ColumnElement, literal

from teeyori.features.availability.masks import MASK_DAY_COUNT
from teeyori.models.profiles import Profile

BITS_PER_DIGIT = 5
LOWEST_BIT_OF_EACH_DIGIT = sum(1 << index for index in range(0, MASK_DAY_COUNT, BITS_PER_DIGIT))


def build_overlap_mask(
    am_mask: ColumnElement[int], pm_mask: ColumnElement[int]
) -> ColumnElement[int]:
    """Return a mask with one bit for each day on which the profile shares a slot."""
    return Profile.am_mask.bitwise_and(am_mask).bitwise_or(Profile.pm_mask.bitwise_and(pm_mask))


def count_set_bits(mask: ColumnElement[int]) -> ColumnElement[int]:
    """Return the population count of `mask`, which must have at most 30 bits set.

    SQLite has no such function. This one counts the set bits of every base-32 digit at once.
    The remainder modulo 31 then adds the digits, as modulo 9 does in base 10.
    """
    digit_counts: ColumnElement[int] = mask.bitwise_and(LOWEST_BIT_OF_EACH_DIGIT)
    for shift in range(1, BITS_PER_DIGIT):
        # Without `literal`, the shift would be a BIGINT, by which PostgreSQL cannot shift.
        digit_counts += mask.bitwise_rshift(literal(shift)).bitwise_and(LOWEST_BIT_OF_EACH_DIGIT)
    return digit_counts % ((1 << BITS_PER_DIGIT) - 1)
