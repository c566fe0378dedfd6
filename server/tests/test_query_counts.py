"""No list route, and no write to many hazards, sends more queries for more rows."""

from datetime import timedelta
from itertools import count

import pytest

from covewatch.accounts.models import UserRole
from covewatch.bathymetry.importing.importer import import_survey
from covewatch.bathymetry.importing.survey_reader import read_survey
from covewatch.hazards.exports import BATCH_ROW_COUNT
from covewatch.hazards.sync import DELTA_PAGE_SIZE
from covewatch.imports.options import ReadOptions
from tests.bathymetry.factories import SHORELINE, build_options, write_soundings
from tests.billing.api import send_event
from tests.catches.api import log_catch
from tests.curation.api import curate_lake
from tests.fakes.clock import START_TIME
from tests.fish_ids.api import identify_fish
from tests.hazards.api import post_decision, post_vote, report_hazard
from tests.hazards.factories import create_hazards
from tests.helpers import record_statements
from tests.lakes.factories import LAKE_LAT, create_lake
from tests.levels.factories import create_reading
from tests.marinas.api import post_flag, report_fuel_price
from tests.marinas.factories import create_fuel_reports, create_marina
from tests.offline_packs.api import fetch_manifest
from tests.planner.api import save_plan
from tests.weather.api import fetch_forecast
from tests.zones.api import build_zone, get_zones_path

LIST_PATHS = [
    "/v1/catches",
    "/v1/day-plans",
    "/v1/fish-ids",
    "/v1/lakes",
    "/v1/lakes/{lake_id}/fishing",
    "/v1/lakes/{lake_id}/hazards",
    "/v1/lakes/{lake_id}/hazards.gpx",
    "/v1/lakes/{lake_id}/levels",
    "/v1/lakes/{lake_id}/marinas",
    "/v1/lakes/{lake_id}/offline-pack",
    "/v1/lakes/{lake_id}/offline-pack/data",
    "/v1/lakes/{lake_id}/zones",
    "/v1/me/hazards",
    "/v1/moderation/hidden",
    "/v1/moderation/lakes/{lake_id}",
    "/v1/moderation/queue",
]
# Their items come from the settings, a migration and a provider, so no request adds any.
FIXED_LIST_PATHS = ["/v1/billing/offers", "/v1/species", "/v1/radar/frames"]


@pytest.fixture
async def viewer_client(create_user_client):
    """A moderator with Pro, who can read every list."""
    client = await create_user_client(role=UserRole.MODERATOR)
    await send_event(client)
    return client


@pytest.fixture
def add_rows(session, supported_lake, viewer_client, create_user_client):
    """Returns a function that adds rows to every list, each time with another lake, author and marina."""
    indexes = count(1)

    async def add_rows_to_every_list():
        index = next(indexes)
        author_client = await create_user_client()
        lake = await create_lake(session, lat=LAKE_LAT + index, supported=True)
        marina = await create_marina(session, lake=supported_lake, name=f"Marina {index}")
        species = (await viewer_client.get("/v1/species")).json()["items"][:index]
        zone = build_zone(name=f"Zone {index}", targetSpeciesIds=[species[-1]["id"]])

        await post_vote(viewer_client, await report_hazard(author_client), "flag")
        await post_decision(viewer_client, await report_hazard(viewer_client, lat=lake.centroid_lat), "hide")
        await post_flag(viewer_client, await report_fuel_price(author_client, marina))
        await create_fuel_reports(session, marina=marina, count=1, hidden_at=START_TIME)
        await create_reading(session, lake=supported_lake, read_at=START_TIME - timedelta(days=index))
        await curate_lake(viewer_client, supported_lake, speciesIds=[item["id"] for item in species])
        (await viewer_client.post(get_zones_path(supported_lake), json=zone)).raise_for_status()
        await log_catch(viewer_client, lakeId=str(lake.id))
        await identify_fish(viewer_client, lakeId=str(lake.id))
        await save_plan(viewer_client, lake, date=str(START_TIME.date() + timedelta(days=index)))
        # A provider call has queries of its own.
        await fetch_forecast(viewer_client, supported_lake)

    return add_rows_to_every_list


async def count_queries(app, pending_request):
    with record_statements(app) as statements:
        (await pending_request).raise_for_status()
    return len(statements)


@pytest.mark.parametrize("path_template", LIST_PATHS)
async def test_query_count_does_not_grow_with_the_rows(app, viewer_client, supported_lake, add_rows, path_template):
    path = path_template.format(lake_id=supported_lake.id)
    await add_rows()
    expected_count = await count_queries(app, viewer_client.get(path))

    await add_rows()

    assert await count_queries(app, viewer_client.get(path)) == expected_count


@pytest.mark.parametrize("route_name", ["hazards.gpx", "offline-pack/data"])
async def test_export_has_one_query_count_for_any_number_of_batches(app, pro_client, session, lake, route_name):
    path = f"/v1/lakes/{lake.id}/{route_name}"
    await fetch_forecast(pro_client, lake)
    await create_hazards(session, lake=lake, count=1)
    expected_count = await count_queries(app, pro_client.get(path))

    await create_hazards(session, lake=lake, count=max(BATCH_ROW_COUNT, DELTA_PAGE_SIZE))

    assert await count_queries(app, pro_client.get(path)) == expected_count


async def test_manifest_reads_the_blocks_of_all_zooms_with_one_query(app, pro_client, session, tmp_path):
    lake = await create_lake(session, shoreline=SHORELINE, supported=True)
    survey = read_survey(write_soundings(tmp_path), ReadOptions(), build_options(), SHORELINE)
    await import_survey(session, lake=lake, survey=survey, options=build_options(), now=START_TIME)
    await session.commit()

    with record_statements(app) as statements:
        await fetch_manifest(pro_client, lake)

    assert sum("depth_chart_blocks" in statement for statement in statements) == 1


async def test_account_deletion_has_one_query_count_for_any_number_of_lakes(app, session, create_user_client):
    async def count_deletion_queries(lake_lats):
        client = await create_user_client()
        for lat in lake_lats:
            await create_lake(session, lat=lat)
            await report_hazard(client, lat=lat)
        return await count_queries(app, client.delete("/v1/me"))

    assert await count_deletion_queries([40, 41, 42]) == await count_deletion_queries([43, 44])


async def test_level_reading_has_one_query_count_for_any_number_of_hazards(app, session, moderator_client):
    async def count_reading_queries(hazard_count):
        lake = await create_lake(session)
        await create_hazards(session, lake=lake, count=hazard_count)
        path = f"/v1/moderation/lakes/{lake.id}/level-readings"
        return await count_queries(app, moderator_client.post(path, json={"levelFt": 400, "source": "Dam"}))

    assert await count_reading_queries(3) == await count_reading_queries(1)


def list_paged_paths(openapi):
    page_schemas = [
        {"$ref": f"#/components/schemas/{name}"}
        for name, schema in openapi["components"]["schemas"].items()
        if "nextCursor" in schema.get("properties", {})
    ]
    contents_by_path = {
        path: operations["get"]["responses"]["200"]["content"]
        for path, operations in openapi["paths"].items()
        if "get" in operations
    }
    return {
        path
        for path, content in contents_by_path.items()
        if content.get("application/json", {}).get("schema") in page_schemas
    }


def test_every_paged_route_has_its_queries_counted(app):
    assert list_paged_paths(app.openapi()) - set(LIST_PATHS) == set(FIXED_LIST_PATHS)
