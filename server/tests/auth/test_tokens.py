from functools import partial

import pytest
from sqlalchemy import select

from teeyori.features.auth.jobs import purge_expired_auth_sessions
from teeyori.features.auth.tokens import TokenType, encode_token
from teeyori.models.users import AuthSession, UserStatus
from tests.support.auth import EMAIL, PASSWORD, get_account, refresh_tokens, sign_in, sign_out
from tests.support.fakes import NOW
from tests.support.responses import get_error
from tests.support.settings import build_settings
from tests.support.waiting import run_simultaneously


def rotate_token(client, refresh_token):
    return refresh_tokens(client, refresh_token).json()["refreshToken"]


@pytest.mark.parametrize(("elapsed_seconds", "expected_status"), [(899, 200), (900, 401)])
def test_access_token_lasts_fifteen_minutes(
    client, create_user, clock, elapsed_seconds, expected_status
):
    access_token = create_user().access_token
    clock.advance(seconds=elapsed_seconds)

    response = get_account(client, access_token)

    assert response.status_code == expected_status


@pytest.mark.parametrize(("elapsed_days", "expected_status"), [(29, 200), (30, 401)])
def test_refresh_token_lasts_thirty_days(client, create_user, clock, elapsed_days, expected_status):
    refresh_token = create_user().refresh_token
    clock.advance(days=elapsed_days)

    response = refresh_tokens(client, refresh_token)

    assert response.status_code == expected_status


def test_token_types_are_not_interchangeable(client, create_user):
    user = create_user()

    assert get_error(get_account(client, user.refresh_token)) == (401, "invalid_token")
    assert get_error(refresh_tokens(client, user.access_token)) == (401, "invalid_token")


def test_token_signed_with_another_key_is_refused(client, create_user):
    other_settings = build_settings(secret_key="x" * 32)
    token = encode_token(other_settings, TokenType.ACCESS, create_user().claims, NOW)

    response = get_account(client, token)

    assert get_error(response) == (401, "invalid_token")


@pytest.mark.parametrize("token", ["", "a.b.c", "トークン"])
def test_malformed_refresh_token_is_refused(client, token):
    assert get_error(refresh_tokens(client, token)) == (401, "invalid_token")


def test_refresh_returns_a_valid_access_token(client, create_user, clock):
    refresh_token = create_user().refresh_token
    clock.advance(hours=1)

    tokens = refresh_tokens(client, refresh_token).json()

    assert get_account(client, tokens["accessToken"]).status_code == 200


def test_refresh_whose_response_was_lost_can_be_repeated(client, create_user, clock):
    first_token = create_user().refresh_token
    rotate_token(client, first_token)
    clock.advance(days=2)

    second_token = rotate_token(client, first_token)

    assert refresh_tokens(client, second_token).status_code == 200


def test_simultaneous_refreshes_all_succeed(client, create_user):
    refresh = partial(refresh_tokens, client, create_user().refresh_token)

    responses = run_simultaneously([refresh] * 5)

    assert [response.status_code for response in responses] == [200] * 5


def test_reuse_of_a_superseded_token_revokes_the_session(client, create_user):
    first_token = create_user().refresh_token
    third_token = rotate_token(client, rotate_token(client, first_token))

    response = refresh_tokens(client, first_token)

    assert get_error(response) == (401, "invalid_token")
    assert get_error(refresh_tokens(client, third_token)) == (401, "invalid_token")


def test_refresh_reports_a_suspension(client, create_user):
    user = create_user(status=UserStatus.SUSPENDED)

    response = refresh_tokens(client, user.refresh_token)

    assert get_error(response) == (403, "account_suspended")


def test_sign_out_revokes_both_tokens_at_once(client, create_user):
    user = create_user()

    sign_out(client, user.refresh_token)

    assert get_error(get_account(client, user.access_token)) == (401, "invalid_token")
    assert get_error(refresh_tokens(client, user.refresh_token)) == (401, "invalid_token")


def test_sign_out_can_be_repeated(client, create_user):
    user = create_user()
    sign_out(client, user.refresh_token)

    response = sign_out(client, user.refresh_token)

    assert response.status_code == 204


def test_sign_out_keeps_other_devices_signed_in(client, create_user):
    user = create_user(email=EMAIL, password=PASSWORD)
    other_tokens = sign_in(client, password=PASSWORD).json()

    sign_out(client, user.refresh_token)

    assert get_account(client, other_tokens["accessToken"]).status_code == 200


def test_purge_job_deletes_sessions_unused_for_thirty_days(client, create_user, clock, context):
    create_user()
    returning_user = create_user()
    clock.advance(days=29)
    rotate_token(client, returning_user.refresh_token)
    clock.advance(days=1)

    purge_expired_auth_sessions(context)

    with context.database.begin_read() as session:
        assert session.scalars(select(AuthSession.user_id)).all() == [returning_user.id]
