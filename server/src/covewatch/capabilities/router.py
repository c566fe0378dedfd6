from fastapi import APIRouter

from covewatch.api.dependencies import ProvidersDep, SettingsDep
from covewatch.api.schemas import ApiModel

router = APIRouter(tags=["capabilities"])


class Capabilities(ApiModel):
    """Which optional services the operator has configured."""

    billing: bool
    fish_id: bool
    push: bool


@router.get("/capabilities")
async def get_capabilities(settings: SettingsDep, providers: ProvidersDep) -> Capabilities:
    return Capabilities(
        billing=settings.billing is not None,
        fish_id=providers.fish_identifier is not None,
        push=providers.push_sender is not None,
    )
