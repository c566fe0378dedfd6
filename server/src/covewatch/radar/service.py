"""A failure is always an error response, never a blank tile, which would read as no rain."""

import asyncio
from dataclasses import asdict, replace
from datetime import datetime, timedelta
from functools import partial

from sqlalchemy import delete, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from covewatch.api.schemas import API_PREFIX
from covewatch.errors import NotFoundError, ServiceUnavailableError
from covewatch.providers import Providers
from covewatch.radar.models import RadarTile
from covewatch.radar.rainviewer import ATTRIBUTION, LEGEND, FrameList
from covewatch.radar.schemas import RadarFrame, RadarFramePage
from covewatch.radar.tiles import TileIndex, get_source_index, render_tile
from covewatch.upstream.cache import CachePolicy, delete_old_entries, get_cached_content

# One fewer than the provider lists, so that a client's oldest frame still has tiles after the next frame appears.
MAX_FRAME_COUNT = 12
MAX_NEWEST_FRAME_AGE = timedelta(minutes=30)
FRAME_RETENTION = timedelta(hours=3)
# Together these stay below the provider's limit of 100 requests a minute.
FRAME_LIST_CACHE_POLICY = CachePolicy(
    namespace="radar_frames",
    max_age=timedelta(minutes=2),
    refresh_grace_period=timedelta(minutes=8),
    retention=FRAME_RETENTION,
    max_calls_per_minute=5,
)
SOURCE_TILE_CACHE_POLICY = CachePolicy(
    namespace="radar_tiles", max_age=FRAME_RETENTION, retention=FRAME_RETENTION, max_calls_per_minute=90
)
# For a client, an expired list is no fallback: its uncached tiles would fail too, and a map view does not report that.
CURRENT_FRAME_LIST_CACHE_POLICY = replace(FRAME_LIST_CACHE_POLICY, allows_expired_content=False)


class RadarUnavailableError(ServiceUnavailableError):
    code = "radar_unavailable"
    message = "Radar unavailable"


class RadarTileNotFoundError(NotFoundError):
    code = "radar_tile_not_found"


async def list_frames(session: AsyncSession, *, providers: Providers, now: datetime) -> RadarFramePage:
    frame_list = await _get_frame_list(session, providers, CURRENT_FRAME_LIST_CACHE_POLICY)
    frames = sorted(frame_list.radar.past, key=lambda frame: frame.time)
    stale_at = frames[-1].time + MAX_NEWEST_FRAME_AGE
    if now >= stale_at:
        raise RadarUnavailableError
    items = [
        RadarFrame(
            id=frame.id, time=frame.time, tile_url_template=f"{API_PREFIX}/radar/tiles/{frame.id}/{{z}}/{{x}}/{{y}}.png"
        )
        for frame in frames[-MAX_FRAME_COUNT:]
    ]
    return RadarFramePage(items=items, next_cursor=None, stale_at=stale_at, legend=LEGEND, attribution=ATTRIBUTION)


async def get_tile(session: AsyncSession, *, providers: Providers, frame_id: str, index: TileIndex) -> bytes:
    if not index.is_valid:
        raise RadarTileNotFoundError
    primary_key = {"frame_id": frame_id, **asdict(index)}
    if cached_png := await session.scalar(select(RadarTile.png).filter_by(**primary_key)):
        return cached_png

    frame_list = await _get_frame_list(session, providers, FRAME_LIST_CACHE_POLICY)
    frame = next((frame for frame in frame_list.radar.past if frame.id == frame_id), None)
    if frame is None:
        raise RadarTileNotFoundError
    source_index = get_source_index(index)
    source_tile = await get_cached_content(
        session,
        policy=SOURCE_TILE_CACHE_POLICY,
        key=f"{frame_id}/{source_index.z}/{source_index.x}/{source_index.y}",
        fetch_content=partial(providers.radar.fetch_source_tile, host=frame_list.host, frame=frame, index=source_index),
        clock=providers.clock,
    )
    if source_tile is None:
        raise RadarUnavailableError

    png = await asyncio.to_thread(render_tile, source_tile.content, index)
    statement = insert(RadarTile).values(**primary_key, frame_time=frame.time, png=png)
    await session.execute(statement.on_conflict_do_nothing())
    return png


async def delete_old_tiles(session: AsyncSession, *, now: datetime) -> None:
    await delete_old_entries(session, policy=SOURCE_TILE_CACHE_POLICY, now=now)
    await session.execute(delete(RadarTile).where(RadarTile.frame_time < now - FRAME_RETENTION))


async def _get_frame_list(session: AsyncSession, providers: Providers, policy: CachePolicy) -> FrameList:
    async def fetch_content() -> bytes:
        return (await providers.radar.fetch_frame_list()).model_dump_json().encode()

    cached = await get_cached_content(
        session, policy=policy, key="past", fetch_content=fetch_content, clock=providers.clock
    )
    if cached is None:
        raise RadarUnavailableError
    return FrameList.model_validate_json(cached.content)
