"""The parts that the radar and depth tile routes share."""

from datetime import timedelta

from fastapi import Response

PNG_MEDIA_TYPE = "image/png"
PNG_RESPONSE_SPEC = {"content": {PNG_MEDIA_TYPE: {"schema": {"type": "string", "format": "binary"}}}}


def build_tile_response(png: bytes, *, max_age: timedelta) -> Response:
    cache_control = f"public, max-age={max_age.total_seconds():.0f}, immutable"
    return Response(png, media_type=PNG_MEDIA_TYPE, headers={"Cache-Control": cache_control})
