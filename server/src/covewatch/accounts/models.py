from datetime import datetime
from enum import StrEnum
from uuid import UUID, uuid4

from sqlalchemy.orm import Mapped, mapped_column

from covewatch.database import Base


class UserRole(StrEnum):
    USER = "user"
    MODERATOR = "moderator"


class User(Base):
    __tablename__ = "users"

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    email: Mapped[str] = mapped_column(unique=True)
    display_name: Mapped[str | None]
    role: Mapped[UserRole] = mapped_column(default=UserRole.USER)
    accepted_safety_at: Mapped[datetime | None]
    created_at: Mapped[datetime]
