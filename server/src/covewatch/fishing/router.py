from fastapi import APIRouter

from covewatch.api.dependencies import NowDep, ProvidersDep
from covewatch.api.sessions import SessionDep
from covewatch.billing.dependencies import IsProDep
from covewatch.fishing import service
from covewatch.fishing.schemas import LakeClarity, LakeFishing
from covewatch.lakes.dependencies import LakeDep

router = APIRouter(prefix="/lakes/{lake_id}", tags=["fishing"])


@router.get("/clarity")
async def get_lake_clarity(lake: LakeDep, session: SessionDep) -> LakeClarity:
    return await service.get_clarity(session, lake=lake)


@router.get("/fishing")
async def get_lake_fishing(
    lake: LakeDep, is_pro: IsProDep, session: SessionDep, providers: ProvidersDep, now: NowDep
) -> LakeFishing:
    """The token is optional. An unsupported lake and a weather outage are both a 200."""
    return await service.get_lake_fishing(session, providers=providers, lake=lake, is_pro=is_pro, now=now)
