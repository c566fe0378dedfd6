"""Resizes a decoded image in horizontal strips. Resizing it whole would make up to two more copies of it."""

from math import ceil, floor

from PIL import Image

STRIP_COUNT = 32
BICUBIC_RADIUS_PIXELS = 2


def resize_onto_white(image: Image.Image, dimensions: tuple[int, int]) -> Image.Image:
    """Return an RGB image. Only pixels are copied to it, so it has no EXIF, XMP, ICC or comment data."""
    width, height = dimensions
    result = Image.new("RGB", dimensions, "white")
    strip_height = ceil(height / STRIP_COUNT)
    # The filter reads this many rows beyond a strip, so including them leaves no seam.
    margin = ceil(BICUBIC_RADIUS_PIXELS * image.height / height)
    for top in range(0, height, strip_height):
        bottom = min(top + strip_height, height)
        source_top, source_bottom = top * image.height / height, bottom * image.height / height
        crop_top, crop_bottom = max(0, floor(source_top) - margin), min(image.height, ceil(source_bottom) + margin)
        source_strip = _convert_to_rgba(image.crop((0, crop_top, image.width, crop_bottom)))
        box = (0, source_top - crop_top, image.width, source_bottom - crop_top)
        strip = source_strip.resize((width, bottom - top), Image.Resampling.BICUBIC, box=box)
        result.paste(strip, (0, top), mask=strip)
    return result


def _convert_to_rgba(image: Image.Image) -> Image.Image:
    if image.mode == "I;16":
        # `convert` clips 16-bit grayscale at 255 instead of scaling it.
        image = image.point(lambda value: value / 257).convert("L")
    return image.convert("RGBA")
