async def fetch_user_id(client):
    return (await client.get("/v1/me")).raise_for_status().json()["id"]
