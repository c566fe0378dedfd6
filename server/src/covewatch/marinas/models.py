from datetime import datetime
from enum import StrEnum
from uuid import UUID, uuid4

from sqlalchemy import BigInteger, ForeignKey, Identity, Index, Numeric, Text, UniqueConstraint, Uuid
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.orm import Mapped, mapped_column

from covewatch.accounts.models import User
from covewatch.database import Base
from covewatch.flags.models import ModeratedItem, ModerationItemKind, build_moderation_indexes
from covewatch.lakes.models import Lake


class FuelType(StrEnum):
    REGULAR = "regular"
    PREMIUM = "premium"
    ETHANOL_FREE = "ethanol_free"
    DIESEL = "diesel"


class FuelReportStatus(StrEnum):
    ACTIVE = "active"
    HIDDEN = "hidden"


class Marina(Base):
    __tablename__ = "marinas"

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    lake_id: Mapped[UUID] = mapped_column(ForeignKey(Lake.id), index=True)
    name: Mapped[str]
    lat: Mapped[float]
    lng: Mapped[float]
    services: Mapped[list[str]] = mapped_column(ARRAY(Text))


class FuelReport(ModeratedItem):
    __tablename__ = "fuel_reports"
    __table_args__ = (
        Index(None, "marina_id", "fuel_type", "reported_at"),
        Index(None, "replaced_ids", postgresql_using="gin"),
        *build_moderation_indexes(),
    )

    item_kind = ModerationItemKind.FUEL_REPORT

    marina_id: Mapped[UUID] = mapped_column(ForeignKey(Marina.id, ondelete="CASCADE"))
    author_id: Mapped[UUID | None] = mapped_column(ForeignKey(User.id, ondelete="SET NULL"), index=True)
    fuel_type: Mapped[FuelType]
    price_per_gal: Mapped[float] = mapped_column(Numeric(5, 3, asdecimal=False))
    reported_at: Mapped[datetime]
    created_at: Mapped[datetime]
    # A correction changes the row's `id` to its own `clientId`. These are the earlier ones.
    replaced_ids: Mapped[list[UUID]] = mapped_column(ARRAY(Uuid), server_default="{}")

    @property
    def status(self) -> FuelReportStatus:
        return FuelReportStatus.ACTIVE if self.hidden_at is None else FuelReportStatus.HIDDEN


class FuelReportFlag(Base):
    __tablename__ = "fuel_report_flags"
    __table_args__ = (UniqueConstraint("fuel_report_id", "user_id"),)

    id: Mapped[int] = mapped_column(BigInteger, Identity(), primary_key=True)
    fuel_report_id: Mapped[UUID] = mapped_column(ForeignKey("fuel_reports.id", ondelete="CASCADE", onupdate="CASCADE"))
    user_id: Mapped[UUID | None] = mapped_column(ForeignKey(User.id, ondelete="SET NULL"), index=True)
    created_at: Mapped[datetime]
