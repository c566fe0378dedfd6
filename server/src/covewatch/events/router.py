import asyncio
from contextlib import suppress
from uuid import UUID

from fastapi import APIRouter, WebSocket, WebSocketDisconnect
from sqlalchemy import select

from covewatch.api.sessions import SessionFactoryDep
from covewatch.events.broadcaster import RevisionBroadcaster, Subscription
from covewatch.lakes.errors import LakeNotFoundError
from covewatch.lakes.models import Lake

router = APIRouter()


@router.websocket("/lakes/{lake_id}/events")
async def stream_lake_events(websocket: WebSocket, lake_id: UUID, session_factory: SessionFactoryDep) -> None:
    """Sends `{"revision": n}` on connect and after each change."""
    broadcaster: RevisionBroadcaster = websocket.app.state.broadcaster
    # Subscribe before reading the revision, so that a change between the two steps is not missed.
    with broadcaster.subscribe_to_lake(lake_id) as subscription:
        # Not `SessionDep`, which would hold a database connection for the lifetime of the socket.
        async with session_factory() as session:
            revision = await session.scalar(select(Lake.hazard_revision).where(Lake.id == lake_id))
        if revision is None:
            raise LakeNotFoundError
        subscription.advance_revision(revision)

        await websocket.accept()
        async with asyncio.TaskGroup() as task_group:
            sender_task = task_group.create_task(_send_revisions(websocket, subscription))
            await _wait_for_disconnect(websocket)
            sender_task.cancel()


async def _send_revisions(websocket: WebSocket, subscription: Subscription) -> None:
    # uvicorn raises RuntimeError for a send just after it closed the socket itself, as on a ping timeout.
    with suppress(WebSocketDisconnect, RuntimeError):
        while True:
            await websocket.send_json({"revision": await subscription.wait_for_revision()})


async def _wait_for_disconnect(websocket: WebSocket) -> None:
    while (await websocket.receive())["type"] != "websocket.disconnect":
        pass
