from http import HTTPStatus
from uuid import UUID

from fastapi import APIRouter, BackgroundTasks, Depends, Response

from covewatch.api.dependencies import NowDep, ProvidersDep
from covewatch.api.sessions import SessionDep
from covewatch.auth.dependencies import OptionalUserDep, UserDep
from covewatch.flags.alerts import build_auto_hide_alerts, send_alerts
from covewatch.lakes.dependencies import require_lake
from covewatch.marinas import queries, service
from covewatch.marinas.schemas import FuelReport, FuelReportCreate, MarinaPage

router = APIRouter(tags=["marinas"])


@router.get("/lakes/{lake_id}/marinas", dependencies=[Depends(require_lake)])
async def list_marinas(lake_id: UUID, viewer: OptionalUserDep, session: SessionDep) -> MarinaPage:
    """Every marina of the lake in one page, by name. The token is optional."""
    return await queries.list_marinas(session, lake_id=lake_id, viewer=viewer)


@router.post(
    "/marinas/{marina_id}/fuel-reports",
    status_code=HTTPStatus.CREATED,
    responses={HTTPStatus.OK: {"model": FuelReport, "description": "A replay of an earlier `clientId`"}},
)
async def create_fuel_report(
    marina_id: UUID, body: FuelReportCreate, response: Response, user: UserDep, session: SessionDep, now: NowDep
) -> FuelReport:
    """`reportedAt` is capped at the server's time. A replay of a report that has been corrected is a 410."""
    report, is_created = await service.create_fuel_report(
        session, marina_id=marina_id, author_id=user.id, report=body, now=now
    )
    if not is_created:
        response.status_code = HTTPStatus.OK
    return FuelReport.model_validate(report)


@router.post("/fuel-reports/{fuel_report_id}/flags", status_code=HTTPStatus.NO_CONTENT)
async def create_fuel_report_flag(
    fuel_report_id: UUID,
    background_tasks: BackgroundTasks,
    user: UserDep,
    session: SessionDep,
    providers: ProvidersDep,
    now: NowDep,
) -> None:
    """A repeated flag succeeds and changes nothing."""
    if await service.flag_fuel_report(session, fuel_report_id=fuel_report_id, user_id=user.id, now=now):
        item_description = await service.describe_fuel_report(session, fuel_report_id=fuel_report_id)
        alerts = await build_auto_hide_alerts(session, item_description=item_description)
        background_tasks.add_task(send_alerts, providers.mail_sender, alerts)
