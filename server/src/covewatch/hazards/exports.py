"""Writes all hazards of a lake to a file. A server-side cursor keeps the memory and the query count constant."""

import asyncio
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from datetime import datetime
from typing import IO
from uuid import UUID

from pydantic_core import to_json
from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncConnection

from covewatch.database import POOL_SIZE, SessionFactory
from covewatch.hazards import sync
from covewatch.hazards.gpx import GPX_FOOTER, Waypoint, WaypointFormatter, format_gpx_header
from covewatch.hazards.models import Hazard
from covewatch.lakes.models import Lake

# Other requests wait while a batch is encoded.
BATCH_ROW_COUNT = 500
# Leaves half of the worker's connections to other requests.
EXPORT_SEMAPHORE = asyncio.Semaphore(POOL_SIZE // 2)

WAYPOINT_COLUMNS = [Hazard.__table__.columns[field_name] for field_name in Waypoint._fields]


async def write_gpx(file: IO[bytes], session_factory: SessionFactory, *, lake: Lake, now: datetime) -> None:
    statement = (
        select(*WAYPOINT_COLUMNS).filter_by(lake_id=lake.id, hidden_at=None).order_by(Hazard.created_at, Hazard.id)
    )
    formatter = WaypointFormatter()
    file.write(format_gpx_header(lake_name=lake.name, now=now).encode())
    async with _begin_export(session_factory) as connection, connection.stream(statement) as result:
        async for rows in result.partitions(BATCH_ROW_COUNT):
            file.write("".join(formatter.format_waypoint(Waypoint._make(row)) for row in rows).encode())
    file.write(GPX_FOOTER.encode())


async def write_full_delta(file: IO[bytes], session_factory: SessionFactory, *, lake_id: UUID) -> None:
    """Write every change since revision 0 as the JSON of one `HazardDelta`."""
    parameters = {"lake_id": lake_id, "since_revision": 0}
    file.write(b'{"items":[')
    separator = b""
    async with _begin_export(session_factory) as connection:
        delta = await sync.read_empty_page(connection, lake_id)
        tombstone_rows = await connection.execute(sync.TOMBSTONES_STATEMENT.limit(None), parameters)
        removals = [sync.Removal(*row) for row in tombstone_rows]
        async with connection.stream(sync.HAZARDS_STATEMENT.limit(None), parameters) as result:
            async for rows in result.partitions(BATCH_ROW_COUNT):
                hazards, hidden_removals = sync.split_hidden_hazards(rows)
                removals += hidden_removals
                if hazards:
                    file.write(separator + to_json(hazards).removeprefix(b"[").removesuffix(b"]"))
                    separator = b","
    delta.removed_ids = [removal.hazard_id for removal in sorted(removals, key=lambda removal: removal.revision)]
    file.write(b"]," + to_json(delta, exclude={"items"}).removeprefix(b"{"))


@asynccontextmanager
async def _begin_export(session_factory: SessionFactory) -> AsyncIterator[AsyncConnection]:
    async with EXPORT_SEMAPHORE, sync.begin_snapshot(session_factory) as connection:
        yield connection
