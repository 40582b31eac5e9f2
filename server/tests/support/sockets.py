"""An in-process server and a Socket.IO client for it."""

import socket
from contextlib import contextmanager
from threading import Thread

import socketio
import uvicorn

from tests.support.waiting import TIMEOUT_SECONDS, wait_until


@contextmanager
def serve_in_thread(app):
    server = uvicorn.Server(uvicorn.Config(app, log_config=None))
    with socket.create_server(("127.0.0.1", 0)) as listener:
        thread = Thread(target=server.run, args=([listener],), daemon=True)
        thread.start()
        try:
            wait_until(lambda: server.started, "the server to start")
            yield f"http://127.0.0.1:{listener.getsockname()[1]}"
        finally:
            server.should_exit = True
            thread.join(TIMEOUT_SECONDS)


class SocketClient:
    """A connected client that records the events it receives.

    A refused handshake raises `ConnectionRefusedError` with the server's error code.
    """

    def __init__(self, server_url, access_token):
        self._events = []
        self._client = socketio.Client(reconnection=False, handle_sigint=False)
        self._client.on("*", lambda name, payload: self._events.append((name, payload)))
        refusals = []
        self._client.on("connect_error", refusals.append)
        try:
            self._client.connect(
                server_url,
                auth={"token": access_token},
                transports=["websocket"],
                wait_timeout=TIMEOUT_SECONDS,
            )
        except socketio.exceptions.ConnectionError as error:
            raise ConnectionRefusedError(refusals[0]["message"]) from error

    @property
    def is_connected(self):
        return self._client.connected

    def call(self, name, payload):
        """Emit an event and return its acknowledgement."""
        return self._client.call(name, payload, timeout=TIMEOUT_SECONDS)

    def emit(self, name, payload):
        self._client.emit(name, payload)

    def get_payloads(self, name):
        return [payload for event_name, payload in self._events if event_name == name]

    def wait_for_event(self, name):
        """Return the payload of the first event `name`."""
        return wait_until(lambda: self.get_payloads(name), f"the event {name}")[0]

    def wait_for_disconnect(self):
        wait_until(lambda: not self.is_connected, "the socket to close")

    def disconnect(self):
        self._client.disconnect()
