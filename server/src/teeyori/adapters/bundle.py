from dataclasses import dataclass

from teeyori.adapters.billing import BillingProvider
from teeyori.adapters.mail import MailSender, SmtpMailSender
from teeyori.adapters.media_storage import FileMediaStorage, MediaStorage
from teeyori.adapters.push import PushSender
from teeyori.core.clock import Clock, SystemClock
from teeyori.core.settings import Settings


@dataclass(frozen=True)
class Adapters:
    """The server's external dependencies, which an entry point passes to `create_app`."""

    clock: Clock
    mail_sender: MailSender
    media_storage: MediaStorage
    # Without a provider, checkout answers 503.
    billing_provider: BillingProvider | None
    # Without a sender, notifications reach only the devices that have an open socket.
    push_sender: PushSender | None


def create_production_adapters(settings: Settings) -> Adapters:
    return Adapters(
        clock=SystemClock(),
        mail_sender=SmtpMailSender(settings),
        media_storage=FileMediaStorage(settings.data_directory / "media"),
        billing_provider=None,
        push_sender=None,
    )
