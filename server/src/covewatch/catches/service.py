"""An angler's writes. Each one is safe to replay, because the app retries until it receives a response."""

from datetime import datetime
from uuid import UUID

from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from covewatch.accounts.service import lock_user
from covewatch.catches.access import find_own_catch, lock_own_catch
from covewatch.catches.errors import CatchDeletedError, CatchLimitReachedError
from covewatch.catches.models import Catch, CatchTombstone
from covewatch.catches.queries import count_catches
from covewatch.catches.rules import FREE_CATCH_LIMIT, MAX_CLOCK_SKEW
from covewatch.catches.schemas import CatchCreate, CatchUpdate
from covewatch.catches.versions import record_catch_change, renew_log_version
from covewatch.errors import ClientIdConflictError, InvalidFieldError
from covewatch.fish_ids.queries import get_own_fish_id
from covewatch.lakes.access import load_lake
from covewatch.lakes.coordinates import check_coordinate_pair
from covewatch.photos.attachments import PhotoAttachment
from covewatch.photos.storage import PhotoStorage

REQUIRED_FIELD_NAMES = frozenset({"species_name", "caught_at"})


async def create_catch(
    session: AsyncSession, *, storage: PhotoStorage, user_id: UUID, is_pro: bool, fields: CatchCreate, now: datetime
) -> tuple[Catch, bool]:
    """Return the catch and whether this call created it."""
    await lock_user(session, user_id=user_id)
    if existing_catch := await find_own_catch(session, catch_id=fields.client_id, user_id=user_id):
        return existing_catch, False

    if not is_pro and await count_catches(session, user_id=user_id) >= FREE_CATCH_LIMIT:
        raise CatchLimitReachedError
    await _validate_catch(session, fields, now)
    columns = fields.model_dump(exclude={"client_id", "fish_id_id"}, by_alias=False)
    statement = insert(Catch).values(id=fields.client_id, user_id=user_id, created_at=now, updated_at=now, **columns)
    catch = await session.scalar(statement.on_conflict_do_nothing().returning(Catch))
    if catch is None:
        raise ClientIdConflictError

    if fields.fish_id_id is not None:
        fish_id = await get_own_fish_id(session, fish_id_id=fields.fish_id_id, user_id=user_id)
        catch.photo_id = await storage.copy_photo(fish_id.photo_id)
    await renew_log_version(session, user_id=user_id)
    return catch, True


async def update_catch(
    session: AsyncSession, *, catch_id: UUID, user_id: UUID, changes: CatchUpdate, now: datetime
) -> Catch:
    catch = await lock_own_catch(session, catch_id=catch_id, user_id=user_id)
    for field_name, value in changes.model_dump(exclude_unset=True, by_alias=False).items():
        if value is not None or field_name not in REQUIRED_FIELD_NAMES:
            setattr(catch, field_name, value)
    if session.is_modified(catch):
        # A flush before the validation would violate the foreign key if the lake does not exist.
        with session.no_autoflush:
            await _validate_catch(session, catch, now)
        await record_catch_change(session, catch=catch, now=now)
    return catch


async def delete_catch(session: AsyncSession, *, storage: PhotoStorage, catch_id: UUID, user_id: UUID) -> None:
    try:
        catch = await lock_own_catch(session, catch_id=catch_id, user_id=user_id)
    except CatchDeletedError:
        return
    await session.delete(catch)
    session.add(CatchTombstone(user_id=user_id, catch_id=catch_id))
    await renew_log_version(session, user_id=user_id)
    await session.commit()
    if catch.photo_id is not None:
        await storage.delete_photo(catch.photo_id)


def build_attachment(
    session: AsyncSession, *, storage: PhotoStorage, catch_id: UUID, user_id: UUID, now: datetime
) -> PhotoAttachment[Catch]:
    return PhotoAttachment(
        session=session,
        storage=storage,
        lock_row=lambda: lock_own_catch(session, catch_id=catch_id, user_id=user_id),
        on_change=lambda catch: record_catch_change(session, catch=catch, now=now),
    )


async def _validate_catch(session: AsyncSession, catch: Catch | CatchCreate, now: datetime) -> None:
    if catch.caught_at > now + MAX_CLOCK_SKEW:
        raise InvalidFieldError("caughtAt", "Choose a time that isn’t in the future.")
    check_coordinate_pair(lat=catch.lat, lng=catch.lng)
    if catch.lake_id is not None:
        await load_lake(session, lake_id=catch.lake_id)
