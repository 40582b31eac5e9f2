from datetime import datetime
from typing import Annotated
from uuid import UUID

from pydantic import Field

from teeyori.core.schemas import RequestModel, ResponseModel
from teeyori.core.text import Text
from teeyori.features.media.schemas import Photo, UploadKey
from teeyori.features.profiles.schemas import NoContactDetails, ProfileSummary


class PostRequest(RequestModel):
    image_keys: Annotated[list[UploadKey], Field(min_length=1, max_length=4)]
    caption: Annotated[Text, Field(max_length=300), NoContactDetails] = ""


class PostLikeState(ResponseModel):
    like_count: int
    is_liked: bool


class FeedPost(PostLikeState):
    id: UUID
    author: ProfileSummary
    images: list[Photo]
    caption: str
    removed: bool = Field(description="A moderator removed the post; only its author receives it.")
    created_at: datetime
