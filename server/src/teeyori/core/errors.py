"""The errors that services raise. `core.error_handlers` turns them into responses."""

import math
from datetime import timedelta
from http import HTTPStatus
from typing import ClassVar


class DomainError(Exception):
    """A refusal that the caller can act on.

    `code` is stable, and clients map it to localized text. `detail` is technical English that
    names the parameter and its value, never a secret. `field` is the camelCase name of the
    request field under which a form shows the error.
    """

    status: ClassVar[HTTPStatus]

    def __init__(self, code: str, detail: str, *, field: str | None = None) -> None:
        super().__init__(detail)
        self.code = code
        self.detail = detail
        self.fields = {field: code} if field else None

    def get_headers(self) -> dict[str, str]:
        return {}


class UnauthorizedError(DomainError):
    status = HTTPStatus.UNAUTHORIZED

    def get_headers(self) -> dict[str, str]:
        return {"WWW-Authenticate": "Bearer"}


class ForbiddenError(DomainError):
    status = HTTPStatus.FORBIDDEN


class NotFoundError(DomainError):
    """The resource is absent, or not visible to the caller."""

    status = HTTPStatus.NOT_FOUND


class ConflictError(DomainError):
    status = HTTPStatus.CONFLICT


class TooLargeError(DomainError):
    status = HTTPStatus.REQUEST_ENTITY_TOO_LARGE


class InvalidInputError(DomainError):
    status = HTTPStatus.UNPROCESSABLE_ENTITY


class RateLimitError(DomainError):
    status = HTTPStatus.TOO_MANY_REQUESTS

    def __init__(self, code: str, detail: str, *, retry_after: timedelta) -> None:
        super().__init__(code, detail)
        self.retry_after = retry_after

    def get_headers(self) -> dict[str, str]:
        return {"Retry-After": str(max(1, math.ceil(self.retry_after.total_seconds())))}


class UnavailableError(DomainError):
    """A dependency failed. The same request can succeed later."""

    status = HTTPStatus.SERVICE_UNAVAILABLE
