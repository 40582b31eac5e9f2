import asyncio
import logging
from collections.abc import AsyncIterator, Sequence
from contextlib import asynccontextmanager

import socketio

from teeyori.adapters.push import PushMessage, PushSender
from teeyori.core.events import Disconnect, Event, SocketEvent
from teeyori.core.socket_server import get_auth_session_room, get_user_room

logger = logging.getLogger(__name__)


class Publisher:
    """Passes committed events from worker threads to the sockets and the push sender.

    A failed delivery is logged and not retried: the data is stored, and the app refetches it.
    """

    def __init__(self, socket_server: socketio.AsyncServer, push_sender: PushSender | None) -> None:
        self._socket_server = socket_server
        self._push_sender = push_sender
        self._queue: asyncio.Queue[SocketEvent | Disconnect] = asyncio.Queue()
        self._loop: asyncio.AbstractEventLoop | None = None

    @asynccontextmanager
    async def run(self) -> AsyncIterator[None]:
        """Deliver socket events within the block. Outside it, no socket can be connected."""
        self._loop = asyncio.get_running_loop()
        # A single consumer preserves the order of the events.
        consumer = asyncio.create_task(self._consume_queue())
        try:
            yield
            await self._queue.join()
        finally:
            self._loop = None
            consumer.cancel()

    def publish(self, events: Sequence[Event]) -> None:
        for event in events:
            if isinstance(event, PushMessage):
                self._enqueue_push(event)
            elif loop := self._loop:
                loop.call_soon_threadsafe(self._queue.put_nowait, event)

    def _enqueue_push(self, message: PushMessage) -> None:
        if self._push_sender is None:
            return
        try:
            self._push_sender.enqueue(message)
        except Exception:
            logger.exception("the push sender refused a message")

    async def _consume_queue(self) -> None:
        while True:
            event = await self._queue.get()
            try:
                await self._deliver_event(event)
            except Exception:
                logger.exception("delivery of a %s failed", type(event).__name__)
            self._queue.task_done()

    async def _deliver_event(self, event: SocketEvent | Disconnect) -> None:
        if isinstance(event, Disconnect):
            await self._socket_server.close_room(get_auth_session_room(event.auth_session_id))
        else:
            data = event.payload.model_dump(mode="json")
            await self._socket_server.emit(event.name, data, to=get_user_room(event.user_id))
