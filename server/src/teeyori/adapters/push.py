from dataclasses import dataclass
from typing import Protocol


@dataclass(frozen=True)
class PushMessage:
    token: str
    title: str
    body: str
    # The fields of the `notification:new` payload, from which the app chooses the screen to open.
    data: dict[str, str]


class PushSender(Protocol):
    def enqueue(self, message: PushMessage) -> None:
        """Accept `message` for delivery in the background.

        It is called from worker threads, while other writers wait, so it must do no network I/O.
        """
