"""A read-through cache of provider responses in PostgreSQL, shared by all workers.

One caller takes an entry's lease and calls the provider. The others return the previous content at once, and wait
only if there is none to serve. A lookup commits `session`, so that no connection is held during a call or a wait.
"""

import asyncio
import logging
from collections.abc import Awaitable, Callable, Sequence
from dataclasses import dataclass
from datetime import datetime, timedelta
from time import monotonic

from sqlalchemy import delete, func, select, update
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import defer

from covewatch.clock import Clock
from covewatch.database import acquire_advisory_lock
from covewatch.settings import MAX_WEATHER_TIMEOUT_SECONDS
from covewatch.upstream.client import MAX_RETRY_AFTER, ProviderError, ProviderRateLimitError
from covewatch.upstream.models import CacheEntry

logger = logging.getLogger(__name__)

LEASE_DURATION = timedelta(seconds=MAX_WEATHER_TIMEOUT_SECONDS + 2)
MIN_LEASE_POLL_INTERVAL_SECONDS = 0.1
MAX_LEASE_POLL_INTERVAL_SECONDS = 1.0
LEASE_POLL_BACKOFF_FACTOR = 1.5
MIN_RETRY_DELAY = timedelta(seconds=30)
REQUEST_TIME_RESOLUTION = timedelta(minutes=10)


@dataclass(frozen=True, kw_only=True)
class CachePolicy:
    namespace: str
    max_age: timedelta
    # How long past `max_age` content still counts as current while its first refresh attempt is in progress.
    refresh_grace_period: timedelta = timedelta()
    # Whether expired content is returned as a fallback.
    allows_expired_content: bool = True
    # How long an expired entry is kept.
    retention: timedelta
    max_calls_per_minute: int


@dataclass(frozen=True)
class CachedContent:
    content: bytes
    fetched_at: datetime
    is_expired: bool


async def get_cached_content(
    session: AsyncSession,
    *,
    policy: CachePolicy,
    key: str,
    fetch_content: Callable[[], Awaitable[bytes]],
    clock: Clock,
    is_client_request: bool = True,
) -> CachedContent | None:
    """Return None if there is no content that `policy` allows. `fetch_content` raises `ProviderError`."""
    now = clock.get_current_time()
    entry = await _read_entry(session, policy, key)
    if entry and is_client_request and _is_request_time_outdated(entry, now):
        await _update_entry(session, policy, key, requested_at=now)
    await session.commit()

    if entry is None or _is_refresh_due(entry, policy, now):
        if await _acquire_lease(session, policy, key, now):
            await _refresh_entry(session, policy, key, fetch_content, clock)
        entry = await _read_entry(session, policy, key)
        await session.commit()

    if entry and _is_in_future(entry.lease_expires_at, now) and _get_allowed_content(entry, policy, now) is None:
        await _wait_for_lease_release(session, policy, key, clock)
        entry = await _read_entry(session, policy, key)
        await session.commit()
    return _get_allowed_content(entry, policy, now)


async def load_fresh_contents(
    session: AsyncSession, *, policy: CachePolicy, keys: Sequence[str], now: datetime
) -> dict[str, CachedContent]:
    """Return the content of those of `keys` that need no provider call. It counts as a client's request."""
    is_in_namespace = CacheEntry.namespace == policy.namespace
    statement = select(CacheEntry).where(is_in_namespace, CacheEntry.key.in_(keys))
    entries = await session.scalars(statement.execution_options(populate_existing=True))
    fresh_entries = [entry for entry in entries if _is_fresh(entry, policy, now)]
    if outdated_keys := [entry.key for entry in fresh_entries if _is_request_time_outdated(entry, now)]:
        await session.execute(
            update(CacheEntry).where(is_in_namespace, CacheEntry.key.in_(outdated_keys)).values(requested_at=now)
        )
    await session.commit()
    return {entry.key: content for entry in fresh_entries if (content := _get_allowed_content(entry, policy, now))}


async def list_requested_keys(session: AsyncSession, *, policy: CachePolicy, since: datetime) -> list[str]:
    statement = select(CacheEntry.key).where(CacheEntry.namespace == policy.namespace, CacheEntry.requested_at >= since)
    return list(await session.scalars(statement.order_by(CacheEntry.attempted_at)))


async def delete_old_entries(session: AsyncSession, *, policy: CachePolicy, now: datetime) -> None:
    await session.execute(
        delete(CacheEntry).where(
            CacheEntry.namespace == policy.namespace, CacheEntry.attempted_at < now - policy.retention
        )
    )


async def _read_entry(session: AsyncSession, policy: CachePolicy, key: str) -> CacheEntry | None:
    return await session.get(CacheEntry, (policy.namespace, key), populate_existing=True)


