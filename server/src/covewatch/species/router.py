from fastapi import APIRouter

from covewatch.api.sessions import SessionDep
from covewatch.species import service
from covewatch.species.schemas import FishSpeciesPage

router = APIRouter(tags=["species"])


@router.get("/species")
async def list_species(session: SessionDep) -> FishSpeciesPage:
    """The whole catalogue in one page, by common name."""
    return FishSpeciesPage(items=await service.list_species(session), next_cursor=None)
