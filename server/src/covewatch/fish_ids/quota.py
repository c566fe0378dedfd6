"""The monthly quota. A pending attempt reserves one unit, so that parallel requests cannot exceed the limit."""

from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import ColumnElement, and_, delete, func, select, update
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from covewatch.accounts.service import lock_user
from covewatch.errors import ClientIdConflictError
from covewatch.fish_ids import rules
from covewatch.fish_ids.errors import FishIdFailedError, FishIdQuotaReachedError
from covewatch.fish_ids.models import AttemptStatus, FishIdAttempt
from covewatch.fish_ids.schemas import FishIdQuota
from covewatch.rate_limits import check_rate_limit

# Longer than the deadline of an attempt, so that a reservation expires only if its worker has stopped.
RESERVATION_DURATION = timedelta(seconds=30)


async def get_quota(session: AsyncSession, *, user_id: UUID, is_pro: bool, now: datetime) -> FishIdQuota:
    period = rules.get_quota_period(now)
    statement = select(func.count()).where(
        FishIdAttempt.user_id == user_id,
        FishIdAttempt.created_at >= period.start,
        FishIdAttempt.status != AttemptStatus.NO_FISH,
        ~_build_expiry_condition(now),
    )
    used = (await session.scalars(statement)).one()
    limit = rules.PRO_MONTHLY_LIMIT if is_pro else rules.FREE_MONTHLY_LIMIT
    return FishIdQuota(is_pro=is_pro, limit=limit, used=used, remaining=max(0, limit - used), resets_at=period.end)


async def reserve_quota(
    session: AsyncSession, *, client_id: UUID, user_id: UUID, is_pro: bool, now: datetime
) -> FishIdAttempt | None:
    """Return a new pending attempt, or None if `client_id` is a replay."""
    await lock_user(session, user_id=user_id)
    await session.execute(delete(FishIdAttempt).where(FishIdAttempt.user_id == user_id, _build_expiry_condition(now)))
    if await session.scalar(select(FishIdAttempt.id).filter_by(id=client_id, user_id=user_id)):
        return None

    if (await get_quota(session, user_id=user_id, is_pro=is_pro, now=now)).remaining == 0:
        raise FishIdQuotaReachedError(is_pro=is_pro)
    await _check_no_fish_limit(session, user_id, now)
    statement = insert(FishIdAttempt).values(
        id=client_id, user_id=user_id, status=AttemptStatus.PENDING, created_at=now
    )
    attempt = await session.scalar(statement.on_conflict_do_nothing().returning(FishIdAttempt))
    if attempt is None:
        raise ClientIdConflictError
    return attempt


async def complete_attempt(session: AsyncSession, *, attempt: FishIdAttempt, status: AttemptStatus) -> None:
    """Raise `FishIdFailedError` if the reservation expired, because another request may have taken its unit."""
    await lock_user(session, user_id=attempt.user_id)
    statement = update(FishIdAttempt).where(_build_identity_condition(attempt)).values(status=status)
    if await session.scalar(statement.returning(FishIdAttempt.id)) is None:
        raise FishIdFailedError


async def release_quota(session: AsyncSession, *, attempt: FishIdAttempt) -> None:
    await session.execute(delete(FishIdAttempt).where(_build_identity_condition(attempt)))


def _build_identity_condition(attempt: FishIdAttempt) -> ColumnElement[bool]:
    """A retry after the reservation expired has the same id and a later `created_at`."""
    return and_(FishIdAttempt.id == attempt.id, FishIdAttempt.created_at == attempt.created_at)


def _build_expiry_condition(now: datetime) -> ColumnElement[bool]:
    return and_(FishIdAttempt.status == AttemptStatus.PENDING, FishIdAttempt.created_at <= now - RESERVATION_DURATION)


async def _check_no_fish_limit(session: AsyncSession, user_id: UUID, now: datetime) -> None:
    statement = select(FishIdAttempt.created_at).where(
        FishIdAttempt.user_id == user_id,
        FishIdAttempt.created_at > now - rules.NO_FISH_LIMIT_WINDOW,
        FishIdAttempt.status == AttemptStatus.NO_FISH,
    )
    attempt_times = (await session.scalars(statement)).all()
    limit = rules.MAX_NO_FISH_COUNT
    message = f"You’ve reached the limit of {limit} photos without a fish in a day. Try again later."
    check_rate_limit(attempt_times, limit=limit, window=rules.NO_FISH_LIMIT_WINDOW, message=message, now=now)
