from dataclasses import dataclass

from teeyori.adapters.bundle import Adapters
from teeyori.core.clock import Clock
from teeyori.core.database import Database
from teeyori.core.rate_limiter import RateLimiter
from teeyori.core.settings import Settings


@dataclass(frozen=True)
class Context:
    """The process-wide objects that routers, socket handlers and jobs receive."""

    settings: Settings
    adapters: Adapters
    database: Database
    rate_limiter: RateLimiter

    @property
    def clock(self) -> Clock:
        return self.adapters.clock
