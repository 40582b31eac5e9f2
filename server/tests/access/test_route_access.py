"""Goes through every operation of the OpenAPI document, so that a new route is covered too."""

import re
from uuid import uuid4

import pytest

from teeyori.models.users import UserStatus
from tests.support.responses import get_error

PUBLIC_OPERATIONS = {
    ("get", "/health"),
    ("post", "/auth/code"),
    ("post", "/auth/login"),
    ("post", "/auth/logout"),
    ("post", "/auth/password-reset"),
    ("post", "/auth/refresh"),
    ("post", "/auth/signup"),
    # The billing provider's adapter authenticates the payload.
    ("post", "/billing/events"),
}


@pytest.fixture
def operations(app):
    paths = app.openapi()["paths"]
    return {(method, path) for path, path_item in paths.items() for method in path_item}


def find_refused_operations(client, operations, headers, expected_error):
    def send_request(method, path):
        # 32 hexadecimal digits are both a UUID and an upload key.
        return client.request(method, re.sub(r"{\w+}", uuid4().hex, path), headers=headers)

    return {
        operation
        for operation in operations
        if get_error(send_request(*operation)) == expected_error
    }


def test_anonymous_caller_reaches_only_the_public_operations(client, operations):
    refused = find_refused_operations(client, operations, {}, (401, "invalid_token"))

    assert operations - refused == PUBLIC_OPERATIONS


def test_suspended_member_reaches_only_the_public_operations(client, create_member, operations):
    headers = create_member(status=UserStatus.SUSPENDED).headers

    refused = find_refused_operations(client, operations, headers, (403, "account_suspended"))

    assert operations - refused == PUBLIC_OPERATIONS


def test_member_reaches_no_moderation_operation(client, create_member, operations):
    moderation_operations = {
        (method, path) for method, path in operations if path.startswith("/moderation/")
    }

    refused = find_refused_operations(
        client, moderation_operations, create_member().headers, (403, "moderator_required")
    )

    assert refused == moderation_operations != set()
