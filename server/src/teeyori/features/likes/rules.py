from datetime import timedelta
from uuid import UUID

from teeyori.core.errors import InvalidInputError

DAILY_LIKE_LIMIT = 100
SKIP_DURATION = timedelta(days=14)


def require_other_member(viewer_id: UUID, user_id: UUID) -> None:
    if user_id == viewer_id:
        raise InvalidInputError(
            "self_reference", f"userId {user_id} is the caller's own id", field="userId"
        )
