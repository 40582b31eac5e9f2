from pathlib import Path
from typing import Annotated

import typer

from dev.app import create_development_app
from dev.logins import MODERATOR_LOGIN
from dev.seed import seed_database
from dev.settings import SERVER_DIRECTORY
from teeyori.core.context import Context
from teeyori.features.auth.schemas import Credentials
from teeyori.features.auth.service import save_moderator, select_user
from teeyori.main import run_server


def main(
    host: Annotated[
        str, typer.Option(help="0.0.0.0 admits phones, and anyone else on the network.")
    ] = "127.0.0.1",
    port: int = 8000,
    data_directory: Path = SERVER_DIRECTORY / ".data",
    seed: Annotated[
        bool, typer.Option(help="Give an empty database sample data, or only the test moderator.")
    ] = True,
) -> None:
    """Run the server with a mail sink, fake billing and push, and sample data."""
    app = create_development_app(data_directory)
    if seed:
        seed_database(app.state.context)
    else:
        create_test_moderator(app.state.context)
    run_server(app, host, port)


def create_test_moderator(context: Context) -> None:
    credentials = Credentials(email=MODERATOR_LOGIN.email, password=MODERATOR_LOGIN.password)
    with context.database.begin_read() as session:
        moderator = session.scalar(select_user(credentials.email))
    # Saving an existing moderator would sign the console out at each restart.
    if moderator is None:
        save_moderator(context, credentials)


if __name__ == "__main__":
    typer.run(main)
