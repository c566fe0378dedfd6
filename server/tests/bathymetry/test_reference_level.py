import pytest

from covewatch.imports.errors import ImportFileError
from covewatch.levels.schemas import LevelReadingCreate
from covewatch.levels.service import add_manual_reading
from tests.bathymetry.factories import write_soundings


@pytest.fixture
def import_at_level(session, import_chart, tmp_path):
    async def import_soundings(reference_level_ft):
        await session.commit()
        return await import_chart(write_soundings(tmp_path), "--reference-level-ft", reference_level_ft)

    return import_soundings


async def test_level_in_meters_is_rejected(lake, import_at_level):
    lake.normal_pool_ft = 62

    with pytest.raises(ImportFileError, match="looks like meters"):
        await import_at_level(18.9)


@pytest.mark.parametrize(("reference_level_ft", "has_warning"), [(5, True), (900, True), (845, False)])
async def test_level_far_from_normal_pool_gets_a_warning(lake, import_at_level, reference_level_ft, has_warning):
    lake.normal_pool_ft = 850

    assert ("check its datum" in (await import_at_level(reference_level_ft)).output) is has_warning


async def test_level_is_compared_with_the_latest_reading_without_a_normal_pool(session, clock, lake, import_at_level):
    lake.normal_pool_ft = None
    reading = LevelReadingCreate(level_ft=850, source="Dam office")
    await add_manual_reading(session, lake_id=lake.id, reading=reading, now=clock.get_current_time())

    assert "check its datum" in (await import_at_level(5)).output


async def test_level_that_cannot_be_compared_gets_a_warning(lake, import_at_level):
    lake.normal_pool_ft = None

    assert "no normal pool or level" in (await import_at_level(850)).output
