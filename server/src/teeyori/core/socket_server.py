"""The Socket.IO server. Each socket is in the room of its user and of its auth session."""

from uuid import UUID

import socketio

MAXIMUM_PACKET_BYTES = 64 * 1024


class LocalClientManager(socketio.AsyncManager):  # type: ignore[misc]
    """A client manager that disconnects the sockets of a room when the room is closed."""

    async def close_room(self, room: str, namespace: str) -> None:
        for socket_id, _ in list(self.get_participants(namespace, room)):
            await self.server.disconnect(socket_id, namespace)
        await super().close_room(room, namespace)


class RedisClientManager(socketio.AsyncRedisManager, LocalClientManager):  # type: ignore[misc]
    """Relays events between processes, and runs `LocalClientManager.close_room` in each one.

    Socket.IO itself can disconnect another process's socket only by its id, not by its room.
    """


def create_socket_server(redis_url: str | None) -> socketio.AsyncServer:
    return socketio.AsyncServer(
        async_mode="asgi",
        client_manager=RedisClientManager(redis_url) if redis_url else LocalClientManager(),
        transports=["websocket"],
        # Concurrent handlers would store one sender's consecutive messages out of order.
        async_handlers=False,
        # The handshake carries a token and no cookie, so another origin gains nothing.
        cors_allowed_origins="*",
        max_http_buffer_size=MAXIMUM_PACKET_BYTES,
    )


def get_user_room(user_id: UUID) -> str:
    return f"user:{user_id}"


def get_auth_session_room(auth_session_id: UUID) -> str:
    return f"auth-session:{auth_session_id}"
