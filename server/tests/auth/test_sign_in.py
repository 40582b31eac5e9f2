import pytest

from teeyori.features.auth.rate_limits import CODES_PER_IP_ADDRESS, SIGN_INS_PER_IP_ADDRESS
from teeyori.models.users import UserStatus
from tests.support.auth import EMAIL, PASSWORD, get_account, sign_in
from tests.support.responses import get_error


def test_member_signs_in_with_a_password(client, create_user):
    user = create_user(email=EMAIL, password=PASSWORD)

    tokens = sign_in(client, password=PASSWORD).json()

    assert get_account(client, tokens["accessToken"]).json()["id"] == str(user.id)


def test_member_signs_in_with_a_code(client, create_user, request_code):
    user = create_user(email=EMAIL)

    tokens = sign_in(client, code=request_code(EMAIL)).json()

    assert get_account(client, tokens["accessToken"]).json()["id"] == str(user.id)


def test_address_alone_does_not_sign_in(client, create_user):
    create_user(email=EMAIL, password=PASSWORD)

    response = sign_in(client, password=None, code=None)

    assert get_error(response) == (422, "invalid_request")


@pytest.mark.parametrize("password", ["", PASSWORD.upper(), f"{PASSWORD} "])
def test_wrong_password_is_refused(client, create_user, password):
    create_user(email=EMAIL, password=PASSWORD)

    response = sign_in(client, password=password)

    assert get_error(response) == (401, "invalid_credentials")


def test_long_password_is_not_truncated(client, create_user):
    create_user(email=EMAIL, password="あ" * 128)

    assert sign_in(client, password="あ" * 127 + "い").status_code == 401
    assert sign_in(client, password="あ" * 128).status_code == 200


@pytest.mark.parametrize("status", [UserStatus.ACTIVE, UserStatus.SUSPENDED])
def test_wrong_password_and_unknown_address_get_the_same_response(client, create_user, status):
    create_user(email=EMAIL, password=PASSWORD, status=status)

    known_response = sign_in(client, password="wrong password")
    unknown_response = sign_in(client, email="ren@example.com", password="wrong password")

    assert known_response.status_code == unknown_response.status_code
    assert known_response.json() == unknown_response.json()


def test_owner_of_an_address_learns_that_it_has_no_account(client, request_code):
    response = sign_in(client, code=request_code(EMAIL))

    assert get_error(response) == (404, "account_not_found")


def test_suspended_member_cannot_sign_in(client, create_user):
    create_user(email=EMAIL, password=PASSWORD, status=UserStatus.SUSPENDED)

    response = sign_in(client, password=PASSWORD)

    assert response.status_code == 403
    assert response.json() == {"code": "account_suspended", "detail": "Account suspended"}


@pytest.mark.parametrize(
    ("credential_names", "expected_status"),
    [(["password"], 403), (["code"], 403), (["password", "code"], 200)],
)
def test_moderator_needs_both_credentials(
    client, create_moderator, request_code, credential_names, expected_status
):
    create_moderator(email=EMAIL, password=PASSWORD)
    credentials = {"password": PASSWORD, "code": request_code(EMAIL)}

    response = sign_in(client, **{name: credentials[name] for name in credential_names})

    assert response.status_code == expected_status


def test_wrong_password_does_not_consume_the_code(client, create_moderator, request_code):
    create_moderator(email=EMAIL, password=PASSWORD)
    code = request_code(EMAIL)

    first_response = sign_in(client, password="wrong password", code=code)
    second_response = sign_in(client, password=PASSWORD, code=code)

    assert (first_response.status_code, second_response.status_code) == (401, 200)


def exhaust_password_attempts(client):
    for _ in range(10):
        sign_in(client, password="wrong password")


def test_ten_wrong_passwords_block_further_attempts(client, create_user):
    create_user(email=EMAIL, password=PASSWORD)
    exhaust_password_attempts(client)

    response = sign_in(client, password=PASSWORD)

    assert get_error(response) == (429, "rate_limited")
    assert 0 < int(response.headers["Retry-After"]) <= 15 * 60


def test_code_signs_in_while_password_attempts_are_blocked(client, create_user, request_code):
    create_user(email=EMAIL, password=PASSWORD)
    exhaust_password_attempts(client)

    response = sign_in(client, code=request_code(EMAIL))

    assert response.status_code == 200


@pytest.mark.parametrize(
    ("limit", "path", "body"),
    [
        (CODES_PER_IP_ADDRESS, "/auth/code", {"email": EMAIL}),
        (SIGN_INS_PER_IP_ADDRESS, "/auth/login", {"email": EMAIL, "password": PASSWORD}),
    ],
)
def test_ip_address_above_its_limit_is_refused(client, context, limit, path, body):
    for _ in range(limit.amount):
        context.rate_limiter.enforce(limit, "testclient")

    response = client.post(path, json=body)

    assert get_error(response) == (429, "rate_limited")
