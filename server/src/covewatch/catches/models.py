from datetime import datetime
from uuid import UUID

from sqlalchemy import ForeignKey, Index
from sqlalchemy.orm import Mapped, mapped_column

from covewatch.accounts.models import User
from covewatch.database import Base
from covewatch.lakes.models import Lake
from covewatch.photos.models import PhotoMixin


class Catch(PhotoMixin, Base):
    __tablename__ = "catches"
    __table_args__ = (Index(None, "user_id", "caught_at", "id"),)

    # The `clientId` of the catch.
    id: Mapped[UUID] = mapped_column(primary_key=True)
    user_id: Mapped[UUID] = mapped_column(ForeignKey(User.id, ondelete="CASCADE"))
    lake_id: Mapped[UUID | None] = mapped_column(ForeignKey(Lake.id))
    species_name: Mapped[str]
    length_in: Mapped[float | None]
    weight_lb: Mapped[float | None]
    lat: Mapped[float | None]
    lng: Mapped[float | None]
    caught_at: Mapped[datetime]
    note: Mapped[str | None]
    created_at: Mapped[datetime]
    updated_at: Mapped[datetime]


class CatchTombstone(Base):
    """Stops a replay from recreating a deleted catch."""

    __tablename__ = "catch_tombstones"

    user_id: Mapped[UUID] = mapped_column(ForeignKey(User.id, ondelete="CASCADE"), primary_key=True)
    catch_id: Mapped[UUID] = mapped_column(primary_key=True)


class CatchLog(Base):
    __tablename__ = "catch_logs"

    user_id: Mapped[UUID] = mapped_column(ForeignKey(User.id, ondelete="CASCADE"), primary_key=True)
    # Random instead of a counter, so that a restored database cannot reissue a version for other contents.
    version: Mapped[UUID]
