from fastapi import APIRouter, Depends

from covewatch.api.sessions import SessionDep
from covewatch.billing.dependencies import require_pro_user
from covewatch.lakes.dependencies import LakeDep
from covewatch.zones import service
from covewatch.zones.schemas import FishingZonePage

router = APIRouter(prefix="/lakes/{lake_id}", tags=["fishing"])


@router.get("/zones", dependencies=[Depends(require_pro_user)])
async def list_fishing_zones(lake: LakeDep, session: SessionDep) -> FishingZonePage:
    """Pro only. Every zone in one page, by name. An unsupported lake has none."""
    return await service.list_public_zones(session, lake=lake)
