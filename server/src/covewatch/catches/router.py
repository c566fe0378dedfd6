from http import HTTPStatus
from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query, Response, UploadFile

from covewatch.api.dependencies import NowDep
from covewatch.api.pagination import DEFAULT_PAGE_SIZE
from covewatch.api.sessions import SessionDep
from covewatch.auth.dependencies import UserDep
from covewatch.billing.dependencies import IsProDep
from covewatch.catches import access, queries, service
from covewatch.catches.schemas import Catch, CatchCreate, CatchPage, CatchSummary, CatchUpdate
from covewatch.photos.errors import PhotoNotFoundError
from covewatch.photos.http import JPEG_RESPONSE_SPEC, PhotoStorageDep, build_photo_response
from covewatch.photos.storage import PhotoSize

MAX_PAGE_SIZE = 1000

router = APIRouter(prefix="/catches", tags=["catches"])


@router.get("")
async def list_catches(
    user: UserDep,
    session: SessionDep,
    limit: Annotated[int, Query(ge=1, le=MAX_PAGE_SIZE, description="At most 1,000.")] = DEFAULT_PAGE_SIZE,
    cursor: str | None = None,
) -> CatchPage:
    """Newest `caughtAt` first."""
    return await queries.list_catches(session, user_id=user.id, page_size=limit, cursor=cursor)


@router.post(
    "",
    status_code=HTTPStatus.CREATED,
    responses={HTTPStatus.OK: {"model": Catch, "description": "A replay of an earlier `clientId`"}},
)
async def create_catch(
    body: CatchCreate,
    response: Response,
    user: UserDep,
    is_pro: IsProDep,
    session: SessionDep,
    storage: PhotoStorageDep,
    now: NowDep,
) -> Catch:
    """Errors: 403 `catch_limit_reached`, 409 `client_id_conflict`, 410 `catch_deleted`."""
    catch, is_created = await service.create_catch(
        session, storage=storage, user_id=user.id, is_pro=is_pro, fields=body, now=now
    )
    if not is_created:
        response.status_code = HTTPStatus.OK
    return await queries.serialize_catch(session, catch=catch)


@router.get("/summary")
async def get_catch_summary(user: UserDep, is_pro: IsProDep, session: SessionDep) -> CatchSummary:
    return await queries.get_summary(session, user_id=user.id, is_pro=is_pro)


@router.get("/{catch_id}")
async def get_catch(catch_id: UUID, user: UserDep, session: SessionDep) -> Catch:
    """Errors: 404 `catch_not_found`, also for another user's catch, and 410 `catch_deleted`."""
    catch = await access.get_own_catch(session, catch_id=catch_id, user_id=user.id)
    return await queries.serialize_catch(session, catch=catch)


@router.patch("/{catch_id}")
async def update_catch(catch_id: UUID, body: CatchUpdate, user: UserDep, session: SessionDep, now: NowDep) -> Catch:
    catch = await service.update_catch(session, catch_id=catch_id, user_id=user.id, changes=body, now=now)
    return await queries.serialize_catch(session, catch=catch)


@router.delete("/{catch_id}", status_code=HTTPStatus.NO_CONTENT)
async def delete_catch(catch_id: UUID, user: UserDep, session: SessionDep, storage: PhotoStorageDep) -> None:
    await service.delete_catch(session, storage=storage, catch_id=catch_id, user_id=user.id)


@router.put("/{catch_id}/photo")
async def upload_catch_photo(
    catch_id: UUID, file: UploadFile, user: UserDep, session: SessionDep, storage: PhotoStorageDep, now: NowDep
) -> Catch:
    """Replaces the photo with a JPEG or PNG. Sending the same file again changes nothing."""
    attachment = service.build_attachment(session, storage=storage, catch_id=catch_id, user_id=user.id, now=now)
    return await queries.serialize_catch(session, catch=await attachment.set_photo(file.file))


@router.delete("/{catch_id}/photo")
async def delete_catch_photo(
    catch_id: UUID, user: UserDep, session: SessionDep, storage: PhotoStorageDep, now: NowDep
) -> Catch:
    attachment = service.build_attachment(session, storage=storage, catch_id=catch_id, user_id=user.id, now=now)
    return await queries.serialize_catch(session, catch=await attachment.remove_photo())


@router.get("/{catch_id}/photo", response_class=Response, responses={HTTPStatus.OK: JPEG_RESPONSE_SPEC})
async def get_catch_photo(
    catch_id: UUID,
    user: UserDep,
    session: SessionDep,
    storage: PhotoStorageDep,
    size: PhotoSize = PhotoSize.FULL,
    version: UUID | None = None,
) -> Response:
    """Serves the current photo. Needs the owner's token."""
    catch = await access.get_own_catch(session, catch_id=catch_id, user_id=user.id)
    if catch.photo_id is None:
        raise PhotoNotFoundError
    return build_photo_response(await storage.read_photo(catch.photo_id, size), is_cacheable=version == catch.photo_id)
