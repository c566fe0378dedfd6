from uuid import UUID, uuid4

from geoalchemy2 import Geometry, WKBElement
from sqlalchemy import ARRAY, ForeignKey, Uuid
from sqlalchemy.orm import Mapped, mapped_column

from covewatch.database import Base
from covewatch.lakes.models import WGS84_SRID, Lake


class FishingZone(Base):
    __tablename__ = "fishing_zones"

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    lake_id: Mapped[UUID] = mapped_column(ForeignKey(Lake.id, ondelete="CASCADE"), index=True)
    name: Mapped[str]
    polygon: Mapped[WKBElement] = mapped_column(Geometry("POLYGON", WGS84_SRID, spatial_index=False))
    target_species_ids: Mapped[list[UUID]] = mapped_column(ARRAY(Uuid))
    notes: Mapped[str]
