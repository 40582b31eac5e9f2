"""The operator's commands."""

import logging
import sqlite3
from importlib.util import find_spec
from pathlib import Path
from typing import Annotated, NoReturn

import typer
from alembic.util import CommandError
from pydantic import ValidationError
from sqlalchemy.exc import DatabaseError, OperationalError

from teeyori.adapters.bundle import create_production_adapters
from teeyori.backup import create_backup
from teeyori.core.errors import DomainError
from teeyori.core.logs import configure_logging
from teeyori.core.settings import Settings
from teeyori.database_import import import_database
from teeyori.features.auth.schemas import Credentials
from teeyori.features.auth.service import save_moderator
from teeyori.main import create_app, run_server
from teeyori.migrations.runner import has_pending_migrations, migrate_database

logger = logging.getLogger(__name__)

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
    except CommandError as error:
        exit_with_error(f"the database is from a later version of Teeyori: {error}")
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
    configure_logging()
    logger.info("starting on %s, port %d", host, port)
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


@app.command()
def backup(directory: Annotated[Path, typer.Argument(help="A new or empty directory.")]) -> None:
    """Copy the SQLite database and the photos, without ID images. The server can keep running."""
    settings = load_settings()
    if settings.get_database_url().get_backend_name() != "sqlite":
        exit_with_error(
            "this command backs up only SQLite. For PostgreSQL, run `pg_dump --format=custom`,"
            " and then copy media/photos from TEEYORI_DATA_DIRECTORY"
        )
    if not Path(str(settings.get_database_url().database)).is_file():
        exit_with_error(f"the database {settings.get_database_url()} does not exist")
    if any(directory.glob("*")):
        exit_with_error(f"directory {directory} is not empty")
    try:
        create_backup(settings, directory)
    except (OSError, sqlite3.Error) as error:
        exit_with_error(f"the backup to {directory} failed: {error}")
    typer.echo(f"The backup is in {directory}.")


@app.command()
def import_sqlite(
    path: Annotated[
        Path, typer.Argument(exists=True, dir_okay=False, help="The file of a stopped server.")
    ],
) -> None:
    """Copy every row of a SQLite file into the configured database, which must be empty."""
    target = load_settings()
    source = target.model_copy(update={"database_url": f"sqlite:///{path}"})
    require_migrated_database(source)
    require_migrated_database(target)
    try:
        row_counts = import_database(source, target)
    except DomainError as error:
        exit_with_error(error.detail)
    except DatabaseError as error:
        exit_with_error(f"the import failed and was rolled back: {error.orig}")
    for table_name, row_count in row_counts.items():
        typer.echo(f"{table_name}: {row_count}")
    typer.echo("The import is complete.")


def load_settings() -> Settings:
    try:
        settings = Settings()
    except ValidationError as error:
        exit_with_error(
            *(
                f"environment variable TEEYORI_{str(item['loc'][0]).upper()}: {item['msg']}"
                for item in error.errors()
            )
        )
    require_cluster_extra(settings)
    return settings


def require_cluster_extra(settings: Settings) -> None:
    uses_postgresql = settings.get_database_url().get_backend_name() == "postgresql"
    if (uses_postgresql or settings.redis_url) and not all(map(find_spec, ("psycopg", "redis"))):
        exit_with_error("PostgreSQL and Redis need the extra `cluster`: install teeyori[cluster]")


def require_migrated_database(settings: Settings) -> None:
    if not settings.data_directory.is_dir():
        exit_with_error(
            f"TEEYORI_DATA_DIRECTORY {settings.data_directory} does not exist:"
            " mount or restore it, or run `teeyori migrate` for a new deployment"
        )
    try:
        if has_pending_migrations(settings):
            exit_with_error(
                f"the database {settings.get_database_url()} is not migrated: run `teeyori migrate`"
            )
    except DatabaseError as error:
        exit_with_error(f"cannot open the database: {error.orig}")


def exit_with_error(*messages: str) -> NoReturn:
    for message in messages:
        typer.echo(f"Error: {message}", err=True)
    raise typer.Exit(code=1)
