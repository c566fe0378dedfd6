from datetime import timedelta
from uuid import uuid4

import pytest

from tests.helpers import get_status_and_code


async def test_new_lake_has_nothing_curated(moderator_client, curation_path, lake):
    assert (await moderator_client.get(curation_path)).json() == {
        "lakeId": str(lake.id),
        "supported": False,
        "normalPoolFt": None,
        "clarity": None,
        "clarityUpdatedAt": None,
        "gauge": None,
        "name": "Test Lake",
        "region": "Wisconsin",
        "latestLevel": None,
        "depthChart": None,
        "species": [],
        "approaches": [],
        "baits": [],
        "marinas": [],
        "zones": [],
    }


async def test_supported_and_normal_pool_appear_on_the_lake(client, moderator_client, curation_path, lake):
    await moderator_client.patch(curation_path, json={"supported": True, "normalPoolFt": 403})

    public_lake = (await client.get(f"/v1/lakes/{lake.id}")).json()
    assert (public_lake["supported"], public_lake["normalPoolFt"]) == (True, 403)


async def test_guest_reads_the_clarity_with_its_time(client, moderator_client, curation_path, lake):
    await moderator_client.patch(curation_path, json={"clarity": "stained"})

    assert (await client.get(f"/v1/lakes/{lake.id}/clarity")).json() == {
        "clarity": "stained",
        "clarityUpdatedAt": {"utc": "2026-06-01T12:00:00Z", "utcOffsetMinutes": -300},
    }


async def test_omitted_fields_keep_their_values(moderator_client, curation_path, clock):
    changes = {"supported": True, "normalPoolFt": 403, "clarity": "clear"}
    expected = (await moderator_client.patch(curation_path, json=changes)).raise_for_status().json()
    clock.advance_time(timedelta(days=1))

    assert (await moderator_client.patch(curation_path, json={})).json() == expected


async def test_null_clears_normal_pool_and_clarity(moderator_client, curation_path):
    await moderator_client.patch(curation_path, json={"normalPoolFt": 403, "clarity": "clear"})

    curation = (await moderator_client.patch(curation_path, json={"normalPoolFt": None, "clarity": None})).json()

    assert (curation["normalPoolFt"], curation["clarity"], curation["clarityUpdatedAt"]) == (None, None, None)


@pytest.mark.parametrize(
    "path", ["moderation/lakes/{}", "lakes/{}/levels", "lakes/{}/clarity", "lakes/{}/marinas", "lakes/{}/fishing"]
)
async def test_unknown_lake_is_a_404(moderator_client, path):
    assert get_status_and_code(await moderator_client.get(f"/v1/{path.format(uuid4())}")) == (404, "lake_not_found")
