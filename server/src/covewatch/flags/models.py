from datetime import datetime
from enum import StrEnum
from typing import ClassVar
from uuid import UUID

from sqlalchemy import Index, text
from sqlalchemy.orm import Mapped, composite, declared_attr, mapped_column

from covewatch.database import Base
from covewatch.flags.rules import ModerationState


class ModerationItemKind(StrEnum):
    HAZARD = "hazard"
    FUEL_REPORT = "fuel_report"


class ModeratedItem(Base):
    """A report that users can flag. A subclass adds `build_moderation_indexes()` to its table."""

    __abstract__ = True

    item_kind: ClassVar[ModerationItemKind]

    # The `clientId` of the report.
    id: Mapped[UUID] = mapped_column(primary_key=True)
    flag_count: Mapped[int] = mapped_column(server_default="0")
    flagged_at: Mapped[datetime | None]
    hidden_at: Mapped[datetime | None]
    is_auto_hidden: Mapped[bool] = mapped_column(server_default="false")

    @declared_attr
    @classmethod
    def moderation_state(cls) -> Mapped[ModerationState]:
        return composite(ModerationState, "flag_count", "flagged_at", "hidden_at", "is_auto_hidden")


def build_moderation_indexes() -> tuple[Index, Index]:
    return (
        Index(None, "flagged_at", postgresql_where=text("flagged_at IS NOT NULL")),
        Index(None, "hidden_at", "id", postgresql_where=text("hidden_at IS NOT NULL")),
    )
