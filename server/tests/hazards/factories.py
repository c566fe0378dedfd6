from uuid import uuid4

from sqlalchemy import insert

from covewatch.hazards.models import Hazard
from covewatch.hazards.revisions import reserve_revisions
from covewatch.hazards.types import HazardType
from tests.fakes.clock import START_TIME


async def create_hazards(session, *, lake, count, **columns):
    """Commit `count` hazards without going through the API, and return their ids as strings."""
    defaults = {
        "lake_id": lake.id,
        "type": HazardType.ROCK,
        "lat": lake.centroid_lat,
        "lng": lake.centroid_lng,
        "observed_at": START_TIME,
        "created_at": START_TIME,
        "updated_at": START_TIME,
    }
    revisions = await reserve_revisions(session, lake_ids=[lake.id] * count)
    rows = [{"id": uuid4(), "revision": revision, **defaults, **columns} for revision in revisions]
    await session.execute(insert(Hazard), rows)
    await session.commit()
    return [str(row["id"]) for row in rows]
