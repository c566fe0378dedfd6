from base64 import urlsafe_b64encode
from uuid import uuid4

import pytest

from tests.app_setup import create_app_client
from tests.helpers import get_status_and_code

JSON_HEADERS = {"Content-Type": "application/json"}
OUT_OF_RANGE_SORT_KEY = f'{{"revision":-1,"timestamp":"0001-01-01T00:00:00+14:00","id":"{uuid4()}","is_visible":true}}'


async def test_unknown_route_is_an_error_response(client):
    response = await client.get("/v1/unknown")

    assert (response.status_code, response.json()) == (404, {"code": "not_found", "message": "We couldn’t find that."})


async def test_unsupported_method_is_an_error_response(client):
    assert get_status_and_code(await client.put("/v1/hazards")) == (405, "method_not_allowed")


async def test_missing_fields_are_named_in_camel_case(author_client):
    response = await author_client.post("/v1/hazards", json={"type": "rock", "lat": 45})

    assert response.json() == {
        "code": "invalid_input",
        "message": "Check what you entered and try again.",
        "fieldErrors": {"clientId": "This is required.", "lng": "This is required."},
    }


async def test_malformed_path_parameter_is_named_in_camel_case(client):
    assert (await client.get("/v1/hazards/abc%00")).json()["fieldErrors"] == {"hazardId": "This value isn’t valid."}


@pytest.mark.parametrize(
    "body",
    [b"", b"{", b"[]", b"null", b"\xff\xfe\xfd", b"[" * 100_000, b'{"email":' + b"9" * 5000 + b"}"],
    ids=["empty", "truncated", "array", "null", "not UTF-8", "deeply nested", "huge integer"],
)
async def test_malformed_json_is_a_422(client, body):
    response = await client.post("/v1/auth/codes", content=body, headers=JSON_HEADERS)

    assert get_status_and_code(response) == (422, "invalid_input")


@pytest.mark.parametrize(
    "path", ["/v1/me/hazards", "/v1/moderation/queue", "/v1/moderation/hidden", f"/v1/lakes/{'0' * 32}/hazards"]
)
@pytest.mark.parametrize(
    "cursor", ["a", "é\x00", urlsafe_b64encode(OUT_OF_RANGE_SORT_KEY.encode()).decode()], ids=["short", "NUL", "range"]
)
async def test_bad_cursor_is_a_422(moderator_client, path, cursor):
    assert get_status_and_code(await moderator_client.get(path, params={"cursor": cursor})) == (422, "invalid_cursor")


async def test_unexpected_exception_is_an_error_response(isolated_app):
    @isolated_app.get("/failure")
    async def raise_error():
        raise RuntimeError

    client = create_app_client(isolated_app, raise_app_exceptions=False)

    assert get_status_and_code(await client.get("/failure")) == (500, "internal_error")
