from http import HTTPStatus
from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Form, Response

from covewatch.api.dependencies import NowDep, ProvidersDep
from covewatch.api.sessions import SessionDep
from covewatch.auth.dependencies import UserDep
from covewatch.billing.dependencies import IsProDep
from covewatch.fish_ids import queries, quota, service
from covewatch.fish_ids.errors import FishIdNotConfiguredError
from covewatch.fish_ids.schemas import FishId, FishIdCreate, FishIdPage, FishIdQuota
from covewatch.photos.http import JPEG_RESPONSE_SPEC, PhotoStorageDep, build_photo_response
from covewatch.photos.storage import PhotoSize

router = APIRouter(prefix="/fish-ids", tags=["fish IDs"])


@router.get("")
async def list_fish_ids(user: UserDep, session: SessionDep, cursor: str | None = None) -> FishIdPage:
    """Newest first."""
    return await queries.list_fish_ids(session, user_id=user.id, cursor=cursor)


@router.post(
    "",
    status_code=HTTPStatus.CREATED,
    responses={HTTPStatus.OK: {"model": FishId, "description": "A replay of an earlier `clientId`"}},
)
async def create_fish_id(
    body: Annotated[FishIdCreate, Form(media_type="multipart/form-data")],
    response: Response,
    user: UserDep,
    is_pro: IsProDep,
    session: SessionDep,
    storage: PhotoStorageDep,
    providers: ProvidersDep,
    now: NowDep,
) -> FishId:
    """Only a 201 uses quota.

    Errors: 403 `fish_id_quota_reached`, 422 `no_fish_found`, 429 `rate_limited` after 20 photos without a fish in
    24 hours, 503 `fish_id_failed`, 503 `fish_id_not_configured`.
    """
    identifier = providers.fish_identifier
    if identifier is None:
        raise FishIdNotConfiguredError
    fish_id, is_created = await service.create_fish_id(
        session, identifier=identifier, storage=storage, user_id=user.id, is_pro=is_pro, fields=body, now=now
    )
    if not is_created:
        response.status_code = HTTPStatus.OK
    return FishId.model_validate(fish_id)


@router.get("/quota")
async def get_fish_id_quota(user: UserDep, is_pro: IsProDep, session: SessionDep, now: NowDep) -> FishIdQuota:
    return await quota.get_quota(session, user_id=user.id, is_pro=is_pro, now=now)


@router.get("/{fish_id_id}")
async def get_fish_id(fish_id_id: UUID, user: UserDep, session: SessionDep) -> FishId:
    return FishId.model_validate(await queries.get_own_fish_id(session, fish_id_id=fish_id_id, user_id=user.id))


@router.get("/{fish_id_id}/photo", response_class=Response, responses={HTTPStatus.OK: JPEG_RESPONSE_SPEC})
async def get_fish_id_photo(
    fish_id_id: UUID,
    user: UserDep,
    session: SessionDep,
    storage: PhotoStorageDep,
    size: PhotoSize = PhotoSize.FULL,
    version: UUID | None = None,
) -> Response:
    """Needs the owner's token."""
    fish_id = await queries.get_own_fish_id(session, fish_id_id=fish_id_id, user_id=user.id)
    jpeg = await storage.read_photo(fish_id.photo_id, size)
    return build_photo_response(jpeg, is_cacheable=version == fish_id.photo_id)
