async def sign_in(client, *, email="test@example.com", **fields):
    response = await client.post("/dev/sessions", json={"email": email, **fields})
    client.headers["Authorization"] = f"Bearer {response.raise_for_status().json()['token']}"
