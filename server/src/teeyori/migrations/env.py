"""Alembic's entry point, for both `teeyori migrate` and the `alembic` command."""

import sqlite3
from typing import Literal

from alembic import context
from sqlalchemy import Connection, TypeDecorator, event

from teeyori.core.engine import create_database_engine
from teeyori.core.settings import Settings
from teeyori.models.base import Base


def disable_foreign_keys(connection: sqlite3.Connection, _record: object) -> None:
    """Batch mode drops and recreates a table, which would otherwise delete its cascading rows."""
    connection.execute("PRAGMA foreign_keys = OFF")


def check_foreign_keys(connection: Connection) -> None:
    violation = connection.exec_driver_sql("PRAGMA foreign_key_check").first()
    if violation:
        raise RuntimeError(
            f"a row of {violation.table} refers to a missing row of {violation.parent}"
        )


def render_item(_kind: str, item: object, _context: object) -> str | Literal[False]:
    """Render a custom type as its storage type, so that migrations import no application code."""
    return f"sa.{item.impl!r}" if isinstance(item, TypeDecorator) else False


def run_migrations(settings: Settings) -> None:
    engine = create_database_engine(settings)
    is_sqlite = engine.dialect.name == "sqlite"
    if is_sqlite:
        event.listen(engine, "connect", disable_foreign_keys)
    try:
        with engine.execution_options(is_writer=True).begin() as connection:
            context.configure(
                connection,
                target_metadata=Base.metadata,
                render_as_batch=True,
                render_item=render_item,
            )
            context.run_migrations()
            if is_sqlite:
                check_foreign_keys(connection)
    finally:
        engine.dispose()


run_migrations(context.config.attributes.get("settings") or Settings())
