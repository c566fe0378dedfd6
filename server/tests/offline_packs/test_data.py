from datetime import timedelta

import pytest

from covewatch.bathymetry.contours import list_contours
from covewatch.hazards.sync import DELTA_PAGE_SIZE
from dev.providers.transport import FailureMode
from tests.bathymetry.factories import write_soundings
from tests.curation.api import curate_lake
from tests.fakes.clock import START_TIME
from tests.hazards.api import delete_hazard, fetch_delta
from tests.hazards.factories import create_hazards
from tests.helpers import get_item_ids, get_status_and_code, get_status_and_field_names
from tests.levels.factories import create_reading
from tests.marinas.api import post_decision, report_fuel_price
from tests.offline_packs.api import fetch_manifest, fetch_pack_data, request_pack_data
from tests.weather.api import fetch_forecast
from tests.zones.api import build_zone, get_zones_path


@pytest.fixture
async def curated_lake(session, lake, marina, hazard, author_client, moderator_client):
    await create_reading(session, lake=lake)
    await report_fuel_price(author_client, marina)
    await curate_lake(moderator_client, lake, clarity="stained", baits=["Jig"])
    (await moderator_client.post(get_zones_path(lake), json=build_zone())).raise_for_status()
    return lake


@pytest.mark.parametrize(
    "name", ["boundary", "hazards", "marinas", "levels", "clarity", "forecast", "fishing", "zones"]
)
async def test_part_equals_the_response_of_its_route(pro_client, curated_lake, name):
    expected = (await pro_client.get(f"/v1/lakes/{curated_lake.id}/{name}")).raise_for_status().json()

    assert (await fetch_pack_data(pro_client, curated_lake))[name] == expected


@pytest.mark.parametrize(("name", "path"), [("lake", ""), ("depthChart", "/bathymetry")])
async def test_chart_part_equals_the_response_of_its_route(pro_client, lake, chart, name, path):
    expected = (await pro_client.get(f"/v1/lakes/{lake.id}{path}")).raise_for_status().json()

    assert (await fetch_pack_data(pro_client, lake, chartVersion=chart.version))[name] == expected


async def test_document_has_its_format_version_and_time(pro_client, lake):
    data = await fetch_pack_data(pro_client, lake)

    assert (data["formatVersion"], data["assembledAt"]) == (1, "2026-06-01T12:00:00Z")


async def test_document_has_the_contour_lines(pro_client, lake, chart):
    contours = (await fetch_pack_data(pro_client, lake))["contours"]

    assert {contour["depthFt"] for contour in contours} == {3, 5, 10, 15, 20, 30}


async def test_hazards_of_several_pages_are_one_page(pro_client, session, lake):
    hazard_ids = await create_hazards(session, lake=lake, count=DELTA_PAGE_SIZE + 1)

    hazards = (await fetch_pack_data(pro_client, lake))["hazards"]

    assert (get_item_ids(hazards), hazards["revision"], hazards["nextCursor"]) == (hazard_ids, len(hazard_ids), None)


async def test_hidden_hazard_is_absent(pro_client, lake, auto_hidden_hazard):
    hazards = (await fetch_pack_data(pro_client, lake))["hazards"]

    assert (hazards["items"], hazards["removedIds"]) == ([], [auto_hidden_hazard["id"]])


async def test_batch_of_only_hidden_hazards_and_a_deletion_are_removals(
    pro_client, author_client, session, lake, hazard, monkeypatch
):
    monkeypatch.setattr("covewatch.hazards.exports.BATCH_ROW_COUNT", 1)
    await create_hazards(session, lake=lake, count=1, hidden_at=START_TIME)
    await create_hazards(session, lake=lake, count=2)
    await delete_hazard(author_client, hazard)
    await create_hazards(session, lake=lake, count=1, hidden_at=START_TIME)

    assert (await fetch_pack_data(pro_client, lake))["hazards"] == await fetch_delta(pro_client, lake)


