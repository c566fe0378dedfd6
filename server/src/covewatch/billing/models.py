from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import ForeignKey, Index
from sqlalchemy.orm import Mapped, mapped_column

from covewatch.accounts.models import User
from covewatch.database import Base


class SubscriptionPlan(StrEnum):
    FREE = "free"
    PRO_MONTHLY = "pro_monthly"
    PRO_ANNUAL = "pro_annual"


class ProPlan(StrEnum):
    PRO_MONTHLY = "pro_monthly"
    PRO_ANNUAL = "pro_annual"


class SubscriptionStatus(StrEnum):
    NONE = "none"
    ACTIVE = "active"
    PAST_DUE = "past_due"
    CANCELED = "canceled"
    EXPIRED = "expired"


class Subscription(Base):
    """A user who never subscribed has no row."""

    __tablename__ = "subscriptions"
    __table_args__ = (Index(None, "status", "current_period_end"),)

    user_id: Mapped[UUID] = mapped_column(ForeignKey(User.id, ondelete="CASCADE"), primary_key=True)
    plan: Mapped[ProPlan]
    status: Mapped[SubscriptionStatus]
    current_period_end: Mapped[datetime]
    cancel_at_period_end: Mapped[bool]
    billing_customer_id: Mapped[str | None]
    # `occurredAt` of the newest event that was applied.
    last_event_at: Mapped[datetime]


class BillingEvent(Base):
    """The id of an event that was received, which identifies its replays."""

    __tablename__ = "billing_events"

    user_id: Mapped[UUID] = mapped_column(ForeignKey(User.id, ondelete="CASCADE"), primary_key=True)
    id: Mapped[str] = mapped_column(primary_key=True)
    received_at: Mapped[datetime]
