from uuid import UUID, uuid4

from geoalchemy2 import Geometry, WKBElement
from sqlalchemy import BigInteger, ForeignKey, Identity, Index, text
from sqlalchemy.orm import Mapped, mapped_column, validates

from covewatch.database import Base
from covewatch.lakes.names import normalize_name, remove_generic_words

WGS84_SRID = 4326


def build_trigram_index(column_name: str) -> Index:
    return Index(None, column_name, postgresql_using="gin", postgresql_ops={column_name: "gin_trgm_ops"})


class Lake(Base):
    __tablename__ = "lakes"
    __table_args__ = (
        build_trigram_index("normalized_name"),
        build_trigram_index("distinctive_name"),
        Index(None, "supported", "area_acres"),
        Index(
            "ix_lakes_centroid", text("geography(st_makepoint(centroid_lng, centroid_lat))"), postgresql_using="gist"
        ),
    )

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    name: Mapped[str]
    normalized_name: Mapped[str]
    distinctive_name: Mapped[str]
    region: Mapped[str]
    time_zone: Mapped[str]
    supported: Mapped[bool] = mapped_column(default=False)
    normal_pool_ft: Mapped[float | None]
    source: Mapped[str | None]
    hazard_revision: Mapped[int] = mapped_column(BigInteger, default=0)

    # Derived from the shoreline in `shorelines.py`.
    centroid_lat: Mapped[float]
    centroid_lng: Mapped[float]
    west: Mapped[float]
    south: Mapped[float]
    east: Mapped[float]
    north: Mapped[float]
    area_acres: Mapped[float] = mapped_column(index=True)
    boundary_version: Mapped[int] = mapped_column(default=1)

    @validates("name")
    def update_search_names(self, _key: str, name: str) -> str:
        self.normalized_name = normalize_name(name)
        self.distinctive_name = remove_generic_words(self.normalized_name)
        return name


class LakeBoundary(Base):
    """The shoreline as imported, and as simplified for the app. Kept apart from `lakes`, since it can be megabytes."""

    __tablename__ = "lake_boundaries"

    lake_id: Mapped[UUID] = mapped_column(ForeignKey("lakes.id", ondelete="CASCADE"), primary_key=True)
    geometry: Mapped[WKBElement] = mapped_column(Geometry("MULTIPOLYGON", WGS84_SRID, spatial_index=False))
    simplified_geometry: Mapped[WKBElement] = mapped_column(Geometry("MULTIPOLYGON", WGS84_SRID, spatial_index=False))
    tolerance_meters: Mapped[float]


class LakeSubdivision(Base):
    """A piece of a lake's water with few vertices, so that a spatial query costs the same on a lake of any size."""

    __tablename__ = "lake_subdivisions"
    __table_args__ = (Index(None, "geometry", postgresql_using="gist"),)

    id: Mapped[int] = mapped_column(BigInteger, Identity(), primary_key=True)
    lake_id: Mapped[UUID] = mapped_column(ForeignKey("lakes.id", ondelete="CASCADE"), index=True)
    geometry: Mapped[WKBElement] = mapped_column(Geometry("GEOMETRY", WGS84_SRID, spatial_index=False))
