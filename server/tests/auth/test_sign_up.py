from datetime import datetime
from functools import partial

import pytest
from sqlalchemy import select

from teeyori.core.clock import JAPAN_TIMEZONE
from teeyori.models.users import User
from tests.support.auth import (
    EMAIL,
    PASSWORD,
    convert_to_full_width,
    get_account,
    get_wrong_code,
    sign_in,
    sign_up,
)
from tests.support.responses import get_error
from tests.support.waiting import run_simultaneously


def load_users(database):
    with database.begin_read() as session:
        return session.scalars(select(User)).all()


def test_sign_up_creates_a_member_without_a_profile(client, request_code):
    tokens = sign_up(client, code=request_code(EMAIL), birthDate="1990-04-01").json()

    account = get_account(client, tokens["accessToken"]).json()
    assert (account["email"], account["role"], account["profile"]) == (EMAIL, "member", None)
    assert account["signupBirthDate"] == "1990-04-01"


def test_password_is_stored_as_a_bcrypt_hash(client, request_code, database):
    sign_up(client, code=request_code(EMAIL))

    assert load_users(database)[0].password_hash.startswith("$bcrypt-sha256$")


def test_minor_is_refused_and_no_account_is_created(client, request_code, database):
    response = sign_up(client, code=request_code(EMAIL), birthDate="2009-06-01")

    assert response.status_code == 422
    assert response.json() == {
        "code": "underage",
        "detail": "You must be 18 or older.",
        "fields": {"birthDate": "underage"},
    }
    assert load_users(database) == []


def test_age_is_checked_before_the_code(client):
    response = sign_up(client, code="000000", birthDate="2009-06-01")

    assert get_error(response) == (422, "underage")


@pytest.mark.parametrize(
    ("instant", "expected_status"),
    [
        (datetime(2027, 3, 31, 23, 30, tzinfo=JAPAN_TIMEZONE), 422),
        (datetime(2027, 4, 1, 0, 30, tzinfo=JAPAN_TIMEZONE), 201),
    ],
)
def test_eighteenth_birthday_begins_at_midnight_in_japan(
    client, request_code, clock, instant, expected_status
):
    clock.set(instant)

    response = sign_up(client, code=request_code(EMAIL), birthDate="2009-04-01")

    assert response.status_code == expected_status


def test_implausible_birth_date_is_refused(client, request_code):
    response = sign_up(client, code=request_code(EMAIL), birthDate="1090-04-01")

    assert get_error(response) == (422, "invalid_birth_date")


def test_wrong_code_creates_no_account(client, request_code, database):
    response = sign_up(client, code=get_wrong_code(request_code(EMAIL)))

    assert get_error(response) == (401, "invalid_code")
    assert load_users(database) == []


def test_valid_code_for_an_existing_account_is_a_conflict(client, request_code, create_user):
    create_user(email=EMAIL)

    response = sign_up(client, code=request_code(EMAIL))

    assert get_error(response) == (409, "email_taken")


def test_code_of_a_conflicting_sign_up_can_sign_in(client, request_code, create_user):
    create_user(email=EMAIL)
    code = request_code(EMAIL)
    sign_up(client, code=code)

    response = sign_in(client, code=code)

    assert response.status_code == 200


def test_wrong_code_does_not_reveal_an_existing_account(client, create_user):
    create_user(email=EMAIL)

    response = sign_up(client, code="000000")

    assert get_error(response) == (401, "invalid_code")


def test_simultaneous_sign_ups_create_one_account(client, request_code):
    submit = partial(sign_up, client, code=request_code(EMAIL))

    responses = run_simultaneously([submit] * 5)

    assert sorted(response.status_code for response in responses) == [201, 401, 401, 401, 401]


def test_full_width_input_equals_its_ascii_form(client, request_code):
    code = request_code(EMAIL)

    sign_up(
        client,
        email=convert_to_full_width(f" {EMAIL.upper()} "),
        password=convert_to_full_width(PASSWORD),
        code=convert_to_full_width(f"{code[:3]} {code[3:]}"),
    )

    assert sign_in(client, email=EMAIL, password=PASSWORD).status_code == 200


@pytest.mark.parametrize(
    ("field", "value", "expected_code"),
    [
        ("email", "aoi", "invalid_email"),
        ("email", "aoi@example.com\r\nBcc: ren@example.com", "invalid_email"),
        ("email", "あおい@example.com", "invalid_email"),
        ("email", "taro.@example.com", "nonstandard_email"),
        ("email", "ta..ro@example.com", "nonstandard_email"),
        ("password", "x" * 7, "too_short"),
        ("password", "x" * 129, "too_long"),
        ("birthDate", "1990-02-30", "invalid"),
        ("code", "12345", "invalid"),
    ],
)
def test_invalid_field_is_reported_by_name(client, field, value, expected_code):
    response = sign_up(client, **{"code": "000000", field: value})

    assert response.status_code == 422
    assert response.json()["fields"] == {field: expected_code}
