from datetime import date, datetime
from uuid import UUID, uuid4

from sqlalchemy import ForeignKey, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column

from covewatch.accounts.models import User
from covewatch.database import Base
from covewatch.lakes.models import Lake
from covewatch.times import TimeRange


class DayPlan(Base):
    __tablename__ = "day_plans"
    __table_args__ = (UniqueConstraint("user_id", "date", "lake_id"),)

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    user_id: Mapped[UUID] = mapped_column(ForeignKey(User.id, ondelete="CASCADE"))
    lake_id: Mapped[UUID] = mapped_column(ForeignKey(Lake.id))
    # In the lake's time zone.
    date: Mapped[date]
    notes: Mapped[str | None]
    # The best window as of `saved_at`. Both are NULL if no hour qualified.
    best_window_start: Mapped[datetime | None]
    best_window_end: Mapped[datetime | None]
    saved_at: Mapped[datetime]

    @property
    def best_window(self) -> TimeRange | None:
        if self.best_window_start is None or self.best_window_end is None:
            return None
        return TimeRange(self.best_window_start, self.best_window_end)
