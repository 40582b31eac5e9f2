import threading
from collections import defaultdict

from teeyori.adapters.push import PushMessage


class FakePushSender:
    """Holds each device's push messages until the app's fake Push fetches them."""

    def __init__(self) -> None:
        self._lock = threading.Lock()
        self._messages_by_token: defaultdict[str, list[PushMessage]] = defaultdict(list)

    def enqueue(self, message: PushMessage) -> None:
        with self._lock:
            self._messages_by_token[message.token].append(message)

    def pop_messages(self, token: str) -> list[PushMessage]:
        with self._lock:
            return self._messages_by_token.pop(token, [])
