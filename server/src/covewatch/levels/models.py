from datetime import datetime
from uuid import UUID, uuid4

from sqlalchemy import ARRAY, BigInteger, ForeignKey, Identity, Text
from sqlalchemy.orm import Mapped, mapped_column

from covewatch.database import Base
from covewatch.lakes.models import Lake


class LakeGauge(Base):
    __tablename__ = "lake_gauges"

    # Another series gets another id, so that a provider call in progress cannot store rows of the previous one.
    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    lake_id: Mapped[UUID] = mapped_column(ForeignKey(Lake.id, ondelete="CASCADE"), unique=True)
    site_id: Mapped[str]
    parameter_code: Mapped[str]
    time_series_id: Mapped[str | None]
    datum_offset_ft: Mapped[float]
    # The time of the last ingestion that succeeded, and the reason if a later one failed.
    ingested_at: Mapped[datetime | None]
    ingestion_error: Mapped[str | None]


class ReadingMetadataMixin:
    source: Mapped[str]
    is_provisional: Mapped[bool]
    qualifiers: Mapped[list[str]] = mapped_column(ARRAY(Text))
    # NULL for a manual reading, and where the series is unknown.
    time_series_id: Mapped[str | None]


class LakeLevelReading(ReadingMetadataMixin, Base):
    __tablename__ = "lake_level_readings"

    lake_id: Mapped[UUID] = mapped_column(ForeignKey(Lake.id, ondelete="CASCADE"), primary_key=True)
    read_at: Mapped[datetime] = mapped_column(primary_key=True)
    is_manual: Mapped[bool] = mapped_column(primary_key=True)
    # In the datum of the lake's normal pool.
    level_ft: Mapped[float]


class ArchivedLevelReading(ReadingMetadataMixin, Base):
    """A reading of a series that the lake no longer uses."""

    __tablename__ = "archived_level_readings"

    id: Mapped[int] = mapped_column(BigInteger, Identity(), primary_key=True)
    lake_id: Mapped[UUID] = mapped_column(ForeignKey(Lake.id, ondelete="CASCADE"), index=True)
    # Not a foreign key: it groups the readings of a gauge that has been deleted.
    gauge_id: Mapped[UUID]
    site_id: Mapped[str]
    parameter_code: Mapped[str]
    read_at: Mapped[datetime]
    # Without the gauge's datum offset.
    gauge_value_ft: Mapped[float]
