import logging
from collections.abc import Callable, Coroutine
from typing import Any

from fastapi import Request, Response
from fastapi.routing import APIRoute
from fastapi.security.utils import get_authorization_scheme_param
from starlette.exceptions import HTTPException

from teeyori.core.dependencies import get_context
from teeyori.features.auth.tokens import TokenType, decode_token
from teeyori.features.media.service import StorageUnavailableError

logger = logging.getLogger(__name__)


class UploadRoute(APIRoute):
    """Guards the temporary file to which FastAPI writes the body before any dependency runs."""

    def get_route_handler(self) -> Callable[[Request], Coroutine[Any, Any, Response]]:
        handle_request = super().get_route_handler()

        async def handle_upload(request: Request) -> Response:
            await require_signed_token(request)
            try:
                return await handle_request(request)
            except HTTPException as error:
                # FastAPI reports a failed write as a malformed body.
                if isinstance(error.__cause__, OSError):
                    logger.exception("writing an upload to a temporary file failed")
                    raise StorageUnavailableError from error
                raise

        return handle_upload


async def require_signed_token(request: Request) -> None:
    """Refuse an anonymous caller. The route's dependencies check revocation and role."""
    context = await get_context(request)
    _, access_token = get_authorization_scheme_param(request.headers.get("Authorization"))
    decode_token(context.settings, TokenType.ACCESS, access_token, context.clock.now())
