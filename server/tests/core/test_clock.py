from datetime import UTC, date, datetime, time

from teeyori.core.clock import get_japan_day, get_japan_instant


def test_japan_day_changes_at_fifteen_utc():
    assert get_japan_day(datetime(2026, 12, 31, 14, 59, tzinfo=UTC)) == date(2026, 12, 31)
    assert get_japan_day(datetime(2026, 12, 31, 15, 0, tzinfo=UTC)) == date(2027, 1, 1)


def test_early_morning_in_japan_is_the_previous_day_in_utc():
    instant = get_japan_instant(date(2027, 1, 16), time(7, 30))

    assert instant == datetime(2027, 1, 15, 22, 30, tzinfo=UTC)
