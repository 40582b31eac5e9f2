import threading
from collections import defaultdict
from uuid import UUID, uuid4

from sqlalchemy import select
from sqlalchemy.orm import Session

from teeyori.adapters.push import PushMessage
from teeyori.core.errors import NotFoundError
from teeyori.features.notifications.push_text import build_push_message
from teeyori.features.notifications.schemas import Notification, NotificationEvent
from teeyori.models.notifications import NotificationType, PushToken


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


def build_test_messages(session: Session, user_id: UUID) -> list[PushMessage]:
    """Return the notification of a fictional like for each push token of `user_id`."""
    push_tokens = session.scalars(select(PushToken).filter_by(user_id=user_id)).all()
    if not push_tokens:
        raise NotFoundError("push_token_not_found", f"user {user_id} has no push token")
    notification = Notification(
        id=uuid4(),
        type=NotificationType.LIKE,
        event=NotificationEvent.LIKE,
        recipient_id=user_id,
        actor_id=None,
        actor_nickname="Test Golfer",
        match_id=None,
    )
    return [build_push_message(notification, row.token, row.language) for row in push_tokens]
