from datetime import timedelta

import jwt
import pytest

from tests.accounts.api import fetch_user_id
from tests.accounts.factories import create_session_headers
from tests.helpers import get_status_and_code


async def test_session_is_valid_until_its_sixtieth_day_ends(author_client, clock):
    clock.advance_time(timedelta(days=60, seconds=-1))

    assert (await author_client.get("/v1/me")).status_code == 200


async def test_session_expires_after_sixty_days(author_client, clock):
    clock.advance_time(timedelta(days=60))

    assert get_status_and_code(await author_client.get("/v1/me")) == (401, "unauthorized")


async def test_sign_out_revokes_the_token(author_client):
    await author_client.delete("/v1/auth/sessions/current")

    assert (await author_client.get("/v1/me")).status_code == 401


async def test_sign_out_keeps_the_sessions_of_other_devices(client, author_client, session, settings):
    headers = await create_session_headers(session, settings=settings, user_id=await fetch_user_id(author_client))

    await author_client.delete("/v1/auth/sessions/current")

    assert (await client.get("/v1/me", headers=headers)).status_code == 200


@pytest.mark.parametrize("header", [b"Bearer", b"Bearer abc", b"Bearer a.b.c", b"Bearer \xff.\xfe.\xfd", b"Basic abc"])
async def test_malformed_token_is_a_401(client, header):
    assert (await client.get("/v1/me", headers={"Authorization": header})).status_code == 401


@pytest.mark.parametrize(("key", "algorithm"), [(jwt.Key.from_secret("x" * 32, "HS256"), "HS256"), (None, "none")])
async def test_token_without_the_server_signature_is_a_401(client, author_client, key, algorithm):
    valid_token = author_client.headers["Authorization"].removeprefix("Bearer ")
    token = jwt.encode(jwt.decode(valid_token, options={"verify_signature": False}), key, algorithm=algorithm)

    assert (await client.get("/v1/me", headers={"Authorization": f"Bearer {token}"})).status_code == 401
