"""Storage of image files, addressed by relative path."""

import os
from pathlib import Path
from typing import Protocol

PHOTO_DIRECTORY = "photos"
# Separate from the photos so that a backup can leave ID images out.
ID_IMAGE_DIRECTORY = "id-images"


class MediaStorage(Protocol):
    def write_file(self, path: str, content: bytes) -> None:
        """Store all of `content` at `path`, or raise `OSError` and store nothing."""

    def read_file(self, path: str) -> bytes:
        """Return the content at `path`, or raise `FileNotFoundError`."""

    def delete_file(self, path: str) -> None:
        """Delete the file at `path`, if there is one."""


class FileMediaStorage:
    def __init__(self, directory: Path) -> None:
        self._directory = directory

    def write_file(self, path: str, content: bytes) -> None:
        target_path = self._directory / path
        target_path.parent.mkdir(parents=True, exist_ok=True)
        temporary_path = target_path.with_suffix(".tmp")
        try:
            with temporary_path.open("wb") as file:
                file.write(content)
                file.flush()
                os.fsync(file.fileno())
            temporary_path.replace(target_path)
        finally:
            temporary_path.unlink(missing_ok=True)

    def read_file(self, path: str) -> bytes:
        return (self._directory / path).read_bytes()

    def delete_file(self, path: str) -> None:
        (self._directory / path).unlink(missing_ok=True)
