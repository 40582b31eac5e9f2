from collections.abc import Callable, Iterable, Iterator
from contextlib import contextmanager
from dataclasses import dataclass
from datetime import UTC, datetime, timedelta

from apscheduler.schedulers.background import BackgroundScheduler

from teeyori.core.context import Context


@dataclass(frozen=True)
class Job:
    """Periodic work. `function` must be idempotent, because every server process runs it."""

    function: Callable[[Context], None]
    interval: timedelta


@contextmanager
def run_scheduler(context: Context, jobs: Iterable[Job]) -> Iterator[None]:
    """Run each of `jobs` at once, to catch up after downtime, and then at its interval."""
    scheduler = BackgroundScheduler(timezone=UTC)
    for job in jobs:
        scheduler.add_job(
            job.function,
            "interval",
            args=[context],
            seconds=job.interval.total_seconds(),
            next_run_time=datetime.now(UTC),
            # By default a run that is more than one second late is skipped.
            misfire_grace_time=None,
        )
    scheduler.start()
    try:
        yield
    finally:
        scheduler.shutdown()
