"""Surveys a generated lake bed and imports the soundings."""

from datetime import datetime

import numpy as np
import shapely
from sqlalchemy.ext.asyncio import AsyncSession

from covewatch.bathymetry.importing.importer import import_survey
from covewatch.bathymetry.importing.options import ChartOptions, DepthUnit
from covewatch.bathymetry.importing.survey import PointSurvey
from covewatch.lakes.models import Lake
from dev.demo_data.terrain import Terrain

# The other lakes have no chart, which shows that state and keeps the first start quick.
CHARTED_LAKE_NAMES = ("Heron Reservoir", "Osprey Lake", "Loon Pond", "Kingfisher Lake")
TERRAIN_CELLS_PER_SOUNDING = 2


async def load_demo_bathymetry(
    session: AsyncSession, *, lake: Lake, terrain: Terrain, now: datetime, normal_pool_ft: float | None = None
) -> None:
    if lake.name not in CHARTED_LAKE_NAMES:
        return
    options = ChartOptions(unit=DepthUnit.FEET, source="Demo survey", reference_level_ft=normal_pool_ft)
    await import_survey(session, lake=lake, survey=_generate_survey(terrain), options=options, now=now)


def _generate_survey(terrain: Terrain) -> PointSurvey:
    cells = slice(None, None, TERRAIN_CELLS_PER_SOUNDING)
    positions = np.stack(np.meshgrid(terrain.east_meters[cells], terrain.north_meters[cells]), axis=-1)
    depths_ft = terrain.depths_ft[cells, cells]
    soundings = terrain.convert_to_wgs84(shapely.MultiPoint(positions[depths_ft > 0]))
    return PointSurvey(
        coordinates=shapely.get_coordinates(soundings), values=depths_ft[depths_ft > 0], value_name="generated depths"
    )
