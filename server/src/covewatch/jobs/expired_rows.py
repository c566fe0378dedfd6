"""Deletes rows that no rule reads any more."""

from datetime import datetime, timedelta

from sqlalchemy import delete, select
from sqlalchemy.ext.asyncio import AsyncSession

from covewatch.auth import codes
from covewatch.auth.models import SignInCode, UserSession
from covewatch.contributions import service as contributions
from covewatch.contributions.models import Contribution
from covewatch.jobs.models import JobRun

# A job renews its one claim in every interval, so an older claim belongs to a job that was removed.
JOB_CLAIM_RETENTION = timedelta(days=30)


async def delete_expired_rows(session: AsyncSession, *, now: datetime) -> None:
    """Commits `session`. Deleting a user's session also deletes its device token."""
    keys_and_conditions = (
        # An expired code still counts toward the hourly limit of its address.
        (SignInCode.id, SignInCode.created_at <= now - codes.LIMIT_WINDOW),
        (UserSession.id, UserSession.expires_at <= now),
        (Contribution.id, Contribution.created_at <= now - contributions.LIMIT_WINDOW),
        (JobRun.job_name, JobRun.interval_start <= now - JOB_CLAIM_RETENTION),
    )
    for primary_key, is_expired in keys_and_conditions:
        # Waiting for a row, or holding locks in two tables, could deadlock with the cascade of an account deletion.
        expired_keys = select(primary_key).where(is_expired).with_for_update(skip_locked=True)
        statement = delete(primary_key.class_).where(primary_key.in_(expired_keys))
        await session.execute(statement.execution_options(synchronize_session=False))
        await session.commit()
