async def test_health_is_ok_with_a_reachable_database(client):
    response = await client.get("/health")

    assert (response.status_code, response.json()) == (200, {"status": "ok"})
