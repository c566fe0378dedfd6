from uuid import uuid4

import pytest

from tests.curation.api import fetch_curation
from tests.helpers import get_status_and_code, get_status_and_field_names
from tests.lakes.factories import create_lake
from tests.marinas.api import fetch_marinas, post_flag, report_fuel_price

MARINA = {"name": "North Dock", "lat": 45.011, "lng": -90.0, "services": ["Fuel"]}


def get_marinas_path(lake):
    return f"/v1/moderation/lakes/{lake.id}/marinas"


async def test_new_marina_on_the_shore_is_listed(client, moderator_client, lake):
    marina = (await moderator_client.post(get_marinas_path(lake), json=MARINA)).json()

    assert await fetch_marinas(client, lake) == [marina | MARINA | {"fuels": []}]
    assert (await fetch_curation(moderator_client, lake))["marinas"] == [marina]


async def test_edit_keeps_the_fuel_reports(author_client, moderator_client, lake, marina):
    await report_fuel_price(author_client, marina)

    await moderator_client.put(f"{get_marinas_path(lake)}/{marina.id}", json=MARINA)

    (saved_marina,) = await fetch_marinas(author_client, lake)
    assert (saved_marina["name"], len(saved_marina["fuels"])) == ("North Dock", 1)


async def test_deleted_marina_is_not_listed(author_client, moderator_client, lake, marina):
    await report_fuel_price(author_client, marina)

    await moderator_client.delete(f"{get_marinas_path(lake)}/{marina.id}")

    assert await fetch_marinas(author_client, lake) == []


async def test_deletion_removes_the_flagged_reports_from_the_queue(author_client, moderator_client, lake, marina):
    await post_flag(moderator_client, await report_fuel_price(author_client, marina))

    await moderator_client.delete(f"{get_marinas_path(lake)}/{marina.id}")

    assert (await moderator_client.get("/v1/moderation/queue")).json()["items"] == []


@pytest.mark.parametrize("lat", [pytest.param(45.02, id="on land"), pytest.param(46, id="on another lake")])
async def test_marina_must_be_on_its_lake(moderator_client, session, lake, lat):
    await create_lake(session, lat=46)

    response = await moderator_client.post(get_marinas_path(lake), json=MARINA | {"lat": lat})

    assert get_status_and_code(response) == (422, "marina_not_on_lake")


async def test_marina_cannot_be_edited_through_another_lake(moderator_client, session, marina):
    other_lake = await create_lake(session, lat=46)

    response = await moderator_client.put(f"{get_marinas_path(other_lake)}/{marina.id}", json=MARINA | {"lat": 46})

    assert get_status_and_code(response) == (404, "marina_not_found")


@pytest.mark.parametrize(("field_name", "value"), [("name", " "), ("lat", 91), ("services", [""])])
async def test_invalid_marina_names_its_field(moderator_client, lake, field_name, value):
    response = await moderator_client.post(get_marinas_path(lake), json=MARINA | {field_name: value})

    assert get_status_and_field_names(response) == (422, [field_name])


async def test_replayed_create_updates_the_same_marina(moderator_client, lake):
    body = MARINA | {"clientId": str(uuid4())}
    await moderator_client.post(get_marinas_path(lake), json=body)

    response = await moderator_client.post(get_marinas_path(lake), json=body | {"name": "South Dock"})

    assert response.status_code == 200
    assert response.json().items() >= {"id": body["clientId"], "name": "South Dock"}.items()


async def test_client_id_of_a_marina_on_another_lake_is_a_conflict(moderator_client, session, marina):
    other_lake = await create_lake(session, lat=46)
    body = MARINA | {"clientId": str(marina.id), "lat": 46}

    response = await moderator_client.post(get_marinas_path(other_lake), json=body)

    assert get_status_and_code(response) == (409, "client_id_conflict")
