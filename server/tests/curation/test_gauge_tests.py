import pytest

from tests.curation.api import curate_lake, fetch_curation
from tests.helpers import get_status_and_code
from tests.levels.factories import PARAMETER_CODE, SITE_ID, build_page_response, build_row

TWO_SERIES_ROWS = [build_row(), build_row(time_series_id="series-b", value="401.00")]


@pytest.fixture
def post_gauge_test(moderator_client, lake, transports):
    """Returns a function that tests a gauge while the provider answers with `rows`."""

    def post_with_rows(rows, **fields):
        transports["levels"].build_response = lambda _request: build_page_response(rows)
        gauge = {"siteId": SITE_ID, "parameterCode": PARAMETER_CODE, **fields}
        return moderator_client.post(f"/v1/moderation/lakes/{lake.id}/gauge-tests", json=gauge)

    return post_with_rows


async def test_reading_includes_the_offset_and_is_compared_with_normal_pool(moderator_client, lake, post_gauge_test):
    await curate_lake(moderator_client, lake, normalPoolFt=503)

    latest = (await post_gauge_test([build_row()], datumOffsetFt=100)).json()["latest"]

    assert (latest["levelFt"], latest["differenceFromNormalPoolFt"]) == (500, -3)


async def test_nothing_is_saved(moderator_client, lake, post_gauge_test):
    (await post_gauge_test([build_row()])).raise_for_status()

    curation = await fetch_curation(moderator_client, lake)
    assert (curation["gauge"], curation["latestLevel"]) == (None, None)


async def test_several_series_are_offered_with_their_readings(post_gauge_test):
    result = (await post_gauge_test(TWO_SERIES_ROWS)).json()

    levels_by_series_id = {series["timeSeriesId"]: series["latest"]["levelFt"] for series in result["series"]}
    assert (result["outcome"], levels_by_series_id) == ("several_series", {"series-a": 400, "series-b": 401})


async def test_chosen_series_gives_its_reading(post_gauge_test):
    result = (await post_gauge_test(TWO_SERIES_ROWS, timeSeriesId="series-b")).json()

    assert (result["outcome"], result["latest"]["levelFt"]) == ("ok", 401)


async def test_chosen_series_is_listed_with_the_others(post_gauge_test):
    result = (await post_gauge_test(TWO_SERIES_ROWS, timeSeriesId="series-b")).json()

    assert [series["timeSeriesId"] for series in result["series"]] == ["series-a", "series-b"]


async def test_chosen_series_without_readings_is_not_replaced_by_another(post_gauge_test):
    result = (await post_gauge_test([build_row()], timeSeriesId="series-b")).json()

    assert (result["outcome"], result["latest"], len(result["series"])) == ("several_series", None, 1)


@pytest.mark.parametrize(
    ("rows", "expected_message"),
    [
        ([], "USGS has no usable reading for this site and measurement."),
        ([build_row(unit_of_measure="degC")], "This series isn’t in feet or meters. Its unit is degC."),
    ],
)
async def test_unusable_gauge_says_why(post_gauge_test, rows, expected_message):
    result = (await post_gauge_test(rows)).json()

    assert (result["outcome"], result["message"]) == ("no_readings", expected_message)


@pytest.mark.parametrize("failure_mode", ["unavailable", "rate_limited", "timeout", "truncated"])
async def test_provider_outage_is_a_503(post_gauge_test, transports, monkeypatch, failure_mode):
    monkeypatch.setattr("covewatch.curation.gauges.GAUGE_TEST_TIMEOUT_SECONDS", 0.2)
    transports["levels"].failure_mode = failure_mode

    assert get_status_and_code(await post_gauge_test([build_row()])) == (503, "levels_unavailable")
