from fastapi import APIRouter

from covewatch.dependencies import SettingsDep
from covewatch.schemas import ApiModel

router = APIRouter(tags=["capabilities"])


class Capabilities(ApiModel):
    """Which optional services the operator has configured."""

    billing: bool


@router.get("/capabilities")
async def get_capabilities(settings: SettingsDep) -> Capabilities:
    return Capabilities(billing=settings.billing is not None)
