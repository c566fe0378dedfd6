from datetime import datetime

from sqlalchemy import Index
from sqlalchemy.orm import Mapped, mapped_column

from covewatch.database import Base


class CacheEntry(Base):
    __tablename__ = "provider_cache_entries"
    __table_args__ = (Index(None, "namespace", "attempted_at"),)

    namespace: Mapped[str] = mapped_column(primary_key=True)
    key: Mapped[str] = mapped_column(primary_key=True)
    # Both are NULL until a provider call succeeds. A failed call changes neither.
    content: Mapped[bytes | None]
    fetched_at: Mapped[datetime | None]
    # When a client last asked for the entry, to within a few minutes.
    requested_at: Mapped[datetime]

    # The state of the latest provider call.
    attempted_at: Mapped[datetime]
    lease_expires_at: Mapped[datetime | None]
    retry_at: Mapped[datetime | None]
    is_rate_limited: Mapped[bool] = mapped_column(default=False)
