OPEN_RING = [[-90.0, 45.0], [-89.998, 45.0], [-89.998, 45.002], [-90.0, 45.002]]


def build_zone(*, ring=OPEN_RING, **fields):
    return {"name": "Weed Bed", "polygon": {"type": "Polygon", "coordinates": [ring]}, **fields}


def get_zones_path(lake):
    return f"/v1/moderation/lakes/{lake.id}/zones"


async def fetch_zones(client, lake):
    return (await client.get(f"/v1/lakes/{lake.id}/zones")).raise_for_status().json()["items"]
