from datetime import datetime
from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from covewatch.accounts.service import lock_user
from covewatch.flags.models import ModeratedItem
from covewatch.flags.rules import ModerationDecision, apply_decision
from covewatch.hazards.access import get_hazard
from covewatch.hazards.revisions import record_hazard_change
from covewatch.marinas.service import lock_fuel_report
from covewatch.moderation.models import ModerationLogEntry


async def moderate_hazard(
    session: AsyncSession, *, hazard_id: UUID, moderator_id: UUID, decision: ModerationDecision, now: datetime
) -> None:
    await lock_user(session, user_id=moderator_id)
    hazard = await get_hazard(session, hazard_id=hazard_id, for_update=True)
    previous_state = hazard.moderation_state
    _record_decision(session, hazard, moderator_id, decision, now)
    if hazard.moderation_state != previous_state:
        await record_hazard_change(session, hazard=hazard, now=now)


async def moderate_fuel_report(
    session: AsyncSession, *, fuel_report_id: UUID, moderator_id: UUID, decision: ModerationDecision, now: datetime
) -> None:
    await lock_user(session, user_id=moderator_id)
    report = await lock_fuel_report(session, fuel_report_id=fuel_report_id)
    _record_decision(session, report, moderator_id, decision, now)


def _record_decision(
    session: AsyncSession, item: ModeratedItem, moderator_id: UUID, decision: ModerationDecision, now: datetime
) -> None:
    session.add(
        ModerationLogEntry(
            item_kind=item.item_kind,
            item_id=item.id,
            moderator_id=moderator_id,
            decision=decision,
            resolved_flag_count=item.flag_count,
            created_at=now,
        )
    )
    # The flags keep their rows, so the same users cannot flag this item again.
    item.moderation_state = apply_decision(item.moderation_state, decision, now)
