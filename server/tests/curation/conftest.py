import pytest


@pytest.fixture
def curation_path(lake):
    return f"/v1/moderation/lakes/{lake.id}"


@pytest.fixture
def put_gauge(moderator_client, curation_path):
    """The default site reads 399.8 ft at the fake provider."""
    gauge = {"siteId": "DEMO-0001", "parameterCode": "62614"}
    return lambda **fields: moderator_client.put(f"{curation_path}/gauge", json=gauge | fields)


@pytest.fixture
def post_reading(moderator_client, curation_path):
    reading = {"levelFt": 401.5, "source": "Dam staff gauge"}
    return lambda **fields: moderator_client.post(f"{curation_path}/level-readings", json=reading | fields)
