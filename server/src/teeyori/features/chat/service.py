from datetime import datetime
from uuid import UUID, uuid4

from sqlalchemy import bindparam, select, update
from sqlalchemy.orm import Session

from teeyori.core.errors import InvalidInputError
from teeyori.core.events import queue_socket_event
from teeyori.core.pagination import Page, PageRequest, load_page
from teeyori.features.chat.schemas import ReadPosition, SendRequest
from teeyori.features.matches.memberships import get_visible_membership, lock_membership
from teeyori.features.matches.rules import Membership, can_read_messages, require_send_permission
from teeyori.features.matches.schemas import MessageResponse, build_message_response
from teeyori.features.notifications.schemas import NotificationEvent
from teeyori.features.notifications.service import queue_notification
from teeyori.models.matches import MatchMember, Message

MAXIMUM_BODY_LENGTH = 1000

# Built once, because every message runs it.
SENT_MESSAGE_QUERY = select(Message).filter_by(
    sender_id=bindparam("sender_id"), client_id=bindparam("client_id")
)


def send_message(
    session: Session, sender_id: UUID, request: SendRequest, now: datetime
) -> MessageResponse:
    """Store a message. A repeated `client_id` returns the stored one, whatever changed since."""
    membership = lock_membership(session, sender_id, request.match_id)
    message = session.scalar(
        SENT_MESSAGE_QUERY, {"sender_id": sender_id, "client_id": request.client_id}
    )
    if message is None:
        require_send_permission(membership, now)
        require_valid_body(request.body)
        message = append_message(session, membership, request.body, request.client_id, now)
        queue_notification(
            session,
            membership.partner_id,
            NotificationEvent.MESSAGE,
            actor_id=sender_id,
            match_id=request.match_id,
        )
    return build_message_response(message, membership.profile)


def require_valid_body(body: str) -> None:
    if not body:
        raise InvalidInputError("invalid_payload", "body has no visible character")
    if len(body) > MAXIMUM_BODY_LENGTH:
        raise InvalidInputError(
            "too_long", f"body has {len(body)} characters, more than {MAXIMUM_BODY_LENGTH}"
        )


def append_message(
    session: Session,
    membership: Membership,
    body: str,
    client_id: UUID,
    now: datetime,
    *,
    round_id: UUID | None = None,
) -> Message:
    """Add a message by the member of a locked `membership`, and emit it to both members."""
    match = membership.match
    match.last_sequence += 1
    match.last_activity_at = now
    message = Message(
        id=uuid4(),
        match_id=match.id,
        sequence=match.last_sequence,
        sender_id=membership.user_id,
        client_id=client_id,
        body=body,
        round_id=round_id,
        created_at=now,
    )
    session.add(message)
    for user_id, profile in (
        (membership.user_id, membership.profile),
        (membership.partner_id, membership.partner_profile),
    ):
        response = build_message_response(message, profile)
        queue_socket_event(session, user_id, "message:new", response)
    return message


def load_message_page(
    session: Session, user_id: UUID, match_id: UUID, after_sequence: int, page_request: PageRequest
) -> Page[MessageResponse]:
    membership = get_visible_membership(session, user_id, match_id)
    statement = select(Message).where(
        Message.match_id == match_id, Message.sequence > after_sequence
    )
    messages, next_cursor = load_page(session, statement, [Message.sequence], page_request)
    items = [build_message_response(message, membership.profile) for message in messages]
    return Page(items=items, next_cursor=next_cursor)


def set_read_position(
    session: Session, user_id: UUID, match_id: UUID, sequence: int, now: datetime
) -> None:
    membership = lock_membership(session, user_id, match_id)
    member = session.get_one(MatchMember, (match_id, user_id))
    read_sequence = min(sequence, membership.match.last_sequence)
    if read_sequence <= member.read_sequence or not can_read_messages(membership.profile):
        return

    session.execute(
        update(Message)
        .where(
            Message.match_id == match_id,
            Message.sequence.between(member.read_sequence + 1, read_sequence),
            Message.sender_id != user_id,
        )
        .values(read_at=now)
    )
    member.read_sequence = read_sequence
    position = ReadPosition(match_id=match_id, reader_id=user_id, sequence=read_sequence)
    for recipient_id in (user_id, membership.partner_id):
        queue_socket_event(session, recipient_id, "message:read", position)
