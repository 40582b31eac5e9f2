import json
from typing import Annotated

import pytest
from fastapi import Query
from pydantic import Field

from teeyori.core.schemas import RequestModel
from teeyori.core.text import Text
from tests.support.responses import get_error

GOLFER_EMOJI = "\U0001f3cc\ufe0f\u200d\u2640\ufe0f"
JSON_HEADERS = {"Content-Type": "application/json"}


class ExampleRequest(RequestModel):
    display_name: Annotated[Text, Field(min_length=1, max_length=5)]
    tags: list[str] = Field(default=[], max_length=2)
    password: str = Field(default="", min_length=8)


@pytest.fixture(autouse=True)
def _add_echo_route(app):
    @app.post("/test/echo")
    def echo_request(body: ExampleRequest, count: Annotated[int, Query(ge=1, le=9)] = 1):
        return body


def post_json(client, body, **query):
    # `json.dumps` escapes a lone surrogate, which the client's own encoder refuses.
    return client.post("/test/echo", content=json.dumps(body), params=query, headers=JSON_HEADERS)


def test_text_is_trimmed_before_it_is_measured(client):
    response = post_json(client, {"displayName": "\u3000 あおいさん\n"})

    assert response.json()["displayName"] == "あおいさん"


@pytest.mark.parametrize("text", ["𠮷" * 5, GOLFER_EMOJI])
def test_length_counts_code_points(client, text):
    assert post_json(client, {"displayName": text}).status_code == 200
    assert post_json(client, {"displayName": f"{text}a"}).status_code == 422


@pytest.mark.parametrize("text", ["", " \u3000\n", "\u200b\u200d", "\u3164", "\u2800", "\ufe0f"])
def test_invisible_text_is_empty(client, text):
    response = post_json(client, {"displayName": text})

    assert response.json()["fields"] == {"displayName": "too_short"}


@pytest.mark.parametrize(
    ("body", "expected_fields"),
    [
        ({}, {"displayName": "required"}),
        ({"displayName": 7}, {"displayName": "invalid"}),
        ({"displayName": "abcdef"}, {"displayName": "too_long"}),
        ({"displayName": "a\x00"}, {"displayName": "invalid_characters"}),
        ({"displayName": "a\ud800"}, {"displayName": "invalid_characters"}),
        ({"displayName": "a", "tags": ["\x00"]}, {"tags": "invalid_characters"}),
        ({"displayName": "a", "tags": ["a", 7]}, {"tags": "invalid"}),
        ({"displayName": "a", "role": "moderator"}, {"role": "unknown_field"}),
        ({"tags": ["a", "b", "c"]}, {"displayName": "required", "tags": "too_long"}),
        ([], {"body": "invalid"}),
    ],
)
def test_each_invalid_field_has_a_stable_code(client, body, expected_fields):
    response = post_json(client, body)

    assert get_error(response) == (422, "invalid_request")
    assert response.json()["fields"] == expected_fields


def test_detail_names_the_parameter_and_its_value(client):
    response = post_json(client, {"displayName": "a"}, count=10)

    assert response.json() == {
        "code": "invalid_request",
        "detail": "count: Input should be less than or equal to 9, got '10'",
        "fields": {"count": "too_large"},
    }


@pytest.mark.parametrize("body", [{"password": "hunter2"}, {"pasword": "hunter2"}, "hunter2"])
def test_error_never_echoes_a_password(client, body):
    response = post_json(client, body)

    assert response.status_code == 422
    assert "hunter2" not in response.text


@pytest.mark.parametrize(
    "content",
    [b"", b"{", b"\xff\xfe\xfd", b'{"\\ud800": 1}', b'{"displayName": NaN}', b"[" * 50_000],
    ids=["empty", "truncated", "not UTF-8", "surrogate key", "NaN", "deeply nested"],
)
def test_malformed_body_is_a_client_error(client, content):
    response = client.post("/test/echo", content=content, headers=JSON_HEADERS)

    assert get_error(response) in [(400, "bad_request"), (422, "invalid_request")]


def test_oversized_body_is_refused(client):
    response = post_json(client, {"displayName": "a" * 100_000})

    assert response.status_code == 413
