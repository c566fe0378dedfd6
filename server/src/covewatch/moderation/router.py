from http import HTTPStatus
from uuid import UUID

from fastapi import APIRouter, Depends

from covewatch.api.dependencies import NowDep
from covewatch.api.sessions import SessionDep
from covewatch.auth.dependencies import ModeratorDep, require_moderator
from covewatch.moderation import queries, service
from covewatch.moderation.schemas import ModerationDecisionCreate, ModerationItemPage

router = APIRouter(prefix="/moderation", tags=["moderation"], dependencies=[Depends(require_moderator)])


@router.get("/queue")
async def list_moderation_queue(session: SessionDep, cursor: str | None = None) -> ModerationItemPage:
    """Items with open flags: auto-hidden ones first, then by the time of the first flag."""
    return await queries.list_queue_items(session, cursor=cursor)


@router.get("/hidden")
async def list_hidden_items(session: SessionDep, cursor: str | None = None) -> ModerationItemPage:
    """Every hidden item, most recently hidden first."""
    return await queries.list_hidden_items(session, cursor=cursor)


@router.post("/hazards/{hazard_id}/decisions", status_code=HTTPStatus.NO_CONTENT)
async def create_hazard_decision(
    hazard_id: UUID, body: ModerationDecisionCreate, moderator: ModeratorDep, session: SessionDep, now: NowDep
) -> None:
    await service.moderate_hazard(
        session, hazard_id=hazard_id, moderator_id=moderator.id, decision=body.decision, now=now
    )


@router.post("/fuel-reports/{fuel_report_id}/decisions", status_code=HTTPStatus.NO_CONTENT)
async def create_fuel_report_decision(
    fuel_report_id: UUID, body: ModerationDecisionCreate, moderator: ModeratorDep, session: SessionDep, now: NowDep
) -> None:
    await service.moderate_fuel_report(
        session, fuel_report_id=fuel_report_id, moderator_id=moderator.id, decision=body.decision, now=now
    )
