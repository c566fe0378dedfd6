from dataclasses import dataclass
from datetime import datetime
from uuid import UUID

from sqlalchemy import delete
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from covewatch.accounts.service import lock_user
from covewatch.contributions.models import ContributionKind
from covewatch.contributions.service import record_contribution
from covewatch.flags.rules import apply_flag
from covewatch.hazards.access import get_hazard
from covewatch.hazards.errors import OwnHazardVoteError
from covewatch.hazards.models import Hazard, HazardVote, VoteKind
from covewatch.hazards.revisions import record_hazard_change
from covewatch.hazards.rules import has_gone_majority
from covewatch.hazards.schemas import VoteCreate


@dataclass(frozen=True)
class VoteOutcome:
    hazard: Hazard
    has_triggered_auto_hide: bool


async def cast_vote(
    session: AsyncSession, *, hazard_id: UUID, user_id: UUID, vote: VoteCreate, now: datetime
) -> VoteOutcome:
    """Count a user's first vote of each kind. A repeated vote changes nothing."""
    await lock_user(session, user_id=user_id)
    hazard = await get_hazard(session, hazard_id=hazard_id, for_update=True)
    if hazard.author_id == user_id:
        raise OwnHazardVoteError

    statement = insert(HazardVote).values(hazard_id=hazard_id, user_id=user_id, kind=vote.kind, created_at=now)
    if await session.scalar(statement.on_conflict_do_nothing().returning(HazardVote.id)) is None:
        return VoteOutcome(hazard, has_triggered_auto_hide=False)

    contribution_kind = ContributionKind.FLAG if vote.kind is VoteKind.FLAG else ContributionKind.VOTE
    await record_contribution(session, user_id=user_id, kind=contribution_kind, now=now)
    was_auto_hidden = hazard.is_auto_hidden
    _apply_vote(hazard, vote, now)
    await record_hazard_change(session, hazard=hazard, now=now)
    return VoteOutcome(hazard, has_triggered_auto_hide=hazard.is_auto_hidden and not was_auto_hidden)


async def clear_position_votes(session: AsyncSession, *, hazard: Hazard) -> None:
    """Delete the confirm and gone votes, which describe a position. Flags describe the report, so they stay.

    Call this after the hazard has its new revision: account deletion also locks lakes before votes.
    """
    hazard.confirm_count = hazard.gone_count = 0
    hazard.last_confirmed_at = None
    hazard.is_gone = False
    await session.execute(delete(HazardVote).where(HazardVote.hazard_id == hazard.id, HazardVote.kind != VoteKind.FLAG))


def _apply_vote(hazard: Hazard, vote: VoteCreate, now: datetime) -> None:
    match vote.kind:
        case VoteKind.CONFIRM:
            observed_at = min(vote.observed_at or now, now)
            hazard.confirm_count += 1
            hazard.last_confirmed_at = max(hazard.last_confirmed_at or observed_at, observed_at)
            hazard.is_gone = False
        case VoteKind.GONE:
            hazard.gone_count += 1
            hazard.is_gone = has_gone_majority(gone_count=hazard.gone_count, confirm_count=hazard.confirm_count)
        case VoteKind.FLAG:
            hazard.moderation_state = apply_flag(hazard.moderation_state, now)
