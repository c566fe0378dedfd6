from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import BigInteger, ForeignKey, Identity
from sqlalchemy.orm import Mapped, mapped_column

from covewatch.accounts.models import User
from covewatch.database import Base


class ContributionKind(StrEnum):
    REPORT = "report"
    VOTE = "vote"
    FLAG = "flag"


class Contribution(Base):
    """One unit of a user's hourly limit. It is separate from the record, so that deleting a report refunds nothing."""

    __tablename__ = "contributions"

    id: Mapped[int] = mapped_column(BigInteger, Identity(), primary_key=True)
    user_id: Mapped[UUID] = mapped_column(ForeignKey(User.id, ondelete="CASCADE"), index=True)
    kind: Mapped[ContributionKind]
    created_at: Mapped[datetime]
