import re

import pytest

from tests.alerts.api import put_position
from tests.catches.api import log_catch
from tests.helpers import dump_database
from tests.routes.table import HTTP_ROUTES

PRIVATE_DATA_PATTERN = re.compile(r"@example|%40example|eyJ|push-token|45\.000|-90\.000|\d+/\d+/\d+|\?\w+=")


@pytest.mark.parametrize("route", HTTP_ROUTES, ids=str)
async def test_log_holds_no_coordinate_email_or_token(api, json_log, route):
    response = await api.send_request(route, route.allowed_role)

    assert response.headers["X-Request-Id"] in json_log.text
    assert PRIVATE_DATA_PATTERN.findall(json_log.text) == []


async def dump_storage(api):
    """Return every row, and the name and content of every photo file."""
    async with api.app.state.session_factory() as session:
        rows = await dump_database(session)
    paths = (api.app.state.settings.data_directory / "photos").glob("*/*")
    return "\n".join([rows, *(f"{path.name} {path.read_text('latin-1')}" for path in paths)])


async def create_private_values(api):
    """Give the Pro user positions that no other record has, and return everything that deletion must erase."""
    client, ids = api.clients_by_role["pro"], api.ids_by_role["pro"]
    user = (await client.get("/v1/me")).json()
    await client.post("/v1/auth/codes", json={"email": user["email"]})
    await put_position(client, lat=45.000111, lng=-90.000222)
    catch = await log_catch(client, lat=45.000333, lng=-90.000444, note="My secret spot", fishIdId=ids["fish_id_id"])
    fish_id = (await client.get(f"/v1/fish-ids/{ids['fish_id_id']}")).json()
    return [
        *(user[name] for name in ("id", "email", "displayName")),
        *(ids[name] for name in ("catch_id", "fish_id_id", "plan_id")),
        *(str(catch[name]) for name in ("id", "lat", "lng", "note")),
        *(record["photoUrl"].rpartition("version=")[2] for record in (catch, fish_id)),
        "45.000111",
        "-90.000222",
    ]


async def find_stored_values(api, values):
    dump = await dump_storage(api)
    return [value for value in values if value in dump]


async def test_no_row_or_file_holds_the_private_data_of_a_deleted_account(api):
    values = await create_private_values(api)
    assert await find_stored_values(api, values) == values

    await api.clients_by_role["pro"].delete("/v1/me")

    assert await find_stored_values(api, values) == []
