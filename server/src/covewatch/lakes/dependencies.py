from typing import Annotated
from uuid import UUID

from fastapi import Depends

from covewatch.api.sessions import SessionDep
from covewatch.lakes.access import load_lake
from covewatch.lakes.models import Lake


async def require_lake(lake_id: UUID, session: SessionDep) -> Lake:
    return await load_lake(session, lake_id=lake_id)


# The lake of the path parameter `lake_id`.
LakeDep = Annotated[Lake, Depends(require_lake)]
