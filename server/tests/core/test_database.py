from datetime import datetime

import pytest
from sqlalchemy.exc import IntegrityError

from teeyori.core.clock import JAPAN_TIMEZONE
from teeyori.core.database import Database, lock_users
from teeyori.core.errors import UnavailableError
from teeyori.features.notifications.service import queue_account_update
from teeyori.models.profiles import Profile
from teeyori.models.users import User
from tests.support.databases import requires_sqlite
from tests.support.waiting import run_simultaneously


@pytest.fixture
def short_timeout_database(settings, publisher):
    """A second `Database` on the same data, as another server process has."""
    database = Database(settings.model_copy(update={"database_timeout_seconds": 0.05}), publisher)
    yield database
    database.engine.dispose()


def load_profile(database, user_id):
    with database.begin_read() as session:
        return session.get(Profile, user_id)


def save_bio(database, user_id, bio, *, error=None):
    with database.begin_write() as session:
        lock_users(session, user_id)
        session.get(Profile, user_id).bio = bio
        queue_account_update(session, user_id)
        if error:
            session.flush()
            raise error


def test_events_are_published_only_after_the_commit(database, publisher, create_user):
    user = create_user()

    with database.begin_write() as session:
        queue_account_update(session, user.id)
        assert publisher.events == []

    assert publisher.get_payloads(user.id, "account:updated") == [{"userId": str(user.id)}]


def test_exception_discards_the_changes_and_the_events(database, publisher, create_member):
    member = create_member(bio="before")

    with pytest.raises(RuntimeError):
        save_bio(database, member.id, "after", error=RuntimeError())

    assert load_profile(database, member.id).bio == "before"
    assert publisher.events == []


def test_simultaneous_read_check_writes_lose_no_update(database, create_member):
    member = create_member(years_playing=0)

    def increment_years():
        with database.begin_write() as session:
            lock_users(session, member.id)
            session.get(Profile, member.id).years_playing += 1

    run_simultaneously([increment_years] * 30)

    assert load_profile(database, member.id).years_playing == 30


def test_wait_for_a_writer_in_another_process_times_out(
    database, short_timeout_database, create_member
):
    member = create_member()

    with database.begin_write() as session:
        session.get(User, member.id, with_for_update=True)

        with pytest.raises(UnavailableError):
            save_bio(short_timeout_database, member.id, "after")


def test_wait_for_a_writer_in_this_process_times_out(short_timeout_database, create_member):
    member = create_member()

    with short_timeout_database.begin_write() as session:
        lock_users(session, member.id)

        with pytest.raises(UnavailableError):
            save_bio(short_timeout_database, member.id, "after")


def test_reader_sees_committed_data_during_a_write(database, create_member):
    member = create_member(bio="before")

    with database.begin_write() as session:
        session.get(Profile, member.id).bio = "after"
        session.flush()

        assert load_profile(database, member.id).bio == "before"


@requires_sqlite
def test_full_database_refuses_the_write_and_keeps_its_data(database, create_member):
    member = create_member(bio="before")
    with database.engine.connect() as connection:
        connection.exec_driver_sql("PRAGMA max_page_count = 1")

    with pytest.raises(UnavailableError):
        save_bio(database, member.id, "x" * 1_000_000)

    assert load_profile(database, member.id).bio == "before"


@requires_sqlite
@pytest.mark.parametrize(("pragma", "expected"), [("journal_mode", "wal"), ("synchronous", 2)])
def test_sqlite_commits_are_durable(database, pragma, expected):
    with database.engine.connect() as connection:
        assert connection.exec_driver_sql(f"PRAGMA {pragma}").scalar() == expected


def test_foreign_keys_are_enforced(database, create_member):
    member = create_member()

    with pytest.raises(IntegrityError), database.begin_write() as session:
        session.delete(session.get(User, member.id))


def test_instant_with_an_offset_is_stored_as_the_same_instant(database, create_member):
    instant = datetime(2027, 1, 16, 7, 30, tzinfo=JAPAN_TIMEZONE)

    member = create_member(last_active_at=instant)

    assert load_profile(database, member.id).last_active_at == instant
