"""The Socket.IO server. Each socket is in the room of its user and of its auth session."""

import logging
from uuid import UUID

import socketio

from teeyori.core.local_client_manager import LocalClientManager

MAX_PACKET_BYTES = 64 * 1024


def create_socket_server(redis_url: str | None) -> socketio.AsyncServer:
    return socketio.AsyncServer(
        async_mode="asgi",
        client_manager=create_client_manager(redis_url),
        transports=["websocket"],
        # Concurrent handlers would store one sender's consecutive messages out of order.
        async_handlers=False,
        # The handshake carries a token and no cookie, so another origin gains nothing.
        cors_allowed_origins="*",
        max_http_buffer_size=MAX_PACKET_BYTES,
        # The default loggers have their own handlers, which would bypass `LogFormatter`.
        logger=logging.getLogger("socketio"),
        engineio_logger=logging.getLogger("engineio"),
    )


def create_client_manager(redis_url: str | None) -> LocalClientManager:
    if redis_url is None:
        return LocalClientManager()
    from teeyori.core.redis_client_manager import RedisClientManager  # noqa: PLC0415 (optional)

    return RedisClientManager(redis_url)


def get_user_room(user_id: UUID) -> str:
    return f"user:{user_id}"


def get_auth_session_room(auth_session_id: UUID) -> str:
    return f"auth-session:{auth_session_id}"
