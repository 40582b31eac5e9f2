"""Transactions. Each one opens, commits and closes inside one synchronous call."""

import logging
import threading
from collections.abc import Iterator, Mapping
from contextlib import contextmanager
from typing import TypeVarTuple
from uuid import UUID

from sqlalchemy import Row, Select, exc, select
from sqlalchemy.orm import Session

from teeyori.core.engine import create_database_engine
from teeyori.core.errors import UnavailableError
from teeyori.core.events import EventPublisher, get_queued_events
from teeyori.core.settings import Settings
from teeyori.models.users import User

logger = logging.getLogger(__name__)

# Readers compete for the GIL at every row, so more of them finish later, not sooner.
SQLITE_READER_COUNT = 2

Columns = TypeVarTuple("Columns")


class Database:
    def __init__(self, settings: Settings, publisher: EventPublisher) -> None:
        self.engine = create_database_engine(settings)
        self.publisher = publisher
        self._write_engine = self.engine.execution_options(is_writer=True)
        self._statement_engine = self.engine.execution_options(is_single_statement=True)
        self._reader_slots = threading.Semaphore(SQLITE_READER_COUNT)
        # SQLite's own write lock is polled, which starves some writers.
        self._writer_slots = threading.Semaphore(1)
        self._timeout_seconds = settings.database_timeout_seconds

    def read_row(
        self, statement: Select[*Columns], parameters: Mapping[str, object]
    ) -> Row[*Columns] | None:
        """Run one query for at most one row, without the cost of a session and a transaction."""
        with translate_database_errors(), self._statement_engine.connect() as connection:
            return connection.execute(statement, parameters).one_or_none()

    @contextmanager
    def begin_read(self) -> Iterator[Session]:
        """Open a transaction that is never committed and does not wait for writers.

        Do not nest calls.
        """
        with (
            translate_database_errors(),
            self._acquire_sqlite_slot(self._reader_slots),
            Session(self.engine) as session,
        ):
            yield session

    @contextmanager
    def begin_write(self) -> Iterator[Session]:
        """Open a transaction; at the end of the block, commit it and publish its queued events.

        An exception rolls the transaction back and discards the events. Do not nest calls.
        """
        with (
            translate_database_errors(),
            self._acquire_sqlite_slot(self._writer_slots),
            Session(self._write_engine, expire_on_commit=False) as session,
        ):
            yield session
            session.commit()
            self.publisher.publish(get_queued_events(session))

    @contextmanager
    def _acquire_sqlite_slot(self, slots: threading.Semaphore) -> Iterator[None]:
        """Hold one of `slots` within the block. On PostgreSQL the pool is the only limit."""
        if self.engine.dialect.name != "sqlite":
            yield
            return
        if not slots.acquire(timeout=self._timeout_seconds):
            raise UnavailableError(
                "database_unavailable",
                f"no database transaction could begin within {self._timeout_seconds} seconds",
            )
        try:
            yield
        finally:
            slots.release()


@contextmanager
def translate_database_errors() -> Iterator[None]:
    try:
        yield
    except (exc.OperationalError, exc.TimeoutError) as error:
        logger.exception("a database operation failed")
        raise UnavailableError(
            "database_unavailable", "the database is locked, full or unreachable"
        ) from error


def has_row_locks(session: Session) -> bool:
    """Return false for SQLite, which needs none because its writers run one at a time."""
    return session.get_bind().dialect.name != "sqlite"


def lock_users(session: Session, *user_ids: UUID) -> None:
    """Lock the rows of `user_ids` until the transaction ends. Call it before a read-check-write.

    Locking in id order prevents deadlocks.
    """
    if not has_row_locks(session):
        return
    # FOR NO KEY UPDATE does not block other transactions' inserts that refer to these users.
    session.execute(
        select(User.id)
        .where(User.id.in_(user_ids))
        .order_by(User.id)
        .with_for_update(key_share=True)
    )
