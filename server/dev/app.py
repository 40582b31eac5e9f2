from dataclasses import replace
from pathlib import Path

from fastapi import FastAPI

from dev.billing.provider import FakeBillingProvider
from dev.billing.router import router as billing_router
from dev.mail_sink import MailSink
from dev.push import FakePushSender
from dev.router import create_development_router
from dev.settings import build_development_settings
from teeyori.adapters.bundle import create_production_adapters
from teeyori.main import create_app
from teeyori.migrations.runner import migrate_database


def create_development_app(data_directory: Path) -> FastAPI:
    """Create the application on a migrated database, with fake providers and the /dev routes."""
    mail_sink = MailSink()
    settings = build_development_settings(data_directory, mail_sink.port)
    migrate_database(settings)
    push_sender = FakePushSender()
    production_adapters = create_production_adapters(settings)
    adapters = replace(
        production_adapters,
        billing_provider=FakeBillingProvider(data_directory, production_adapters.clock),
        push_sender=push_sender,
    )
    app = create_app(settings, adapters)
    app.include_router(create_development_router(mail_sink, push_sender))
    app.include_router(billing_router)
    return app
