from http import HTTPStatus
from typing import Annotated

from fastapi import APIRouter, Depends, Query, Response

from covewatch.api.checksums import CHECKSUM_HEADERS_SPEC, build_checksum_headers
from covewatch.api.dependencies import NowDep, ProvidersDep, SettingsDep
from covewatch.api.sessions import SessionDep, SessionFactoryDep
from covewatch.billing.dependencies import require_pro_user
from covewatch.lakes.dependencies import LakeDep
from covewatch.offline_packs.data import render_pack_data
from covewatch.offline_packs.manifest import build_manifest
from covewatch.offline_packs.schemas import OfflinePackData, OfflinePackManifest

router = APIRouter(
    prefix="/lakes/{lake_id}/offline-pack", tags=["offline packs"], dependencies=[Depends(require_pro_user)]
)


@router.get("")
async def get_offline_pack_manifest(
    lake: LakeDep, session: SessionDep, session_factory: SessionFactoryDep, settings: SettingsDep
) -> OfflinePackManifest:
    """Pro only. To download the pack, request `/data` and each tile.

    Save each body, and compare the file with the `Covewatch-Content-Size` and `Covewatch-Content-MD5` headers.
    """
    # Release the request's connection before taking others from the same pool.
    await session.commit()
    return await build_manifest(session_factory, data_directory=settings.data_directory, lake_id=lake.id)


@router.get(
    "/data", response_model=OfflinePackData, responses={HTTPStatus.OK.value: {"headers": CHECKSUM_HEADERS_SPEC}}
)
async def get_offline_pack_data(
    lake: LakeDep,
    session: SessionDep,
    session_factory: SessionFactoryDep,
    providers: ProvidersDep,
    now: NowDep,
    chart_version: Annotated[int | None, Query(alias="chartVersion", ge=0, description="The manifest's.")] = None,
) -> Response:
    """Pro only. Errors: 409 `offline_pack_changed` if the depth chart is no longer that of `chartVersion`."""
    await session.commit()
    content = await render_pack_data(
        session_factory, providers=providers, lake=lake, chart_version=chart_version, now=now
    )
    return Response(content, media_type="application/json", headers=build_checksum_headers(content))
