"""The target is the test's own database: PostgreSQL if `TEEYORI_TEST_DATABASE_URL` is set."""

import sqlite3
from contextlib import closing
from dataclasses import replace

import pytest
from sqlalchemy import NullPool, create_engine

from dev.billing.provider import FakeBillingProvider
from dev.seed import seed_database
from teeyori import database_import
from teeyori.main import create_app
from teeyori.migrations.runner import migrate_database
from teeyori.models.base import Base
from tests.support import accounts
from tests.support.matches import create_match, list_messages, send_message
from tests.support.settings import build_settings


@pytest.fixture
def source_context(tmp_path, adapters, clock):
    settings = build_settings(data_directory=tmp_path / "source 旧")
    migrate_database(settings)
    billing_provider = FakeBillingProvider(settings.data_directory, clock)
    app = create_app(settings, replace(adapters, billing_provider=billing_provider))
    yield app.state.context
    app.state.context.database.engine.dispose()


@pytest.fixture
def source_path(source_context):
    return source_context.settings.get_database_url().database


def load_rows_by_table(settings):
    with create_engine(settings.get_database_url(), poolclass=NullPool).connect() as connection:
        return {
            table.name: sorted(connection.execute(table.select()), key=repr)
            for table in Base.metadata.sorted_tables
        }


def run_sql(path, statement):
    with closing(sqlite3.connect(path, isolation_level=None)) as connection:
        connection.execute(statement)


def test_every_row_is_copied_unchanged(
    monkeypatch, run_command, settings, source_context, source_path
):
    monkeypatch.setattr(database_import, "ROWS_PER_INSERT", 7)
    seed_database(source_context)

    result = run_command("import-sqlite", source_path)

    assert result.exit_code == 0
    assert load_rows_by_table(settings) == load_rows_by_table(source_context.settings)


def test_row_counts_are_printed(run_command, source_context, source_path):
    accounts.create_member(source_context)

    result = run_command("import-sqlite", source_path)

    assert "users: 1" in result.stdout.splitlines()


def test_conversation_continues_with_the_same_token(
    client, context, run_command, source_context, source_path
):
    sender, recipient = (
        accounts.create_member(source_context),
        accounts.create_member(source_context),
    )
    match_id = create_match(sender, recipient)
    send_message(sender, match_id, "Before")

    run_command("import-sqlite", source_path)
    send_message(replace(sender, context=context), match_id, "After")

    messages = list_messages(client, recipient, match_id)
    assert [message["body"] for message in messages] == ["After", "Before"]


def test_target_with_rows_is_refused(run_command, create_member, source_path):
    create_member()

    result = run_command("import-sqlite", source_path)

    assert result.exit_code == 1
    assert "the target must be empty" in result.stderr


def test_failure_leaves_the_target_empty(run_command, settings, source_context, source_path):
    create_match(accounts.create_member(source_context), accounts.create_member(source_context))
    run_sql(source_path, "DELETE FROM matches")

    result = run_command("import-sqlite", source_path)

    assert result.exit_code == 1
    assert "rolled back" in result.stderr
    assert not any(load_rows_by_table(settings).values())


def test_source_with_another_schema_version_is_refused(run_command, source_path):
    run_sql(source_path, "UPDATE alembic_version SET version_num = 'earlier'")

    result = run_command("import-sqlite", source_path)

    assert result.exit_code == 1
    assert "is not migrated" in result.stderr


def test_unmigrated_target_is_refused(run_command, source_path, tmp_path):
    target_url = f"sqlite:///{tmp_path}/empty.sqlite3"

    result = run_command("import-sqlite", source_path, TEEYORI_DATABASE_URL=target_url)

    assert result.exit_code == 1
    assert "empty.sqlite3 is not migrated" in result.stderr


def test_file_that_is_not_a_database_is_refused(run_command, tmp_path):
    path = tmp_path / "notes.txt"
    path.write_text("not a SQLite header")

    result = run_command("import-sqlite", str(path))

    assert result.exit_code == 1
    assert "file is not a database" in result.stderr


def test_missing_source_is_not_created(run_command, tmp_path):
    path = tmp_path / "missing.sqlite3"

    result = run_command("import-sqlite", str(path))

    assert result.exit_code != 0
    assert not path.exists()


def test_no_table_has_a_sequence_that_an_import_would_have_to_reset():
    assert all(table.autoincrement_column is None for table in Base.metadata.sorted_tables)
