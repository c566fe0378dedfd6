from typing import Literal

from fastapi import APIRouter
from sqlalchemy import select

from covewatch.api.schemas import ApiModel
from covewatch.api.sessions import SessionDep

router = APIRouter(tags=["health"])


class Health(ApiModel):
    status: Literal["ok"]


@router.get("/health")
async def get_health(session: SessionDep) -> Health:
    """Answers 503 while the database is unreachable."""
    await session.execute(select(1))
    return Health(status="ok")
