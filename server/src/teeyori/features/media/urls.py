"""Photo URLs. Image views send no bearer token, so the URL's token identifies the viewer."""

import hmac
from dataclasses import dataclass, field
from datetime import datetime
from uuid import UUID

from teeyori.core.context import Context
from teeyori.core.errors import ForbiddenError
from teeyori.features.media.schemas import ImageSize, OwnPhoto, Photo

SIGNING_KEY_PURPOSE = "photo-urls"
# A URL stays the same for one period, so that caches hit, and is valid until the next one ends.
URL_PERIOD_SECONDS = 7 * 24 * 60 * 60


@dataclass(frozen=True)
class Viewer:
    """The user for whom a response is built, with what is needed to sign its photo URLs."""

    id: UUID
    now: datetime
    signing_key: bytes = field(repr=False)


def build_viewer(context: Context, user_id: UUID) -> Viewer:
    return Viewer(user_id, context.clock.now(), context.settings.derive_key(SIGNING_KEY_PURPOSE))


def build_photo(viewer: Viewer, key: str) -> Photo:
    period_index = int(viewer.now.timestamp()) // URL_PERIOD_SECONDS
    expiry_timestamp = (period_index + 2) * URL_PERIOD_SECONDS
    claims = f"{viewer.id.hex}.{expiry_timestamp}"
    url = f"/media/{key}?token={claims}.{calculate_signature(viewer.signing_key, key, claims)}"
    return Photo(url=url, thumbnail_url=f"{url}&size={ImageSize.THUMBNAIL}")


def build_own_photo(viewer: Viewer, key: str) -> OwnPhoto:
    photo = build_photo(viewer, key)
    return OwnPhoto(key=key, url=photo.url, thumbnail_url=photo.thumbnail_url)


def build_id_image(key: str) -> OwnPhoto:
    """Return the unsigned URLs of an ID image, which is read with a bearer token."""
    url = f"/media/{key}"
    return OwnPhoto(key=key, url=url, thumbnail_url=f"{url}?size={ImageSize.THUMBNAIL}")


def verify_photo_token(context: Context, key: str, token: str) -> UUID:
    """Return the id of the viewer to whom `token` was issued for the upload `key`."""
    claims, _, signature = token.rpartition(".")
    signing_key = context.settings.derive_key(SIGNING_KEY_PURPOSE)
    expected_signature = calculate_signature(signing_key, key, claims)
    if not hmac.compare_digest(signature.encode(), expected_signature.encode()):
        raise ForbiddenError("invalid_photo_url", f"token is not signed for key {key}")
    viewer_id, expiry_timestamp = claims.split(".")
    if context.clock.now().timestamp() >= int(expiry_timestamp):
        raise ForbiddenError("invalid_photo_url", f"token for key {key} has expired")
    return UUID(viewer_id)


def calculate_signature(signing_key: bytes, key: str, claims: str) -> str:
    return hmac.digest(signing_key, f"{key}.{claims}".encode(), "sha256").hex()
