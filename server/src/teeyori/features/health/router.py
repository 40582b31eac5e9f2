from typing import Literal

from fastapi import APIRouter
from sqlalchemy import select

from teeyori.core.dependencies import AppContext
from teeyori.core.schemas import ResponseModel
from teeyori.models.users import User

router = APIRouter(tags=["health"])


class Health(ResponseModel):
    status: Literal["ok"] = "ok"


@router.get("/health")
def check_health(context: AppContext) -> Health:
    """Answer 200 if the database can be read, and 503 otherwise."""
    with context.database.begin_read() as session:
        session.execute(select(User.id).limit(1))
    return Health()
