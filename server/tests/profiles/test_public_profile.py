from datetime import date

import pytest

from teeyori.features.availability.service import set_availability
from teeyori.features.matches.service import create_match
from teeyori.features.media.urls import build_viewer
from teeyori.features.profiles.loaders import load_profile_summaries, load_public_profiles
from teeyori.models.availability import Slot
from teeyori.models.likes import Like
from teeyori.models.users import UserStatus
from tests.support.fakes import NOW, TODAY


@pytest.fixture
def fetch_profile(client, viewer):
    return lambda member: client.get(f"/profiles/{member.id}", headers=viewer.headers).json()


@pytest.fixture
def run_loader(context, viewer):
    def run(loader, user_ids):
        with context.database.begin_read() as session:
            return loader(session, build_viewer(context, viewer.id), user_ids)

    return run


def test_profile_has_the_age_but_no_private_field(create_member, fetch_profile):
    profile = fetch_profile(create_member(birth_date=date(1997, 6, 1)))

    assert profile["age"] == 29
    assert profile.keys().isdisjoint({"birthDate", "email", "lastActiveAt", "verification"})


def test_stranger_has_no_relationship(create_member, fetch_profile):
    assert fetch_profile(create_member())["relationship"] == "none"


def test_profile_shows_a_sent_like(create_member, insert_rows, viewer, fetch_profile):
    member = create_member()

    insert_rows(Like(from_id=viewer.id, to_id=member.id, created_at=NOW))

    assert fetch_profile(member)["relationship"] == "liked"


def test_profile_shows_a_received_like(create_member, insert_rows, viewer, fetch_profile):
    member = create_member()

    insert_rows(Like(from_id=member.id, to_id=viewer.id, created_at=NOW))

    assert fetch_profile(member)["relationship"] == "likes_you"


def test_profile_shows_the_match(database, create_member, viewer, fetch_profile):
    member = create_member()
    with database.begin_write() as session:
        match = create_match(session, member.id, viewer.id, NOW)

    profile = fetch_profile(member)

    assert (profile["relationship"], profile["matchId"]) == ("matched", str(match.id))


def test_profile_shows_the_shared_slot(database, create_member, viewer, fetch_profile):
    member = create_member()

    with database.begin_write() as session:
        set_availability(session, viewer.id, TODAY, Slot.AM, today=TODAY)
        set_availability(session, member.id, TODAY, Slot.FULL, today=TODAY)

    assert fetch_profile(member)["overlappingDays"] == [{"day": TODAY.isoformat(), "slot": "am"}]


def test_profiles_keep_the_order_of_their_ids(create_member, run_loader):
    user_ids = sorted((create_member().id for _ in range(4)), reverse=True)

    assert list(run_loader(load_public_profiles, user_ids)) == user_ids


def test_summary_of_a_hidden_member_has_no_photo_or_prefecture(create_member, run_loader):
    member = create_member(nickname="Yui", status=UserStatus.SUSPENDED)

    summary = run_loader(load_profile_summaries, [member.id])[member.id]

    assert (summary.nickname, summary.photo, summary.prefecture) == ("Yui", None, None)


def test_deleted_member_has_no_summary(create_member, run_loader):
    member = create_member(status=UserStatus.DELETED)

    assert run_loader(load_profile_summaries, [member.id]) == {}
