"""Base classes of the API's models: snake_case in Python, camelCase in JSON."""

from pydantic import BaseModel, ConfigDict, field_validator
from pydantic.alias_generators import to_camel
from pydantic_core import PydanticCustomError

from teeyori.core.text import is_storable


class ApiModel(BaseModel):
    model_config = ConfigDict(
        alias_generator=to_camel, validate_by_name=True, serialize_by_alias=True
    )


class RequestModel(ApiModel):
    model_config = ConfigDict(extra="forbid")

    @field_validator("*", mode="before")
    @classmethod
    def refuse_unstorable_text(cls, value: object) -> object:
        items = value if isinstance(value, list) else [value]
        if any(isinstance(item, str) and not is_storable(item) for item in items):
            raise PydanticCustomError(
                "invalid_characters", "Input should contain no NUL and no lone surrogate"
            )
        return value


class ResponseModel(ApiModel):
    model_config = ConfigDict(
        from_attributes=True, json_schema_serialization_defaults_required=True
    )


class SocketPayload(ResponseModel):
    """Data sent over Socket.IO. Each direct subclass is listed in the OpenAPI document."""
