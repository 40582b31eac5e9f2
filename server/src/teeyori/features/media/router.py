from concurrent.futures import ThreadPoolExecutor
from http import HTTPStatus
from typing import Annotated

from fastapi import APIRouter, Form, Response, UploadFile
from fastapi.concurrency import run_in_threadpool
from limits import RateLimitItemPerHour

from teeyori.core.dependencies import AppContext
from teeyori.core.threads import run_in_executor
from teeyori.features.auth.dependencies import BearerCredentials, get_current_user
from teeyori.features.media.access import read_id_image, read_photo
from teeyori.features.media.dependencies import SetupViewer
from teeyori.features.media.images import convert_image
from teeyori.features.media.schemas import ImageSize, OwnPhoto, UploadKey
from teeyori.features.media.service import store_upload
from teeyori.features.media.upload_route import UploadRoute
from teeyori.features.media.urls import (
    URL_PERIOD_SECONDS,
    build_id_image,
    build_own_photo,
    verify_photo_token,
)
from teeyori.models.media import ID_IMAGE_TYPES, UploadType

MAX_FILE_BYTES = 25 * 1024 * 1024
MULTIPART_OVERHEAD_BYTES = 2048
UPLOADS_PER_USER = RateLimitItemPerHour(120, namespace="uploads")

router = APIRouter(tags=["media"])
upload_router = APIRouter(route_class=UploadRoute)
# Bounds the CPU and memory that decoding takes. A waiting upload holds no thread, and its body
# stays in a temporary file.
conversion_executor = ThreadPoolExecutor(max_workers=1, thread_name_prefix="image-conversion")


class JpegResponse(Response):
    media_type = "image/jpeg"


@upload_router.post(
    "/media",
    status_code=HTTPStatus.CREATED,
    max_body_size=MAX_FILE_BYTES + MULTIPART_OVERHEAD_BYTES,
    # By default each of up to 2,000 parts can keep a megabyte in memory.
    form_limits={"max_files": 1, "max_fields": 8, "max_part_size": MULTIPART_OVERHEAD_BYTES},
)
async def upload_image(
    file: UploadFile,
    upload_type: Annotated[UploadType, Form(alias="uploadType")],
    viewer: SetupViewer,
    context: AppContext,
) -> OwnPhoto:
    """Store a JPEG, PNG, WebP or HEIC image. It is deleted unless attached within 24 hours."""
    await run_in_threadpool(context.rate_limiter.enforce, UPLOADS_PER_USER, viewer.id)
    contents = await run_in_executor(conversion_executor, convert_image, file.file)
    key = await run_in_threadpool(store_upload, context, viewer.id, upload_type, contents)
    return build_id_image(key) if upload_type in ID_IMAGE_TYPES else build_own_photo(viewer, key)


router.include_router(upload_router)


@router.get("/media/{key}", response_class=JpegResponse)
def get_image(
    key: UploadKey,
    bearer: BearerCredentials,
    context: AppContext,
    size: ImageSize = ImageSize.FULL,
    token: str | None = None,
) -> JpegResponse:
    """Return a photo for the `token` of its signed URL, or an ID image for a bearer token."""
    if token is None:
        content = read_id_image(context, get_current_user(bearer, context), key, size)
        cache_control = "no-store"
    else:
        content = read_photo(context, verify_photo_token(context, key, token), key, size)
        cache_control = f"private, max-age={URL_PERIOD_SECONDS}, immutable"
    return JpegResponse(content, headers={"Cache-Control": cache_control})
