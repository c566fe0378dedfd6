async def request_forecast(client, lake):
    return await client.get(f"/v1/lakes/{lake.id}/forecast")


async def fetch_forecast(client, lake):
    return (await request_forecast(client, lake)).raise_for_status().json()
