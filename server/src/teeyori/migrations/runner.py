from alembic import command
from alembic.config import Config
from alembic.migration import MigrationContext
from alembic.script import ScriptDirectory

from teeyori.core.engine import create_database_engine
from teeyori.core.settings import Settings


def create_alembic_config(settings: Settings) -> Config:
    config = Config(attributes={"settings": settings})
    config.set_main_option("script_location", "teeyori:migrations")
    return config


def migrate_database(settings: Settings) -> None:
    """Create the data directory, and apply the pending migrations in one transaction."""
    settings.data_directory.mkdir(mode=0o700, parents=True, exist_ok=True)
    command.upgrade(create_alembic_config(settings), "head")


def has_pending_migrations(settings: Settings) -> bool:
    head_revision = ScriptDirectory.from_config(create_alembic_config(settings)).get_current_head()
    engine = create_database_engine(settings)
    try:
        with engine.connect() as connection:
            return MigrationContext.configure(connection).get_current_revision() != head_revision
    finally:
        engine.dispose()
