from tests.lakes.factories import LAKE_LAT, LAKE_LNG

TOKEN = "subscriber-phone"


async def put_opt_in(client, is_enabled=True):
    return await client.put("/v1/me/alert-settings", json={"isEnabled": is_enabled})


async def put_position(client, **fields):
    return await client.put("/v1/me/alert-position", json={"lat": LAKE_LAT, "lng": LAKE_LNG, **fields})


async def post_token(client, **fields):
    return await client.post("/v1/me/device-tokens", json={"token": TOKEN, "platform": "ios", **fields})


async def fetch_alert_settings(client):
    return (await client.get("/v1/me/alert-settings")).raise_for_status().json()


async def subscribe_to_alerts(client, *, token=TOKEN):
    (await put_opt_in(client)).raise_for_status()
    (await post_token(client, token=token)).raise_for_status()
    (await put_position(client)).raise_for_status()
