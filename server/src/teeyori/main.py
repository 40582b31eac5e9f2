"""Assembles and runs the server."""

import gc
import sys

import socketio
import uvicorn
from fastapi import FastAPI

from teeyori.adapters.bundle import Adapters
from teeyori.core.cache_control import CacheControlMiddleware
from teeyori.core.console_files import ConsoleFiles
from teeyori.core.context import Context
from teeyori.core.database import Database
from teeyori.core.error_handlers import register_error_handlers
from teeyori.core.logs import RequestLogMiddleware
from teeyori.core.openapi import ERROR_RESPONSES, Application, get_operation_id
from teeyori.core.publisher import Publisher
from teeyori.core.rate_limiter import RateLimiter
from teeyori.core.scheduler import run_scheduler
from teeyori.core.settings import Settings
from teeyori.core.socket_server import MAX_PACKET_BYTES, create_socket_server
from teeyori.features.availability.jobs import refresh_expired_calendars
from teeyori.features.registry import JOBS, ROUTERS, SOCKET_HANDLER_REGISTRARS

# The upload route sets its own, larger limit.
MAX_BODY_BYTES = 64 * 1024
# Longer than a proxy's usual 60, so that the proxy never reuses a connection that is closing.
KEEP_ALIVE_SECONDS = 75
# Without a limit, one stalled upload would prevent the exit.
SHUTDOWN_TIMEOUT_SECONDS = 25
# Each SQL statement releases the GIL, and by default a busy thread then keeps it for 5 ms.
THREAD_SWITCH_INTERVAL_SECONDS = 0.0005
# At the default, full collections are frequent, and each traverses the objects of every socket.
GC_ALLOCATION_THRESHOLD = 10_000


def create_app(settings: Settings, adapters: Adapters) -> FastAPI:
    """Create the application: the HTTP API, the Socket.IO server and the moderator console."""
    socket_server = create_socket_server(settings.redis_url)
    publisher = Publisher(socket_server, adapters.push_sender)
    context = Context(
        settings=settings,
        adapters=adapters,
        database=Database(settings, publisher),
        rate_limiter=RateLimiter(settings.redis_url),
    )
    app = Application(
        title="Teeyori API",
        lifespan=lambda _app: publisher.run(),
        max_body_size=MAX_BODY_BYTES,
        responses=ERROR_RESPONSES,
        generate_unique_id_function=get_operation_id,
        # These pages would run a third party's scripts on the console's origin.
        docs_url=None,
        redoc_url=None,
    )
    app.state.context = context
    app.add_middleware(CacheControlMiddleware)
    register_error_handlers(app)
    for router in ROUTERS:
        app.include_router(router)
    for register_socket_handlers in SOCKET_HANDLER_REGISTRARS:
        register_socket_handlers(socket_server, context)
    app.mount("/socket.io", socketio.ASGIApp(socket_server))
    app.mount("/console", ConsoleFiles())
    return app


def configure_interpreter() -> None:
    """Shorten the pauses that the GIL and the garbage collector add to every message."""
    sys.setswitchinterval(THREAD_SWITCH_INTERVAL_SECONDS)
    gc.set_threshold(GC_ALLOCATION_THRESHOLD)
    # Excludes the objects created at startup from all collections.
    gc.freeze()


def run_server(app: FastAPI, host: str, port: int) -> None:
    """Serve `app` and run the scheduled jobs until SIGINT or SIGTERM.

    Either signal lets the requests in progress finish. SIGTERM does not wait for a running job.
    """
    refresh_expired_calendars(app.state.context)
    configure_interpreter()
    with run_scheduler(app.state.context, JOBS):
        uvicorn.run(
            # Outside the application's own middleware, which sends the 413 and 500 responses.
            RequestLogMiddleware(app),
            host=host,
            port=port,
            # Overrides `WEB_CONCURRENCY`, which some hosting platforms set.
            workers=1,
            forwarded_allow_ips=app.state.context.settings.trusted_proxies,
            timeout_graceful_shutdown=SHUTDOWN_TIMEOUT_SECONDS,
            timeout_keep_alive=KEEP_ALIVE_SECONDS,
            # Uvicorn's access log includes the query string, and so the signature of a photo URL.
            access_log=False,
            log_config=None,
            # Socket.IO checks its own limit only after Uvicorn has buffered the whole message.
            ws_max_size=MAX_PACKET_BYTES,
            # Compression costs each socket far more memory than its short messages save.
            ws_per_message_deflate=False,
            # Engine.IO has its own heartbeat, which already closes unresponsive sockets.
            ws_ping_interval=None,
        )
