async def patch_lake(moderator_client, lake, **fields):
    return await moderator_client.patch(f"/v1/moderation/lakes/{lake.id}", json=fields)


async def curate_lake(moderator_client, lake, **fields):
    return (await patch_lake(moderator_client, lake, **fields)).raise_for_status().json()


async def fetch_curation(moderator_client, lake):
    return (await moderator_client.get(f"/v1/moderation/lakes/{lake.id}")).raise_for_status().json()
