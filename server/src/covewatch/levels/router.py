from fastapi import APIRouter

from covewatch.api.dependencies import NowDep
from covewatch.api.sessions import SessionDep
from covewatch.lakes.dependencies import LakeDep
from covewatch.levels import queries
from covewatch.levels.schemas import LakeLevels

router = APIRouter(prefix="/lakes/{lake_id}", tags=["levels"])


@router.get("/levels")
async def get_lake_levels(lake: LakeDep, session: SessionDep, now: NowDep) -> LakeLevels:
    return await queries.get_lake_levels(session, lake=lake, now=now)
