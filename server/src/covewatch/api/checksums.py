"""Response headers with which a phone verifies a file that it has saved."""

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


def build_checksum_headers(content: bytes) -> dict[str, str]:
    """MD5 is the only digest that the phone's file system API computes."""
    return {MD5_HEADER: md5(content, usedforsecurity=False).hexdigest(), SIZE_HEADER: str(len(content))}
