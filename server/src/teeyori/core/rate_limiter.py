import time
from collections.abc import Iterator
from contextlib import contextmanager
from datetime import timedelta
from uuid import UUID

from limits import RateLimitItem
from limits.errors import StorageError
from limits.storage import storage_from_string
from limits.strategies import FixedWindowRateLimiter

from teeyori.core.errors import RateLimitError, UnavailableError

REDIS_TIMEOUT_SECONDS = 2


class RateLimiter:
    """Counts requests in this process's memory, or in Redis when processes share the limits."""

    def __init__(self, redis_url: str | None) -> None:
        storage = storage_from_string(
            redis_url or "memory://", wrap_exceptions=True, socket_timeout=REDIS_TIMEOUT_SECONDS
        )
        self._limiter = FixedWindowRateLimiter(storage)

    def enforce(self, limit: RateLimitItem, key: UUID | str) -> None:
        """Count one request by `key`, and raise `RateLimitError` if it exceeds `limit`."""
        with translate_storage_errors():
            if self._limiter.hit(limit, str(key)):
                return
            reset_time = self._limiter.get_window_stats(limit, str(key)).reset_time
        raise RateLimitError(
            "rate_limited",
            f"the {limit.namespace} limit of {limit} is exceeded",
            retry_after=timedelta(seconds=reset_time - time.time()),
        )

    def reset(self, limit: RateLimitItem, key: UUID | str) -> None:
        with translate_storage_errors():
            self._limiter.clear(limit, str(key))


@contextmanager
def translate_storage_errors() -> Iterator[None]:
    try:
        yield
    except StorageError as error:
        raise UnavailableError("rate_limiter_unavailable", "Redis is unreachable") from error
