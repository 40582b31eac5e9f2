import pytest
from alembic import command
from alembic.autogenerate import compare_metadata
from alembic.migration import MigrationContext
from alembic.script import ScriptDirectory
from sqlalchemy import select

from teeyori.migrations.runner import create_alembic_config, migrate_database
from teeyori.models.base import Base
from teeyori.models.notifications import PushToken
from tests.support.auth import get_account
from tests.support.databases import requires_sqlite

REVISION_TEMPLATE = """
from alembic import op

revision = "test"
down_revision = "{head_revision}"

def upgrade():
    {statement}
"""


@pytest.fixture
def apply_migration(settings, tmp_path):
    """Return a function that applies a further migration, which consists of `statement`."""

    def apply(statement):
        config = create_alembic_config(settings)
        scripts = ScriptDirectory.from_config(config)
        (tmp_path / "revision.py").write_text(
            REVISION_TEMPLATE.format(head_revision=scripts.get_current_head(), statement=statement)
        )
        config.set_main_option("path_separator", "newline")
        config.set_main_option("version_locations", f"{scripts.versions}\n{tmp_path}")
        command.upgrade(config, "head")

    return apply


def test_migrations_produce_the_schema_of_the_models(database):
    with database.engine.connect() as connection:
        differences = compare_metadata(MigrationContext.configure(connection), Base.metadata)

    assert differences == []


def test_repeated_migration_keeps_stored_rows(client, settings, create_member):
    member = create_member()

    migrate_database(settings)

    assert get_account(client, member.access_token).status_code == 200


@requires_sqlite
def test_recreating_a_table_keeps_its_cascading_rows(
    client, database, create_user, apply_migration
):
    client.put("/me/push-token", json={"token": "phone"}, headers=create_user().headers)

    apply_migration("with op.batch_alter_table('auth_sessions', recreate='always'): pass")

    with database.begin_read() as session:
        assert session.scalars(select(PushToken.token)).all() == ["phone"]


@requires_sqlite
def test_migration_that_breaks_a_foreign_key_is_rolled_back(client, create_user, apply_migration):
    user = create_user()

    with pytest.raises(RuntimeError, match="auth_sessions refers to a missing row of users"):
        apply_migration("op.execute('DELETE FROM users')")

    assert get_account(client, user.access_token).status_code == 200
