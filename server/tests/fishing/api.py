async def fetch_fishing(client, lake):
    return (await client.get(f"/v1/lakes/{lake.id}/fishing")).raise_for_status().json()


async def fetch_fishing_outlook(client, lake):
    return (await fetch_fishing(client, lake))["outlook"]
