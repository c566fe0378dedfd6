from uuid import uuid4

from tests.photos.factories import build_camera_jpeg

PHOTO = build_camera_jpeg()


async def post_fish_id(client, *, content=PHOTO, **fields):
    files = {"file": ("fish.jpg", content, "image/jpeg")}
    return await client.post("/v1/fish-ids", data={"clientId": str(uuid4()), **fields}, files=files)


async def identify_fish(client, **fields):
    return (await post_fish_id(client, **fields)).raise_for_status().json()


async def fetch_quota(client):
    return (await client.get("/v1/fish-ids/quota")).raise_for_status().json()
