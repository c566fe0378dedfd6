from datetime import datetime, timedelta

from sqlalchemy.ext.asyncio import AsyncSession

from covewatch.fishing.models import WaterClarity
from covewatch.fishing.schemas import FishingGuideUpdate
from covewatch.fishing.service import update_guide
from covewatch.lakes.models import Lake
from covewatch.levels.models import LakeGauge
from covewatch.levels.observations import ReadingValues
from covewatch.levels.queries import SERIES_INTERVAL
from covewatch.levels.rules import HISTORY_PERIOD
from covewatch.levels.service import save_readings
from covewatch.levels.usgs import SOURCE_NAME
from dev.demo_data.gauges import GAUGES_BY_LAKE_NAME, PARAMETER_CODE, DemoGauge
from dev.demo_data.hazards import MAX_AGE

CLARITY_AGE = timedelta(hours=27)
CLARITIES_BY_LAKE_NAME = {
    "Heron Reservoir": WaterClarity.STAINED,
    "Osprey Lake": WaterClarity.CLEAR,
    "Pelican Reservoir": WaterClarity.MUDDY,
}


async def load_demo_conditions(session: AsyncSession, *, lake: Lake, now: datetime) -> None:
    """Call this after the lake's hazards are saved, so that they get their levels."""
    if clarity := CLARITIES_BY_LAKE_NAME.get(lake.name):
        await update_guide(session, lake_id=lake.id, changes=FishingGuideUpdate(clarity=clarity), now=now - CLARITY_AGE)
    if gauge := GAUGES_BY_LAKE_NAME.get(lake.name):
        lake.normal_pool_ft = gauge.normal_pool_ft
        session.add(
            LakeGauge(
                lake_id=lake.id,
                site_id=gauge.site_id,
                parameter_code=PARAMETER_CODE,
                datum_offset_ft=0,
                ingested_at=now,
            )
        )
        await save_readings(session, lake_id=lake.id, readings=_generate_readings(gauge, now), now=now)


def _generate_readings(gauge: DemoGauge, now: datetime) -> list[ReadingValues]:
    """Return only the readings that the chart and the oldest hazards need, which keeps the start-up short."""
    ages = [index * SERIES_INTERVAL for index in range(HISTORY_PERIOD // SERIES_INTERVAL)]
    ages += [timedelta(days=age_days) for age_days in range(HISTORY_PERIOD.days, MAX_AGE.days + 1, 2)]
    return [
        ReadingValues(
            read_at=read_at,
            level_ft=gauge.calculate_level_ft(read_at, now),
            source=SOURCE_NAME,
            is_manual=False,
            is_provisional=True,
            qualifiers=[],
        )
        for read_at in (gauge.get_latest_reading_time(now) - age for age in ages)
    ]
