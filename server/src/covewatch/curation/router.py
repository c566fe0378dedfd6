from http import HTTPStatus
from uuid import UUID

from fastapi import APIRouter, BackgroundTasks, Depends, Response

from covewatch.api.dependencies import NowDep, ProvidersDep
from covewatch.api.sessions import SessionDep, SessionFactoryDep
from covewatch.auth.dependencies import require_moderator
from covewatch.curation import gauges, marinas, service
from covewatch.curation.schemas import GaugeTest, LakeCuration, LakeCurationUpdate, MarinaCreate, MarinaFields
from covewatch.lakes.dependencies import LakeDep
from covewatch.levels.ingestion import ingest_lake_gauge
from covewatch.levels.queries import get_lake_levels
from covewatch.levels.schemas import GaugeUpdate, LakeLevels, LevelReadingCreate
from covewatch.levels.service import add_manual_reading, delete_gauge, set_gauge
from covewatch.marinas.schemas import MarinaSummary
from covewatch.zones.schemas import FishingZone, FishingZoneCreate, FishingZoneUpdate
from covewatch.zones.service import create_zone, delete_zone, replace_zone

REPLAY_DESCRIPTION = "A replay of an earlier `clientId`, whose fields replace the stored ones"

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
    """Ingestion starts after the response. A new offset shifts the stored readings; another series archives them."""
    await set_gauge(session, lake_id=lake.id, changes=body, now=now)
    background_tasks.add_task(ingest_lake_gauge, session_factory, providers, lake_id=lake.id)
    return await service.get_lake_curation(session, lake=lake)


@router.delete("/gauge", status_code=HTTPStatus.NO_CONTENT)
async def delete_lake_gauge(lake: LakeDep, session: SessionDep, now: NowDep) -> None:
    """Archives the gauge's readings until it is set again. Manual readings stay."""
    await delete_gauge(session, lake_id=lake.id, now=now)


@router.post("/gauge-tests")
async def run_gauge_test(
    body: GaugeUpdate, lake: LakeDep, session: SessionDep, providers: ProvidersDep, now: NowDep
) -> GaugeTest:
    """Asks USGS for a gauge's latest reading, and saves nothing. Errors: 503 `levels_unavailable`."""
    # Release the connection during the provider call.
    await session.commit()
    return await gauges.run_gauge_test(usgs=providers.levels, lake=lake, candidate=body, now=now)


@router.post("/level-readings", status_code=HTTPStatus.CREATED)
async def create_level_reading(body: LevelReadingCreate, lake: LakeDep, session: SessionDep, now: NowDep) -> LakeLevels:
    """`readAt` is capped at the server's time. The manual readings within 30 minutes of it are replaced."""
    await add_manual_reading(session, lake_id=lake.id, reading=body, now=now)
    return await get_lake_levels(session, lake=lake, now=now)


@router.post(
    "/marinas",
    status_code=HTTPStatus.CREATED,
    responses={HTTPStatus.OK: {"model": MarinaSummary, "description": REPLAY_DESCRIPTION}},
)
async def create_marina(body: MarinaCreate, response: Response, lake: LakeDep, session: SessionDep) -> MarinaSummary:
    """Errors: 409 `client_id_conflict`, 422 `marina_not_on_lake`."""
    marina, is_created = await marinas.create_marina(session, lake_id=lake.id, fields=body)
    if not is_created:
        response.status_code = HTTPStatus.OK
    return MarinaSummary.model_validate(marina)


@router.put("/marinas/{marina_id}")
async def replace_marina(marina_id: UUID, body: MarinaFields, lake: LakeDep, session: SessionDep) -> MarinaSummary:
    """Keeps the marina's fuel reports."""
    marina = await marinas.replace_marina(session, lake_id=lake.id, marina_id=marina_id, fields=body)
    return MarinaSummary.model_validate(marina)


@router.delete("/marinas/{marina_id}", status_code=HTTPStatus.NO_CONTENT)
async def delete_marina(marina_id: UUID, lake: LakeDep, session: SessionDep) -> None:
    """Deletes its fuel reports too. Succeeds also if the lake has no such marina."""
    await marinas.delete_marina(session, lake_id=lake.id, marina_id=marina_id)


@router.post(
    "/zones",
    status_code=HTTPStatus.CREATED,
    responses={HTTPStatus.OK: {"model": FishingZone, "description": REPLAY_DESCRIPTION}},
)
async def create_fishing_zone(
    body: FishingZoneCreate, response: Response, lake: LakeDep, session: SessionDep
) -> FishingZone:
    """Errors: 422 `invalid_zone_polygon`, whose message says that the ring crosses itself or misses the lake."""
    zone, is_created = await create_zone(session, lake_id=lake.id, fields=body)
    if not is_created:
        response.status_code = HTTPStatus.OK
    return zone


@router.put("/zones/{zone_id}")
async def replace_fishing_zone(
    zone_id: UUID, body: FishingZoneUpdate, lake: LakeDep, session: SessionDep
) -> FishingZone:
    return await replace_zone(session, lake_id=lake.id, zone_id=zone_id, fields=body)


@router.delete("/zones/{zone_id}", status_code=HTTPStatus.NO_CONTENT)
async def delete_fishing_zone(zone_id: UUID, lake: LakeDep, session: SessionDep) -> None:
    """Succeeds also if the lake has no such zone."""
    await delete_zone(session, lake_id=lake.id, zone_id=zone_id)
