"""An SMTP server that keeps the mail it receives instead of delivering it."""

import asyncio
import email
import email.policy
import re
import socket
from collections import deque
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from dataclasses import dataclass

import typer
from aiosmtpd.smtp import SMTP, Envelope

MAX_MAIL_COUNT = 1000


@dataclass(frozen=True)
class ReceivedMail:
    to: str
    subject: str
    body: str
    code: str | None


class MailSink:
    def __init__(self) -> None:
        self._mails: deque[ReceivedMail] = deque(maxlen=MAX_MAIL_COUNT)
        self._listener = socket.create_server(("127.0.0.1", 0))
        self.port: int = self._listener.getsockname()[1]

    @asynccontextmanager
    async def run(self) -> AsyncIterator[None]:
        server = await asyncio.get_running_loop().create_server(
            lambda: SMTP(self, hostname="localhost"), sock=self._listener
        )
        async with server:
            yield

    def list_mails(self, recipient: str | None) -> list[ReceivedMail]:
        """Return the mails to `recipient`, or all of them, newest first."""
        return [mail for mail in self._mails if recipient in (None, mail.to)]

    async def handle_DATA(  # noqa: N802 (aiosmtpd defines the name)
        self, _server: SMTP, _session: object, envelope: Envelope
    ) -> str:
        mail = parse_mail(envelope)
        self._mails.appendleft(mail)
        typer.echo(f"Mail to {mail.to}: code {mail.code}")
        return "250 OK"


def parse_mail(envelope: Envelope) -> ReceivedMail:
    message = email.message_from_bytes(envelope.content, policy=email.policy.default)
    body = message.get_content()
    code_match = re.search(r"[0-9]{6}", body)
    return ReceivedMail(
        to=envelope.rcpt_tos[0],
        subject=str(message["Subject"]),
        body=body,
        code=code_match.group() if code_match else None,
    )
