from uuid import uuid4

import pytest

from tests.helpers import get_status_and_code
from tests.photos.factories import build_jpeg

CHUNK_SIZE_BYTES = 128 * 1024
CHUNK_COUNT = 200

JSON_REQUEST = ("POST", "/v1/auth/codes", "application/json")
MISLABELLED_JSON_REQUEST = ("POST", "/v1/auth/codes", "multipart/form-data; boundary=x")
PHOTO_REQUEST = ("PUT", f"/v1/hazards/{uuid4()}/photo", "multipart/form-data; boundary=x")
FISH_ID_REQUEST = ("POST", "/v1/fish-ids", "multipart/form-data; boundary=x")


class OversizedBody:
    def __init__(self):
        self.read_chunk_count = 0

    async def __aiter__(self):
        yield b'--x\r\nContent-Disposition: form-data; name="file"; filename="a.jpg"\r\n\r\n'
        for _ in range(CHUNK_COUNT):
            self.read_chunk_count += 1
            yield bytes(CHUNK_SIZE_BYTES)


@pytest.mark.parametrize(
    ("request_line", "expected_code"), [(JSON_REQUEST, "payload_too_large"), (PHOTO_REQUEST, "photo_too_large")]
)
async def test_declared_size_is_refused_before_any_read(client, request_line, expected_code):
    method, path, content_type = request_line
    headers = {"Content-Type": content_type, "Content-Length": str(CHUNK_COUNT * CHUNK_SIZE_BYTES)}
    body = OversizedBody()

    response = await client.request(method, path, content=body, headers=headers)

    assert (get_status_and_code(response), body.read_chunk_count) == ((413, expected_code), 0)


@pytest.mark.parametrize(
    ("request_line", "expected_chunk_count"),
    [(JSON_REQUEST, 2), (MISLABELLED_JSON_REQUEST, 2), (PHOTO_REQUEST, 121), (FISH_ID_REQUEST, 121)],
)
async def test_chunked_body_is_read_only_up_to_the_limit(client, request_line, expected_chunk_count):
    method, path, content_type = request_line
    body = OversizedBody()

    response = await client.request(method, path, content=body, headers={"Content-Type": content_type})

    assert (response.status_code, body.read_chunk_count) == (413, expected_chunk_count)


@pytest.mark.parametrize(("size_bytes", "expected_status"), [(256 * 1024, 204), (256 * 1024 + 1, 413)])
async def test_json_limit_is_256_kilobytes(client, size_bytes, expected_status):
    body = b'{"email": "boater@example.com"}'.ljust(size_bytes)

    response = await client.post("/v1/auth/codes", content=body, headers={"Content-Type": "application/json"})

    assert response.status_code == expected_status


@pytest.mark.parametrize(
    "extra_parts",
    [[("other", ("b.jpg", b"x"))], [("other", (None, b"x" * 1025))], [("other", (None, b"x"))] * 9],
    ids=["second file", "long field", "nine fields"],
)
async def test_upload_with_excess_parts_is_refused(author_client, hazard, extra_parts):
    parts = [("file", ("a.jpg", build_jpeg())), *extra_parts]

    response = await author_client.put(f"/v1/hazards/{hazard['id']}/photo", files=parts)

    assert get_status_and_code(response) == (422, "invalid_input")
