from fastapi import APIRouter

from covewatch.database import SessionDep
from covewatch.fishing import service
from covewatch.fishing.schemas import LakeClarity
from covewatch.lakes.dependencies import LakeDep

router = APIRouter(prefix="/lakes/{lake_id}", tags=["fishing"])


@router.get("/clarity")
async def get_lake_clarity(lake: LakeDep, session: SessionDep) -> LakeClarity:
    return await service.get_clarity(session, lake=lake)
