from http import HTTPStatus
from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, BackgroundTasks, Query, Response, UploadFile

from covewatch.alerts.delivery import send_hazard_alerts
from covewatch.api.dependencies import NowDep, ProvidersDep
from covewatch.api.sessions import SessionDep, SessionFactoryDep
from covewatch.api.spooling import SpoolFileDep, build_spooled_response
from covewatch.auth.dependencies import OptionalUserDep, UserDep
from covewatch.flags.alerts import build_auto_hide_alerts, send_alerts
from covewatch.hazards import access, exports, gpx, photos, queries, service, sync, votes
from covewatch.hazards.schemas import (
    Hazard,
    HazardCreate,
    HazardDelta,
    HazardDetail,
    HazardUpdate,
    OwnHazardPage,
    VoteCreate,
    VoteResult,
)
from covewatch.lakes.access import load_lake
from covewatch.photos.errors import PhotoNotFoundError
from covewatch.photos.http import JPEG_RESPONSE_SPEC, PhotoStorageDep, build_photo_response
from covewatch.photos.storage import PhotoSize

router = APIRouter(tags=["hazards"])


@router.get("/lakes/{lake_id}/hazards")
async def get_hazard_delta(
    lake_id: UUID,
    session_factory: SessionFactoryDep,
    since_revision: Annotated[int, Query(alias="sinceRevision", ge=0)] = 0,
    cursor: str | None = None,
) -> HazardDelta:
    """Reload the lake from revision 0 when `syncEpoch` changes or `revision` is below `sinceRevision`."""
    return await sync.get_hazard_delta(session_factory, lake_id=lake_id, since_revision=since_revision, cursor=cursor)


@router.get("/lakes/{lake_id}/hazards.gpx", response_class=Response, responses={HTTPStatus.OK: gpx.GPX_RESPONSE_SPEC})
async def export_hazards_gpx(
    lake_id: UUID, session: SessionDep, session_factory: SessionFactoryDep, file: SpoolFileDep, now: NowDep
) -> Response:
    """One GPX 1.1 waypoint for each hazard that is not hidden."""
    lake = await load_lake(session, lake_id=lake_id)
    # Release the request's connection before taking another from the same pool.
    await session.commit()
    await exports.write_gpx(file, session_factory, lake=lake, now=now)
    headers = {"Content-Disposition": f'attachment; filename="{gpx.build_file_name(lake.name)}"'}
    return build_spooled_response(file, media_type=gpx.GPX_MEDIA_TYPE, headers=headers)


@router.get("/me/hazards")
async def list_own_hazards(user: UserDep, session: SessionDep, cursor: str | None = None) -> OwnHazardPage:
    """Newest first, including hidden hazards."""
    return await queries.list_own_hazards(session, author_id=user.id, cursor=cursor)


@router.post(
    "/hazards",
    status_code=HTTPStatus.CREATED,
    responses={HTTPStatus.OK: {"model": Hazard, "description": "A replay of an earlier `clientId`"}},
)
async def create_hazard(
    body: HazardCreate,
    response: Response,
    background_tasks: BackgroundTasks,
    user: UserDep,
    session: SessionDep,
    session_factory: SessionFactoryDep,
    providers: ProvidersDep,
    now: NowDep,
) -> Hazard:
    hazard, is_created = await service.create_hazard(session, author_id=user.id, report=body, now=now)
    if not is_created:
        response.status_code = HTTPStatus.OK
    elif providers.push_sender is not None:
        background_tasks.add_task(
            send_hazard_alerts, session_factory, push_sender=providers.push_sender, hazard=hazard, now=now
        )
    return Hazard.model_validate(hazard)


@router.get("/hazards/{hazard_id}")
async def get_hazard(hazard_id: UUID, viewer: OptionalUserDep, session: SessionDep) -> HazardDetail:
    """The token is optional. A hidden hazard is a 404 except for its author and moderators."""
    hazard = await access.get_visible_hazard(session, hazard_id=hazard_id, viewer=viewer)
    return await queries.build_hazard_detail(session, hazard=hazard, viewer=viewer)


@router.patch("/hazards/{hazard_id}")
async def update_hazard(hazard_id: UUID, body: HazardUpdate, user: UserDep, session: SessionDep, now: NowDep) -> Hazard:
    """A move of more than 25 m clears the confirm and gone votes."""
    hazard = await service.update_hazard(session, hazard_id=hazard_id, author_id=user.id, changes=body, now=now)
    return Hazard.model_validate(hazard)


@router.delete("/hazards/{hazard_id}", status_code=HTTPStatus.NO_CONTENT)
async def delete_hazard(hazard_id: UUID, user: UserDep, session: SessionDep, storage: PhotoStorageDep) -> None:
    await service.delete_hazard(session, storage=storage, hazard_id=hazard_id, author_id=user.id)


@router.post("/hazards/{hazard_id}/votes")
async def create_hazard_vote(
    hazard_id: UUID,
    body: VoteCreate,
    background_tasks: BackgroundTasks,
    user: UserDep,
    session: SessionDep,
    providers: ProvidersDep,
    now: NowDep,
) -> VoteResult:
    """A repeated vote succeeds and changes nothing."""
    outcome = await votes.cast_vote(session, hazard_id=hazard_id, user_id=user.id, vote=body, now=now)
    detail = await queries.build_hazard_detail(session, hazard=outcome.hazard, viewer=user)
    if outcome.has_triggered_auto_hide:
        item_description = f"A hazard ({detail.type}) on {detail.lake_name}"
        alerts = await build_auto_hide_alerts(session, item_description=item_description)
        background_tasks.add_task(send_alerts, providers.mail_sender, alerts)
    return VoteResult(hazard=detail if outcome.hazard.hidden_at is None else None)


@router.put("/hazards/{hazard_id}/photo")
async def upload_hazard_photo(
    hazard_id: UUID, file: UploadFile, user: UserDep, session: SessionDep, storage: PhotoStorageDep, now: NowDep
) -> Hazard:
    """Replaces the photo with a JPEG or PNG. Sending the same file again changes nothing."""
    attachment = photos.build_attachment(session, storage=storage, hazard_id=hazard_id, author_id=user.id, now=now)
    return Hazard.model_validate(await attachment.set_photo(file.file))


@router.delete("/hazards/{hazard_id}/photo")
async def delete_hazard_photo(
    hazard_id: UUID, user: UserDep, session: SessionDep, storage: PhotoStorageDep, now: NowDep
) -> Hazard:
    attachment = photos.build_attachment(session, storage=storage, hazard_id=hazard_id, author_id=user.id, now=now)
    return Hazard.model_validate(await attachment.remove_photo())


@router.get("/hazards/{hazard_id}/photo", response_class=Response, responses={HTTPStatus.OK: JPEG_RESPONSE_SPEC})
async def get_hazard_photo(
    hazard_id: UUID,
    viewer: OptionalUserDep,
    session: SessionDep,
    storage: PhotoStorageDep,
    size: PhotoSize = PhotoSize.FULL,
    version: UUID | None = None,
) -> Response:
    """Serves the current photo. The token is needed only while the hazard is hidden."""
    hazard = await access.get_visible_hazard(session, hazard_id=hazard_id, viewer=viewer)
    if hazard.photo_id is None:
        raise PhotoNotFoundError
    jpeg = await storage.read_photo(hazard.photo_id, size)
    return build_photo_response(jpeg, is_cacheable=hazard.hidden_at is None and version == hazard.photo_id)
