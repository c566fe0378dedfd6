"""The parts that every photo route shares."""

from typing import Annotated

from fastapi import Depends, Response

from covewatch.api.dependencies import SettingsDep
from covewatch.photos.storage import PhotoStorage

JPEG_MEDIA_TYPE = "image/jpeg"
JPEG_RESPONSE_SPEC = {"content": {JPEG_MEDIA_TYPE: {"schema": {"type": "string", "format": "binary"}}}}


async def get_photo_storage(settings: SettingsDep) -> PhotoStorage:
    return PhotoStorage(settings.data_directory)


PhotoStorageDep = Annotated[PhotoStorage, Depends(get_photo_storage)]


def build_photo_response(jpeg: bytes, *, is_cacheable: bool) -> Response:
    # Always private: a shared cache would keep serving a photo after it is hidden or deleted.
    cache_control = "private, max-age=31536000, immutable" if is_cacheable else "private, no-store"
    return Response(jpeg, media_type=JPEG_MEDIA_TYPE, headers={"Cache-Control": cache_control})
