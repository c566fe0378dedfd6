"""The writes of the crash drill, and what the database must hold after each has been applied exactly once."""

from collections.abc import Sequence
from uuid import UUID, uuid4

import httpx
from sqlalchemy import func, select
from sqlalchemy.ext.asyncio import AsyncSession

from benchmarks.hazard_data import build_jpeg
from covewatch.catches.models import Catch
from covewatch.contributions.models import Contribution
from covewatch.hazards.models import Hazard, HazardTombstone, HazardVote
from covewatch.lakes.models import Lake
from covewatch.marinas.models import FuelReport
from drills.checklist import Checklist

EDITED_NOTE = "Edited"
# Four reports, a photo, an edit, a deletion and a vote.
REVISIONS_PER_BATCH = 8


def build_write_batch(
    client: httpx.AsyncClient, headers: dict[str, str], *, lake: Lake, voted_hazard_id: UUID, marina_id: UUID
) -> Sequence[httpx.Request]:
    """Return ten writes that include each type of record that the app queues."""
    hazard_ids = [str(uuid4()) for _ in range(4)]
    report = {"type": "rock", "lat": lake.centroid_lat, "lng": lake.centroid_lng}
    catch = {"clientId": str(uuid4()), "speciesName": "Walleye", "caughtAt": "2026-06-01T11:00:00Z"}
    fuel_report = {"clientId": str(uuid4()), "fuelType": "regular", "pricePerGal": 4.5}
    requests = [
        *(
            client.build_request("POST", "/v1/hazards", json={"clientId": hazard_id, **report})
            for hazard_id in hazard_ids
        ),
        client.build_request("PUT", f"/v1/hazards/{hazard_ids[0]}/photo", files={"file": build_jpeg(size=(64, 48))}),
        client.build_request("PATCH", f"/v1/hazards/{hazard_ids[1]}", json={"note": EDITED_NOTE}),
        client.build_request("DELETE", f"/v1/hazards/{hazard_ids[2]}"),
        client.build_request("POST", f"/v1/hazards/{voted_hazard_id}/votes", json={"kind": "confirm"}),
        client.build_request("POST", "/v1/catches", json=catch),
        client.build_request("POST", f"/v1/marinas/{marina_id}/fuel-reports", json=fuel_report),
    ]
    for request in requests:
        request.headers.update(headers)
    return requests


async def check_stored_writes(
    checklist: Checklist, session: AsyncSession, client: httpx.AsyncClient, *, batch_count: int, initial_revision: int
) -> None:
    expectations = (
        ("Hazards", select(func.count(Hazard.author_id)), 3),
        ("Deleted hazards", select(func.count(HazardTombstone.hazard_id)), 1),
        ("Edited hazards", select(func.count()).where(Hazard.note == EDITED_NOTE), 1),
        ("Votes", select(func.count(HazardVote.id)), 1),
        ("Sum of confirm counts", select(func.sum(Hazard.confirm_count)), 1),
        ("Catches", select(func.count(Catch.id)), 1),
        ("Fuel reports", select(func.count(FuelReport.id)), 1),
        # A write that is applied twice leaves one row, but takes two revisions or two units of the limit.
        ("Revisions", select(Lake.hazard_revision - initial_revision), REVISIONS_PER_BATCH),
        ("Units of the hourly limit", select(func.count(Contribution.id)), 6),
    )
    for label, statement, count_per_batch in expectations:
        count = await session.scalar(statement) or 0
        checklist.check_count(label, count, expected_count=count_per_batch * batch_count)

    hazard_ids = await session.scalars(select(Hazard.id).where(Hazard.photo_id.is_not(None)))
    responses = [await client.get(f"/v1/hazards/{hazard_id}/photo") for hazard_id in hazard_ids]
    photo_count = sum(response.is_success for response in responses)
    checklist.check_count("Photos served", photo_count, expected_count=batch_count)
