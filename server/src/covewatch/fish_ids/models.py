from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import ForeignKey, Index
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column

from covewatch.accounts.models import User
from covewatch.database import Base
from covewatch.lakes.models import Lake


class AttemptStatus(StrEnum):
    PENDING = "pending"
    IDENTIFIED = "identified"
    NO_FISH = "no_fish"


class FishIdAttempt(Base):
    """One model call, from the reservation of its quota. A call that fails deletes its row."""

    __tablename__ = "fish_id_attempts"
    __table_args__ = (Index(None, "user_id", "created_at"),)

    # The `clientId` of the request.
    id: Mapped[UUID] = mapped_column(primary_key=True)
    user_id: Mapped[UUID] = mapped_column(ForeignKey(User.id, ondelete="CASCADE"))
    status: Mapped[AttemptStatus]
    created_at: Mapped[datetime]


class FishId(Base):
    """The result of an attempt that identified a fish."""

    __tablename__ = "fish_ids"
    __table_args__ = (Index(None, "user_id", "created_at", "id"),)

    id: Mapped[UUID] = mapped_column(ForeignKey("fish_id_attempts.id", ondelete="CASCADE"), primary_key=True)
    user_id: Mapped[UUID] = mapped_column(ForeignKey(User.id, ondelete="CASCADE"))
    lake_id: Mapped[UUID | None] = mapped_column(ForeignKey(Lake.id))
    photo_id: Mapped[UUID]
    species: Mapped[str]
    scientific_name: Mapped[str]
    confidence: Mapped[float]
    alternatives: Mapped[list[dict[str, str | float]]] = mapped_column(JSONB)
    created_at: Mapped[datetime]
