"""The production mail sender, against a local SMTP server."""

import socket
from dataclasses import replace

import pytest
from anyio.from_thread import start_blocking_portal
from fastapi.testclient import TestClient

from dev.mail_sink import MailSink
from teeyori.adapters.mail import SmtpMailSender
from teeyori.main import create_app
from tests.support.auth import EMAIL, sign_up
from tests.support.responses import get_error
from tests.support.settings import build_settings


@pytest.fixture
def mail_sink():
    mail_sink = MailSink()
    with start_blocking_portal() as portal, portal.wrap_async_context_manager(mail_sink.run()):
        yield mail_sink


@pytest.fixture
def closed_port():
    with socket.socket() as bound_socket:
        bound_socket.bind(("127.0.0.1", 0))
        yield bound_socket.getsockname()[1]


@pytest.fixture
def request_code_by_smtp(settings, adapters):
    def request(smtp_port, smtp_security="none"):
        mail_sender = SmtpMailSender(
            build_settings(smtp_host="127.0.0.1", smtp_port=smtp_port, smtp_security=smtp_security)
        )
        app = create_app(settings, replace(adapters, mail_sender=mail_sender))
        response = TestClient(app).post(
            "/auth/code", json={"email": EMAIL}, headers={"Accept-Language": "ja"}
        )
        app.state.context.database.engine.dispose()
        return response

    return request


def test_code_sent_by_smtp_signs_up(client, mail_sink, request_code_by_smtp):
    request_code_by_smtp(mail_sink.port)

    [mail] = mail_sink.list_mails(EMAIL)
    assert sign_up(client, code=mail.code).status_code == 201


def test_japanese_text_arrives_unchanged(mail_sink, request_code_by_smtp):
    request_code_by_smtp(mail_sink.port)

    [mail] = mail_sink.list_mails(EMAIL)
    assert mail.subject == "【Teeyori】確認コードのお知らせ"
    assert "10分以内にご入力ください。" in mail.body


def test_starttls_setting_never_falls_back_to_plaintext(mail_sink, request_code_by_smtp):
    response = request_code_by_smtp(mail_sink.port, smtp_security="starttls")

    assert get_error(response) == (503, "mail_unavailable")
    assert mail_sink.list_mails(EMAIL) == []


def test_unreachable_server_gives_503(closed_port, request_code_by_smtp):
    response = request_code_by_smtp(closed_port)

    assert get_error(response) == (503, "mail_unavailable")


def test_failed_mail_can_be_retried_at_once(closed_port, mail_sink, request_code_by_smtp):
    request_code_by_smtp(closed_port)

    response = request_code_by_smtp(mail_sink.port)

    assert response.status_code == 202
