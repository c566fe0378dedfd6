"""Converts an upload into upright JPEGs without metadata."""

import asyncio
from concurrent.futures import ThreadPoolExecutor
from io import BytesIO

from PIL import Image, ImageOps

from covewatch.photos.errors import InvalidPhotoError, PhotoResolutionError, PhotoTooLargeError
from covewatch.photos.limits import MAX_JPEG_MEGAPIXELS, MAX_PHOTO_SIZE_BYTES, MAX_PNG_MEGAPIXELS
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


async def downscale_jpeg(jpeg: bytes, *, max_edge_pixels: int) -> bytes:
    """`jpeg` must be a result of `process_photo`."""
    image = Image.open(BytesIO(jpeg))
    return await asyncio.get_running_loop().run_in_executor(_executor, _encode_jpeg, image, max_edge_pixels)


def _convert_photo(upload: bytes) -> dict[PhotoSize, bytes]:
    try:
        image = _decode_image(upload)
    except Image.DecompressionBombError as error:
        raise PhotoResolutionError from error
    except Exception as error:
        # On corrupt data Pillow raises OSError, SyntaxError, ValueError, IndexError, struct.error and others.
        raise InvalidPhotoError from error
    return {size: _encode_jpeg(image, MAX_EDGE_PIXELS_BY_SIZE[size]) for size in PhotoSize}


def _decode_image(upload: bytes) -> Image.Image:
    image: Image.Image = Image.open(BytesIO(upload), formats=ACCEPTED_FORMATS)
    max_megapixels = MAX_PNG_MEGAPIXELS if image.format == "PNG" else MAX_JPEG_MEGAPIXELS
    if image.width * image.height > max_megapixels * 1_000_000:
        raise Image.DecompressionBombError(f"image size {image.size} exceeds {max_megapixels} megapixels")
    if image.mode == "I;16":
        # `convert` clips 16-bit grayscale at 255 instead of scaling it.
        image = image.point(lambda value: value / 257).convert("L")

    # `draft` makes a large JPEG decode at a fraction of its resolution, which saves time and memory.
    dimensions = _fit_dimensions(image, MAX_EDGE_PIXELS_BY_SIZE[PhotoSize.FULL])
    image.draft(None, dimensions)
    upright_image = ImageOps.exif_transpose(image.resize(dimensions, reducing_gap=2)).convert("RGBA")

    # Only pixels are copied to the new image, so no EXIF, XMP, ICC or comment data can reach the output.
    flattened_image = Image.new("RGB", upright_image.size, "white")
    flattened_image.paste(upright_image, mask=upright_image)
    return flattened_image


def _fit_dimensions(image: Image.Image, max_edge_pixels: int) -> tuple[int, int]:
    scale = min(1, max_edge_pixels / max(image.size))
    return max(1, round(image.width * scale)), max(1, round(image.height * scale))


def _encode_jpeg(image: Image.Image, max_edge_pixels: int) -> bytes:
    output = BytesIO()
    image.resize(_fit_dimensions(image, max_edge_pixels)).save(output, "JPEG", quality=JPEG_QUALITY)
    return output.getvalue()
