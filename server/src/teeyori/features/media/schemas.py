from enum import StrEnum
from typing import Annotated

from pydantic import StringConstraints

from teeyori.core.schemas import ResponseModel

UploadKey = Annotated[str, StringConstraints(pattern=r"^[0-9a-f]{32}$")]


class ImageSize(StrEnum):
    FULL = "full"
    THUMBNAIL = "thumbnail"


class Photo(ResponseModel):
    """The URLs of an image, relative to the API's base URL and signed for one viewer."""

    url: str
    thumbnail_url: str


class OwnPhoto(Photo):
    key: str
