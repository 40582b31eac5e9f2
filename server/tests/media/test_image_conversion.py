from io import BytesIO

import pytest
from PIL import ExifTags, Image, ImageCms

from teeyori.core.errors import InvalidInputError, TooLargeError
from teeyori.features.media.images import convert_image
from teeyori.features.media.schemas import ImageSize
from tests.support.media import decode_image, encode_image

RED = (255, 0, 0)
GREEN = (0, 255, 0)
WHITE = (255, 255, 255)
FORMATS = ["JPEG", "PNG", "WEBP", "HEIF"]


def convert_content(content, size=ImageSize.FULL):
    return decode_image(convert_image(BytesIO(content))[size])


def approximate_color(color):
    return pytest.approx(color, abs=12)


def build_marked_image():
    """Return a white landscape image whose top left quarter is red."""
    image = Image.new("RGB", (128, 64), WHITE)
    image.paste(RED, (0, 0, 64, 32))
    return image


def build_red_green_swapped_profile():
    profile = ImageCms.ImageCmsProfile(ImageCms.createProfile("sRGB")).tobytes()
    return profile.replace(b"rXYZ", b"?XYZ").replace(b"gXYZ", b"rXYZ").replace(b"?XYZ", b"gXYZ")


@pytest.mark.parametrize("image_format", FORMATS)
@pytest.mark.parametrize(
    ("orientation", "sensor_transposition"),
    [
        (1, None),
        (2, Image.Transpose.FLIP_LEFT_RIGHT),
        (3, Image.Transpose.ROTATE_180),
        (4, Image.Transpose.FLIP_TOP_BOTTOM),
        (5, Image.Transpose.TRANSPOSE),
        (6, Image.Transpose.ROTATE_90),
        (7, Image.Transpose.TRANSVERSE),
        (8, Image.Transpose.ROTATE_270),
    ],
)
def test_image_is_stored_upright(image_format, orientation, sensor_transposition):
    source = build_marked_image()
    if sensor_transposition is not None:
        source = source.transpose(sensor_transposition)
    exif = Image.Exif()
    exif[ExifTags.Base.Orientation] = orientation

    image = convert_content(encode_image(source, image_format, exif=exif.tobytes()))

    assert image.size == (128, 64)
    assert image.getpixel((16, 8)) == approximate_color(RED)


def test_damaged_exif_field_does_not_prevent_rotation():
    exif = Image.Exif()
    exif[ExifTags.Base.Orientation] = 6
    exif[ExifTags.Base.Make] = "Camera"
    # Relabels the text field as a numeric one.
    damaged_exif = exif.tobytes().replace(
        ExifTags.Base.Make.to_bytes(2), ExifTags.Base.XResolution.to_bytes(2)
    )

    image = convert_content(encode_image(build_marked_image(), exif=damaged_exif))

    assert image.size == (64, 128)


def test_unreadable_exif_block_is_ignored():
    content = encode_image(build_marked_image(), exif=b"Exif\0\0damaged block")

    assert convert_content(content).size == (128, 64)


@pytest.mark.parametrize("size", ImageSize)
def test_metadata_is_removed(size):
    exif = Image.Exif()
    exif[ExifTags.IFD.GPSInfo] = {ExifTags.GPS.GPSLatitude: (35.0, 40.0, 52.0)}
    content = encode_image(build_marked_image(), exif=exif, comment="home", xmp=b"<home/>")

    image = convert_content(content, size)

    assert image.info.keys().isdisjoint({"exif", "comment", "xmp", "icc_profile"})


def test_multi_picture_jpeg_uses_its_first_picture():
    depth_map = Image.new("RGB", (16, 16))
    content = encode_image(build_marked_image(), "MPO", save_all=True, append_images=[depth_map])

    assert convert_content(content).size == (128, 64)


@pytest.mark.parametrize(
    ("source_dimensions", "size", "expected_dimensions"),
    [
        ((4000, 3000), ImageSize.FULL, (1600, 1200)),
        ((3000, 4000), ImageSize.THUMBNAIL, (450, 600)),
        ((300, 200), ImageSize.FULL, (300, 200)),
        ((8000, 1), ImageSize.THUMBNAIL, (600, 1)),
    ],
)
def test_image_is_shrunk_to_fit_its_size(source_dimensions, size, expected_dimensions):
    content = encode_image(Image.new("RGB", source_dimensions))

    assert convert_content(content, size).size == expected_dimensions


@pytest.mark.parametrize(
    ("source", "image_format", "expected_color"),
    [
        pytest.param(Image.new("RGBA", (8, 8), (0, 0, 0, 0)), "PNG", WHITE, id="transparent"),
        pytest.param(Image.new("LA", (8, 8), (0, 0)), "PNG", WHITE, id="transparent gray"),
        pytest.param(Image.new("I;16", (8, 8), 0x8000), "PNG", (128, 128, 128), id="16-bit"),
        pytest.param(Image.new("P", (8, 8), RED), "PNG", RED, id="palette"),
        pytest.param(Image.new("CMYK", (8, 8), (0, 255, 255, 0)), "JPEG", RED, id="CMYK"),
    ],
)
def test_color_mode_is_converted_to_rgb(source, image_format, expected_color):
    image = convert_content(encode_image(source, image_format))

    assert image.getpixel((4, 4)) == approximate_color(expected_color)


def test_embedded_color_profile_is_converted_to_srgb():
    content = encode_image(build_marked_image(), icc_profile=build_red_green_swapped_profile())

    assert convert_content(content).getpixel((16, 8)) == approximate_color(GREEN)


def test_damaged_color_profile_is_ignored():
    content = encode_image(build_marked_image(), icc_profile=b"damaged")

    assert convert_content(content).getpixel((16, 8)) == approximate_color(RED)


@pytest.mark.parametrize(
    "content",
    [
        pytest.param(b"", id="empty"),
        pytest.param(b"<svg/>", id="SVG"),
        pytest.param(encode_image(build_marked_image(), "GIF"), id="GIF"),
    ],
)
def test_other_content_is_refused(content):
    with pytest.raises(InvalidInputError, match="JPEG, PNG, WebP or HEIC"):
        convert_content(content)


@pytest.mark.parametrize("image_format", FORMATS)
def test_truncated_file_is_refused(image_format):
    content = encode_image(Image.effect_noise((128, 128), 64).convert("RGB"), image_format)

    with pytest.raises(InvalidInputError, match="not a complete"):
        convert_content(content[: len(content) // 2])


@pytest.mark.parametrize("dimensions", [(9000, 8000), (14000, 14000), (1, 40000)])
def test_oversized_image_is_refused_from_its_header(dimensions):
    header = encode_image(Image.new("1", dimensions), "PNG", compress_level=1)[:100]

    with pytest.raises(TooLargeError, match="64 megapixels"):
        convert_content(header)
