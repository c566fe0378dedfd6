"""Reads saved plans. Without Pro they have no comparison, which would reveal the day outlook."""

from collections.abc import Sequence
from dataclasses import dataclass
from datetime import date, datetime
from uuid import UUID
from zoneinfo import ZoneInfo

from pydantic import BaseModel
from sqlalchemy import select, tuple_
from sqlalchemy.ext.asyncio import AsyncSession

from covewatch.api.pagination import DEFAULT_PAGE_SIZE, decode_cursor, split_page
from covewatch.database import SessionFactory
from covewatch.lakes.models import Lake
from covewatch.planner import schemas
from covewatch.planner.errors import DayPlanNotFoundError
from covewatch.planner.forecasts import find_lake_forecast, load_forecasts_by_lake_id
from covewatch.planner.models import DayPlan
from covewatch.planner.serialization import serialize_plan
from covewatch.providers import Providers

# Below the five concurrent requests that the forecast provider allows.
MAX_COMPARED_LAKE_COUNT = 4
PLAN_QUERY = select(DayPlan, Lake).join_from(DayPlan, Lake)


class DayPlanCursor(BaseModel):
    date: date
    id: UUID


@dataclass(frozen=True)
class PlanRow:
    plan: DayPlan
    lake: Lake

    def is_past(self, now: datetime) -> bool:
        return self.plan.date < now.astimezone(ZoneInfo(self.lake.time_zone)).date()


async def get_plan(
    session: AsyncSession, *, providers: Providers, plan_id: UUID, user_id: UUID, is_pro: bool, now: datetime
) -> schemas.DayPlan:
    result = await session.execute(PLAN_QUERY.where(DayPlan.id == plan_id, DayPlan.user_id == user_id))
    if (columns := result.one_or_none()) is None:
        raise DayPlanNotFoundError
    row = PlanRow(*columns)
    is_compared = is_pro and not row.is_past(now)
    forecast = await find_lake_forecast(session, providers=providers, lake=row.lake) if is_compared else None
    return serialize_plan(row.plan, lake=row.lake, forecast=forecast, now=now)


async def list_plans(
    session: AsyncSession,
    *,
    session_factory: SessionFactory,
    providers: Providers,
    user_id: UUID,
    is_pro: bool,
    lake_id: UUID | None,
    cursor: str | None,
    now: datetime,
) -> schemas.DayPlanPage:
    statement = PLAN_QUERY.where(DayPlan.user_id == user_id).order_by(DayPlan.date.desc(), DayPlan.id.desc())
    if lake_id is not None:
        statement = statement.where(DayPlan.lake_id == lake_id)
    if cursor is not None:
        last_key = decode_cursor(cursor, DayPlanCursor)
        statement = statement.where(tuple_(DayPlan.date, DayPlan.id) < (last_key.date, last_key.id))
    rows, next_cursor = split_page(
        [PlanRow(plan, lake) for plan, lake in await session.execute(statement.limit(DEFAULT_PAGE_SIZE + 1))],
        page_size=DEFAULT_PAGE_SIZE,
        get_sort_key=lambda row: DayPlanCursor(date=row.plan.date, id=row.plan.id),
    )

    # Release this connection first: requests that hold one while waiting for more can exhaust the pool.
    await session.commit()
    lakes = _select_compared_lakes(rows, now) if is_pro else []
    forecasts = await load_forecasts_by_lake_id(session_factory, providers=providers, lakes=lakes)
    items = [serialize_plan(row.plan, lake=row.lake, forecast=forecasts.get(row.lake.id), now=now) for row in rows]
    return schemas.DayPlanPage(items=items, next_cursor=next_cursor)


def _select_compared_lakes(rows: Sequence[PlanRow], now: datetime) -> list[Lake]:
    """Prefer the lakes with the earliest upcoming plans. `rows` descend by date."""
    lakes = dict.fromkeys(row.lake for row in reversed(rows) if not row.is_past(now))
    return list(lakes)[:MAX_COMPARED_LAKE_COUNT]
