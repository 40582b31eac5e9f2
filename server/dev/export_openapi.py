import json
from pathlib import Path
from tempfile import TemporaryDirectory
from typing import Annotated

import typer

from dev.settings import SECRET_KEY, SERVER_DIRECTORY
from teeyori.adapters.bundle import create_production_adapters
from teeyori.core.settings import Settings
from teeyori.main import create_app


def export_openapi(
    output_path: Annotated[Path, typer.Argument()] = SERVER_DIRECTORY / "openapi.json",
) -> None:
    """Write the OpenAPI document of the production application."""
    with TemporaryDirectory() as data_directory:
        settings = Settings(secret_key=SECRET_KEY, data_directory=data_directory)
        document = create_app(settings, create_production_adapters(settings)).openapi()
    output_path.write_text(json.dumps(document, indent=2) + "\n", newline="\n")


if __name__ == "__main__":
    typer.run(export_openapi)
