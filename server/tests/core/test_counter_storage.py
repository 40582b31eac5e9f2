from unittest.mock import Mock

import pytest

from teeyori.core.counter_storage import PURGE_INTERVAL_SECONDS, CounterStorage
from tests.support.waiting import run_simultaneously

WINDOW_SECONDS = 3600


@pytest.fixture
def storage(monkeypatch, clock):
    time_module = Mock(time=lambda: clock.now().timestamp())
    monkeypatch.setattr("teeyori.core.counter_storage.time", time_module)
    return CounterStorage()


def test_the_count_restarts_when_the_window_ends(storage, clock):
    storage.incr("key", WINDOW_SECONDS)

    clock.advance(seconds=WINDOW_SECONDS)

    assert storage.incr("key", WINDOW_SECONDS) == 1


def test_a_purge_keeps_an_open_window(storage, clock):
    storage.incr("key", WINDOW_SECONDS)

    clock.advance(seconds=PURGE_INTERVAL_SECONDS)

    assert storage.incr("key", WINDOW_SECONDS) == 2


def test_a_later_hit_does_not_extend_the_window(storage, clock):
    storage.incr("key", WINDOW_SECONDS)
    expected_end_timestamp = clock.now().timestamp() + WINDOW_SECONDS

    clock.advance(seconds=10)
    storage.incr("key", WINDOW_SECONDS)

    assert storage.get_expiry("key") == expected_end_timestamp


def test_simultaneous_hits_get_distinct_counts(storage):
    counts = run_simultaneously([lambda: storage.incr("key", WINDOW_SECONDS)] * 20)

    assert sorted(counts) == list(range(1, 21))
