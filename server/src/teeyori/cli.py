"""The operator's commands."""

import logging
from typing import Annotated, NoReturn

import typer
from pydantic import ValidationError
from sqlalchemy.exc import OperationalError

from teeyori.adapters.bundle import create_production_adapters
from teeyori.core.errors import DomainError
from teeyori.core.settings import Settings
from teeyori.features.auth.schemas import Credentials
from teeyori.features.auth.service import save_moderator
from teeyori.main import create_app, run_server
from teeyori.migrations.runner import has_pending_migrations, migrate_database

app = typer.Typer(
    help="The Teeyori server. Settings are environment variables with the prefix TEEYORI_.",
    no_args_is_help=True,
    add_completion=False,
    pretty_exceptions_enable=False,
)


@app.command()
def migrate() -> None:
    """Create the database, or upgrade it to this version's schema."""
    try:
        migrate_database(load_settings())
    except OperationalError as error:
        exit_with_error(f"cannot migrate the database: {error.orig}")
    except OSError as error:
        exit_with_error(f"cannot create TEEYORI_DATA_DIRECTORY: {error}")
    typer.echo("The database is up to date.")


@app.command()
def serve(
    host: Annotated[str, typer.Option(help="The address to listen on.")] = "127.0.0.1",
    port: Annotated[int, typer.Option(min=1, max=65535, help="The port to listen on.")] = 8000,
) -> None:
    """Serve the API, the chat sockets and the moderator console."""
    settings = load_settings()
    require_migrated_database(settings)
    logging.basicConfig(format="%(asctime)s %(levelname)s %(name)s: %(message)s")
    run_server(create_app(settings, create_production_adapters(settings)), host, port)


@app.command()
def create_moderator(email: str) -> None:
    """Create a moderator, or reset the password of an existing one. Prompts for the password."""
    settings = load_settings()
    require_migrated_database(settings)
    password = typer.prompt("Password", hide_input=True, confirmation_prompt=True)
    context = create_app(settings, create_production_adapters(settings)).state.context
    try:
        credentials = Credentials(email=email, password=password)
        save_moderator(context, credentials)
    except ValidationError as error:
        exit_with_error(*(f"{item['loc'][0]}: {item['msg']}" for item in error.errors()))
    except DomainError as error:
        exit_with_error(error.detail)
    typer.echo(f"{credentials.email} can sign in at /console/.")


def load_settings() -> Settings:
    try:
        return Settings()
    except ValidationError as error:
        exit_with_error(
            *(
                f"environment variable TEEYORI_{str(item['loc'][0]).upper()}: {item['msg']}"
                for item in error.errors()
            )
        )


def require_migrated_database(settings: Settings) -> None:
    try:
        if not settings.data_directory.exists() or has_pending_migrations(settings):
            exit_with_error(
                f"the database {settings.get_database_url()} is not migrated: run `teeyori migrate`"
            )
    except OperationalError as error:
        exit_with_error(f"cannot open the database: {error.orig}")


def exit_with_error(*messages: str) -> NoReturn:
    for message in messages:
        typer.echo(f"Error: {message}", err=True)
    raise typer.Exit(code=1)
