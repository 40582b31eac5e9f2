from datetime import date

import pytest

from teeyori.core.age import calculate_age


@pytest.mark.parametrize(
    ("today", "expected_age"), [(date(2027, 3, 31), 36), (date(2027, 4, 1), 37)]
)
def test_age_increases_on_the_birthday(today, expected_age):
    assert calculate_age(date(1990, 4, 1), today) == expected_age


@pytest.mark.parametrize(
    ("today", "expected_age"), [(date(2026, 2, 28), 17), (date(2026, 3, 1), 18)]
)
def test_leap_day_birthday_is_on_the_first_of_march_in_a_common_year(today, expected_age):
    assert calculate_age(date(2008, 2, 29), today) == expected_age
