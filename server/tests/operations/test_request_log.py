import logging
import re
from unittest.mock import AsyncMock

import aiosmtplib
import pytest
from fastapi.testclient import TestClient
from pydantic import ValidationError
from sqlalchemy import text
from sqlalchemy.exc import DBAPIError, IntegrityError

from teeyori.adapters.mail import SmtpMailSender
from teeyori.core.logs import LogFormatter, RequestLogMiddleware
from teeyori.features.chat.schemas import SendRequest
from tests.support.auth import EMAIL, PASSWORD, refresh_tokens, sign_in
from tests.support.matches import build_send_payload, create_match
from tests.support.media import list_stored_files, upload_image

MESSAGE_TEXT = "Meet me at the clubhouse"


@pytest.fixture
def client(app, caplog):
    caplog.set_level(logging.INFO, logger="teeyori")
    default_formatter = caplog.handler.formatter
    caplog.handler.setFormatter(LogFormatter())
    yield TestClient(RequestLogMiddleware(app), raise_server_exceptions=False)
    caplog.handler.setFormatter(default_formatter)


def format_failure(error_type, function):
    """Return the log entry of the `error_type` that `function` raises."""
    with pytest.raises(error_type) as error_info:
        function()
    exc_info = (error_info.type, error_info.value, error_info.tb)
    return LogFormatter().format(logging.makeLogRecord({"exc_info": exc_info}))


@pytest.mark.parametrize(
    ("method", "path", "content", "expected_outcome"),
    [
        ("GET", "/health", None, "GET /health 200"),
        ("POST", "/auth/login", None, "POST /auth/login 422"),
        ("GET", "/profiles/aoi", None, "GET /profiles/{user_id} 401"),
        ("GET", "/console/logo.svg", None, "GET /console 200"),
        ("GET", "/aoi@example.com", None, "GET - 404"),
        pytest.param("POST", "/posts", bytes(100_000), "POST /posts 413", id="oversized"),
    ],
)
def test_request_is_logged_with_the_id_of_its_response(
    client, caplog, method, path, content, expected_outcome
):
    request_id = client.request(method, path, content=content).headers["X-Request-ID"]

    assert re.search(rf"\[{request_id}\] \S+ {re.escape(expected_outcome)} \d+ ms", caplog.text)


def test_each_request_has_its_own_id(client):
    request_ids = {client.get("/health").headers["X-Request-ID"] for _ in range(2)}

    assert len(request_ids) == 2


def test_refused_mail_is_logged_without_its_recipient(
    client, caplog, settings, mail_sender, monkeypatch
):
    refusal = aiosmtplib.SMTPDataError(554, f"<{EMAIL}> is on a suppression list")
    monkeypatch.setattr(aiosmtplib, "send", AsyncMock(side_effect=refusal))
    monkeypatch.setattr(mail_sender, "send", SmtpMailSender(settings).send)

    client.post("/auth/code", json={"email": EMAIL})

    assert "reply code 554" in caplog.text
    assert EMAIL not in caplog.text


def test_constraint_violation_is_logged_without_the_row(create_user):
    create_user(email=EMAIL)

    log_entry = format_failure(IntegrityError, lambda: create_user(email=EMAIL))

    assert "IntegrityError" in log_entry
    assert EMAIL not in log_entry


def test_failed_statement_is_logged_without_its_parameters(database):
    statement = text("INSERT INTO missing_table VALUES (:body)").bindparams(body=MESSAGE_TEXT)

    with database.engine.connect() as connection:
        log_entry = format_failure(DBAPIError, lambda: connection.execute(statement))

    assert "sqlalchemy.exc." in log_entry
    assert MESSAGE_TEXT not in log_entry


def test_validation_error_is_logged_without_its_input():
    log_entry = format_failure(ValidationError, lambda: SendRequest(body=MESSAGE_TEXT))

    assert "ValidationError" in log_entry
    assert MESSAGE_TEXT not in log_entry


def test_file_error_is_logged_with_its_message(tmp_path):
    log_entry = format_failure(OSError, (tmp_path / "missing").read_bytes)

    assert "No such file or directory" in log_entry


def test_server_logs_an_unhandled_error_with_the_request_id(start_server, settings, create_member):
    server, member = start_server(), create_member()
    document_url = upload_image(server.client, member, "document")["url"]
    for path in list_stored_files(settings):
        path.unlink()
        path.mkdir()

    response = server.client.get(document_url, headers=member.headers)

    assert response.status_code == 500
    assert response.headers["X-Request-ID"] in server.wait_for_log_line("ERROR")


def test_server_logs_no_secret_of_a_session(
    start_server, create_member, create_moderator, connect_socket_to
):
    server, member = start_server(), create_member(email=EMAIL, password=PASSWORD)
    match_id = create_match(member, create_member())
    code = "735291"

    sign_in(server.client, code=code)
    tokens = sign_in(server.client, password=PASSWORD).json()
    refresh_tokens(server.client, tokens["refreshToken"])
    socket = connect_socket_to(server.url, tokens["accessToken"])
    socket.call("message:send", build_send_payload(match_id, MESSAGE_TEXT))
    photo_url = upload_image(server.client, member)["url"]
    server.client.get(photo_url)
    server.client.get(f"/moderation/members?query={EMAIL}", headers=create_moderator().headers)

    server.wait_for_log_line("GET /moderation/members 200")
    signature = photo_url.rpartition(".")[2]
    secrets = [*tokens.values(), signature, code, PASSWORD, MESSAGE_TEXT, "example.com"]
    assert [secret for secret in secrets if secret in server.read_log()] == []
