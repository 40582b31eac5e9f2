from teeyori.models.users import UserStatus
from tests.support.auth import EMAIL, PASSWORD, get_account, get_wrong_code, reset_password, sign_in
from tests.support.responses import get_error

NEW_PASSWORD = "birdie on the first"


def test_reset_replaces_the_password(client, create_user, request_code):
    create_user(email=EMAIL, password=PASSWORD)

    reset_password(client, code=request_code(EMAIL), password=NEW_PASSWORD)

    assert sign_in(client, password=PASSWORD).status_code == 401
    assert sign_in(client, password=NEW_PASSWORD).status_code == 200


def test_reset_leaves_only_the_requesting_device_signed_in(client, create_user, request_code):
    user = create_user(email=EMAIL)

    tokens = reset_password(client, code=request_code(EMAIL), password=NEW_PASSWORD).json()

    assert get_account(client, user.access_token).status_code == 401
    assert get_account(client, tokens["accessToken"]).status_code == 200


def test_reset_consumes_the_code(client, create_user, request_code):
    create_user(email=EMAIL)
    code = request_code(EMAIL)

    reset_password(client, code=code, password=NEW_PASSWORD)

    assert get_error(sign_in(client, code=code)) == (401, "invalid_code")


def test_wrong_code_keeps_the_password(client, create_user, request_code):
    create_user(email=EMAIL, password=PASSWORD)
    wrong_code = get_wrong_code(request_code(EMAIL))

    response = reset_password(client, code=wrong_code, password=NEW_PASSWORD)

    assert get_error(response) == (401, "invalid_code")
    assert sign_in(client, password=PASSWORD).status_code == 200


def test_moderator_cannot_reset_with_a_code(client, create_moderator, request_code):
    create_moderator(email=EMAIL)

    response = reset_password(client, code=request_code(EMAIL), password=NEW_PASSWORD)

    assert get_error(response) == (403, "password_reset_not_allowed")


def test_suspended_member_cannot_reset(client, create_user, request_code):
    create_user(email=EMAIL, status=UserStatus.SUSPENDED)

    response = reset_password(client, code=request_code(EMAIL), password=NEW_PASSWORD)

    assert get_error(response) == (403, "account_suspended")
