async def fetch_manifest(client, lake):
    return (await client.get(f"/v1/lakes/{lake.id}/offline-pack")).raise_for_status().json()


async def request_pack_data(client, lake, **parameters):
    return await client.get(f"/v1/lakes/{lake.id}/offline-pack/data", params=parameters)


async def fetch_pack_data(client, lake, **parameters):
    return (await request_pack_data(client, lake, **parameters)).raise_for_status().json()


async def request_tiles(client, manifest):
    url_template, tiles = manifest["tileSet"]["tileUrlTemplate"], manifest["tileSet"]["tiles"]
    return [(await client.get(url_template.format_map(tile))).raise_for_status() for tile in tiles]
