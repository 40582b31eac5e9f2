from typing import Annotated

from fastapi import Depends

from teeyori.core.dependencies import AppContext
from teeyori.core.errors import ForbiddenError
from teeyori.features.auth.dependencies import CurrentMember, CurrentUser
from teeyori.features.media.urls import Viewer, build_viewer
from teeyori.models.users import UserRole


async def get_current_viewer(member: CurrentMember, context: AppContext) -> Viewer:
    return build_viewer(context, member.id)


async def get_setup_viewer(user: CurrentUser, context: AppContext) -> Viewer:
    if user.role is not UserRole.MEMBER:
        raise ForbiddenError("member_required", f"user {user.id} has the role {user.role}")
    return build_viewer(context, user.id)


# A member who has a profile.
CurrentViewer = Annotated[Viewer, Depends(get_current_viewer)]
# A member with or without a profile, for the routes that Profile Setup calls.
SetupViewer = Annotated[Viewer, Depends(get_setup_viewer)]
