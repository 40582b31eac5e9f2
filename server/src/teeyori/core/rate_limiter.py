import logging
import time
from collections.abc import Callable
from datetime import timedelta
from typing import TypeVar
from uuid import UUID

from limits import RateLimitItem
from limits.errors import StorageError
from limits.storage import RedisStorage
from limits.strategies import FixedWindowRateLimiter

from teeyori.core.circuit_breaker import CircuitBreaker
from teeyori.core.counter_storage import CounterStorage
from teeyori.core.errors import RateLimitError
from teeyori.core.settings import REDIS_TIMEOUT_SECONDS

logger = logging.getLogger(__name__)

Result = TypeVar("Result")


class RateLimiter:
    """Counts requests in Redis, or in this process's memory if Redis is absent or unreachable."""

    def __init__(self, redis_url: str | None) -> None:
        self._local_limiter = FixedWindowRateLimiter(CounterStorage())
        self._shared_limiter = create_shared_limiter(redis_url) if redis_url else None
        self._circuit_breaker = CircuitBreaker()

    def enforce(self, limit: RateLimitItem, key: UUID | str) -> None:
        """Count one request by `key`, and raise `RateLimitError` if it exceeds `limit`."""
        if self._run_operation(lambda limiter: limiter.hit(limit, str(key))):
            return
        window = self._run_operation(lambda limiter: limiter.get_window_stats(limit, str(key)))
        raise RateLimitError(
            "rate_limited",
            f"the {limit.namespace} limit of {limit} is exceeded",
            retry_after=timedelta(seconds=window.reset_time - time.time()),
        )

    def reset(self, limit: RateLimitItem, key: UUID | str) -> None:
        self._run_operation(lambda limiter: limiter.clear(limit, str(key)))

    def _run_operation(self, operation: Callable[[FixedWindowRateLimiter], Result]) -> Result:
        if self._shared_limiter and not self._circuit_breaker.is_open:
            try:
                return operation(self._shared_limiter)
            except StorageError as error:
                logger.warning("rate limits are not shared through Redis: %s", error.storage_error)
                self._circuit_breaker.record_failure()
        return operation(self._local_limiter)


def create_shared_limiter(redis_url: str) -> FixedWindowRateLimiter:
    return FixedWindowRateLimiter(
        RedisStorage(redis_url, wrap_exceptions=True, socket_timeout=REDIS_TIMEOUT_SECONDS)
    )
