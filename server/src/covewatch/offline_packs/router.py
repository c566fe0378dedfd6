import asyncio
from http import HTTPStatus
from typing import Annotated

from fastapi import APIRouter, Depends, Query, Response

from covewatch.api.checksums import CHECKSUM_HEADERS_SPEC, build_checksum_headers
from covewatch.api.dependencies import NowDep, ProvidersDep
from covewatch.api.sessions import SessionDep, SessionFactoryDep
from covewatch.api.spooling import SpoolFileDep, build_spooled_response, read_chunks
from covewatch.billing.dependencies import require_pro_user
from covewatch.lakes.dependencies import LakeDep
from covewatch.offline_packs.data import write_pack_data
from covewatch.offline_packs.manifest import build_manifest
from covewatch.offline_packs.schemas import OfflinePackData, OfflinePackManifest

router = APIRouter(
    prefix="/lakes/{lake_id}/offline-pack", tags=["offline packs"], dependencies=[Depends(require_pro_user)]
)


@router.get("")
async def get_offline_pack_manifest(lake: LakeDep, session: SessionDep) -> OfflinePackManifest:
    """Pro only. To download the pack, request `/data` and each tile.

    Save each body, and compare the file with the `Covewatch-Content-Size` and `Covewatch-Content-MD5` headers.
    """
    return await build_manifest(session, lake_id=lake.id)


@router.get(
    "/data", response_model=OfflinePackData, responses={HTTPStatus.OK.value: {"headers": CHECKSUM_HEADERS_SPEC}}
)
async def get_offline_pack_data(
    lake: LakeDep,
    session: SessionDep,
    session_factory: SessionFactoryDep,
    providers: ProvidersDep,
    file: SpoolFileDep,
    now: NowDep,
    chart_version: Annotated[int | None, Query(alias="chartVersion", ge=0, description="The manifest's.")] = None,
) -> Response:
    """Pro only. Errors: 409 `offline_pack_changed` if the depth chart is no longer that of `chartVersion`."""
    # Release the request's connection before taking others from the same pool.
    await session.commit()
    await write_pack_data(file, session_factory, providers=providers, lake=lake, chart_version=chart_version, now=now)
    headers = await asyncio.to_thread(build_checksum_headers, read_chunks(file))
    return build_spooled_response(file, media_type="application/json", headers=headers)
