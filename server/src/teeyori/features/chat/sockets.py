import socketio

from teeyori.core.context import Context


def register_socket_handlers(socket_server: socketio.AsyncServer, context: Context) -> None:
    """Register the handlers of the chat events."""
