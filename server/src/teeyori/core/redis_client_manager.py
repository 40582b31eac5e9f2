"""Socket events across processes. This module needs the `cluster` extra."""

import asyncio
import json
import logging
from collections.abc import AsyncIterator
from typing import Any

import redis.asyncio as redis
from socketio.async_pubsub_manager import AsyncPubSubManager

from teeyori.core.circuit_breaker import CircuitBreaker
from teeyori.core.local_client_manager import LocalClientManager
from teeyori.core.settings import REDIS_TIMEOUT_SECONDS

logger = logging.getLogger(__name__)

HEALTH_CHECK_INTERVAL_SECONDS = 10
RESUBSCRIBE_DELAY_SECONDS = 1


class RedisClientManager(AsyncPubSubManager, LocalClientManager):  # type: ignore[misc]
    """Relays events between processes, and runs `LocalClientManager.close_room` in each one.

    Socket.IO's own Redis backend has no timeout, so an unresponsive Redis would stop this process's
    local events too. It also leaves sockets open after an outage that lost their revocation.
    """

    name = "redis"

    def __init__(self, redis_url: str) -> None:
        super().__init__(channel="teeyori-socket-events")
        self._redis = redis.Redis.from_url(
            redis_url,
            socket_timeout=REDIS_TIMEOUT_SECONDS,
            health_check_interval=HEALTH_CHECK_INTERVAL_SECONDS,
        )
        self._circuit_breaker = CircuitBreaker()

    async def _publish(self, data: object) -> None:
        if self._circuit_breaker.is_open:
            return
        try:
            await self._redis.publish(self.channel, json.dumps(data))
        except redis.RedisError as error:
            logger.warning("a socket event was not published to Redis: %s", error)
            # Other errors take no time, so the next event can try again.
            if isinstance(error, redis.TimeoutError):
                self._circuit_breaker.record_failure()

    async def _listen(self) -> AsyncIterator[bytes]:
        has_missed_events = False
        while True:
            try:
                async for message in self._read_subscription():
                    if message["type"] == "message":
                        yield message["data"]
                    elif message["type"] == "subscribe" and has_missed_events:
                        # Each app reconnects, authenticates again and fetches what it missed.
                        await self.disconnect_sockets(room=None, namespace="/")
            except redis.RedisError as error:
                logger.warning("socket events are not received from Redis: %s", error)
                has_missed_events = True
                await asyncio.sleep(RESUBSCRIBE_DELAY_SECONDS)

    async def _read_subscription(self) -> AsyncIterator[dict[str, Any]]:
        async with self._redis.pubsub() as subscription:
            await subscription.subscribe(self.channel)
            while True:
                if message := await subscription.get_message(timeout=HEALTH_CHECK_INTERVAL_SECONDS):
                    yield message
