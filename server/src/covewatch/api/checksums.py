"""Response headers with which a phone verifies a file that it has saved."""

from collections.abc import Iterable
from hashlib import md5

MD5_HEADER = "Covewatch-Content-MD5"
# Content-Length cannot serve, because it is the compressed size.
SIZE_HEADER = "Covewatch-Content-Size"
CHECKSUM_HEADERS_SPEC = {
    MD5_HEADER: {
        "description": "Of the decoded body, in lowercase hex.",
        "required": True,
        "schema": {"type": "string"},
    },
    SIZE_HEADER: {"description": "Of the decoded body, in bytes.", "required": True, "schema": {"type": "integer"}},
}


def build_checksum_headers(chunks: Iterable[bytes]) -> dict[str, str]:
    """MD5 is the only digest that the phone's file system API computes."""
    digest, size_bytes = md5(usedforsecurity=False), 0
    for chunk in chunks:
        digest.update(chunk)
        size_bytes += len(chunk)
    return {MD5_HEADER: digest.hexdigest(), SIZE_HEADER: str(size_bytes)}
