"""Exports all hazards of a lake at once."""

import asyncio
from collections.abc import Iterator
from datetime import datetime
from itertools import chain
from uuid import UUID

from pydantic_core import from_json, to_json
from sqlalchemy import select

from covewatch.database import SessionFactory
from covewatch.hazards.gpx import Waypoint, render_gpx
from covewatch.hazards.models import Hazard
from covewatch.hazards.schemas import HazardDelta
from covewatch.hazards.sync import iterate_hazard_pages
from covewatch.lakes.models import Lake

# An export of 20,000 hazards needs about 50 MB, so a worker builds one at a time. Hold no database connection while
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


async def export_delta(session_factory: SessionFactory, *, lake_id: UUID) -> tuple[HazardDelta, Iterator[object]]:
    """Return every change since revision 0 as one page without its items, and those items as JSON values.

    The items stay encoded until they are iterated, because as models they take several times the memory.
    """
    encoded_pages: list[bytes] = []
    removed_ids: list[UUID] = []
    async for page in iterate_hazard_pages(session_factory, lake_id=lake_id):
        encoded_pages.append(to_json(page.items))
        removed_ids += page.removed_ids
    delta = page.model_copy(update={"items": [], "removed_ids": removed_ids})
    return delta, chain.from_iterable(map(from_json, encoded_pages))
