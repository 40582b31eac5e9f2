from functools import partial

import pytest
from sqlalchemy import select

from teeyori.features.auth.jobs import purge_expired_codes
from teeyori.models.users import SignInCode
from tests.support.auth import EMAIL, get_wrong_code, sign_in
from tests.support.responses import get_error
from tests.support.waiting import run_simultaneously


@pytest.fixture(autouse=True)
def _create_account(create_user):
    create_user(email=EMAIL)


def post_code_request(client, email=EMAIL, headers=None):
    return client.post("/auth/code", json={"email": email}, headers=headers)


@pytest.mark.parametrize("email", [EMAIL, "no-account@example.com"])
def test_code_is_mailed_whether_or_not_the_address_has_an_account(client, mail_sender, email):
    response = post_code_request(client, email)

    assert (response.status_code, response.text) == (202, "")
    assert [mail.recipient for mail in mail_sender.mails] == [email]


@pytest.mark.parametrize(
    ("accept_language", "expected_subject"),
    [
        ("ja-JP,ja;q=0.9,en;q=0.8", "【Teeyori】確認コードのお知らせ"),
        ("fr, ja;q=0.5", "【Teeyori】確認コードのお知らせ"),
        ("en-US,ja;q=0.5", "Your Teeyori code"),
        ("fr", "Your Teeyori code"),
    ],
)
def test_mail_uses_the_language_of_the_request(
    client, mail_sender, accept_language, expected_subject
):
    post_code_request(client, headers={"Accept-Language": accept_language})

    assert mail_sender.mails[0].subject == expected_subject


def test_code_is_single_use(client, request_code):
    code = request_code(EMAIL)
    sign_in(client, code=code).raise_for_status()

    response = sign_in(client, code=code)

    assert get_error(response) == (401, "invalid_code")


def test_code_is_valid_only_for_its_address(client, request_code):
    response = sign_in(client, code=request_code("ren@example.com"))

    assert get_error(response) == (401, "invalid_code")


@pytest.mark.parametrize(("elapsed_seconds", "expected_status"), [(599, 200), (600, 401)])
def test_code_expires_after_ten_minutes(
    client, request_code, clock, elapsed_seconds, expected_status
):
    code = request_code(EMAIL)
    clock.advance(seconds=elapsed_seconds)

    response = sign_in(client, code=code)

    assert response.status_code == expected_status


@pytest.mark.parametrize(("attempt_count", "expected_status"), [(4, 200), (5, 401)])
def test_five_wrong_attempts_invalidate_the_code(
    client, request_code, attempt_count, expected_status
):
    code = request_code(EMAIL)
    run_simultaneously([partial(sign_in, client, code=get_wrong_code(code))] * attempt_count)

    response = sign_in(client, code=code)

    assert response.status_code == expected_status


def test_resend_within_a_minute_is_refused_with_the_remaining_time(client, request_code, clock):
    request_code(EMAIL)
    clock.advance(seconds=45)

    response = post_code_request(client)

    assert get_error(response) == (429, "code_recently_sent")
    assert response.headers["Retry-After"] == "15"


def test_resent_code_has_a_new_attempt_count(client, request_code, clock):
    wrong_code = get_wrong_code(request_code(EMAIL))
    for _ in range(5):
        sign_in(client, code=wrong_code)
    clock.advance(seconds=60)

    response = sign_in(client, code=request_code(EMAIL))

    assert response.status_code == 200


def test_simultaneous_requests_send_one_mail(client, mail_sender):
    responses = run_simultaneously([partial(post_code_request, client)] * 4)

    assert sorted(response.status_code for response in responses) == [202, 429, 429, 429]
    assert len(mail_sender.mails) == 1


def test_eleventh_unused_code_in_an_hour_is_refused(client, request_code, clock):
    for _ in range(10):
        request_code(EMAIL)
        clock.advance(seconds=60)

    response = post_code_request(client)

    assert get_error(response) == (429, "rate_limited")


def test_used_codes_count_toward_no_limit_of_the_address(client, request_code):
    for _ in range(10):
        sign_in(client, code=request_code(EMAIL))

    response = post_code_request(client)

    assert response.status_code == 202


def test_purge_job_deletes_only_expired_codes(request_code, clock, context):
    request_code("expired@example.com")
    clock.advance(minutes=9)
    request_code("valid@example.com")
    clock.advance(minutes=1)

    purge_expired_codes(context)

    with context.database.begin_read() as session:
        assert session.scalars(select(SignInCode.email)).all() == ["valid@example.com"]
