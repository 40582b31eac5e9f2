import socketio


class LocalClientManager(socketio.AsyncManager):  # type: ignore[misc]
    """A Socket.IO client manager that disconnects the sockets of a room when the room is closed."""

    async def close_room(self, room: str, namespace: str) -> None:
        await self.disconnect_sockets(room, namespace)
        await super().close_room(room, namespace)

    async def disconnect_sockets(self, room: str | None, namespace: str) -> None:
        """Disconnect this process's sockets in `room`, or all of them if `room` is None."""
        for socket_id, _ in list(self.get_participants(namespace, room)):
            await self.server.disconnect(socket_id, namespace)
