"""Additions to the OpenAPI document, from which the app's types are generated."""

from typing import Any

from fastapi import FastAPI
from fastapi.routing import APIRoute
from pydantic.json_schema import models_json_schema

from teeyori.core.error_handlers import ErrorResponse
from teeyori.core.schemas import ApiModel, SocketPayload

# FastAPI's `model` key would give an error the media type of the route's own response.
ERROR_CONTENT = {"application/json": {"schema": {"$ref": "#/components/schemas/ErrorResponse"}}}

ERROR_RESPONSES: dict[int | str, dict[str, Any]] = {
    413: {
        "description": "The request body is too large.",
        # The body size limit answers in plain text, before any error handler runs.
        "content": ERROR_CONTENT | {"text/plain": {"schema": {"type": "string"}}},
    },
    "4XX": {
        "description": "401 invalid token, 403 not permitted, 404 absent or not visible, "
        "409 conflict, 422 invalid input, or 429 rate limit with `Retry-After`.",
        "content": ERROR_CONTENT,
    },
    503: {"description": "A dependency is unavailable.", "content": ERROR_CONTENT},
}


class Application(FastAPI):
    """A FastAPI application whose OpenAPI document also lists the Socket.IO payloads."""

    def openapi(self) -> dict[str, Any]:
        document = super().openapi()
        extra_models: list[type[ApiModel]] = [ErrorResponse, *SocketPayload.__subclasses__()]
        _, extra_schemas = models_json_schema(
            [(model, "serialization") for model in extra_models],
            ref_template="#/components/schemas/{model}",
        )
        schemas = extra_schemas["$defs"] | document["components"]["schemas"]
        document["components"]["schemas"] = dict(sorted(schemas.items()))
        return document


def get_operation_id(route: APIRoute) -> str:
    return route.name
