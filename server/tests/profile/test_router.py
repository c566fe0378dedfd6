import pytest


async def test_display_name_is_trimmed_and_saved(author_client):
    await author_client.patch("/v1/me", json={"displayName": "  Captain Ro  "})

    assert (await author_client.get("/v1/me")).json()["displayName"] == "Captain Ro"


@pytest.mark.parametrize("display_name", ["Al", "x" * 30, "🚤" * 30])
async def test_display_name_of_2_to_30_code_points_is_accepted(author_client, display_name):
    response = await author_client.patch("/v1/me", json={"displayName": display_name})

    assert response.json()["displayName"] == display_name


@pytest.mark.parametrize(
    ("display_name", "expected_message"),
    [
        (" A ", "Use at least 2 characters."),
        ("x" * 31, "Use 30 characters or fewer."),
        ("Two\nlines", "Remove the characters that can’t be saved."),
    ],
)
async def test_invalid_display_name_gets_a_field_error(author_client, display_name, expected_message):
    response = await author_client.patch("/v1/me", json={"displayName": display_name})

    assert (response.status_code, response.json()["fieldErrors"]) == (422, {"displayName": expected_message})


async def test_omitted_display_name_keeps_its_value(author_client):
    response = await author_client.patch("/v1/me", json={"acceptedSafetyAt": "2026-05-01T00:00:00Z"})

    assert response.json()["displayName"] == "Avery"


async def test_safety_acceptance_is_capped_at_server_time(author_client):
    response = await author_client.patch("/v1/me", json={"acceptedSafetyAt": "2030-01-01T00:00:00Z"})

    assert response.json()["acceptedSafetyAt"] == "2026-06-01T12:00:00Z"


async def test_first_safety_acceptance_is_kept(author_client):
    await author_client.patch("/v1/me", json={"acceptedSafetyAt": "2026-05-01T00:00:00Z"})

    response = await author_client.patch("/v1/me", json={"acceptedSafetyAt": "2026-05-20T00:00:00Z"})

    assert response.json()["acceptedSafetyAt"] == "2026-05-01T00:00:00Z"


async def test_user_cannot_change_their_role(author_client):
    response = await author_client.patch("/v1/me", json={"role": "moderator"})

    assert response.json()["role"] == "user"
