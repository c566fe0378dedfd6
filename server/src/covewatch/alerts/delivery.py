"""Alerts the users near a new hazard. An alert is counted before it is sent, so no failure can exceed the cap."""

import asyncio
import logging
from datetime import datetime
from uuid import UUID

from sqlalchemy import ColumnElement, false, func, select
from sqlalchemy.exc import SQLAlchemyError
from sqlalchemy.ext.asyncio import AsyncSession

from covewatch.alerts.device_tokens import load_push_tokens_by_user_id
from covewatch.alerts.models import AlertSubscription
from covewatch.alerts.rules import (
    ALERT_RADIUS_METERS,
    MAX_ALERTS_PER_WINDOW,
    POSITION_RETENTION,
    PUSH_TIMEOUT_SECONDS,
    format_alert_body,
    format_alert_title,
    list_times_in_cap_window,
)
from covewatch.alerts.sender import PushPayload, PushSender, PushToken
from covewatch.database import SessionFactory
from covewatch.hazards.models import Hazard
from covewatch.lakes.models import Lake

logger = logging.getLogger(__name__)

MAX_CONCURRENT_SENDS_PER_HAZARD = 20


async def send_hazard_alerts(
    session_factory: SessionFactory, *, push_sender: PushSender, hazard: Hazard, now: datetime
) -> None:
    """Run this as a background task, which starts after the commit and the response."""
    try:
        async with session_factory.begin() as session:
            lake = await session.get_one(Lake, hazard.lake_id)
            tokens_by_user_id = await _reserve_alerts(session, hazard, now)
    except SQLAlchemyError:
        # An exception after the response makes uvicorn close the connection, which may carry the next request.
        logger.exception("Cannot select the recipients of a hazard alert")
        return

    semaphore = asyncio.Semaphore(MAX_CONCURRENT_SENDS_PER_HAZARD)
    async with asyncio.TaskGroup() as tasks:
        for user_id, tokens in tokens_by_user_id.items():
            payload = PushPayload(
                title=format_alert_title(hazard.type, lake.name),
                body=format_alert_body(now - hazard.observed_at),
                data={"hazardId": str(hazard.id), "lakeId": str(lake.id)},
                tokens=tokens,
            )
            tasks.create_task(_send_alert(push_sender, user_id, payload, semaphore))


async def _reserve_alerts(session: AsyncSession, hazard: Hazard, now: datetime) -> dict[UUID, list[PushToken]]:
    """Count one alert for each recipient, and return their tokens."""
    statement = (
        select(AlertSubscription)
        .where(
            _build_proximity_condition(hazard),
            AlertSubscription.position_observed_at > now - POSITION_RETENTION,
            AlertSubscription.user_id != hazard.author_id,
        )
        # Parallel reports lock their common recipients in the same order.
        .order_by(AlertSubscription.user_id)
        .with_for_update(key_share=True)
    )
    subscriptions_by_user_id = {row.user_id: row for row in await session.scalars(statement)}
    tokens_by_user_id = await load_push_tokens_by_user_id(session, user_ids=list(subscriptions_by_user_id), now=now)

    tokens_by_recipient_id = {}
    for user_id, tokens in tokens_by_user_id.items():
        subscription = subscriptions_by_user_id[user_id]
        alert_times = list_times_in_cap_window(subscription.recent_alert_times, now)
        if len(alert_times) < MAX_ALERTS_PER_WINDOW:
            subscription.recent_alert_times = [*alert_times, now]
            tokens_by_recipient_id[user_id] = tokens
    return tokens_by_recipient_id


def _build_proximity_condition(hazard: Hazard) -> ColumnElement[bool]:
    # Must equal the expression of ix_alert_subscriptions_position.
    user_position = func.geography(func.ST_MakePoint(AlertSubscription.lng, AlertSubscription.lat))
    hazard_position = func.geography(func.ST_MakePoint(hazard.lng, hazard.lat))
    # The last argument selects the great-circle distance, which the app's nearby list uses too.
    return func.ST_DWithin(user_position, hazard_position, ALERT_RADIUS_METERS, false())


async def _send_alert(
    push_sender: PushSender, user_id: UUID, payload: PushPayload, semaphore: asyncio.Semaphore
) -> None:
    try:
        async with semaphore, asyncio.timeout(PUSH_TIMEOUT_SECONDS):
            await push_sender.send(user_id, payload)
    except Exception:
        # The operator's sender can raise any exception, and one recipient's must not cancel the other sends.
        logger.exception("PushSender.send failed; the alert is not retried")
