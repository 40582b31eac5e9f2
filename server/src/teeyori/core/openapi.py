"""Additions to the OpenAPI document, from which the app's types are generated."""

from typing import Any

from fastapi import FastAPI
from fastapi.routing import APIRoute
from pydantic.json_schema import models_json_schema

from teeyori.core.error_handlers import ErrorResponse
from teeyori.core.schemas import SocketPayload

ERROR_RESPONSES: dict[int | str, dict[str, Any]] = {
    # The body size limit answers in plain text, before any error handler runs.
    413: {
        "model": ErrorResponse,
        "description": "The request body is too large.",
        "content": {"text/plain": {"schema": {"type": "string"}}},
    },
    "4XX": {
        "model": ErrorResponse,
        "description": "401 invalid token, 403 not permitted, 404 absent or not visible, "
        "409 conflict, 422 invalid input, or 429 rate limit with `Retry-After`.",
    },
    503: {"model": ErrorResponse, "description": "A dependency is unavailable."},
}


class Application(FastAPI):
    """A FastAPI application whose OpenAPI document also lists the Socket.IO payloads."""

    def openapi(self) -> dict[str, Any]:
        document = super().openapi()
        _, payload_schemas = models_json_schema(
            [(model, "serialization") for model in SocketPayload.__subclasses__()],
            ref_template="#/components/schemas/{model}",
        )
        schemas = payload_schemas["$defs"] | document["components"]["schemas"]
        document["components"]["schemas"] = dict(sorted(schemas.items()))
        return document


def get_operation_id(route: APIRoute) -> str:
    return route.name
