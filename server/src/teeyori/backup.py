"""Online backup of a SQLite deployment. A backup has the layout of a data directory."""

import sqlite3
from contextlib import closing, suppress
from pathlib import Path
from tempfile import TemporaryDirectory

from sqlalchemy import NullPool, create_engine, select
from sqlalchemy.orm import Session

from teeyori.adapters.bundle import create_production_adapters
from teeyori.core.settings import Settings
from teeyori.features.media.files import build_path
from teeyori.features.media.schemas import ImageSize
from teeyori.models.media import ID_IMAGE_TYPES, Upload


def create_backup(settings: Settings, output_directory: Path) -> None:
    """Copy the database and its photos to `output_directory`. A failure leaves it empty."""
    output_directory.mkdir(parents=True, exist_ok=True)
    output_directory.chmod(0o700)
    with TemporaryDirectory(prefix="incomplete-", dir=output_directory) as temporary_directory:
        target = settings.model_copy(
            update={"data_directory": Path(temporary_directory), "database_url": None}
        )
        copy_database(settings, target)
        copy_photos(settings, target)
        # The database file is moved last, so that a backup that has it is complete.
        for path in sorted(target.data_directory.iterdir(), key=Path.is_file):
            path.rename(output_directory / path.name)


def copy_database(source: Settings, target: Settings) -> None:
    """Copy one snapshot of the database. Writers do not wait for it."""
    with (
        closing(sqlite3.connect(str(source.get_database_url().database))) as source_connection,
        closing(sqlite3.connect(str(target.get_database_url().database))) as target_connection,
    ):
        source_connection.backup(target_connection)


def copy_photos(source: Settings, target: Settings) -> None:
    """Copy the photos that have a row in the snapshot. No job would ever delete the others."""
    source_storage = create_production_adapters(source).media_storage
    target_storage = create_production_adapters(target).media_storage
    photo_query = select(Upload).where(Upload.upload_type.not_in(ID_IMAGE_TYPES))
    with Session(create_engine(target.get_database_url(), poolclass=NullPool)) as session:
        for upload in session.scalars(photo_query.execution_options(yield_per=1000)):
            for size in ImageSize:
                path = build_path(upload, size)
                # The upload can still be in progress, or have been purged since the snapshot.
                with suppress(FileNotFoundError):
                    target_storage.write_file(path, source_storage.read_file(path))
