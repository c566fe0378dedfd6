from io import BytesIO
from unittest.mock import Mock

import pytest
from hypothesis import given, settings
from hypothesis import strategies as st
from PIL import Image, ImageChops, PngImagePlugin

from covewatch.errors import InvalidInputError, ServiceUnavailableError
from covewatch.photos.errors import InvalidPhotoError, PhotoResolutionError
from covewatch.photos.processing import process_photo
from covewatch.photos.resizing import resize_onto_white
from covewatch.photos.storage import PhotoSize
from tests.photos.factories import build_camera_jpeg, build_jpeg, decode_image, encode_image


async def process_to_image(upload, size=PhotoSize.FULL):
    return decode_image((await process_photo(BytesIO(upload)))[size])


async def get_processing_outcome(upload):
    try:
        return (await process_to_image(upload)).format
    except InvalidInputError:
        return "rejected"


def replace_bytes(content, values_by_index):
    return bytes(values_by_index.get(index, value) for index, value in enumerate(content))


@pytest.mark.parametrize(("size", "expected_size"), [(PhotoSize.FULL, (2048, 1536)), (PhotoSize.THUMBNAIL, (400, 300))])
async def test_large_photo_is_scaled_down(size, expected_size):
    assert (await process_to_image(build_jpeg(size=(4400, 3300)), size)).size == expected_size


async def test_small_photo_is_not_enlarged():
    assert (await process_to_image(build_jpeg(size=(64, 48)))).size == (64, 48)


@pytest.mark.parametrize(
    ("mode", "image_format"),
    [("1", "PNG"), ("P", "PNG"), ("LA", "PNG"), ("I;16", "PNG"), ("L", "JPEG"), ("CMYK", "JPEG")],
)
async def test_any_color_mode_becomes_an_rgb_jpeg(mode, image_format):
    image = await process_to_image(encode_image(Image.new(mode, (5000, 2)), image_format))

    assert (image.format, image.mode) == ("JPEG", "RGB")


async def test_transparency_becomes_white():
    image = await process_to_image(encode_image(Image.new("RGBA", (8, 8), (0, 0, 0, 0)), "PNG"))

    assert image.getpixel((0, 0)) == (255, 255, 255)


async def test_sixteen_bit_gray_keeps_its_brightness():
    image = await process_to_image(encode_image(Image.new("I;16", (8, 8), 128 * 257), "PNG"))

    assert image.getpixel((0, 0)) == (128, 128, 128)


@pytest.mark.parametrize(
    "upload",
    [
        pytest.param(b"", id="empty"),
        pytest.param(b"<svg/>", id="text"),
        pytest.param(build_jpeg()[:-1000], id="truncated JPEG"),
        pytest.param(encode_image(Image.linear_gradient("L"), "PNG")[:-100], id="truncated PNG"),
        pytest.param(encode_image(Image.new("RGB", (8, 8)), "TIFF"), id="other format"),
    ],
)
async def test_unreadable_upload_is_rejected(upload):
    with pytest.raises(InvalidPhotoError):
        await process_photo(BytesIO(upload))


async def test_lack_of_memory_is_an_error_that_the_app_retries(monkeypatch):
    monkeypatch.setattr("covewatch.photos.processing.resize_onto_white", Mock(side_effect=MemoryError))

    with pytest.raises(ServiceUnavailableError):
        await process_photo(BytesIO(build_jpeg()))


async def test_jpeg_of_60_megapixels_is_accepted():
    image = await process_to_image(encode_image(Image.new("L", (10_000, 6000)), "JPEG"))

    assert image.size == (2048, 1229)


@pytest.mark.parametrize(
    ("image_format", "options", "size", "expected_limit"),
    [
        ("JPEG", {}, (10_000, 6001), "60 megapixels"),
        ("JPEG", {"progressive": True}, (3000, 2001), "6 megapixels"),
        ("PNG", {}, (4000, 4001), "16 megapixels"),
        ("PNG", {}, (14_000, 14_000), "60 megapixels"),
        ("PNG", {}, (20_001, 1), "20,000 pixels"),
    ],
)
async def test_excessive_resolution_is_rejected_from_the_header_alone(image_format, options, size, expected_limit):
    header = encode_image(Image.new("1", size), image_format, **options)[:1000]

    with pytest.raises(PhotoResolutionError, match=expected_limit):
        await process_photo(BytesIO(header))


async def test_jpeg_with_a_scan_for_each_component_has_the_progressive_limit():
    interleaved_scan_header, single_component_scan_header = b"\xff\xda\x00\x0c\x03", b"\xff\xda\x00\x08\x01"
    upload = build_jpeg(size=(3000, 2001)).replace(interleaved_scan_header, single_component_scan_header)

    with pytest.raises(PhotoResolutionError, match="6 megapixels"):
        await process_photo(BytesIO(upload))


async def test_progressive_jpeg_of_6_megapixels_is_accepted():
    image = await process_to_image(encode_image(Image.new("L", (3000, 2000)), "JPEG", progressive=True))

    assert image.size == (2048, 1365)


async def test_png_with_megabytes_of_text_is_rejected():
    text_chunks = PngImagePlugin.PngInfo()
    text_chunks.add_text("Comment", "x" * 3_000_000)

    with pytest.raises(InvalidPhotoError):
        await process_photo(BytesIO(encode_image(Image.new("L", (8, 8)), "PNG", pnginfo=text_chunks)))


@pytest.mark.parametrize("dimensions", [(301, 203), (200, 135), (37, 25)])
def test_resizing_in_strips_leaves_no_seam(dimensions):
    image = Image.effect_noise((301, 203), 80).convert("RGB")

    difference = ImageChops.difference(resize_onto_white(image, dimensions), image.resize(dimensions))

    assert difference.convert("L").getextrema()[1] <= 1


@pytest.mark.filterwarnings("ignore:::PIL")
@settings(max_examples=200, derandomize=True, deadline=None, database=None)
@given(st.dictionaries(st.integers(0, 200), st.integers(0, 255), min_size=1, max_size=4))
async def test_corrupt_metadata_is_converted_or_rejected(values_by_index):
    assert await get_processing_outcome(replace_bytes(build_camera_jpeg(), values_by_index)) in {"JPEG", "rejected"}
