"""Resolves an access token to its user, for both HTTP requests and socket events."""

from contextlib import suppress
from dataclasses import dataclass
from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import bindparam, exists, select, update

from teeyori.core.context import Context
from teeyori.core.database import Database
from teeyori.core.errors import UnavailableError
from teeyori.features.auth.errors import InvalidTokenError
from teeyori.features.auth.sessions import require_active_status
from teeyori.features.auth.tokens import TokenType, decode_token
from teeyori.models.profiles import Profile
from teeyori.models.users import AuthSession, User, UserRole

ACTIVITY_WRITE_INTERVAL = timedelta(minutes=5)

# Every request runs this, so it is built once.
ACCOUNT_QUERY = (
    select(
        User.id,
        User.role,
        User.status,
        Profile.last_active_at,
        exists().where(AuthSession.id == bindparam("auth_session_id")).label("has_auth_session"),
    )
    .outerjoin(Profile, Profile.user_id == User.id)
    .where(User.auth_id == bindparam("auth_id"))
)


@dataclass(frozen=True)
class AuthenticatedUser:
    id: UUID
    role: UserRole
    auth_session_id: UUID
    has_profile: bool


def authenticate_token(context: Context, access_token: str) -> AuthenticatedUser:
    """Return the user of `access_token`, and record their activity.

    Raises `InvalidTokenError` or `AccountSuspendedError`. Call it outside any transaction.
    """
    now = context.clock.now()
    claims = decode_token(context.settings, TokenType.ACCESS, access_token, now)
    parameters = {"auth_id": claims.auth_id, "auth_session_id": claims.auth_session_id}
    account = context.database.read_row(ACCOUNT_QUERY, parameters)
    if account is None:
        raise InvalidTokenError
    # Suspension also revokes the auth session. The status comes first, to tell the app why.
    require_active_status(account.status)
    if not account.has_auth_session:
        raise InvalidTokenError

    has_profile = account.last_active_at is not None
    if has_profile and now - account.last_active_at >= ACTIVITY_WRITE_INTERVAL:
        record_activity(context.database, account.id, now)
    return AuthenticatedUser(account.id, account.role, claims.auth_session_id, has_profile)


def record_activity(database: Database, user_id: UUID, now: datetime) -> None:
    # Members can still read while the database refuses writes.
    with suppress(UnavailableError), database.begin_write() as session:
        session.execute(
            update(Profile).where(Profile.user_id == user_id).values(last_active_at=now)
        )
