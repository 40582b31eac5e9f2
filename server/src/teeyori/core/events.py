"""Side effects that a transaction queues. They are published only if it commits."""

from collections.abc import Sequence
from dataclasses import dataclass
from typing import Protocol
from uuid import UUID

from sqlalchemy.orm import Session

from teeyori.adapters.push import PushMessage
from teeyori.core.schemas import SocketPayload


@dataclass(frozen=True)
class SocketEvent:
    user_id: UUID
    name: str
    payload: SocketPayload


@dataclass(frozen=True)
class Disconnect:
    auth_session_id: UUID


Event = SocketEvent | Disconnect | PushMessage


class EventPublisher(Protocol):
    def publish(self, events: Sequence[Event]) -> None:
        """Start the delivery of `events`, in order, without blocking or raising."""


def get_queued_events(session: Session) -> list[Event]:
    events: list[Event] = session.info.setdefault("queued_events", [])
    return events


def queue_socket_event(session: Session, user_id: UUID, name: str, payload: SocketPayload) -> None:
    """Emit the event `name` to every connected device of `user_id` after the commit."""
    get_queued_events(session).append(SocketEvent(user_id, name, payload))


def queue_disconnect(session: Session, auth_session_id: UUID) -> None:
    """Close the sockets of `auth_session_id` after the commit."""
    get_queued_events(session).append(Disconnect(auth_session_id))


def queue_push(session: Session, message: PushMessage) -> None:
    """Pass `message` to the push sender after the commit."""
    get_queued_events(session).append(message)
