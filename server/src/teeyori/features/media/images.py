"""Conversion of an uploaded image to upright sRGB JPEG files without metadata."""

import struct
from contextlib import suppress
from io import BytesIO
from typing import BinaryIO

from PIL import ExifTags, Image, ImageCms
from pillow_heif import register_heif_opener

from teeyori.core.errors import InvalidInputError, TooLargeError
from teeyori.features.media.schemas import ImageSize

ACCEPTED_FORMATS = ("JPEG", "PNG", "WEBP", "HEIF")
# A camera sold as 64 megapixels produces up to 9280 x 6944.
MAX_PIXEL_COUNT = 64_500_000
# Memory use grows with the row count too, even when the image is one pixel wide.
MAX_SIDE_LENGTH = 32_000
LONGEST_SIDE_BY_SIZE = {ImageSize.FULL: 1600, ImageSize.THUMBNAIL: 600}
JPEG_QUALITY = 85
TRANSPOSITIONS_BY_EXIF_ORIENTATION = {
    2: Image.Transpose.FLIP_LEFT_RIGHT,
    3: Image.Transpose.ROTATE_180,
    4: Image.Transpose.FLIP_TOP_BOTTOM,
    5: Image.Transpose.TRANSPOSE,
    6: Image.Transpose.ROTATE_270,
    7: Image.Transpose.TRANSVERSE,
    8: Image.Transpose.ROTATE_90,
}

# One thread, so that a HEIC upload occupies one core, as the other formats do.
register_heif_opener(decode_threads=1)
# `require_decodable_size` replaces Pillow's own, higher limit.
Image.MAX_IMAGE_PIXELS = None


def convert_image(file: BinaryIO) -> dict[ImageSize, bytes]:
    """Return the JPEG content of each stored size. The format is detected from the content."""
    try:
        with Image.open(file, formats=ACCEPTED_FORMATS) as source:
            require_decodable_size(source)
            image = normalize_image(source)
    except (OSError, EOFError, RuntimeError, SyntaxError, ValueError) as error:
        raise InvalidInputError(
            "unsupported_image",
            "file is not a complete JPEG, PNG, WebP or HEIC image",
            field="file",
        ) from error
    return {size: encode_jpeg(shrink_image(image, size)) for size in ImageSize}


def require_decodable_size(image: Image.Image) -> None:
    if image.width * image.height > MAX_PIXEL_COUNT or max(image.size) > MAX_SIDE_LENGTH:
        raise TooLargeError(
            "image_too_large",
            f"file has {image.width} x {image.height} pixels; the maximum is 64 megapixels"
            f" and {MAX_SIDE_LENGTH} pixels a side",
            field="file",
        )


def normalize_image(source: Image.Image) -> Image.Image:
    """Decode `source` at the full stored size. Shrinking comes early, to keep the copies small."""
    # Lets a JPEG decode directly at a reduced scale.
    source.draft(None, calculate_dimensions(source, ImageSize.FULL))
    image = shrink_image(convert_to_8_bit_channels(source), ImageSize.FULL)
    image = apply_exif_orientation(image)
    image = convert_to_srgb(composite_on_white(image), source.info.get("icc_profile"))
    image.info.clear()
    return image


def calculate_dimensions(image: Image.Image, size: ImageSize) -> tuple[int, int]:
    scale = min(1, LONGEST_SIDE_BY_SIZE[size] / max(image.size))
    return max(1, round(image.width * scale)), max(1, round(image.height * scale))


def shrink_image(image: Image.Image, size: ImageSize) -> Image.Image:
    return image.resize(calculate_dimensions(image, size), reducing_gap=2)


def convert_to_8_bit_channels(image: Image.Image) -> Image.Image:
    if image.mode == "I;16":
        # `convert` alone clips every value above 255 to white.
        return image.point(lambda value: value / 256).convert("L")
    if image.has_transparency_data and image.mode != "RGBA":
        return image.convert("RGBA")
    return image.convert("RGB") if image.mode in {"1", "P"} else image


def apply_exif_orientation(image: Image.Image) -> Image.Image:
    """Return `image` upright, or unchanged if its orientation is unreadable.

    `ImageOps.exif_transpose` also rewrites the EXIF block, and raises if any field is damaged.
    """
    try:
        orientation = image.getexif().get(ExifTags.Base.Orientation, 1)
    except (IndexError, SyntaxError, struct.error):
        return image
    transposition = TRANSPOSITIONS_BY_EXIF_ORIENTATION.get(orientation)
    return image if transposition is None else image.transpose(transposition)


def composite_on_white(image: Image.Image) -> Image.Image:
    if image.mode != "RGBA":
        return image
    return Image.alpha_composite(Image.new("RGBA", image.size, "white"), image).convert("RGB")


def convert_to_srgb(image: Image.Image, icc_profile: bytes | None) -> Image.Image:
    if icc_profile:
        # Image viewers treat a file with a damaged profile as sRGB too.
        with suppress(ImageCms.PyCMSError):
            transform = ImageCms.buildTransform(
                BytesIO(icc_profile), ImageCms.createProfile("sRGB"), image.mode, "RGB"
            )
            return transform.apply(image)
    return image.convert("RGB")


def encode_jpeg(image: Image.Image) -> bytes:
    output = BytesIO()
    image.save(output, "JPEG", quality=JPEG_QUALITY)
    return output.getvalue()
