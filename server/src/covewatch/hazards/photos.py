from datetime import datetime
from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from covewatch.hazards.access import lock_own_hazard
from covewatch.hazards.models import Hazard
from covewatch.hazards.revisions import record_hazard_change
from covewatch.photos.attachments import PhotoAttachment
from covewatch.photos.storage import PhotoStorage


def build_attachment(
    session: AsyncSession, *, storage: PhotoStorage, hazard_id: UUID, author_id: UUID, now: datetime
) -> PhotoAttachment[Hazard]:
    return PhotoAttachment(
        session=session,
        storage=storage,
        lock_row=lambda: lock_own_hazard(session, hazard_id=hazard_id, author_id=author_id),
        on_change=lambda hazard: record_hazard_change(session, hazard=hazard, now=now),
    )