async def _update_entry(session: AsyncSession, policy: CachePolicy, key: str, **columns: object) -> None:
    await session.execute(update(CacheEntry).filter_by(namespace=policy.namespace, key=key).values(columns))


def _is_request_time_outdated(entry: CacheEntry, now: datetime) -> bool:
    return now - entry.requested_at >= REQUEST_TIME_RESOLUTION


def _is_fresh(entry: CacheEntry, policy: CachePolicy, now: datetime) -> bool:
    return entry.fetched_at is not None and now - entry.fetched_at < policy.max_age


def _get_allowed_content(entry: CacheEntry | None, policy: CachePolicy, now: datetime) -> CachedContent | None:
    if entry is None or entry.content is None or entry.fetched_at is None:
        return None
    is_first_refresh_attempt = _is_in_future(entry.lease_expires_at, now) and entry.retry_at is None
    grace_period = policy.refresh_grace_period if is_first_refresh_attempt else timedelta()
    is_expired = not _is_fresh(entry, policy, now - grace_period)
    if is_expired and not policy.allows_expired_content:
        return None
    return CachedContent(entry.content, entry.fetched_at, is_expired=is_expired)


def _is_in_future(time: datetime | None, now: datetime) -> bool:
    return time is not None and time > now


def _is_refresh_due(entry: CacheEntry, policy: CachePolicy, now: datetime) -> bool:
    is_blocked = _is_in_future(entry.lease_expires_at, now) or _is_in_future(entry.retry_at, now)
    return not is_blocked and not _is_fresh(entry, policy, now)


async def _acquire_lease(session: AsyncSession, policy: CachePolicy, key: str, now: datetime) -> bool:
    """Return whether this caller must call the provider."""
    await acquire_advisory_lock(session, name=f"cache.{policy.namespace}")
    options = [defer(CacheEntry.content)]
    entry = await session.get(CacheEntry, (policy.namespace, key), options=options, populate_existing=True)
    is_due = entry is None or _is_refresh_due(entry, policy, now)
    is_acquired = is_due and not await _is_throttled(session, policy, now)
    if is_acquired:
        lease = {"attempted_at": now, "lease_expires_at": now + LEASE_DURATION}
        await session.execute(
            insert(CacheEntry)
            .values(namespace=policy.namespace, key=key, requested_at=now, **lease)
            .on_conflict_do_update(index_elements=[CacheEntry.namespace, CacheEntry.key], set_=lease)
        )
    await session.commit()
    return is_acquired


async def _is_throttled(session: AsyncSession, policy: CachePolicy, now: datetime) -> bool:
    """A provider limits the server as a whole, so the call count and a 429 apply to every key."""
    statement = select(
        func.count().filter(CacheEntry.attempted_at > now - timedelta(minutes=1)),
        func.count().filter(CacheEntry.is_rate_limited, CacheEntry.retry_at > now),
    ).where(CacheEntry.namespace == policy.namespace, CacheEntry.attempted_at > now - MAX_RETRY_AFTER)
    call_count, rate_limited_count = (await session.execute(statement)).one()
    return call_count >= policy.max_calls_per_minute or rate_limited_count > 0


async def _refresh_entry(
    session: AsyncSession, policy: CachePolicy, key: str, fetch_content: Callable[[], Awaitable[bytes]], clock: Clock
) -> None:
    columns: dict[str, object]
    try:
        columns = {"content": await fetch_content(), "fetched_at": clock.get_current_time(), "retry_at": None}
    except ProviderError as error:
        logger.warning("Provider call for %s failed: %s", policy.namespace, error)
        retry_at = clock.get_current_time() + max(error.retry_after, MIN_RETRY_DELAY)
        columns = {"retry_at": retry_at, "is_rate_limited": isinstance(error, ProviderRateLimitError)}
    await _update_entry(session, policy, key, lease_expires_at=None, **columns)
    await session.commit()


async def _wait_for_lease_release(session: AsyncSession, policy: CachePolicy, key: str, clock: Clock) -> None:
    statement = select(CacheEntry.lease_expires_at).filter_by(namespace=policy.namespace, key=key)
    deadline = monotonic() + LEASE_DURATION.total_seconds()
    interval_seconds = MIN_LEASE_POLL_INTERVAL_SECONDS
    while monotonic() < deadline:
        await asyncio.sleep(interval_seconds)
        lease_expires_at = await session.scalar(statement)
        await session.commit()
        if not _is_in_future(lease_expires_at, clock.get_current_time()):
            return
        interval_seconds = min(interval_seconds * LEASE_POLL_BACKOFF_FACTOR, MAX_LEASE_POLL_INTERVAL_SECONDS)
