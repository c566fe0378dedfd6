from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import ARRAY, ForeignKey, Text, Uuid
from sqlalchemy.orm import Mapped, mapped_column

from covewatch.database import Base
from covewatch.lakes.models import Lake


class WaterClarity(StrEnum):
    CLEAR = "clear"
    STAINED = "stained"
    MUDDY = "muddy"


class LakeFishing(Base):
    __tablename__ = "lake_fishing"

    lake_id: Mapped[UUID] = mapped_column(ForeignKey(Lake.id, ondelete="CASCADE"), primary_key=True)
    species_ids: Mapped[list[UUID]] = mapped_column(ARRAY(Uuid), server_default="{}")
    approaches: Mapped[list[str]] = mapped_column(ARRAY(Text), server_default="{}")
    baits: Mapped[list[str]] = mapped_column(ARRAY(Text), server_default="{}")
    clarity: Mapped[WaterClarity | None]
    clarity_updated_at: Mapped[datetime | None]
