"""Connection settings for SQLite and PostgreSQL."""

import sqlite3

from sqlalchemy import URL, Connection, Engine, create_engine, event

from teeyori.core.settings import Settings

# One connection for each worker thread, so that a read never waits for the pool.
SQLITE_POOL_SIZE = 64
POSTGRESQL_POOL_SIZE = 20


def create_database_engine(settings: Settings) -> Engine:
    url = settings.get_database_url()
    if url.get_backend_name() == "sqlite":
        return create_sqlite_engine(url, settings.database_timeout_seconds)
    return create_postgresql_engine(url, settings.database_timeout_seconds)


def create_postgresql_engine(url: URL, timeout_seconds: float) -> Engine:
    return create_engine(
        url,
        connect_args={
            "connect_timeout": max(1, round(timeout_seconds)),
            "options": f"-c lock_timeout={round(timeout_seconds * 1000)}",
        },
        pool_size=POSTGRESQL_POOL_SIZE,
        max_overflow=0,
        pool_timeout=timeout_seconds,
        pool_pre_ping=True,
        hide_parameters=True,
    )


def create_sqlite_engine(url: URL, timeout_seconds: float) -> Engine:
    engine = create_engine(
        url,
        # Without an isolation level the driver leaves BEGIN to `begin_sqlite_transaction`.
        connect_args={"timeout": timeout_seconds, "isolation_level": None},
        pool_size=SQLITE_POOL_SIZE,
        pool_timeout=timeout_seconds,
        # The most recently used connection has the most useful page cache.
        pool_use_lifo=True,
        hide_parameters=True,
    )
    event.listen(engine, "connect", configure_sqlite_connection)
    event.listen(engine, "begin", begin_sqlite_transaction)
    return engine


def configure_sqlite_connection(connection: sqlite3.Connection, _record: object) -> None:
    connection.execute("PRAGMA journal_mode = WAL")
    connection.execute("PRAGMA synchronous = FULL")
    connection.execute("PRAGMA foreign_keys = ON")
    # Overwrites deleted rows, which would otherwise stay readable in the file.
    connection.execute("PRAGMA secure_delete = ON")


def begin_sqlite_transaction(connection: Connection) -> None:
    """Take the write lock before a writer's first read, so that what it read stays true."""
    options = connection.get_execution_options()
    if not options.get("is_single_statement"):
        connection.exec_driver_sql("BEGIN IMMEDIATE" if options.get("is_writer") else "BEGIN")
