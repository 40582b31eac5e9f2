"""FastAPI dependencies. Those without I/O are coroutines, which need no worker thread."""

from typing import Annotated

from fastapi import Depends, Header, Query, Request

from teeyori.core.context import Context
from teeyori.core.pagination import DEFAULT_PAGE_SIZE, MAX_PAGE_SIZE, PageRequest
from teeyori.models.notifications import Language


async def get_context(request: Request) -> Context:
    context: Context = request.app.state.context
    return context


async def get_page_request(
    cursor: Annotated[str | None, Query(max_length=256)] = None,
    limit: Annotated[int, Query(ge=1, le=MAX_PAGE_SIZE)] = DEFAULT_PAGE_SIZE,
) -> PageRequest:
    return PageRequest(cursor, limit)


async def get_language(
    accept_language: Annotated[str, Header(include_in_schema=False)] = "",
) -> Language:
    """Return the first supported language of `Accept-Language`, or else English."""
    for language_range in accept_language.lower().split(","):
        for language in Language:
            if language_range.strip().startswith(language):
                return language
    return Language.ENGLISH


AppContext = Annotated[Context, Depends(get_context)]
PageQuery = Annotated[PageRequest, Depends(get_page_request)]
RequestLanguage = Annotated[Language, Depends(get_language)]
