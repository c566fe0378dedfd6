from uuid import uuid4


def get_catch_path(catch):
    return f"/v1/catches/{catch['id']}"


async def post_catch(client, **fields):
    defaults = {"clientId": str(uuid4()), "speciesName": "Walleye", "caughtAt": "2026-06-01T11:00:00Z"}
    return await client.post("/v1/catches", json=defaults | fields)


async def log_catch(client, **fields):
    return (await post_catch(client, **fields)).raise_for_status().json()


async def patch_catch(client, catch, **fields):
    return await client.patch(get_catch_path(catch), json=fields)


async def put_catch_photo(client, catch, content):
    return await client.put(f"{get_catch_path(catch)}/photo", files={"file": content})


async def fetch_catches(client):
    return (await client.get("/v1/catches")).raise_for_status().json()["items"]


async def fetch_summary(client):
    return (await client.get("/v1/catches/summary")).raise_for_status().json()
