"""Refuses, from its header alone, an image that would take too much memory to decode."""

import os
import struct
from typing import BinaryIO

from PIL import Image

from covewatch.photos.errors import PhotoResolutionError
from covewatch.photos.limits import (
    MAX_JPEG_MEGAPIXELS,
    MAX_PNG_MEGAPIXELS,
    MAX_PROGRESSIVE_JPEG_MEGAPIXELS,
    MAX_SIDE_PIXELS,
)

START_OF_IMAGE_MARKER = b"\xff\xd8"
START_OF_SCAN_MARKER = 0xFFDA
# The markers that can precede the first scan: frame headers, tables, restart interval, application data and comment.
HEADER_SEGMENT_MARKERS = frozenset({*range(0xFFC0, 0xFFD0), 0xFFDB, 0xFFDD, *range(0xFFE0, 0xFFF0), 0xFFFE})


def check_resolution(image: Image.Image, upload: BinaryIO) -> None:
    megapixels = image.width * image.height / 1_000_000
    if image.format == "PNG":
        if megapixels > MAX_PNG_MEGAPIXELS:
            raise PhotoResolutionError(f"Choose a PNG of {MAX_PNG_MEGAPIXELS} megapixels or less.")
    elif megapixels > MAX_JPEG_MEGAPIXELS:
        raise PhotoResolutionError
    elif megapixels > MAX_PROGRESSIVE_JPEG_MEGAPIXELS and _has_several_scans(image, upload):
        raise PhotoResolutionError(
            f"Choose a progressive JPEG of {MAX_PROGRESSIVE_JPEG_MEGAPIXELS} megapixels or less."
        )
    if max(image.size) > MAX_SIDE_PIXELS:
        raise PhotoResolutionError(f"Choose a photo of {MAX_SIDE_PIXELS:,} pixels or less on each side.")


def _has_several_scans(image: Image.Image, upload: BinaryIO) -> bool:
    """A JPEG that is not progressive can still have a scan for each component, which Pillow does not report."""
    return "progressive" in image.info or _read_first_scan_component_count(upload) != len(image.getbands())


def _read_first_scan_component_count(upload: BinaryIO) -> int | None:
    """Return None if anything but header segments precedes the first scan."""
    upload.seek(len(START_OF_IMAGE_MARKER))
    while True:
        marker, length = struct.unpack(">HH", upload.read(4))
        if marker == START_OF_SCAN_MARKER:
            return upload.read(1)[0]
        if marker not in HEADER_SEGMENT_MARKERS:
            return None
        # `length` includes its own 2 bytes.
        upload.seek(length - 2, os.SEEK_CUR)
