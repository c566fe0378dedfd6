from datetime import datetime
from uuid import UUID

from sqlalchemy import BigInteger, ForeignKey, Identity
from sqlalchemy.orm import Mapped, mapped_column

from covewatch.accounts.models import User
from covewatch.database import Base
from covewatch.flags.models import ModerationItemKind
from covewatch.flags.rules import ModerationDecision


class ModerationLogEntry(Base):
    __tablename__ = "moderation_log_entries"

    id: Mapped[int] = mapped_column(BigInteger, Identity(), primary_key=True)
    item_kind: Mapped[ModerationItemKind]
    # Not a foreign key: the entry outlives an item that its author deletes.
    item_id: Mapped[UUID]
    moderator_id: Mapped[UUID | None] = mapped_column(ForeignKey(User.id, ondelete="SET NULL"), index=True)
    decision: Mapped[ModerationDecision]
    resolved_flag_count: Mapped[int]
    created_at: Mapped[datetime]
