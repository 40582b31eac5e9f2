import time

OPEN_SECONDS = 5


class CircuitBreaker:
    """Tells callers to skip a service that has just failed, so that not all wait for a timeout."""

    def __init__(self) -> None:
        self._retry_time = time.monotonic()

    @property
    def is_open(self) -> bool:
        return time.monotonic() < self._retry_time

    def record_failure(self) -> None:
        self._retry_time = time.monotonic() + OPEN_SECONDS
