from datetime import datetime
from uuid import UUID, uuid4

from sqlalchemy import bindparam, insert, select, update
from sqlalchemy.orm import Session

from teeyori.core.errors import InvalidInputError
from teeyori.core.events import queue_socket_event
from teeyori.core.pagination import Page, PageRequest, load_page
from teeyori.features.chat.schemas import ReadPosition, SendRequest
from teeyori.features.matches.memberships import get_visible_membership, lock_membership
from teeyori.features.matches.rules import Membership, can_read_messages, require_send_permission
from teeyori.features.matches.schemas import MessageResponse, redact_message
from teeyori.features.notifications.schemas import NotificationEvent
from teeyori.features.notifications.service import queue_notification
from teeyori.models.matches import Match, MatchMember, Message

MAX_BODY_LENGTH = 1000

# Every message runs these, so they are built once and run on the connection, without the ORM.
SENT_MESSAGE_QUERY = select(Message).filter_by(
    sender_id=bindparam("sender_id"), client_id=bindparam("client_id")
)
MESSAGE_INSERT = insert(Message)
MATCH_UPDATE = (
    update(Match)
    .where(Match.id == bindparam("match_id"))
    .values(last_sequence=bindparam("sequence"), last_activity_at=bindparam("now"))
)


def send_message(
    session: Session, sender_id: UUID, request: SendRequest, now: datetime
) -> MessageResponse:
    """Store a message. A repeated `client_id` returns the stored one, whatever changed since.

    Every `DomainError` must precede the first write: the caller still commits the transaction,
    which holds other members' messages.
    """
    membership = lock_membership(session, sender_id, request.match_id)
    parameters = {"sender_id": sender_id, "client_id": request.client_id}
    if stored_message := session.connection().execute(SENT_MESSAGE_QUERY, parameters).first():
        return MessageResponse.model_validate(stored_message)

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
    return message


def require_valid_body(body: str) -> None:
    if not body:
        raise InvalidInputError("invalid_payload", "body has no visible character")
    if len(body) > MAX_BODY_LENGTH:
        raise InvalidInputError(
            "too_long", f"body has {len(body)} characters, more than {MAX_BODY_LENGTH}"
        )


def append_message(
    session: Session,
    membership: Membership,
    body: str,
    client_id: UUID,
    now: datetime,
    *,
    round_id: UUID | None = None,
) -> MessageResponse:
    """Add a message and emit it to both members. Call `lock_membership` before each message."""
    message = MessageResponse(
        id=uuid4(),
        match_id=membership.match_id,
        sequence=membership.last_sequence + 1,
        sender_id=membership.user_id,
        client_id=client_id,
        body=body,
        round_id=round_id,
        created_at=now,
        read_at=None,
    )
    connection = session.connection()
    connection.execute(MESSAGE_INSERT, dict(message))
    connection.execute(
        MATCH_UPDATE, {"match_id": message.match_id, "sequence": message.sequence, "now": now}
    )
    partner_message = redact_message(message, membership.partner_verification)
    queue_socket_event(session, membership.partner_id, "message:new", partner_message)
    queue_socket_event(session, membership.user_id, "message:new", message)
    return message


def load_message_page(
    session: Session, user_id: UUID, match_id: UUID, after_sequence: int, page_request: PageRequest
) -> Page[MessageResponse]:
    membership = get_visible_membership(session, user_id, match_id)
    statement = select(Message).where(
        Message.match_id == match_id, Message.sequence > after_sequence
    )
    messages, next_cursor = load_page(session, statement, [Message.sequence], page_request)
    items = [
        redact_message(MessageResponse.model_validate(message), membership.verification)
        for message in messages
    ]
    return Page(items=items, next_cursor=next_cursor)


def set_read_position(
    session: Session, user_id: UUID, match_id: UUID, sequence: int, now: datetime
) -> None:
    membership = lock_membership(session, user_id, match_id)
    member = session.get_one(MatchMember, (match_id, user_id))
    read_sequence = min(sequence, membership.last_sequence)
    if read_sequence <= member.read_sequence or not can_read_messages(membership.verification):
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
