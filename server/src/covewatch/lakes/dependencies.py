from typing import Annotated
from uuid import UUID

from fastapi import Depends

from covewatch.api.sessions import SessionDep
from covewatch.lakes.errors import LakeNotFoundError
from covewatch.lakes.models import Lake


async def require_lake(lake_id: UUID, session: SessionDep) -> Lake:
    lake = await session.get(Lake, lake_id)
    if lake is None:
        raise LakeNotFoundError
    return lake


# The lake of the path parameter `lake_id`.
LakeDep = Annotated[Lake, Depends(require_lake)]
