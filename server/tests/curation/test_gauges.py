import pytest

from tests.hazards.api import fetch_hazard
from tests.helpers import count_status_codes, get_status_and_field_names, send_in_parallel
from tests.levels.api import fetch_levels, fetch_series_levels_ft


async def test_new_gauge_is_backfilled_without_waiting_for_the_job(client, lake, put_gauge):
    await put_gauge()

    levels = await fetch_levels(client, lake)
    assert (levels["hasGauge"], levels["latest"]["levelFt"], len(levels["series"])) == (True, 399.8, 120)


async def test_gauge_without_data_says_so(moderator_client, curation_path, put_gauge):
    await put_gauge(parameterCode="62615")

    gauge = (await moderator_client.get(curation_path)).json()["gauge"]
    assert gauge["ingestionError"] == "USGS has no usable reading for this site and measurement."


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

    assert get_status_and_field_names(response) == (422, [field_name])
