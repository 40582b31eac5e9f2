from typing import Annotated

from fastapi import Depends
from fastapi.security import HTTPAuthorizationCredentials, HTTPBearer

from teeyori.core.dependencies import AppContext
from teeyori.core.errors import ForbiddenError
from teeyori.features.auth.authentication import AuthenticatedUser, authenticate_token
from teeyori.features.auth.errors import InvalidTokenError
from teeyori.models.users import UserRole

BearerCredentials = Annotated[
    HTTPAuthorizationCredentials | None, Depends(HTTPBearer(auto_error=False))
]


def get_current_user(bearer: BearerCredentials, context: AppContext) -> AuthenticatedUser:
    if bearer is None:
        raise InvalidTokenError
    return authenticate_token(context, bearer.credentials)


# Any active account.
CurrentUser = Annotated[AuthenticatedUser, Depends(get_current_user)]


async def get_current_member(user: CurrentUser) -> AuthenticatedUser:
    if not user.has_profile:
        raise ForbiddenError("profile_required", f"user {user.id} has no profile")
    return user


async def get_current_moderator(user: CurrentUser) -> AuthenticatedUser:
    if user.role is not UserRole.MODERATOR:
        raise ForbiddenError("moderator_required", f"user {user.id} is not a moderator")
    return user


# An active member who has a profile. A moderator never has one.
CurrentMember = Annotated[AuthenticatedUser, Depends(get_current_member)]
CurrentModerator = Annotated[AuthenticatedUser, Depends(get_current_moderator)]