async def test_hidden_fuel_report_is_absent_even_for_its_author(pro_client, moderator_client, lake, marina):
    await post_decision(moderator_client, await report_fuel_price(pro_client, marina), "hide")

    assert (await fetch_pack_data(pro_client, lake))["marinas"]["items"][0]["fuels"] == []


async def test_withdrawn_chart_is_absent(pro_client, moderator_client, lake, chart):
    await moderator_client.patch(f"/v1/moderation/lakes/{lake.id}/bathymetry", json={"isPublished": False})

    manifest, data = await fetch_manifest(pro_client, lake), await fetch_pack_data(pro_client, lake, chartVersion=0)

    assert (manifest["tileSet"], data["depthChart"], data["contours"]) == (None, None, [])


async def test_unsupported_lake_has_no_curated_fishing_data(pro_client, moderator_client, curated_lake):
    await curate_lake(moderator_client, curated_lake, supported=False)

    data = await fetch_pack_data(pro_client, curated_lake)

    assert (data["fishing"]["guide"], data["zones"]["items"]) == (None, [])


async def test_weather_outage_omits_only_the_forecast_and_the_outlook(pro_client, curated_lake, transports):
    transports["weather"].failure_mode = FailureMode.UNAVAILABLE

    data = await fetch_pack_data(pro_client, curated_lake)

    assert (data["forecast"], data["fishing"]["outlook"], data["fishing"]["guide"]["baits"]) == (None, None, ["Jig"])


async def test_weather_outage_costs_one_provider_call(pro_client, lake, transports):
    transports["weather"].failure_mode = FailureMode.UNAVAILABLE

    await fetch_pack_data(pro_client, lake)

    assert len(transports["weather"].requests) == 1


async def test_weather_outage_keeps_the_last_forecast_with_its_time(pro_client, lake, transports, clock):
    await fetch_forecast(pro_client, lake)
    transports["weather"].failure_mode = FailureMode.UNAVAILABLE
    clock.advance_time(timedelta(hours=5))

    forecast = (await fetch_pack_data(pro_client, lake))["forecast"]

    assert (forecast["isFallback"], forecast["fetchedAt"]["utc"]) == (True, "2026-06-01T12:00:00Z")


async def test_chart_import_after_the_manifest_is_a_409(pro_client, lake, import_chart, tmp_path):
    manifest = await fetch_manifest(pro_client, lake)
    await import_chart(write_soundings(tmp_path))

    response = await request_pack_data(pro_client, lake, chartVersion=manifest["chartVersion"])

    assert get_status_and_code(response) == (409, "offline_pack_changed")


async def test_chart_import_during_the_provider_call_is_a_409(
    pro_client, lake, chart, import_chart, tmp_path, monkeypatch
):
    async def replace_chart(_session, **_options):
        await import_chart(write_soundings(tmp_path))

    monkeypatch.setattr("covewatch.offline_packs.data.find_weather", replace_chart)

    response = await request_pack_data(pro_client, lake, chartVersion=chart.version)

    assert get_status_and_code(response) == (409, "offline_pack_changed")


async def test_chart_import_after_the_version_check_keeps_the_contours(
    pro_client, lake, chart, import_chart, tmp_path, monkeypatch
):
    async def list_contours_after_import(session, *, chart):
        await import_chart(write_soundings(tmp_path))
        return await list_contours(session, chart=chart)

    expected_contours = (await fetch_pack_data(pro_client, lake))["contours"]
    monkeypatch.setattr("covewatch.offline_packs.data.list_contours", list_contours_after_import)

    assert (await fetch_pack_data(pro_client, lake, chartVersion=chart.version))["contours"] == expected_contours


async def test_invalid_chart_version_names_its_field(pro_client, lake):
    response = await request_pack_data(pro_client, lake, chartVersion="latest")

    assert get_status_and_field_names(response) == (422, ["chartVersion"])
