from datetime import datetime

from sqlalchemy.orm import Mapped, mapped_column

from covewatch.database import Base


class RadarTile(Base):
    """A rendered tile."""

    __tablename__ = "radar_tiles"

    frame_id: Mapped[str] = mapped_column(primary_key=True)
    z: Mapped[int] = mapped_column(primary_key=True)
    x: Mapped[int] = mapped_column(primary_key=True)
    y: Mapped[int] = mapped_column(primary_key=True)
    frame_time: Mapped[datetime] = mapped_column(index=True)
    png: Mapped[bytes]
