from uuid import UUID

from sqlalchemy.orm import Mapped, mapped_column

from covewatch.database import Base


class FishSpecies(Base):
    """Only migrations write this table. Guides and zones hold its ids in arrays, so no row may be deleted."""

    __tablename__ = "fish_species"

    id: Mapped[UUID] = mapped_column(primary_key=True)
    common_name: Mapped[str] = mapped_column(unique=True)
    scientific_name: Mapped[str]
