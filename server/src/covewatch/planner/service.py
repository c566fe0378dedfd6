from datetime import date, datetime
from uuid import UUID
from zoneinfo import ZoneInfo

from sqlalchemy import delete, select, update
from sqlalchemy.ext.asyncio import AsyncSession

from covewatch.accounts.service import lock_user
from covewatch.lakes.access import load_lake
from covewatch.lakes.models import Lake
from covewatch.planner import schemas
from covewatch.planner.errors import DateOutOfRangeError
from covewatch.planner.forecasts import LakeForecast, find_lake_forecast
from covewatch.planner.models import DayPlan
from covewatch.planner.outlook import build_day_outlook
from covewatch.planner.serialization import serialize_plan
from covewatch.providers import Providers
from covewatch.weather.errors import ForecastUnavailableError
from covewatch.weather.rules import list_detailed_dates


async def load_day_outlook(
    session: AsyncSession, *, providers: Providers, lake: Lake, local_date: date | None, now: datetime
) -> tuple[schemas.DayOutlook, LakeForecast]:
    """Return the outlook and the forecast behind it. `local_date` defaults to today. Commits `session`."""
    selectable_dates = list_detailed_dates(now, ZoneInfo(lake.time_zone))
    local_date = local_date or selectable_dates[0]
    if local_date not in selectable_dates:
        raise DateOutOfRangeError
    forecast = await find_lake_forecast(session, providers=providers, lake=lake)
    if forecast and (outlook := build_day_outlook(forecast, local_date=local_date, now=now)):
        return outlook, forecast
    raise ForecastUnavailableError


async def save_plan(
    session: AsyncSession, *, providers: Providers, user_id: UUID, fields: schemas.DayPlanCreate, now: datetime
) -> tuple[schemas.DayPlan, bool]:
    """Return the plan and whether this call created it."""
    lake = await load_lake(session, lake_id=fields.lake_id)
    outlook, forecast = await load_day_outlook(session, providers=providers, lake=lake, local_date=fields.date, now=now)

    await lock_user(session, user_id=user_id)
    key = {"user_id": user_id, "lake_id": lake.id, "date": fields.date}
    existing_plan = await session.scalar(select(DayPlan).filter_by(**key))
    plan = existing_plan or DayPlan(**key)
    if "notes" in fields.model_fields_set:
        plan.notes = fields.notes or None
    plan.best_window_start = outlook.best_window.start.utc if outlook.best_window else None
    plan.best_window_end = outlook.best_window.end.utc if outlook.best_window else None
    plan.saved_at = now
    session.add(plan)
    await session.flush()
    return serialize_plan(plan, lake=lake, forecast=forecast, now=now), existing_plan is None


async def set_plan_notes(session: AsyncSession, *, plan_id: UUID, user_id: UUID, notes: str | None) -> None:
    await session.execute(update(DayPlan).filter_by(id=plan_id, user_id=user_id).values(notes=notes or None))


async def delete_plan(session: AsyncSession, *, plan_id: UUID, user_id: UUID) -> None:
    await lock_user(session, user_id=user_id)
    await session.execute(delete(DayPlan).filter_by(id=plan_id, user_id=user_id))
