from uuid import UUID, uuid4

from sqlalchemy import bindparam, delete, exists, select
from sqlalchemy.orm import Session

from teeyori.core.database import lock_users
from teeyori.core.events import queue_push, queue_socket_event
from teeyori.features.auth.authentication import AuthenticatedUser
from teeyori.features.auth.errors import InvalidTokenError
from teeyori.features.notifications.push_text import build_push_message
from teeyori.features.notifications.schemas import (
    AccountUpdate,
    Notification,
    NotificationEvent,
    NotificationPreferences,
)
from teeyori.models.notifications import Language, NotificationOptOut, NotificationType, PushToken
from teeyori.models.profiles import Profile
from teeyori.models.users import AuthSession, User

IS_OPTED_OUT = exists().where(
    NotificationOptOut.user_id == User.id, NotificationOptOut.type == bindparam("type")
)
ACTOR_NICKNAME = select(Profile.nickname).where(Profile.user_id == bindparam("actor_id"))
# One row per push token, one with a null token if there is none, and no row after an opt-out.
# It is a single prebuilt query because every chat message runs it.
RECIPIENT_QUERY = (
    select(ACTOR_NICKNAME.label("actor_nickname"), PushToken.token, PushToken.language)
    .outerjoin_from(User, PushToken)
    .where(User.id == bindparam("recipient_id"), ~IS_OPTED_OUT)
)


def queue_notification(
    session: Session,
    recipient_id: UUID,
    event: NotificationEvent,
    *,
    actor_id: UUID | None = None,
    match_id: UUID | None = None,
) -> None:
    """Notify every device of `recipient_id` after the commit, unless the type is switched off.

    `actor_id` is the other member concerned. Every event but a verification result has one.
    """
    parameters = {"recipient_id": recipient_id, "type": event.type, "actor_id": actor_id}
    rows = session.connection().execute(RECIPIENT_QUERY, parameters).all()
    if not rows:
        return
    notification = Notification(
        id=uuid4(),
        type=event.type,
        event=event,
        recipient_id=recipient_id,
        actor_id=actor_id,
        actor_nickname=rows[0].actor_nickname,
        match_id=match_id,
    )
    queue_socket_event(session, recipient_id, "notification:new", notification)
    for _, token, language in rows:
        if token is not None:
            queue_push(session, build_push_message(notification, token, language))


def queue_account_update(session: Session, user_id: UUID) -> None:
    """Tell the devices of `user_id` that the verification or the subscription has changed."""
    queue_socket_event(session, user_id, "account:updated", AccountUpdate(user_id=user_id))


def register_push_token(
    session: Session, user: AuthenticatedUser, token: str, language: Language
) -> None:
    """Make `token` the one push token of the user's auth session, whoever had it before."""
    # A suspension locks the user and then the auth session, so the reverse order would deadlock.
    lock_users(session, user.id)
    if session.get(AuthSession, user.auth_session_id, with_for_update=True) is None:
        raise InvalidTokenError
    session.execute(
        delete(PushToken).where(
            (PushToken.token == token) | (PushToken.auth_session_id == user.auth_session_id)
        )
    )
    session.add(
        PushToken(
            token=token, user_id=user.id, auth_session_id=user.auth_session_id, language=language
        )
    )


def load_preferences(session: Session, user_id: UUID) -> NotificationPreferences:
    statement = select(NotificationOptOut.type).where(NotificationOptOut.user_id == user_id)
    disabled_types = set(session.scalars(statement))
    return NotificationPreferences.model_validate(
        {
            notification_type.value: notification_type not in disabled_types
            for notification_type in NotificationType
        }
    )


def set_preference(
    session: Session, user_id: UUID, notification_type: NotificationType, *, is_enabled: bool
) -> None:
    lock_users(session, user_id)
    session.execute(delete(NotificationOptOut).filter_by(user_id=user_id, type=notification_type))
    if not is_enabled:
        session.add(NotificationOptOut(user_id=user_id, type=notification_type))
