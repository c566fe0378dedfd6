async def test_response_is_not_cacheable_by_default(client, lake):
    response = await client.get(f"/v1/lakes/{lake.id}/hazards")

    assert response.headers["Cache-Control"] == "no-store"
