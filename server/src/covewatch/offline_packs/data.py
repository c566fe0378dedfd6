"""Assembles a pack's data document with the functions that serve the lake's own routes."""

from datetime import datetime
from typing import IO

from pydantic_core import to_json

from covewatch.bathymetry.contours import list_contours
from covewatch.bathymetry.service import find_public_chart, serialize_chart
from covewatch.database import SessionFactory
from covewatch.fishing.service import get_clarity, get_lake_fishing
from covewatch.hazards.exports import write_full_delta
from covewatch.lakes.models import Lake
from covewatch.lakes.service import get_lake, get_lake_boundary
from covewatch.levels.queries import get_lake_levels
from covewatch.marinas.queries import list_marinas
from covewatch.offline_packs.concurrency import GEOMETRY_LOCK
from covewatch.offline_packs.errors import OfflinePackChangedError
from covewatch.offline_packs.manifest import get_chart_version
from covewatch.offline_packs.schemas import PACK_FORMAT_VERSION, OfflinePackBase
from covewatch.providers import Providers
from covewatch.weather.serialization import build_forecast
from covewatch.weather.service import find_weather
from covewatch.zones.service import list_public_zones


async def write_pack_data(
    file: IO[bytes],
    session_factory: SessionFactory,
    *,
    providers: Providers,
    lake: Lake,
    chart_version: int | None,
    now: datetime,
) -> None:
    """Write `OfflinePackData`. Raise `OfflinePackChangedError` if `chart_version` is given and not current."""
    await _write_base(file, session_factory, providers, lake, chart_version, now)
    file.write(b',"hazards":')
    await write_full_delta(file, session_factory, lake_id=lake.id)
    file.write(b"}")


async def _write_base(
    file: IO[bytes],
    session_factory: SessionFactory,
    providers: Providers,
    lake: Lake,
    chart_version: int | None,
    now: datetime,
) -> None:
    """Write `OfflinePackBase` without its closing brace."""
    async with session_factory() as session:
        weather = await find_weather(session, providers=providers, lake=lake)
        fishing = await get_lake_fishing(session, providers=providers, lake=lake, is_pro=True, now=now)
    async with GEOMETRY_LOCK, session_factory.begin() as session:
        # One snapshot, so that an import cannot delete the chart's contours after its version is checked.
        await session.connection(execution_options={"isolation_level": "REPEATABLE READ"})
        chart = await find_public_chart(session, lake_id=lake.id)
        if chart_version not in (None, get_chart_version(chart)):
            raise OfflinePackChangedError
        base = OfflinePackBase(
            format_version=PACK_FORMAT_VERSION,
            assembled_at=now,
            lake=await get_lake(session, lake_id=lake.id),
            boundary=await get_lake_boundary(session, lake_id=lake.id),
            # A viewer would also get their own hidden fuel reports.
            marinas=await list_marinas(session, lake_id=lake.id, viewer=None),
            levels=await get_lake_levels(session, lake=lake, now=now),
            clarity=await get_clarity(session, lake=lake),
            forecast=build_forecast(weather, lake=lake, is_pro=True, now=now) if weather else None,
            fishing=fishing,
            zones=await list_public_zones(session, lake=lake),
            depth_chart=serialize_chart(chart) if chart else None,
            contours=await list_contours(session, chart=chart) if chart else [],
        )
    file.write(to_json(base).removesuffix(b"}"))
