from datetime import timedelta
from uuid import uuid4

from sqlalchemy import select

from teeyori.features.likes.jobs import purge_expired_skips
from teeyori.models.likes import Skip
from tests.support.candidates import get_candidate_ids
from tests.support.fakes import NOW
from tests.support.likes import get_like_list_ids, send_like, skip_member, undo_skip


def test_a_skip_excludes_the_candidate_for_14_days(client, clock, viewer, candidate):
    skip_member(client, viewer, candidate)

    clock.set(NOW + timedelta(days=14, seconds=-1))

    assert get_candidate_ids(client, viewer) == []


def test_a_skipped_candidate_returns_after_14_days(client, clock, viewer, candidate):
    skip_member(client, viewer, candidate)

    clock.advance(days=14)

    assert get_candidate_ids(client, viewer) == [candidate.id]


def test_a_candidate_can_be_skipped_again_after_the_expiry(client, clock, viewer, candidate):
    skip_member(client, viewer, candidate)
    clock.advance(days=14)

    skip_member(client, viewer, candidate)

    assert get_candidate_ids(client, viewer) == []


def test_a_skipped_member_still_sees_the_viewer(client, viewer, candidate):
    skip_member(client, viewer, candidate)

    assert get_candidate_ids(client, candidate) == [viewer.id]


def test_undo_restores_the_candidate(client, viewer, candidate):
    skip_member(client, viewer, candidate)

    undo_skip(client, viewer, candidate)

    assert get_candidate_ids(client, viewer) == [candidate.id]


def test_undo_without_a_skip_succeeds(client, viewer, candidate):
    assert undo_skip(client, viewer, candidate).status_code == 204


def test_a_skipped_like_stays_out_of_received_after_the_expiry(client, clock, viewer, candidate):
    send_like(client, candidate, viewer)

    skip_member(client, viewer, candidate)
    clock.advance(days=14)

    assert get_like_list_ids(client, viewer, "received") == []


def test_undo_restores_the_received_like(client, viewer, candidate):
    send_like(client, candidate, viewer)
    skip_member(client, viewer, candidate)

    undo_skip(client, viewer, candidate)

    assert get_like_list_ids(client, viewer, "received") == [candidate.id]


def test_a_like_that_follows_a_skip_is_listed(client, viewer, candidate):
    skip_member(client, viewer, candidate)

    send_like(client, candidate, viewer)

    assert get_like_list_ids(client, viewer, "received") == [candidate.id]


def test_refuses_to_skip_oneself(client, viewer):
    assert skip_member(client, viewer, viewer).json()["code"] == "self_reference"


def test_refuses_to_skip_an_unknown_member(client, viewer):
    assert client.put(f"/skips/{uuid4()}", headers=viewer.headers).status_code == 404


def test_purge_deletes_only_expired_skips(client, clock, context, create_member, viewer, candidate):
    skip_member(client, viewer, create_member())
    clock.advance(days=14)
    skip_member(client, viewer, candidate)

    purge_expired_skips(context)

    with context.database.begin_read() as session:
        assert session.scalars(select(Skip.to_id)).all() == [candidate.id]
