"""One LISTEN connection for each worker, which feeds that worker's broadcaster."""

import asyncio
import logging
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager

import psycopg
from psycopg import sql

from covewatch.database import CONNECT_TIMEOUT_SECONDS
from covewatch.events.broadcaster import RevisionBroadcaster
from covewatch.events.notifications import REVISION_CHANNEL, RevisionNotification

logger = logging.getLogger(__name__)

APPLICATION_NAME = "covewatch-listener"
RECONNECT_DELAY_SECONDS = 1


@asynccontextmanager
async def run_revision_listener(database_url: str) -> AsyncIterator[RevisionBroadcaster]:
    broadcaster = RevisionBroadcaster()
    task = asyncio.create_task(_listen_with_reconnect(database_url, broadcaster))
    try:
        yield broadcaster
    finally:
        task.cancel()
        await asyncio.wait([task])


async def _listen_with_reconnect(database_url: str, broadcaster: RevisionBroadcaster) -> None:
    while True:
        try:
            await _forward_notifications(database_url, broadcaster)
        except psycopg.OperationalError:
            logger.warning("LISTEN connection is down; reconnecting in %d s", RECONNECT_DELAY_SECONDS)
        except Exception:
            # Nothing awaits this task, so an unhandled error would silently end live updates on this worker.
            logger.exception("Revision listener failed; restarting in %d s", RECONNECT_DELAY_SECONDS)
        await asyncio.sleep(RECONNECT_DELAY_SECONDS)


async def _forward_notifications(database_url: str, broadcaster: RevisionBroadcaster) -> None:
    async with await psycopg.AsyncConnection.connect(
        database_url,
        autocommit=True,
        application_name=APPLICATION_NAME,
        connect_timeout=CONNECT_TIMEOUT_SECONDS,
        # This connection only reads, so it needs TCP keepalives to detect a server that vanished.
        keepalives_idle=15,
        keepalives_interval=5,
        keepalives_count=3,
    ) as connection:
        await connection.execute(sql.SQL("LISTEN {}").format(sql.Identifier(REVISION_CHANNEL)))

        # Notifications sent before LISTEN are lost, so read the current revisions after it.
        rows = await connection.execute(
            "SELECT id, hazard_revision FROM lakes WHERE id = ANY(%s)", [broadcaster.list_lake_ids()]
        )
        async for lake_id, revision in rows:
            broadcaster.set_revision(lake_id, revision)

        async for message in connection.notifies():
            notification = RevisionNotification.model_validate_json(message.payload)
            broadcaster.advance_revision(notification.lake_id, notification.revision)
