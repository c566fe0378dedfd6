"""The hourly limit on what one user adds to the map."""

from collections.abc import Sequence
from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import delete, select
from sqlalchemy.ext.asyncio import AsyncSession

from covewatch.contributions.models import Contribution, ContributionKind
from covewatch.rate_limits import check_rate_limit

LIMIT_WINDOW = timedelta(hours=1)
MAX_CONTRIBUTIONS_PER_HOUR = 300
MAX_FLAGS_PER_HOUR = 20


async def record_contribution(session: AsyncSession, *, user_id: UUID, kind: ContributionKind, now: datetime) -> None:
    """Count one contribution or raise `RateLimitError`. Lock the user first, and do not call this for a replay."""
    await session.execute(
        delete(Contribution).where(Contribution.user_id == user_id, Contribution.created_at <= now - LIMIT_WINDOW)
    )
    rows = (await session.execute(select(Contribution.kind, Contribution.created_at).filter_by(user_id=user_id))).all()

    _check_limit([row.created_at for row in rows], limit=MAX_CONTRIBUTIONS_PER_HOUR, noun="reports and votes", now=now)
    if kind is ContributionKind.FLAG:
        flag_times = [row.created_at for row in rows if row.kind is ContributionKind.FLAG]
        _check_limit(flag_times, limit=MAX_FLAGS_PER_HOUR, noun="flags", now=now)
    session.add(Contribution(user_id=user_id, kind=kind, created_at=now))


def _check_limit(contribution_times: Sequence[datetime], *, limit: int, noun: str, now: datetime) -> None:
    message = f"You’ve reached the limit of {limit} {noun} an hour. Try again later."
    check_rate_limit(contribution_times, limit=limit, window=LIMIT_WINDOW, message=message, now=now)
