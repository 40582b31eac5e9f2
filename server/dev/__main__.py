from pathlib import Path
from typing import Annotated

import typer

from dev.app import create_development_app
from dev.seed import seed_database
from dev.seed.accounts import seed_moderator
from dev.settings import SERVER_DIRECTORY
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
        seed_moderator(app.state.context)
    run_server(app, host, port)


if __name__ == "__main__":
    typer.run(main)
