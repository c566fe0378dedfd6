from datetime import date
from http import HTTPStatus
from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Depends, Query, Response

from covewatch.api.dependencies import NowDep, ProvidersDep
from covewatch.api.sessions import SessionDep, SessionFactoryDep
from covewatch.auth.dependencies import UserDep
from covewatch.billing.dependencies import IsProDep, ProUserDep, require_pro_user
from covewatch.lakes.dependencies import LakeDep
from covewatch.planner import queries, service
from covewatch.planner.schemas import DayOutlook, DayPlan, DayPlanCreate, DayPlanPage, DayPlanUpdate

outlook_router = APIRouter(prefix="/lakes/{lake_id}", tags=["planner"])
plans_router = APIRouter(prefix="/day-plans", tags=["planner"])


@outlook_router.get("/day-outlook", dependencies=[Depends(require_pro_user)])
async def get_day_outlook(
    lake: LakeDep,
    session: SessionDep,
    providers: ProvidersDep,
    now: NowDep,
    local_date: Annotated[date | None, Query(alias="date", description="Defaults to today at the lake.")] = None,
) -> DayOutlook:
    """Errors: 403 `pro_required`, 422 `date_out_of_range`, 503 `forecast_unavailable`."""
    outlook, _ = await service.load_day_outlook(session, providers=providers, lake=lake, local_date=local_date, now=now)
    return outlook


@plans_router.get("")
async def list_day_plans(
    user: UserDep,
    is_pro: IsProDep,
    session: SessionDep,
    session_factory: SessionFactoryDep,
    providers: ProvidersDep,
    now: NowDep,
    lake_id: Annotated[UUID | None, Query(alias="lakeId")] = None,
    cursor: str | None = None,
) -> DayPlanPage:
    """Latest date first. Needs no Pro. Only the four lakes with the earliest upcoming plans get a `comparison`."""
    return await queries.list_plans(
        session,
        session_factory=session_factory,
        providers=providers,
        user_id=user.id,
        is_pro=is_pro,
        lake_id=lake_id,
        cursor=cursor,
        now=now,
    )


@plans_router.post(
    "",
    status_code=HTTPStatus.CREATED,
    responses={HTTPStatus.OK: {"model": DayPlan, "description": "The user had a plan for this lake and date"}},
)
async def save_day_plan(
    body: DayPlanCreate, response: Response, user: ProUserDep, session: SessionDep, providers: ProvidersDep, now: NowDep
) -> DayPlan:
    """Pro only. Saving a lake and date again adopts the current best window, and keeps the notes if they are omitted.

    The errors are those of the day outlook.
    """
    plan, is_created = await service.save_plan(session, providers=providers, user_id=user.id, fields=body, now=now)
    if not is_created:
        response.status_code = HTTPStatus.OK
    return plan


@plans_router.get("/{plan_id}")
async def get_day_plan(
    plan_id: UUID, user: UserDep, is_pro: IsProDep, session: SessionDep, providers: ProvidersDep, now: NowDep
) -> DayPlan:
    return await queries.get_plan(
        session, providers=providers, plan_id=plan_id, user_id=user.id, is_pro=is_pro, now=now
    )


@plans_router.patch("/{plan_id}")
async def update_day_plan(
    plan_id: UUID,
    body: DayPlanUpdate,
    user: UserDep,
    is_pro: IsProDep,
    session: SessionDep,
    providers: ProvidersDep,
    now: NowDep,
) -> DayPlan:
    """Keeps the saved best window. Needs no Pro."""
    await service.set_plan_notes(session, plan_id=plan_id, user_id=user.id, notes=body.notes)
    return await queries.get_plan(
        session, providers=providers, plan_id=plan_id, user_id=user.id, is_pro=is_pro, now=now
    )


@plans_router.delete("/{plan_id}", status_code=HTTPStatus.NO_CONTENT)
async def delete_day_plan(plan_id: UUID, user: UserDep, session: SessionDep) -> None:
    """Succeeds also if the user has no such plan. Needs no Pro."""
    await service.delete_plan(session, plan_id=plan_id, user_id=user.id)
