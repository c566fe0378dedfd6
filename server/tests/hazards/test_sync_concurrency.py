import asyncio

from sqlalchemy import select

from covewatch.hazards.models import Hazard
from tests.hazards.api import delete_hazard, edit_hazard, fetch_delta, post_vote, report_hazard
from tests.lakes.factories import LAKE_LAT, create_lake

OTHER_LAKE_LAT = 46
WRITER_COUNT = 20


class DeltaClient:
    """Applies deltas as the app does."""

    def __init__(self, client, lake):
        self._client = client
        self._lake = lake
        self._revision = 0
        self.revisions_by_hazard_id = {}

    async def sync_until_done(self, writers):
        while not writers.done():
            await self._apply_next_page()
        await writers
        while await self._apply_next_page():
            pass

    async def _apply_next_page(self):
        delta = await fetch_delta(self._client, self._lake, sinceRevision=self._revision)
        self.revisions_by_hazard_id |= {item["id"]: item["revision"] for item in delta["items"]}
        for hazard_id in delta["removedIds"]:
            self.revisions_by_hazard_id.pop(hazard_id, None)
        self._revision = delta["revision"]
        return delta["nextCursor"]


async def perform_writes(client, shared_hazard):
    """Make every kind of change, including moves in both directions. Three new hazards remain in the lake."""
    await report_hazard(client)
    await edit_hazard(client, await report_hazard(client), note="Edited")
    await edit_hazard(client, await report_hazard(client), lat=OTHER_LAKE_LAT)
    (await post_vote(client, shared_hazard, "confirm")).raise_for_status()
    await edit_hazard(client, await report_hazard(client, lat=OTHER_LAKE_LAT), lat=LAKE_LAT)
    await delete_hazard(client, await report_hazard(client))


async def perform_writes_and_delete_account(client, shared_hazard):
    await perform_writes(client, shared_hazard)
    (await client.delete("/v1/me")).raise_for_status()


async def test_delta_client_misses_nothing_under_concurrent_writers(
    client, create_user_client, session, lake, hazard, monkeypatch
):
    monkeypatch.setattr("covewatch.hazards.sync.DELTA_PAGE_SIZE", 15)
    await create_lake(session, lat=OTHER_LAKE_LAT)
    writer_clients = [await create_user_client() for _ in range(WRITER_COUNT)]
    delta_client = DeltaClient(client, lake)

    await delta_client.sync_until_done(
        asyncio.gather(
            *(perform_writes_and_delete_account(writer_client, hazard) for writer_client in writer_clients[:5]),
            *(perform_writes(writer_client, hazard) for writer_client in writer_clients[5:]),
        )
    )

    rows = (await session.execute(select(Hazard.id, Hazard.revision).filter_by(lake_id=lake.id))).all()
    assert len(rows) == 1 + 3 * WRITER_COUNT
    assert delta_client.revisions_by_hazard_id == {str(row.id): row.revision for row in rows}
