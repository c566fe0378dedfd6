"""Synthetic USGS rows and stored readings."""

import httpx

from covewatch.levels.models import LakeGauge, LakeLevelReading
from tests.fakes.clock import START_TIME

SITE_ID = "USGS-00000001"
PARAMETER_CODE = "62614"


def build_row(*, time=START_TIME, **properties):
    return {
        "time_series_id": "series-a",
        "monitoring_location_id": SITE_ID,
        "parameter_code": PARAMETER_CODE,
        "time": time.isoformat(),
        "value": "400.00",
        "unit_of_measure": "ft",
        "approval_status": "Provisional",
        "qualifier": None,
        **properties,
    }


def build_page_response(rows, *, next_url=None):
    links = [{"rel": "next", "href": str(next_url)}] if next_url else []
    return httpx.Response(200, json={"features": [{"properties": row} for row in rows], "links": links})


def build_gauge(**columns):
    return LakeGauge(**{"site_id": SITE_ID, "parameter_code": PARAMETER_CODE, "datum_offset_ft": 0, **columns})


async def create_gauge(session, *, lake, **columns):
    session.add(build_gauge(lake_id=lake.id, **columns))
    await session.commit()


async def create_reading(session, *, lake, **columns):
    defaults = {"read_at": START_TIME, "level_ft": 400, "source": "USGS", "is_provisional": True, "qualifiers": []}
    session.add(LakeLevelReading(lake_id=lake.id, is_manual=False, **defaults | columns))
    await session.commit()
