import asyncio
import logging
from dataclasses import dataclass
from email.message import EmailMessage
from email.utils import formatdate, make_msgid
from typing import Protocol

import aiosmtplib

from teeyori.core.errors import UnavailableError
from teeyori.core.settings import Settings

logger = logging.getLogger(__name__)

# Shorter than the app's 10-second request timeout, so that the app receives the 503.
SMTP_TIMEOUT_SECONDS = 8


@dataclass(frozen=True)
class Mail:
    recipient: str
    subject: str
    body: str


class MailSender(Protocol):
    async def send(self, mail: Mail) -> None:
        """Submit `mail` for delivery, or raise `UnavailableError`."""


class SmtpMailSender:
    def __init__(self, settings: Settings) -> None:
        self._settings = settings

    async def send(self, mail: Mail) -> None:
        settings = self._settings
        try:
            async with asyncio.timeout(SMTP_TIMEOUT_SECONDS):
                await aiosmtplib.send(
                    build_message(mail, settings.mail_from),
                    recipients=[mail.recipient],
                    hostname=settings.smtp_host,
                    port=settings.smtp_port,
                    username=settings.smtp_username,
                    password=settings.smtp_password,
                    use_tls=settings.smtp_security == "tls",
                    # The default, None, sends in plaintext when the server offers no STARTTLS.
                    start_tls=settings.smtp_security == "starttls",
                )
        except (aiosmtplib.SMTPException, OSError) as error:
            # The text of a reply can quote the recipient, so only its code is logged.
            reply_code = error.code if isinstance(error, aiosmtplib.SMTPResponseException) else None
            logger.exception("SMTP server %s failed, reply code %s", settings.smtp_host, reply_code)
            raise UnavailableError(
                "mail_unavailable", "the SMTP server is unreachable or refused the message"
            ) from error


def build_message(mail: Mail, sender: str) -> EmailMessage:
    message = EmailMessage()
    message["From"] = sender
    message["To"] = mail.recipient
    message["Subject"] = mail.subject
    message["Date"] = formatdate(usegmt=True)
    message["Message-ID"] = make_msgid(domain=message["From"].addresses[0].domain)
    message.set_content(mail.body, cte="quoted-printable")
    return message
