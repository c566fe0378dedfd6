"""Requests that many tests make. A `post_*` or `put_*` function returns the response; the others require success."""

from uuid import uuid4

from tests.lakes.factories import LAKE_LAT, LAKE_LNG


def build_report(**fields):
    return {"clientId": str(uuid4()), "type": "rock", "lat": LAKE_LAT, "lng": LAKE_LNG, **fields}


def get_hazard_path(hazard):
    return f"/v1/hazards/{hazard['id']}"


async def post_report(client, **fields):
    return await client.post("/v1/hazards", json=build_report(**fields))


async def post_vote(client, hazard, kind, **fields):
    return await client.post(f"{get_hazard_path(hazard)}/votes", json={"kind": kind, **fields})


async def post_decision(client, hazard, decision):
    return await client.post(f"/v1/moderation/hazards/{hazard['id']}/decisions", json={"decision": decision})


async def put_photo(client, hazard, content):
    return await client.put(f"{get_hazard_path(hazard)}/photo", files={"file": ("photo.jpg", content, "image/jpeg")})


async def report_hazard(client, **fields):
    return (await post_report(client, **fields)).raise_for_status().json()


async def edit_hazard(client, hazard, **fields):
    return (await client.patch(get_hazard_path(hazard), json=fields)).raise_for_status().json()


async def delete_hazard(client, hazard):
    (await client.delete(get_hazard_path(hazard))).raise_for_status()


async def fetch_hazard(client, hazard):
    return (await client.get(get_hazard_path(hazard))).raise_for_status().json()


async def fetch_delta(client, lake, **parameters):
    return (await client.get(f"/v1/lakes/{lake.id}/hazards", params=parameters)).raise_for_status().json()
