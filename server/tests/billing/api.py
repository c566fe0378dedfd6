async def fetch_subscription(client):
    return (await client.get("/v1/me/subscription")).raise_for_status().json()
