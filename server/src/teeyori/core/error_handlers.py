"""Gives every failed request the same body: `{code, detail, fields?}`."""

import reprlib
from collections.abc import Mapping
from http import HTTPStatus
from typing import get_args

from fastapi import FastAPI, Request
from fastapi.exceptions import RequestValidationError
from fastapi.responses import JSONResponse
from pydantic import Field
from pydantic_core import ErrorDetails
from pydantic_core.core_schema import ErrorType
from starlette.exceptions import HTTPException

from teeyori.core.errors import DomainError
from teeyori.core.schemas import ApiModel

SECRET_FIELDS = {"code", "password", "refreshToken", "signature", "token"}

# Pydantic's own error types. The type of a `PydanticCustomError` is already a field code.
FIELD_CODES = dict.fromkeys(get_args(ErrorType), "invalid") | {
    "missing": "required",
    "extra_forbidden": "unknown_field",
    "string_too_short": "too_short",
    "too_short": "too_short",
    "string_too_long": "too_long",
    "too_long": "too_long",
    "greater_than": "too_small",
    "greater_than_equal": "too_small",
    "less_than": "too_large",
    "less_than_equal": "too_large",
}


class ErrorResponse(ApiModel):
    code: str = Field(description="Stable identifier that clients map to localized text.")
    detail: str = Field(description="Technical description for developers.")
    fields: dict[str, str] | None = Field(
        default=None, description="A stable code for each invalid request field."
    )


def register_error_handlers(app: FastAPI) -> None:
    app.exception_handler(DomainError)(handle_domain_error)
    app.exception_handler(RequestValidationError)(handle_validation_error)
    app.exception_handler(HTTPException)(handle_framework_error)
    app.exception_handler(Exception)(handle_unexpected_error)


async def handle_domain_error(_request: Request, error: DomainError) -> JSONResponse:
    body = ErrorResponse(code=error.code, detail=error.detail, fields=error.fields)
    return build_response(error.status, body, error.get_headers())


async def handle_validation_error(_request: Request, error: RequestValidationError) -> JSONResponse:
    """Replace FastAPI's default response, which echoes the input, passwords included."""
    failures = error.errors()
    body = ErrorResponse(
        code="invalid_request",
        detail="; ".join(describe_failure(failure) for failure in failures),
        fields={
            get_field_name(failure): FIELD_CODES.get(failure["type"], failure["type"])
            for failure in failures
        },
    )
    return build_response(HTTPStatus.UNPROCESSABLE_ENTITY, body)


async def handle_framework_error(_request: Request, error: HTTPException) -> JSONResponse:
    status = HTTPStatus(error.status_code)
    body = ErrorResponse(code=status.name.lower(), detail=error.detail)
    return build_response(status, body, error.headers)


async def handle_unexpected_error(_request: Request, _error: Exception) -> JSONResponse:
    """Answer with a generic body. Starlette then raises the error again, and Uvicorn logs it."""
    body = ErrorResponse(code="internal_error", detail="unexpected server error")
    return build_response(HTTPStatus.INTERNAL_SERVER_ERROR, body)


def build_response(
    status: HTTPStatus, body: ErrorResponse, headers: Mapping[str, str] | None = None
) -> JSONResponse:
    return JSONResponse(body.model_dump(exclude_none=True), status, headers)


def get_field_name(failure: ErrorDetails) -> str:
    """Return the top-level field of `failure`, or "body" or "query" if it concerns no one field."""
    source, *path = failure["loc"]
    return path[0] if path and isinstance(path[0], str) else str(source)


def describe_failure(failure: ErrorDetails) -> str:
    field_name = get_field_name(failure)
    description = f"{field_name}: {failure['msg']}"
    # An unparsed body or a misspelled field can contain a secret too.
    may_be_secret = field_name in {"body", *SECRET_FIELDS} or failure["type"] == "extra_forbidden"
    if may_be_secret or not isinstance(failure["input"], str | int | float):
        return description
    return f"{description}, got {reprlib.repr(failure['input'])}"
