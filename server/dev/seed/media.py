from concurrent.futures import ThreadPoolExecutor
from functools import cache
from io import BytesIO
from pathlib import Path
from uuid import UUID

from teeyori.core.context import Context
from teeyori.features.media.images import convert_image
from teeyori.features.media.schemas import ImageSize
from teeyori.features.media.service import store_upload
from teeyori.models.media import UploadType

IMAGE_DIRECTORY = Path(__file__).parents[1] / "images"


@cache
def convert_sample_images() -> dict[str, dict[ImageSize, bytes]]:
    """Return the stored sizes of every sample image, by file name without the extension."""
    files = {path.stem: BytesIO(path.read_bytes()) for path in IMAGE_DIRECTORY.glob("*.webp")}
    with ThreadPoolExecutor() as executor:
        return dict(zip(files, executor.map(convert_image, files.values()), strict=True))


def upload_sample_image(
    context: Context, owner_id: UUID, upload_type: UploadType, image_name: str
) -> str:
    return store_upload(context, owner_id, upload_type, convert_sample_images()[image_name])
