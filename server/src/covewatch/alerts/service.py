"""A user's opt-in and their latest position on a lake."""

from datetime import datetime
from uuid import UUID

from sqlalchemy import select, update
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from covewatch.accounts.service import lock_user
from covewatch.alerts.device_tokens import has_device_token
from covewatch.alerts.errors import AlertsNotEnabledError
from covewatch.alerts.models import AlertSubscription
from covewatch.alerts.rules import POSITION_RETENTION
from covewatch.alerts.schemas import AlertPositionUpdate, AlertSettings
from covewatch.auth.sessions import Authentication
from covewatch.lakes.placement import find_lake_id_for_position

EMPTY_POSITION_COLUMNS = dict.fromkeys(("lat", "lng", "position_observed_at"))


async def get_alert_settings(session: AsyncSession, *, authentication: Authentication) -> AlertSettings:
    subscription = await session.get(AlertSubscription, authentication.user.id)
    return AlertSettings(
        is_enabled=subscription is not None and subscription.is_enabled,
        has_device_token=await has_device_token(session, session_id=authentication.session_id),
        position_observed_at=subscription.position_observed_at if subscription else None,
    )


async def enable_alerts(session: AsyncSession, *, user_id: UUID) -> None:
    await lock_user(session, user_id=user_id)
    await session.execute(
        insert(AlertSubscription)
        .values(user_id=user_id, is_enabled=True)
        .on_conflict_do_update(index_elements=[AlertSubscription.user_id], set_={"is_enabled": True})
    )


async def disable_alerts(session: AsyncSession, *, user_id: UUID) -> None:
    statement = update(AlertSubscription).filter_by(user_id=user_id)
    await session.execute(statement.values(is_enabled=False, **EMPTY_POSITION_COLUMNS))


async def update_position(
    session: AsyncSession, *, user_id: UUID, position: AlertPositionUpdate, now: datetime
) -> None:
    """Ignore a position that is not on a lake, is older than the stored one or is already due for erasure."""
    subscription = await session.get(AlertSubscription, user_id, with_for_update={"key_share": True})
    if subscription is None or not subscription.is_enabled:
        raise AlertsNotEnabledError
    observed_at = min(position.observed_at or now, now)
    is_superseded = subscription.position_observed_at is not None and observed_at < subscription.position_observed_at
    if is_superseded or now - observed_at >= POSITION_RETENTION:
        return
    if await find_lake_id_for_position(session, lat=position.lat, lng=position.lng) is not None:
        subscription.lat, subscription.lng = position.lat, position.lng
        subscription.position_observed_at = observed_at


async def erase_expired_positions(session: AsyncSession, *, now: datetime) -> None:
    # Waiting for rows in an arbitrary order could deadlock with a delivery. The next run erases a skipped row.
    expired_user_ids = (
        select(AlertSubscription.user_id)
        .where(AlertSubscription.position_observed_at <= now - POSITION_RETENTION)
        .with_for_update(key_share=True, skip_locked=True)
    )
    statement = update(AlertSubscription).where(AlertSubscription.user_id.in_(expired_user_ids))
    await session.execute(statement.values(EMPTY_POSITION_COLUMNS))
