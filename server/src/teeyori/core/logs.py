"""The production log: one line for each request, a request id on every line, no personal data."""

import logging
import time
import traceback
from contextvars import ContextVar
from uuid import uuid4

from sqlalchemy import exc
from starlette.datastructures import MutableHeaders
from starlette.types import ASGIApp, Message, Receive, Scope, Send

logger = logging.getLogger(__name__)
current_request_id = ContextVar("current_request_id", default="-")

# These messages describe a disk, a network or a lock. Any other can quote the input that caused
# it: a constraint violation names the row, and a refused mail names the recipient.
ERRORS_WITH_SAFE_MESSAGE = (OSError, exc.OperationalError, exc.TimeoutError)


def configure_logging() -> None:
    """Write this package's records, and the warnings of libraries, to standard error."""
    handler = logging.StreamHandler()
    handler.setFormatter(LogFormatter())
    logging.basicConfig(level=logging.WARNING, handlers=[handler])
    logging.getLogger("teeyori").setLevel(logging.INFO)


class LogFormatter(logging.Formatter):
    def format(self, record: logging.LogRecord) -> str:
        timestamp = self.formatTime(record, "%Y-%m-%dT%H:%M:%S%z")
        prefix = f"{timestamp} {record.levelname} [{current_request_id.get()}] {record.name}"
        line = f"{prefix}: {record.getMessage().rstrip()}"
        error = record.exc_info[1] if record.exc_info else None
        return line if error is None else f"{line}\n{format_error_chain(error)}"


def format_error_chain(error: BaseException) -> str:
    errors = [error]
    while (cause := errors[-1].__cause__ or errors[-1].__context__) and cause not in errors:
        errors.append(cause)
    return "\nCaused by ".join(map(format_error, errors))


def format_error(error: BaseException) -> str:
    """Return the type and the stack of `error`, with its message only if that is safe to log."""
    heading = f"{type(error).__module__}.{type(error).__qualname__}"
    if isinstance(error, ERRORS_WITH_SAFE_MESSAGE):
        heading += f": {error}"
    return "".join([heading, "\n", *traceback.format_tb(error.__traceback__)]).rstrip()


class RequestLogMiddleware:
    """Gives each request an id, returns it as `X-Request-ID`, and logs the outcome."""

    def __init__(self, app: ASGIApp) -> None:
        self._app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        # The id stays set, because Uvicorn logs an unhandled error later in the same task.
        current_request_id.set(uuid4().hex)
        if scope["type"] == "http":
            await self._handle_request(scope, receive, send)
        else:
            await self._app(scope, receive, send)

    async def _handle_request(self, scope: Scope, receive: Receive, send: Send) -> None:
        start_time = time.perf_counter()
        status = "-"

        async def send_with_request_id(message: Message) -> None:
            nonlocal status
            if message["type"] == "http.response.start":
                status = message["status"]
                MutableHeaders(scope=message)["X-Request-ID"] = current_request_id.get()
            await send(message)

        try:
            await self._app(scope, receive, send_with_request_id)
        finally:
            route = get_route_template(scope)
            duration_ms = (time.perf_counter() - start_time) * 1000
            logger.info("%s %s %s %.0f ms", scope["method"], route, status, duration_ms)


def get_route_template(scope: Scope) -> str:
    """Return the matched route or mount point. The URL can contain a signature or a search term."""
    template: str = scope["route"].path if "route" in scope else scope["root_path"]
    return template or "-"
