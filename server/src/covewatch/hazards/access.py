"""Loads one hazard for a request, or raises the error that says why the user cannot have it."""

from uuid import UUID

from sqlalchemy import exists, select
from sqlalchemy.ext.asyncio import AsyncSession

from covewatch.accounts.models import User
from covewatch.hazards.errors import HazardDeletedError, HazardNotFoundError, NotHazardAuthorError
from covewatch.hazards.models import Hazard, HazardTombstone
from covewatch.hazards.rules import can_view_hazard


async def find_hazard(session: AsyncSession, *, hazard_id: UUID, for_update: bool = False) -> Hazard | None:
    """Return None if `hazard_id` was never used. Raise `HazardDeletedError` if its hazard was deleted."""
    hazard = await session.get(
        Hazard, hazard_id, populate_existing=True, with_for_update={"key_share": True} if for_update else None
    )
    if hazard is None and await session.scalar(select(exists().where(HazardTombstone.hazard_id == hazard_id))):
        raise HazardDeletedError
    return hazard


async def get_hazard(session: AsyncSession, *, hazard_id: UUID, for_update: bool = False) -> Hazard:
    hazard = await find_hazard(session, hazard_id=hazard_id, for_update=for_update)
    if hazard is None:
        raise HazardNotFoundError
    return hazard


async def get_visible_hazard(session: AsyncSession, *, hazard_id: UUID, viewer: User | None) -> Hazard:
    hazard = await get_hazard(session, hazard_id=hazard_id)
    if not can_view_hazard(hazard, viewer):
        raise HazardNotFoundError
    return hazard


async def lock_own_hazard(session: AsyncSession, *, hazard_id: UUID, author_id: UUID) -> Hazard:
    hazard = await get_hazard(session, hazard_id=hazard_id, for_update=True)
    if hazard.author_id != author_id:
        raise NotHazardAuthorError
    return hazard
