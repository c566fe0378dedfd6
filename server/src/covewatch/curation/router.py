from http import HTTPStatus

from fastapi import APIRouter, BackgroundTasks, Depends

from covewatch.auth.dependencies import require_moderator
from covewatch.curation import service
from covewatch.curation.schemas import LakeCuration, LakeCurationUpdate
from covewatch.database import SessionDep, SessionFactoryDep
from covewatch.dependencies import NowDep, ProvidersDep
from covewatch.lakes.dependencies import LakeDep
from covewatch.levels.ingestion import ingest_lake_gauge
from covewatch.levels.queries import get_lake_levels
from covewatch.levels.schemas import GaugeUpdate, LakeLevels, LevelReadingCreate
from covewatch.levels.service import add_manual_reading, delete_gauge, set_gauge

router = APIRouter(prefix="/moderation/lakes/{lake_id}", tags=["moderation"], dependencies=[Depends(require_moderator)])


@router.get("")
async def get_lake_curation(lake: LakeDep, session: SessionDep) -> LakeCuration:
    return await service.get_lake_curation(session, lake=lake)


@router.patch("")
async def update_lake_curation(
    body: LakeCurationUpdate, lake: LakeDep, session: SessionDep, now: NowDep
) -> LakeCuration:
    """Sending `clarity` renews its time, even if the value is unchanged."""
    await service.update_lake(session, lake=lake, changes=body, now=now)
    return await service.get_lake_curation(session, lake=lake)


@router.put("/gauge")
async def set_lake_gauge(
    body: GaugeUpdate,
    background_tasks: BackgroundTasks,
    lake: LakeDep,
    session: SessionDep,
    session_factory: SessionFactoryDep,
    providers: ProvidersDep,
    now: NowDep,
) -> LakeCuration:
    """Ingestion starts after the response. A new offset shifts the stored readings; another series replaces them."""
    await set_gauge(session, lake_id=lake.id, changes=body, now=now)
    background_tasks.add_task(ingest_lake_gauge, session_factory, providers, lake_id=lake.id)
    return await service.get_lake_curation(session, lake=lake)


@router.delete("/gauge", status_code=HTTPStatus.NO_CONTENT)
async def delete_lake_gauge(lake: LakeDep, session: SessionDep, now: NowDep) -> None:
    """Deletes the gauge's readings too. Manual readings stay."""
    await delete_gauge(session, lake_id=lake.id, now=now)


@router.post("/level-readings", status_code=HTTPStatus.CREATED)
async def create_level_reading(body: LevelReadingCreate, lake: LakeDep, session: SessionDep, now: NowDep) -> LakeLevels:
    """`readAt` is capped at the server's time. A manual reading with the same `readAt` is replaced."""
    await add_manual_reading(session, lake_id=lake.id, reading=body, now=now)
    return await get_lake_levels(session, lake=lake, now=now)
