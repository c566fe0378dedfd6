from dataclasses import dataclass
from datetime import datetime
from uuid import UUID

from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from covewatch.accounts.service import lock_user
from covewatch.contributions.models import ContributionKind
from covewatch.contributions.service import record_contribution
from covewatch.hazards.access import get_hazard
from covewatch.hazards.errors import OwnHazardVoteError
from covewatch.hazards.models import Hazard, HazardVote, VoteKind
from covewatch.hazards.revisions import record_hazard_change
from covewatch.hazards.rules import has_gone_majority
from covewatch.moderation.rules import apply_flag


@dataclass(frozen=True)
class VoteOutcome:
    hazard: Hazard
    has_triggered_auto_hide: bool


async def cast_vote(
    session: AsyncSession, *, hazard_id: UUID, user_id: UUID, kind: VoteKind, now: datetime
) -> VoteOutcome:
    """Count a user's first vote of `kind`. A repeated vote changes nothing."""
    await lock_user(session, user_id=user_id)
    hazard = await get_hazard(session, hazard_id=hazard_id, for_update=True)
    if hazard.author_id == user_id:
        raise OwnHazardVoteError

    statement = insert(HazardVote).values(hazard_id=hazard_id, user_id=user_id, kind=kind, created_at=now)
    if await session.scalar(statement.on_conflict_do_nothing().returning(HazardVote.id)) is None:
        return VoteOutcome(hazard, has_triggered_auto_hide=False)

    contribution_kind = ContributionKind.FLAG if kind is VoteKind.FLAG else ContributionKind.VOTE
    await record_contribution(session, user_id=user_id, kind=contribution_kind, now=now)
    was_auto_hidden = hazard.is_auto_hidden
    _apply_vote(hazard, kind, now)
    await record_hazard_change(session, hazard=hazard, now=now)
    return VoteOutcome(hazard, has_triggered_auto_hide=hazard.is_auto_hidden and not was_auto_hidden)


def _apply_vote(hazard: Hazard, kind: VoteKind, now: datetime) -> None:
    match kind:
        case VoteKind.CONFIRM:
            hazard.confirm_count += 1
            hazard.last_confirmed_at = now
            hazard.is_gone = False
        case VoteKind.GONE:
            hazard.gone_count += 1
            hazard.is_gone = has_gone_majority(gone_count=hazard.gone_count, confirm_count=hazard.confirm_count)
        case VoteKind.FLAG:
            hazard.moderation_state = apply_flag(hazard.moderation_state, now)
