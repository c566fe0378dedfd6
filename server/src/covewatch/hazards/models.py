from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import BigInteger, Computed, ForeignKey, Identity, Index, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column

from covewatch.accounts.models import User
from covewatch.database import Base
from covewatch.flags.models import ModeratedItem, ModerationItemKind, build_moderation_indexes
from covewatch.hazards.types import HazardType
from covewatch.lakes.models import Lake
from covewatch.photos.models import PhotoMixin

STATUS_EXPRESSION = "CASE WHEN hidden_at IS NOT NULL THEN 'hidden' WHEN is_gone THEN 'gone' ELSE 'active' END"


class HazardStatus(StrEnum):
    ACTIVE = "active"
    GONE = "gone"
    HIDDEN = "hidden"


class VoteKind(StrEnum):
    CONFIRM = "confirm"
    GONE = "gone"
    FLAG = "flag"


class Hazard(PhotoMixin, ModeratedItem):
    __tablename__ = "hazards"
    __table_args__ = (
        UniqueConstraint("lake_id", "revision"),
        Index(None, "author_id", "created_at", "id"),
        *build_moderation_indexes(),
    )

    item_kind = ModerationItemKind.HAZARD

    lake_id: Mapped[UUID] = mapped_column(ForeignKey(Lake.id))
    # Every write takes a new value from `revisions.py`.
    revision: Mapped[int] = mapped_column(BigInteger)
    # NULL for an imported hazard, which has a `source`, and after the author's account is deleted.
    author_id: Mapped[UUID | None] = mapped_column(ForeignKey(User.id))
    source: Mapped[str | None]

    type: Mapped[HazardType]
    lat: Mapped[float]
    lng: Mapped[float]
    note: Mapped[str | None]
    depth_ft: Mapped[float | None]
    # NULL while `depth_ft` is the one that was observed at `observed_at`.
    depth_edited_at: Mapped[datetime | None]
    # Both are maintained by `levels/hazard_levels.py`.
    level_ft_at_report: Mapped[float | None]
    level_ft_at_depth: Mapped[float | None]

    confirm_count: Mapped[int] = mapped_column(server_default="0")
    gone_count: Mapped[int] = mapped_column(server_default="0")
    is_gone: Mapped[bool] = mapped_column(server_default="false")
    last_confirmed_at: Mapped[datetime | None]

    # Derived, so that a vote cannot unhide a hazard and a restored hazard has the status that its votes give it.
    status: Mapped[HazardStatus] = mapped_column(Computed(STATUS_EXPRESSION, persisted=True))

    observed_at: Mapped[datetime]
    created_at: Mapped[datetime]
    updated_at: Mapped[datetime]


class HazardTombstone(Base):
    """Records that a hazard left a lake. It was moved if its row still exists, and deleted otherwise."""

    __tablename__ = "hazard_tombstones"
    __table_args__ = (UniqueConstraint("lake_id", "revision"),)

    hazard_id: Mapped[UUID] = mapped_column(primary_key=True)
    lake_id: Mapped[UUID] = mapped_column(ForeignKey(Lake.id, ondelete="CASCADE"), primary_key=True)
    revision: Mapped[int] = mapped_column(BigInteger)


class HazardVote(Base):
    __tablename__ = "hazard_votes"
    __table_args__ = (UniqueConstraint("hazard_id", "user_id", "kind"),)

    id: Mapped[int] = mapped_column(BigInteger, Identity(), primary_key=True)
    hazard_id: Mapped[UUID] = mapped_column(ForeignKey(Hazard.id, ondelete="CASCADE"))
    user_id: Mapped[UUID | None] = mapped_column(ForeignKey(User.id, ondelete="SET NULL"), index=True)
    kind: Mapped[VoteKind]
    created_at: Mapped[datetime]
