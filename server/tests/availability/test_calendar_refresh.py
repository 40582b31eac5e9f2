from datetime import timedelta
from unittest.mock import Mock

import uvicorn
from sqlalchemy import select

from teeyori import main
from teeyori.features.availability.jobs import refresh_old_calendars
from teeyori.models.availability import Availability
from tests.support.availability import mark_day
from tests.support.candidates import get_candidate_ids
from tests.support.fakes import TODAY


def test_a_day_marked_months_ahead_counts_when_it_is_near(
    client, clock, context, viewer, candidate
):
    day = TODAY + timedelta(days=180)
    mark_day(client, viewer, day)
    mark_day(client, candidate, day)
    clock.advance(days=151)

    refresh_old_calendars(context)

    assert get_candidate_ids(client, viewer, requireAvailabilityOverlap=True) == [candidate.id]


def test_a_past_day_does_not_count_as_the_day_that_reuses_its_bit(
    client, clock, context, viewer, candidate
):
    mark_day(client, candidate, TODAY)
    mark_day(client, viewer, TODAY + timedelta(days=63))
    clock.advance(days=63)

    refresh_old_calendars(context)

    assert get_candidate_ids(client, viewer, requireAvailabilityOverlap=True) == []


def test_masks_stay_valid_for_33_days_without_the_job(client, clock, viewer, candidate):
    last_overlap_day = TODAY + timedelta(days=33 + 29)
    mark_day(client, viewer, last_overlap_day)
    mark_day(client, candidate, last_overlap_day)

    clock.advance(days=33)

    assert get_candidate_ids(client, viewer, requireAvailabilityOverlap=True) == [candidate.id]


def test_expired_masks_are_rebuilt_before_the_server_listens(
    app, client, clock, monkeypatch, viewer, candidate
):
    last_overlap_day = TODAY + timedelta(days=34 + 29)
    mark_day(client, viewer, last_overlap_day)
    mark_day(client, candidate, last_overlap_day)
    clock.advance(days=34)
    monkeypatch.setattr(main, "JOBS", [])
    monkeypatch.setattr(uvicorn, "run", Mock())

    main.run_server(app, "127.0.0.1", 0)

    assert get_candidate_ids(client, viewer, requireAvailabilityOverlap=True) == [candidate.id]


def test_the_job_deletes_only_past_days(client, clock, context, database, viewer):
    refresh_day = TODAY + timedelta(days=14)
    mark_day(client, viewer, refresh_day - timedelta(days=1))
    mark_day(client, viewer, refresh_day)
    clock.advance(days=14)

    refresh_old_calendars(context)

    with database.begin_read() as session:
        assert session.scalars(select(Availability.day)).all() == [refresh_day]
