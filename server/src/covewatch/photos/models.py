from uuid import UUID

from sqlalchemy.orm import Mapped


class PhotoMixin:
    """The columns of a record with one replaceable photo."""

    photo_id: Mapped[UUID | None]
    # SHA-256 of the uploaded file, which identifies a replayed upload.
    photo_checksum: Mapped[str | None]
