from datetime import timedelta
from uuid import uuid4

import pytest

from tests.hazards.api import fetch_hazard
from tests.helpers import count_status_codes, get_status_and_code, send_in_parallel
from tests.levels.api import fetch_levels, fetch_series_levels_ft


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


async def test_new_lake_has_nothing_curated(moderator_client, curation_path, lake):
    assert (await moderator_client.get(curation_path)).json() == {
        "lakeId": str(lake.id),
        "supported": False,
        "normalPoolFt": None,
        "clarity": None,
        "clarityUpdatedAt": None,
        "gauge": None,
        "name": "Test Lake",
        "region": "Wisconsin",
        "latestLevel": None,
        "depthChart": None,
        "species": [],
        "approaches": [],
        "baits": [],
        "marinas": [],
        "zones": [],
    }


async def test_supported_and_normal_pool_appear_on_the_lake(client, moderator_client, curation_path, lake):
    await moderator_client.patch(curation_path, json={"supported": True, "normalPoolFt": 403})

    public_lake = (await client.get(f"/v1/lakes/{lake.id}")).json()
    assert (public_lake["supported"], public_lake["normalPoolFt"]) == (True, 403)


async def test_guest_reads_the_clarity_with_its_time(client, moderator_client, curation_path, lake):
    await moderator_client.patch(curation_path, json={"clarity": "stained"})

    assert (await client.get(f"/v1/lakes/{lake.id}/clarity")).json() == {
        "clarity": "stained",
        "clarityUpdatedAt": {"utc": "2026-06-01T12:00:00Z", "utcOffsetMinutes": -300},
    }


async def test_omitted_fields_keep_their_values(moderator_client, curation_path, clock):
    changes = {"supported": True, "normalPoolFt": 403, "clarity": "clear"}
    expected = (await moderator_client.patch(curation_path, json=changes)).raise_for_status().json()
    clock.advance_time(timedelta(days=1))

    assert (await moderator_client.patch(curation_path, json={})).json() == expected


async def test_null_clears_normal_pool_and_clarity(moderator_client, curation_path):
    await moderator_client.patch(curation_path, json={"normalPoolFt": 403, "clarity": "clear"})

    curation = (await moderator_client.patch(curation_path, json={"normalPoolFt": None, "clarity": None})).json()

    assert (curation["normalPoolFt"], curation["clarity"], curation["clarityUpdatedAt"]) == (None, None, None)


async def test_new_gauge_is_backfilled_without_waiting_for_the_job(client, lake, put_gauge):
    await put_gauge()

    levels = await fetch_levels(client, lake)
    assert (levels["hasGauge"], levels["latest"]["levelFt"], len(levels["series"])) == (True, 399.8, 120)


async def test_gauge_without_data_says_so(moderator_client, curation_path, put_gauge):
    await put_gauge(parameterCode="62615")

    gauge = (await moderator_client.get(curation_path)).json()["gauge"]
    assert gauge["ingestionError"] == "USGS has no usable reading for this site and parameter."


async def test_new_offset_shifts_the_whole_series(client, lake, put_gauge):
    await put_gauge()
    oldest_level_ft = (await fetch_series_levels_ft(client, lake))[0]

    await put_gauge(datumOffsetFt=100.1)

    assert (await fetch_series_levels_ft(client, lake))[0] == round(oldest_level_ft + 100.1, 2)


@pytest.mark.parametrize(
    ("changes", "expected_ft"),
    [({"datumOffsetFt": 100}, 499.8), ({"siteId": "DEMO-0003"}, 512.4), ({"parameterCode": "62615"}, None)],
)
async def test_hazard_level_follows_a_change_of_gauge(client, hazard, put_gauge, changes, expected_ft):
    await put_gauge()

    await put_gauge(**changes)

    assert (await fetch_hazard(client, hazard))["levelFtAtReport"] == expected_ft


async def test_parallel_requests_can_set_the_first_gauge(put_gauge):
    assert count_status_codes(await send_in_parallel(lambda: put_gauge(siteId="DEMO-9999"), count=5)) == {200: 5}


async def test_deleting_the_gauge_keeps_only_manual_readings(
    moderator_client, curation_path, lake, put_gauge, post_reading
):
    await put_gauge()
    await post_reading()

    await moderator_client.delete(f"{curation_path}/gauge")

    assert await fetch_series_levels_ft(moderator_client, lake) == [401.5]


@pytest.mark.parametrize(
    ("field_name", "value"),
    [
        ("siteId", "10337000"),
        ("siteId", "USGS-1,USGS-2"),
        ("parameterCode", "65"),
        ("parameterCode", 62614),
        ("timeSeriesId", "a\0"),
        ("datumOffsetFt", 1e9),
    ],
)
async def test_invalid_gauge_names_its_field(put_gauge, field_name, value):
    response = await put_gauge(**{field_name: value})

    assert (response.status_code, list(response.json()["fieldErrors"])) == (422, [field_name])


async def test_manual_reading_is_labelled(post_reading):
    latest = (await post_reading()).json()["latest"]

    assert (latest["levelFt"], latest["source"], latest["isManual"]) == (401.5, "Dam staff gauge", True)


async def test_manual_reading_time_is_capped_at_the_server_time(post_reading):
    latest = (await post_reading(readAt="2030-01-01T00:00:00Z")).json()["latest"]

    assert latest["readAt"]["utc"] == "2026-06-01T12:00:00Z"


async def test_manual_reading_is_corrected_by_one_with_the_same_time(client, lake, post_reading):
    await post_reading(levelFt=4015, readAt="2026-06-01T08:00:00Z")

    await post_reading(levelFt=401.5, readAt="2026-06-01T08:00:00Z")

    assert await fetch_series_levels_ft(client, lake) == [401.5]


@pytest.mark.parametrize(("field_name", "value"), [("source", " "), ("levelFt", -999_999), ("readAt", "yesterday")])
async def test_invalid_reading_names_its_field(post_reading, field_name, value):
    response = await post_reading(**{field_name: value})

    assert (response.status_code, list(response.json()["fieldErrors"])) == (422, [field_name])


@pytest.mark.parametrize(
    "path", ["moderation/lakes/{}", "lakes/{}/levels", "lakes/{}/clarity", "lakes/{}/marinas", "lakes/{}/fishing"]
)
async def test_unknown_lake_is_a_404(moderator_client, path):
    assert get_status_and_code(await moderator_client.get(f"/v1/{path.format(uuid4())}")) == (404, "lake_not_found")
