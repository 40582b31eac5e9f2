import threading
import time
from dataclasses import dataclass

from limits.storage import Storage

PURGE_INTERVAL_SECONDS = 60


@dataclass(slots=True)
class Window:
    count: int
    end_timestamp: float


class CounterStorage(Storage):
    """The fixed-window counters of rate limits, in this process's memory.

    It replaces `limits.storage.MemoryStorage`, which starts a thread that scans every key after
    nearly every hit, and raises `RuntimeError` when two hits start that thread at once.
    """

    STORAGE_SCHEME = None

    def __init__(self) -> None:
        super().__init__()
        self._lock = threading.Lock()
        self._windows: dict[str, Window] = {}
        self._next_purge_timestamp = 0.0

    @property
    def base_exceptions(self) -> tuple[type[Exception], ...]:
        return ()

    def incr(self, key: str, expiry: int, amount: int = 1) -> int:
        with self._lock:
            self._purge_ended_windows()
            window = self._windows[key] = self._get_current_window(key, expiry)
            window.count += amount
            return window.count

    def get(self, key: str) -> int:
        return self._get_current_window(key).count

    def get_expiry(self, key: str) -> float:
        return self._get_current_window(key).end_timestamp

    def clear(self, key: str) -> None:
        with self._lock:
            self._windows.pop(key, None)

    def reset(self) -> None:
        with self._lock:
            self._windows.clear()

    def check(self) -> bool:
        return True

    def _get_current_window(self, key: str, duration_seconds: int = 0) -> Window:
        """Return the open window of `key`, or an empty one that lasts `duration_seconds`."""
        now = time.time()
        window = self._windows.get(key)
        if window and now < window.end_timestamp:
            return window
        return Window(count=0, end_timestamp=now + duration_seconds)

    def _purge_ended_windows(self) -> None:
        now = time.time()
        if now >= self._next_purge_timestamp:
            self._next_purge_timestamp = now + PURGE_INTERVAL_SECONDS
            self._windows = {
                key: window for key, window in self._windows.items() if now < window.end_timestamp
            }
