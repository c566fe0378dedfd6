"""An author's writes. Each one is safe to replay, because the app retries until it receives a response."""

from datetime import datetime
from uuid import UUID

from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from covewatch.accounts.service import lock_user
from covewatch.contributions.models import ContributionKind
from covewatch.contributions.service import record_contribution
from covewatch.errors import ClientIdConflictError
from covewatch.hazards.access import find_hazard, lock_own_hazard
from covewatch.hazards.errors import HazardDeletedError, HazardNotOnWaterError
from covewatch.hazards.models import Hazard
from covewatch.hazards.revisions import (
    record_hazard_change,
    record_hazard_deletion,
    record_hazard_move,
    reserve_revision,
    update_hazards,
)
from covewatch.hazards.rules import MAX_SAME_POSITION_DISTANCE_METERS
from covewatch.hazards.schemas import HazardCreate, HazardUpdate
from covewatch.hazards.votes import clear_position_votes
from covewatch.lakes.geometry import WGS84_ELLIPSOID
from covewatch.lakes.placement import find_lake_id_for_position
from covewatch.levels.hazard_levels import assign_hazard_levels, find_level_ft
from covewatch.photos.storage import PhotoStorage


async def create_hazard(
    session: AsyncSession, *, author_id: UUID, report: HazardCreate, now: datetime
) -> tuple[Hazard, bool]:
    """Return the hazard and whether this call created it."""
    await lock_user(session, user_id=author_id)
    if existing_hazard := await find_hazard(session, hazard_id=report.client_id):
        if existing_hazard.author_id != author_id:
            raise ClientIdConflictError
        return existing_hazard, False

    lake_id = await _get_lake_id_for_position(session, lat=report.lat, lng=report.lng)
    await record_contribution(session, user_id=author_id, kind=ContributionKind.REPORT, now=now)
    observed_at = min(report.observed_at or now, now)
    level_ft = await find_level_ft(session, lake_id=lake_id, observed_at=observed_at)
    statement = insert(Hazard).values(
        id=report.client_id,
        lake_id=lake_id,
        revision=await reserve_revision(session, lake_id=lake_id),
        author_id=author_id,
        type=report.type,
        lat=report.lat,
        lng=report.lng,
        note=report.note or None,
        depth_ft=report.depth_ft,
        level_ft_at_report=level_ft,
        level_ft_at_depth=None if report.depth_ft is None else level_ft,
        observed_at=observed_at,
        created_at=now,
        updated_at=now,
    )
    hazard = await session.scalar(statement.on_conflict_do_nothing(index_elements=[Hazard.id]).returning(Hazard))
    if hazard is None:
        # The user lock serializes this author's replays, so the concurrent insert was another user's.
        raise ClientIdConflictError
    return hazard, True


async def update_hazard(
    session: AsyncSession, *, hazard_id: UUID, author_id: UUID, changes: HazardUpdate, now: datetime
) -> Hazard:
    hazard = await lock_own_hazard(session, hazard_id=hazard_id, author_id=author_id)
    lat = hazard.lat if changes.lat is None else changes.lat
    lng = hazard.lng if changes.lng is None else changes.lng
    has_moved = (lat, lng) != (hazard.lat, hazard.lng)
    lake_id = await _get_lake_id_for_position(session, lat=lat, lng=lng) if has_moved else hazard.lake_id
    move_distance_meters = WGS84_ELLIPSOID.line_length([hazard.lng, lng], [hazard.lat, lat])

    hazard.lat, hazard.lng = lat, lng
    hazard.type = changes.type or hazard.type
    if "note" in changes.model_fields_set:
        hazard.note = changes.note or None
    if "depth_ft" in changes.model_fields_set and changes.depth_ft != hazard.depth_ft:
        hazard.depth_ft = changes.depth_ft
        hazard.depth_edited_at = max(hazard.observed_at, min(changes.edited_at or now, now))

    if lake_id != hazard.lake_id:
        await assign_hazard_levels(session, hazard=hazard, lake_id=lake_id)
        await record_hazard_move(session, hazard=hazard, new_lake_id=lake_id, now=now)
    elif session.is_modified(hazard):
        await assign_hazard_levels(session, hazard=hazard, lake_id=lake_id)
        await record_hazard_change(session, hazard=hazard, now=now)
    if move_distance_meters > MAX_SAME_POSITION_DISTANCE_METERS:
        await clear_position_votes(session, hazard=hazard)
    return hazard


async def delete_hazard(session: AsyncSession, *, storage: PhotoStorage, hazard_id: UUID, author_id: UUID) -> None:
    try:
        hazard = await lock_own_hazard(session, hazard_id=hazard_id, author_id=author_id)
    except HazardDeletedError:
        return
    await record_hazard_deletion(session, hazard=hazard)
    await session.delete(hazard)
    await session.commit()
    if hazard.photo_id is not None:
        await storage.delete_photo(hazard.photo_id)


async def anonymize_hazards(session: AsyncSession, *, author_id: UUID, now: datetime) -> None:
    """Remove the author from their hazards. The new revisions make phones drop the id too."""
    await update_hazards(session, condition=Hazard.author_id == author_id, values={"author_id": None}, now=now)


async def _get_lake_id_for_position(session: AsyncSession, *, lat: float, lng: float) -> UUID:
    lake_id = await find_lake_id_for_position(session, lat=lat, lng=lng)
    if lake_id is None:
        raise HazardNotOnWaterError
    return lake_id
