import errno
import tempfile
from unittest.mock import Mock

import pytest

from teeyori.models.users import User
from tests.support.databases import requires_sqlite
from tests.support.likes import get_like_list_ids, send_like
from tests.support.matches import create_match, get_match, list_messages, send_message
from tests.support.media import send_upload
from tests.support.responses import get_error

TEMPORARY_FAILURE = {"error": "temporary_failure", "reason": "server_error"}


@pytest.fixture
def settings(settings):
    return settings.model_copy(update={"database_timeout_seconds": 0.05})


def test_locked_database_refuses_a_like_and_stores_nothing(client, database, sender, recipient):
    with database.begin_write() as session:
        session.get(User, recipient.id, with_for_update=True)

        response = send_like(client, sender, recipient)

    assert get_error(response) == (503, "database_unavailable")
    assert get_like_list_ids(client, sender, "sent") == []


def test_locked_database_defers_a_message_and_stores_nothing(client, database, sender, recipient):
    match_id = create_match(sender, recipient)
    with database.begin_write() as session:
        session.get(User, recipient.id, with_for_update=True)

        acknowledgement = send_message(sender, match_id)

    assert acknowledgement == TEMPORARY_FAILURE
    assert list_messages(client, sender, match_id) == []


@requires_sqlite
def test_full_database_stores_only_the_acknowledged_messages(client, database, sender, recipient):
    match_id = create_match(sender, recipient)
    send_message(sender, match_id)
    with database.engine.connect() as connection:
        connection.exec_driver_sql("PRAGMA max_page_count = 1")

    acknowledgements = [send_message(sender, match_id, "芝" * 1000) for _ in range(10)]

    stored_count = 1 + sum("message" in acknowledgement for acknowledgement in acknowledgements)
    assert acknowledgements[-1] == TEMPORARY_FAILURE
    assert get_match(client, sender, match_id)["lastMessage"]["sequence"] == stored_count


def test_full_temporary_directory_is_reported_for_an_upload(client, sender, monkeypatch):
    disk_full_error = OSError(errno.ENOSPC, "No space left on device")
    monkeypatch.setattr(tempfile.SpooledTemporaryFile, "write", Mock(side_effect=disk_full_error))

    response = send_upload(client, sender)

    assert get_error(response) == (503, "storage_unavailable")
