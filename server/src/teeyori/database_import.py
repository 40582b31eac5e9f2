"""Copies the rows of a SQLite deployment into another database, such as PostgreSQL."""

from sqlalchemy import Connection, Table, exists, select

from teeyori.core.engine import create_database_engine
from teeyori.core.errors import ConflictError
from teeyori.core.settings import Settings
from teeyori.models.base import Base

ROWS_PER_INSERT = 1000


def import_database(source: Settings, target: Settings) -> dict[str, int]:
    """Copy one snapshot of `source` in one transaction, and return the row count of each table.

    Both databases must be migrated. No table has a generated key, so no sequence needs a reset.
    """
    source_engine, target_engine = create_database_engine(source), create_database_engine(target)
    try:
        with (
            source_engine.begin() as source_connection,
            target_engine.execution_options(is_writer=True).begin() as target_connection,
        ):
            require_empty_database(target_connection)
            # In this order, every row follows the rows that it refers to.
            return {
                table.name: copy_table(table, source_connection, target_connection)
                for table in Base.metadata.sorted_tables
            }
    finally:
        source_engine.dispose()
        target_engine.dispose()


def require_empty_database(connection: Connection) -> None:
    for table in Base.metadata.sorted_tables:
        if connection.scalar(select(exists().select_from(table))):
            raise ConflictError(
                "database_not_empty", f"the target must be empty, but table {table.name} has rows"
            )


def copy_table(table: Table, source: Connection, target: Connection) -> int:
    row_count = 0
    for rows in source.execute(table.select()).partitions(ROWS_PER_INSERT):
        target.execute(table.insert(), [row._asdict() for row in rows])
        row_count += len(rows)
    return row_count
