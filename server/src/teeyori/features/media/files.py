"""The stored files of an upload: one for each size, encrypted if it is an ID image."""

from base64 import urlsafe_b64encode

from cryptography.fernet import Fernet, InvalidToken

from teeyori.adapters.media_storage import ID_IMAGE_DIRECTORY, PHOTO_DIRECTORY
from teeyori.core.context import Context
from teeyori.core.errors import NotFoundError
from teeyori.features.media.schemas import ImageSize
from teeyori.models.media import Upload


class ImageNotFoundError(NotFoundError):
    def __init__(self, key: str) -> None:
        super().__init__("image_not_found", f"key {key} is not a visible image")


def write_upload_files(context: Context, upload: Upload, contents: dict[ImageSize, bytes]) -> None:
    for size, content in contents.items():
        stored_content = build_cipher(context).encrypt(content) if upload.is_id_image else content
        context.adapters.media_storage.write_file(build_path(upload, size), stored_content)


def read_upload_file(context: Context, upload: Upload, size: ImageSize) -> bytes:
    try:
        content = context.adapters.media_storage.read_file(build_path(upload, size))
        return build_cipher(context).decrypt(content) if upload.is_id_image else content
    except (FileNotFoundError, InvalidToken) as error:
        # Expected for an ID image after a restore from a backup, or a change of the secret key.
        raise ImageNotFoundError(upload.key) from error


def delete_upload_files(context: Context, upload: Upload) -> None:
    for size in ImageSize:
        context.adapters.media_storage.delete_file(build_path(upload, size))


def build_path(upload: Upload, size: ImageSize) -> str:
    if upload.is_id_image:
        return f"{ID_IMAGE_DIRECTORY}/{upload.key}-{size}.enc"
    # The key's prefix spreads the photos over 256 directories.
    return f"{PHOTO_DIRECTORY}/{upload.key[:2]}/{upload.key}-{size}.jpg"


def build_cipher(context: Context) -> Fernet:
    return Fernet(urlsafe_b64encode(context.settings.derive_key("id-images")))
