from datetime import timedelta

import pytest

from teeyori.features.auth.dependencies import CurrentMember, CurrentModerator, CurrentUser
from teeyori.features.auth.sessions import revoke_user_sessions
from teeyori.models.profiles import Profile
from teeyori.models.users import UserStatus
from tests.support.fakes import NOW
from tests.support.responses import get_error


@pytest.fixture(autouse=True)
def _add_protected_routes(app):
    @app.get("/test/user")
    def get_user_id(user: CurrentUser):
        return {"id": user.id}

    @app.get("/test/member")
    def get_member_id(user: CurrentMember):
        return {"id": user.id}

    @app.get("/test/moderator")
    def get_moderator_id(user: CurrentModerator):
        return {"id": user.id}


@pytest.mark.parametrize(
    ("factory_name", "path", "expected"),
    [
        ("create_user", "/test/user", (200, None)),
        ("create_user", "/test/member", (403, "profile_required")),
        ("create_member", "/test/member", (200, None)),
        ("create_member", "/test/moderator", (403, "moderator_required")),
        ("create_moderator", "/test/member", (403, "profile_required")),
        ("create_moderator", "/test/moderator", (200, None)),
    ],
)
def test_route_admits_only_its_kind_of_account(request, client, factory_name, path, expected):
    account = request.getfixturevalue(factory_name)()

    response = client.get(path, headers=account.headers)

    assert get_error(response) == expected


def test_request_without_a_token_is_unauthorized(client):
    response = client.get("/test/user")

    assert get_error(response) == (401, "invalid_token")
    assert response.headers["WWW-Authenticate"] == "Bearer"


def test_revoked_token_of_a_suspended_member_reports_the_suspension(
    client, create_member, database
):
    member = create_member(status=UserStatus.SUSPENDED)
    with database.begin_write() as session:
        revoke_user_sessions(session, member.id)

    response = client.get("/test/user", headers=member.headers)

    assert get_error(response) == (403, "account_suspended")


def test_token_of_a_deleted_member_is_invalid(client, create_member):
    member = create_member(status=UserStatus.DELETED)

    response = client.get("/test/user", headers=member.headers)

    assert get_error(response) == (401, "invalid_token")


@pytest.mark.parametrize(
    ("elapsed_minutes", "expected"), [(4, NOW), (5, NOW + timedelta(minutes=5))]
)
def test_activity_is_written_at_most_every_five_minutes(
    client, create_member, clock, database, elapsed_minutes, expected
):
    member = create_member(last_active_at=NOW)
    clock.advance(minutes=elapsed_minutes)

    client.get("/test/user", headers=member.headers)

    with database.begin_read() as session:
        assert session.get(Profile, member.id).last_active_at == expected
