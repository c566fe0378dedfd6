"""Converts an upload into upright JPEGs without metadata."""

import asyncio
import os
from concurrent.futures import ThreadPoolExecutor
from io import BytesIO
from typing import BinaryIO

from PIL import ExifTags, Image, ImageOps, PngImagePlugin

from covewatch.errors import ServiceUnavailableError
from covewatch.photos.errors import InvalidPhotoError, PhotoResolutionError, PhotoTooLargeError
from covewatch.photos.limits import MAX_PHOTO_SIZE_BYTES
from covewatch.photos.resizing import resize_onto_white
from covewatch.photos.resolution import check_resolution
from covewatch.photos.storage import PhotoSize

ACCEPTED_FORMATS = ("JPEG", "PNG")
MAX_EDGE_PIXELS_BY_SIZE = {PhotoSize.FULL: 2048, PhotoSize.THUMBNAIL: 400}
JPEG_QUALITY = 82

# By default the text chunks of a PNG may decompress to 64 MB.
PngImagePlugin.MAX_TEXT_MEMORY = 2 * 1024 * 1024

# One thread, so that a worker holds one decoded image in memory however many uploads arrive.
_executor = ThreadPoolExecutor(max_workers=1, thread_name_prefix="photo-processing")


async def process_photo(upload: BinaryIO) -> dict[PhotoSize, bytes]:
    """Return one JPEG for each size. Commit first, so that no database connection is held while this runs.

    `upload` is a file, so that a large one stays on disk while it waits for the thread.
    """
    if upload.seek(0, os.SEEK_END) > MAX_PHOTO_SIZE_BYTES:
        raise PhotoTooLargeError
    return await asyncio.get_running_loop().run_in_executor(_executor, _convert_photo, upload)


async def downscale_jpeg(jpeg: bytes, *, max_edge_pixels: int) -> bytes:
    """`jpeg` must be a result of `process_photo`."""
    image = Image.open(BytesIO(jpeg))
    return await asyncio.get_running_loop().run_in_executor(_executor, _encode_jpeg, image, max_edge_pixels)


def _convert_photo(upload: BinaryIO) -> dict[PhotoSize, bytes]:
    try:
        image = ImageOps.exif_transpose(_decode_image(upload))
    except PhotoResolutionError:
        raise
    except Image.DecompressionBombError as error:
        raise PhotoResolutionError from error
    except MemoryError as error:
        # The photo can be valid, and the app retries only after a 5xx.
        raise ServiceUnavailableError from error
    except Exception as error:
        # On corrupt data Pillow raises OSError, SyntaxError, ValueError, IndexError, struct.error and others.
        raise InvalidPhotoError from error
    return {size: _encode_jpeg(image, MAX_EDGE_PIXELS_BY_SIZE[size]) for size in PhotoSize}


def _decode_image(upload: BinaryIO) -> Image.Image:
    image = Image.open(upload, formats=ACCEPTED_FORMATS)
    check_resolution(image, upload)

    # `draft` makes a large JPEG decode at a fraction of its resolution, which saves time and memory.
    dimensions = _fit_dimensions(image, MAX_EDGE_PIXELS_BY_SIZE[PhotoSize.FULL])
    image.draft(None, dimensions)
    resized_image = resize_onto_white(image, dimensions)
    resized_image.getexif()[ExifTags.Base.Orientation] = image.getexif().get(ExifTags.Base.Orientation, 1)
    return resized_image


def _fit_dimensions(image: Image.Image, max_edge_pixels: int) -> tuple[int, int]:
    scale = min(1, max_edge_pixels / max(image.size))
    return max(1, round(image.width * scale)), max(1, round(image.height * scale))


def _encode_jpeg(image: Image.Image, max_edge_pixels: int) -> bytes:
    output = BytesIO()
    image.resize(_fit_dimensions(image, max_edge_pixels)).save(output, "JPEG", quality=JPEG_QUALITY)
    return output.getvalue()
