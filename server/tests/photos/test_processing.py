import pytest
from hypothesis import given, settings
from hypothesis import strategies as st
from PIL import Image

from covewatch.errors import InvalidInputError
from covewatch.photos.errors import InvalidPhotoError, PhotoResolutionError
from covewatch.photos.processing import process_photo
from covewatch.photos.storage import PhotoSize
from tests.photos.factories import build_camera_jpeg, build_jpeg, decode_image, encode_image


async def process_to_image(upload, size=PhotoSize.FULL):
    return decode_image((await process_photo(upload))[size])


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
        await process_photo(upload)


async def test_jpeg_of_60_megapixels_is_accepted():
    image = await process_to_image(encode_image(Image.new("L", (10_000, 6000)), "JPEG"))

    assert image.size == (2048, 1229)


@pytest.mark.parametrize(
    ("image_format", "size"), [("JPEG", (10_000, 6001)), ("PNG", (4000, 4001)), ("PNG", (14_000, 14_000))]
)
async def test_excessive_resolution_is_rejected_from_the_header_alone(image_format, size):
    header = encode_image(Image.new("1", size), image_format)[:1000]

    with pytest.raises(PhotoResolutionError):
        await process_photo(header)


@pytest.mark.filterwarnings("ignore:::PIL")
@settings(max_examples=200, derandomize=True, deadline=None, database=None)
@given(st.dictionaries(st.integers(0, 200), st.integers(0, 255), min_size=1, max_size=4))
async def test_corrupt_metadata_is_converted_or_rejected(values_by_index):
    assert await get_processing_outcome(replace_bytes(build_camera_jpeg(), values_by_index)) in {"JPEG", "rejected"}
