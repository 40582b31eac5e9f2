"""Keyset pagination: a cursor holds the sort key of the last row of the previous page."""

from base64 import urlsafe_b64decode, urlsafe_b64encode
from collections.abc import Sequence
from dataclasses import dataclass
from datetime import UTC, date, datetime
from typing import Annotated, Any, Generic, TypeVar
from uuid import UUID

from pydantic import AwareDatetime, Field, TypeAdapter
from pydantic_core import from_json, to_json
from sqlalchemy import Select, tuple_
from sqlalchemy.orm import QueryableAttribute, Session

from teeyori.core.errors import InvalidInputError
from teeyori.core.schemas import ResponseModel

DEFAULT_PAGE_SIZE = 20
MAX_PAGE_SIZE = 100

# The types that a sort column can have, limited to the values that both databases accept.
SORT_VALUE_ADAPTERS: dict[type, TypeAdapter[Any]] = {
    date: TypeAdapter(date),
    datetime: TypeAdapter(
        Annotated[
            AwareDatetime,
            Field(ge=datetime.min.replace(tzinfo=UTC), le=datetime.max.replace(tzinfo=UTC)),
        ]
    ),
    int: TypeAdapter(Annotated[int, Field(ge=0, lt=2**31)]),
    str: TypeAdapter(Annotated[str, Field(pattern=r"^[^\x00]*$")]),
    UUID: TypeAdapter(UUID),
}

ItemT = TypeVar("ItemT")
SortColumns = Sequence[QueryableAttribute[Any]]


@dataclass(frozen=True)
class PageRequest:
    cursor: str | None = None
    limit: int = DEFAULT_PAGE_SIZE


class Page(ResponseModel, Generic[ItemT]):
    items: list[ItemT]
    next_cursor: str | None


def load_page(
    session: Session,
    statement: Select[ItemT],
    sort_columns: SortColumns,
    page_request: PageRequest,
    *,
    ascending: bool = False,
) -> tuple[list[ItemT], str | None]:
    """Return one page of the entity or column that `statement` selects, and the next cursor.

    `sort_columns` must be unique in combination, and should be covered by an index.
    """
    if page_request.cursor:
        sort_key = tuple_(*sort_columns)
        last_key = decode_cursor(page_request.cursor, sort_columns)
        statement = statement.where(sort_key > last_key if ascending else sort_key < last_key)
    ordering = [column.asc() if ascending else column.desc() for column in sort_columns]
    limit = page_request.limit
    # The extra row shows whether another page follows.
    rows = session.execute(
        statement.add_columns(*sort_columns).order_by(*ordering).limit(limit + 1)
    ).all()
    next_cursor = encode_cursor(rows[limit - 1][1:]) if len(rows) > limit else None
    return [row[0] for row in rows[:limit]], next_cursor


def encode_cursor(sort_values: Sequence[object]) -> str:
    return urlsafe_b64encode(to_json(sort_values)).decode()


def decode_cursor(cursor: str, sort_columns: SortColumns) -> tuple[object, ...]:
    adapters = [SORT_VALUE_ADAPTERS[column.type.python_type] for column in sort_columns]
    try:
        values = from_json(urlsafe_b64decode(cursor))
        return tuple(
            adapter.validate_python(value) for adapter, value in zip(adapters, values, strict=True)
        )
    except (TypeError, ValueError) as error:
        raise InvalidInputError(
            "invalid_cursor", f"cursor {cursor!r} is not a nextCursor of this list", field="cursor"
        ) from error
