async def fetch_levels(client, lake):
    return (await client.get(f"/v1/lakes/{lake.id}/levels")).raise_for_status().json()


async def fetch_series_levels_ft(client, lake):
    return [point["levelFt"] for point in (await fetch_levels(client, lake))["series"]]
