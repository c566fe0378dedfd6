"""Exports all hazards of a lake at once."""

import asyncio
from datetime import datetime

from sqlalchemy import select

from covewatch.database import SessionFactory
from covewatch.hazards.gpx import Waypoint, render_gpx
from covewatch.hazards.models import Hazard
from covewatch.lakes.models import Lake

# An export of 20,000 hazards needs up to 100 MB, so a worker builds one at a time. Hold no database connection while
# waiting for the lock, and call no provider while holding it.
EXPORT_LOCK = asyncio.Lock()

WAYPOINT_COLUMNS = [Hazard.__table__.columns[field_name] for field_name in Waypoint._fields]


async def export_gpx(session_factory: SessionFactory, *, lake: Lake, now: datetime) -> bytes:
    statement = (
        select(*WAYPOINT_COLUMNS).filter_by(lake_id=lake.id, hidden_at=None).order_by(Hazard.created_at, Hazard.id)
    )
    async with EXPORT_LOCK:
        async with session_factory.begin() as session:
            rows = await session.execute(statement)
        return await asyncio.to_thread(render_gpx, map(Waypoint._make, rows), lake_name=lake.name, now=now)
