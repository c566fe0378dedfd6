from datetime import datetime

from sqlalchemy.orm import Mapped, mapped_column

from covewatch.database import Base


class JobRun(Base):
    """The latest interval that a worker has claimed for a job."""

    __tablename__ = "job_runs"

    job_name: Mapped[str] = mapped_column(primary_key=True)
    interval_start: Mapped[datetime]
