import errno
import os
import shutil
import stat
from concurrent.futures import ThreadPoolExecutor
from dataclasses import replace
from threading import Event
from unittest.mock import Mock

import pytest
from fastapi.testclient import TestClient

from teeyori.adapters.bundle import create_production_adapters
from teeyori.main import create_app
from teeyori.models.profiles import Profile, VerificationState
from tests.support.databases import requires_postgresql, requires_sqlite
from tests.support.matches import create_match, get_match, send_message
from tests.support.media import save_profile, submit_verification
from tests.support.responses import fetch_items, fetch_json
from tests.support.settings import build_settings
from tests.support.waiting import wait_until


@pytest.fixture
def backup_directory(tmp_path):
    return tmp_path / "backups" / "2027-01-13 夜"


@pytest.fixture
def run_backup(run_command, backup_directory):
    return lambda **variables: run_command("backup", str(backup_directory), **variables)


@pytest.fixture
def restore_backup(request, backup_directory, tmp_path, clock):
    """Return a function that restores the backup, and returns a client of the restored server."""

    def restore():
        data_directory = shutil.copytree(backup_directory, tmp_path / "restored")
        settings = build_settings(data_directory=data_directory)
        app = create_app(settings, replace(create_production_adapters(settings), clock=clock))
        request.addfinalizer(app.state.context.database.engine.dispose)
        return TestClient(app)

    return restore


@requires_sqlite
def test_backup_under_writes_restores_a_consistent_conversation(
    create_member, run_backup, restore_backup
):
    sender, recipient = create_member(), create_member()
    match_id = create_match(sender, recipient)
    sent_messages, has_backup_ended = [], Event()

    def send_messages():
        while not has_backup_ended.is_set():
            sent_messages.append(send_message(sender, match_id)["message"])

    with ThreadPoolExecutor() as executor:
        writer = executor.submit(send_messages)
        try:
            wait_until(lambda: len(sent_messages) >= 10, "the first messages")
            run_backup()
        finally:
            has_backup_ended.set()

    restored_match = get_match(restore_backup(), recipient, match_id)
    assert writer.exception() is None
    assert restored_match["lastMessage"] in sent_messages[9:]
    assert restored_match["unreadCount"] == restored_match["lastMessage"]["sequence"]


@requires_sqlite
def test_backup_omits_an_uncommitted_write(database, create_member, run_backup, restore_backup):
    member = create_member(bio="committed")

    with database.begin_write() as session:
        session.get(Profile, member.id).bio = "uncommitted"
        session.flush()
        run_backup()

    assert fetch_json(restore_backup(), member, "/me")["profile"]["bio"] == "committed"


@requires_sqlite
@pytest.mark.parametrize("url_field", ["url", "thumbnailUrl"])
def test_restored_server_has_the_photos(client, create_user, run_backup, restore_backup, url_field):
    url = save_profile(client, create_user())["photos"][0][url_field]

    run_backup()

    assert restore_backup().get(url).raise_for_status().content == client.get(url).content


@requires_sqlite
def test_backup_contains_no_id_image(client, create_member, run_backup, backup_directory):
    submit_verification(client, create_member(verification=VerificationState.NONE))

    run_backup()

    assert [path.name for path in backup_directory.rglob("*")] == ["teeyori.sqlite3"]


@requires_sqlite
def test_verification_that_was_pending_can_be_resubmitted_after_a_restore(
    client, create_member, create_moderator, run_backup, restore_backup
):
    member, moderator = create_member(verification=VerificationState.NONE), create_moderator()
    submit_verification(client, member)
    run_backup()
    restored_client = restore_backup()
    [request] = fetch_items(restored_client, moderator, "/moderation/verifications")

    restored_client.post(
        f"/moderation/verifications/{request['id']}/reject",
        json={"reason": "unreadable"},
        headers=moderator.headers,
    )
    document_key = submit_verification(restored_client, member)["docKey"]

    assert restored_client.get(f"/media/{document_key}", headers=moderator.headers).is_success


@requires_sqlite
def test_only_its_owner_can_read_the_backup(run_backup, backup_directory):
    run_backup()

    assert stat.S_IMODE(backup_directory.stat().st_mode) == 0o700


@requires_sqlite
def test_backup_refuses_to_overwrite_another(run_backup):
    run_backup()

    result = run_backup()

    assert result.exit_code == 1
    assert "is not empty" in result.stderr


def test_backup_refuses_a_missing_database(run_backup, tmp_path):
    result = run_backup(TEEYORI_DATABASE_URL=f"sqlite:///{tmp_path}/missing.sqlite3")

    assert result.exit_code == 1
    assert "missing.sqlite3 does not exist" in result.stderr


@requires_sqlite
def test_full_disk_leaves_no_partial_backup(
    client, create_user, run_backup, backup_directory, monkeypatch
):
    save_profile(client, create_user())
    monkeypatch.setattr(os, "fsync", Mock(side_effect=OSError(errno.ENOSPC, "No space left")))

    result = run_backup()

    assert result.exit_code == 1
    assert "No space left" in result.stderr
    assert list(backup_directory.iterdir()) == []


@requires_postgresql
def test_backup_of_postgresql_names_pg_dump(run_backup):
    result = run_backup()

    assert result.exit_code == 1
    assert "pg_dump" in result.stderr
