from datetime import datetime
from uuid import UUID

from sqlalchemy import ARRAY, DateTime, ForeignKey, Index, text
from sqlalchemy.orm import Mapped, mapped_column

from covewatch.accounts.models import User
from covewatch.alerts.sender import DevicePlatform
from covewatch.auth.models import UserSession
from covewatch.database import Base


class DeviceToken(Base):
    """A token belongs to the user of its session, and is deleted with that session."""

    __tablename__ = "device_tokens"

    token: Mapped[str] = mapped_column(primary_key=True)
    session_id: Mapped[UUID] = mapped_column(ForeignKey(UserSession.id, ondelete="CASCADE"), unique=True)
    platform: Mapped[DevicePlatform]


class AlertSubscription(Base):
    """The row outlives an opt-out, so that opting in again does not reset the cap."""

    __tablename__ = "alert_subscriptions"
    __table_args__ = (
        Index("ix_alert_subscriptions_position", text("geography(st_makepoint(lng, lat))"), postgresql_using="gist"),
    )

    user_id: Mapped[UUID] = mapped_column(ForeignKey(User.id, ondelete="CASCADE"), primary_key=True)
    is_enabled: Mapped[bool]
    # The latest position on a lake. All three are NULL without one, and always while `is_enabled` is false.
    lat: Mapped[float | None]
    lng: Mapped[float | None]
    position_observed_at: Mapped[datetime | None]
    # In this row, so that its lock alone enforces the cap.
    recent_alert_times: Mapped[list[datetime]] = mapped_column(ARRAY(DateTime(timezone=True)), server_default="{}")
