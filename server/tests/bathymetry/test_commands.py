import pytest
from sqlalchemy import select

from covewatch.bathymetry.models import DepthChart, DepthChartBlock
from covewatch.imports.errors import ImportFileError
from tests.bathymetry.factories import write_soundings
from tests.helpers import count_rows
from tests.lakes.factories import create_lake


async def test_import_prints_a_summary(lake, import_chart, tmp_path):
    result = await import_chart(write_soundings(tmp_path), "--lake", lake.id)

    assert result.stdout == (
        "Depth chart: version 1 of Test Lake from field 'depth', 35 ft at its deepest, 100.0% surveyed, 0 skipped.\n"
    )


async def test_dry_run_writes_nothing(lake, import_chart, session, tmp_path):
    await import_chart(write_soundings(tmp_path), "--dry-run")

    assert await count_rows(session, DepthChart) == 0


async def test_new_import_replaces_the_chart_under_a_new_version(chart, import_chart, session, tmp_path):
    await import_chart(write_soundings(tmp_path, [(0, 0, 12)]))

    statement = select(DepthChart.version, DepthChart.max_depth_ft).join(DepthChartBlock).distinct()
    assert (await session.execute(statement)).all() == [(2, 12)]


async def test_failed_import_keeps_the_previous_chart(chart, import_chart, session, tmp_path):
    with pytest.raises(ImportFileError):
        await import_chart(write_soundings(tmp_path, [(0, 0, 850)]))

    assert await session.scalar(select(DepthChart.id)) == chart.id


async def test_ambiguous_lake_name_lists_the_ids(lake, import_chart, session, tmp_path):
    await create_lake(session, lat=46)

    with pytest.raises(ImportFileError, match=f"2 lakes are named 'Test Lake'.*{lake.id}"):
        await import_chart(write_soundings(tmp_path))


@pytest.mark.parametrize(("name", "advice"), [("Test", "similar names: Test Lake"), ("Oahe", "run import-lakes")])
async def test_unknown_lake_is_rejected_with_advice(lake, import_chart, tmp_path, name, advice):
    with pytest.raises(ImportFileError, match=advice):
        await import_chart(write_soundings(tmp_path), "--lake", name)
