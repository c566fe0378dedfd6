"""Converts an upload into upright JPEGs without metadata."""

import asyncio
from concurrent.futures import ThreadPoolExecutor
from io import BytesIO

from PIL import Image, ImageOps

from covewatch.photos.errors import InvalidPhotoError, PhotoResolutionError, PhotoTooLargeError
from covewatch.photos.limits import MAX_PHOTO_MEGAPIXELS, MAX_PHOTO_SIZE_BYTES
from covewatch.photos.storage import PhotoSize

ACCEPTED_FORMATS = ("JPEG", "PNG")
MAX_EDGE_PIXELS_BY_SIZE = {PhotoSize.FULL: 2048, PhotoSize.THUMBNAIL: 400}
JPEG_QUALITY = 82

# One thread, so that a worker holds one decoded image in memory however many uploads arrive.
_executor = ThreadPoolExecutor(max_workers=1, thread_name_prefix="photo-processing")


async def process_photo(upload: bytes) -> dict[PhotoSize, bytes]:
    """Return one JPEG for each size. Commit first, so that no database connection is held while this runs."""
    if len(upload) > MAX_PHOTO_SIZE_BYTES:
        raise PhotoTooLargeError
    return await asyncio.get_running_loop().run_in_executor(_executor, _convert_photo, upload)


def _convert_photo(upload: bytes) -> dict[PhotoSize, bytes]:
    try:
        image = _decode_image(upload)
    except Image.DecompressionBombError as error:
        raise PhotoResolutionError from error
    except (OSError, SyntaxError, ValueError) as error:
        raise InvalidPhotoError from error
    return {size: _encode_jpeg(image, max_edge_pixels) for size, max_edge_pixels in MAX_EDGE_PIXELS_BY_SIZE.items()}


def _decode_image(upload: bytes) -> Image.Image:
    image: Image.Image = Image.open(BytesIO(upload), formats=ACCEPTED_FORMATS)
    if image.width * image.height > MAX_PHOTO_MEGAPIXELS * 1_000_000:
        raise PhotoResolutionError
    if image.mode == "I;16":
        # `convert` clips 16-bit grayscale at 255 instead of scaling it.
        image = image.point(lambda value: value / 257).convert("L")

    # Resize before rotating: `thumbnail` decodes a large JPEG at a fraction of its resolution.
    max_edge_pixels = MAX_EDGE_PIXELS_BY_SIZE[PhotoSize.FULL]
    image.thumbnail((max_edge_pixels, max_edge_pixels), reducing_gap=1)
    upright_image = ImageOps.exif_transpose(image).convert("RGBA")

    # Only pixels are copied to the new image, so no EXIF, XMP, ICC or comment data can reach the output.
    flattened_image = Image.new("RGB", upright_image.size, "white")
    flattened_image.paste(upright_image, mask=upright_image)
    return flattened_image


def _encode_jpeg(image: Image.Image, max_edge_pixels: int) -> bytes:
    resized_image = image.copy()
    resized_image.thumbnail((max_edge_pixels, max_edge_pixels))
    output = BytesIO()
    resized_image.save(output, "JPEG", quality=JPEG_QUALITY)
    return output.getvalue()
