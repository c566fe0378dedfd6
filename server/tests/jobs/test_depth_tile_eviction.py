import os
from uuid import uuid4

import pytest

from covewatch.bathymetry.grid import Tile
from covewatch.bathymetry.tile_cache import TileCache

HALF_MEGABYTE = bytes(512 * 1024)


@pytest.fixture
def settings(settings):
    return settings.model_copy(update={"depth_tile_cache_mb": 1})


def cache_tile(settings, *, written_minute, read_minute=0, png=HALF_MEGABYTE):
    tile_set_id = uuid4()
    TileCache(settings.data_directory, lake_id=uuid4(), tile_set_id=tile_set_id).write_tile(Tile(10, 1, 1), png)
    (path,) = settings.data_directory.rglob(f"{tile_set_id}/**/*.png")
    os.utime(path, (read_minute * 60, written_minute * 60))
    return path


def list_tiles(settings):
    return set(settings.data_directory.rglob("*.png"))


@pytest.mark.parametrize("tile_count", [0, 2, 4])
async def test_newest_tiles_that_fit_are_kept(settings, run_job, tile_count):
    paths = [cache_tile(settings, written_minute=minute) for minute in range(tile_count)]

    await run_job("tile_eviction")

    assert list_tiles(settings) == set(paths[-2:])


async def test_old_tile_that_was_read_recently_is_kept(settings, run_job):
    read_path = cache_tile(settings, written_minute=1, read_minute=4)
    cache_tile(settings, written_minute=2)
    newest_path = cache_tile(settings, written_minute=3)

    await run_job("tile_eviction")

    assert list_tiles(settings) == {read_path, newest_path}


async def test_only_the_excess_is_evicted_among_tiles_of_one_minute(settings, run_job):
    paths = {cache_tile(settings, written_minute=1) for _ in range(3)}

    await run_job("tile_eviction")

    assert len(paths - list_tiles(settings)) == 1
