from dataclasses import replace
from datetime import timedelta

import httpx
import pytest
from PIL import Image

from covewatch.jobs.definitions import CACHE_CLEANUP_JOB
from covewatch.jobs.scheduler import run_job_if_due
from covewatch.radar import service
from covewatch.radar.models import RadarTile
from dev.providers.transport import FailureMode
from tests.fakes.clock import START_TIME
from tests.helpers import count_rows, count_status_codes, get_status_and_code, send_in_parallel
from tests.photos.factories import decode_image, encode_image
from tests.upstream.transports import send_during_provider_call

FRAMES_PATH = "/v1/radar/frames"
FAILURE_MODES = [FailureMode.UNAVAILABLE, FailureMode.RATE_LIMITED, FailureMode.TRUNCATED]


@pytest.fixture
def transport(transports):
    return transports["radar"]


@pytest.fixture
async def frames(client, transport):
    page = (await client.get(FRAMES_PATH)).raise_for_status().json()
    transport.requests.clear()
    return page["items"]


async def request_tile(client, frame, *, z=8, x=55, y=103):
    return await client.get(frame["tileUrlTemplate"].format(z=z, x=x, y=y))


async def test_frames_are_oldest_first(frames):
    assert (len(frames), frames[0]["time"], frames[-1]["time"]) == (12, "2026-06-01T10:10:00Z", "2026-06-01T12:00:00Z")


async def test_list_is_stale_30_minutes_after_its_newest_frame(client):
    assert (await client.get(FRAMES_PATH)).json()["staleAt"] == "2026-06-01T12:30:00Z"


async def test_parallel_list_requests_make_one_call(client, transport):
    responses = await send_in_parallel(lambda: client.get(FRAMES_PATH), count=20)

    assert (count_status_codes(responses), len(transport.requests)) == ({200: 20}, 1)


async def test_recent_list_is_served_during_a_refresh(client, frames, clock, transport):
    clock.advance_time(timedelta(minutes=3))

    response = await send_during_provider_call(transport, lambda: client.get(FRAMES_PATH))

    assert response.json()["items"] == frames


async def test_requests_wait_for_the_refresh_of_an_old_list(client, frames, clock):
    clock.advance_time(timedelta(hours=1))

    assert count_status_codes(await send_in_parallel(lambda: client.get(FRAMES_PATH), count=20)) == {200: 20}


@pytest.mark.parametrize("failure_mode", FAILURE_MODES)
async def test_outage_is_a_503_although_an_expired_list_exists(client, frames, clock, transport, failure_mode):
    transport.failure_mode = failure_mode
    clock.advance_time(timedelta(minutes=2))

    response = await client.get(FRAMES_PATH)

    assert (response.status_code, response.json()["message"]) == (503, "Radar unavailable")


@pytest.mark.parametrize(
    "past_frames",
    [
        [],
        [{"time": START_TIME.timestamp() - 1800, "path": "/v2/radar/old"}],
        [{"time": START_TIME.timestamp(), "path": "v2/radar?relative"}],
    ],
)
async def test_list_without_a_usable_current_frame_is_a_503(client, transport, past_frames):
    body = {"host": "https://tiles.example.com", "radar": {"past": past_frames}}
    transport.build_response = lambda _request: httpx.Response(200, json=body)

    assert get_status_and_code(await client.get(FRAMES_PATH)) == (503, "radar_unavailable")


async def test_tile_is_a_translucent_256_px_png(client, frames):
    tile = decode_image((await request_tile(client, frames[-1])).content)

    assert (tile.format, tile.size, tile.getchannel("A").getextrema()) == ("PNG", (256, 256), (0, 153))


async def test_tile_is_immutable(client, frames):
    assert (await request_tile(client, frames[-1])).headers["Cache-Control"] == "public, max-age=10800, immutable"


async def test_zooms_8_to_19_share_one_source_tile(client, frames, transport):
    await request_tile(client, frames[-1], z=8, x=55, y=103)
    await request_tile(client, frames[-1], z=19, x=55 << 11, y=103 << 11)

    (request,) = transport.requests
    assert request.url.path.endswith("/512/7/27/51/2/1_0.png")


async def test_parallel_tile_requests_make_one_call(client, frames, transport):
    responses = await send_in_parallel(lambda: request_tile(client, frames[-1]), count=20)

    assert (count_status_codes(responses), len(transport.requests)) == ({200: 20}, 1)


async def test_frames_have_different_tiles(client, frames):
    assert (await request_tile(client, frames[0])).content != (await request_tile(client, frames[1])).content


@pytest.mark.parametrize(("elapsed_minutes", "expected_status_code"), [(10, 200), (20, 404)])
async def test_oldest_frame_outlives_one_new_frame(client, frames, clock, elapsed_minutes, expected_status_code):
    clock.advance_time(timedelta(minutes=elapsed_minutes))

    assert (await request_tile(client, frames[0])).status_code == expected_status_code


@pytest.mark.parametrize(("z", "x", "y"), [(2, 0, 0), (20, 0, 0), (3, 8, 0), (3, 0, -1), (-1, 0, 0), (10**30, 0, 0)])
async def test_index_outside_the_map_is_a_404(client, frames, z, x, y):
    assert get_status_and_code(await request_tile(client, frames[-1], z=z, x=x, y=y)) == (404, "radar_tile_not_found")


@pytest.mark.parametrize(("frame_id", "expected_status_code"), [("0" * 16, 404), ("%00", 422)])
async def test_unlisted_frame_makes_no_call(client, frames, transport, frame_id, expected_status_code):
    response = await client.get(f"/v1/radar/tiles/{frame_id}/8/55/103.png")

    assert (response.status_code, len(transport.requests)) == (expected_status_code, 0)


@pytest.mark.parametrize("failure_mode", FAILURE_MODES)
async def test_failed_tile_is_an_uncacheable_503(client, frames, transport, failure_mode):
    transport.failure_mode = failure_mode

    response = await request_tile(client, frames[-1])

    assert (response.status_code, response.headers["Cache-Control"]) == (503, "no-store")


@pytest.mark.parametrize("content", [b"", b"<html>", encode_image(Image.new("RGBA", (1, 1)), "PNG")], ids=len)
async def test_body_that_is_no_source_tile_is_a_503(client, frames, transport, content):
    transport.build_response = lambda _request: httpx.Response(200, content=content)

    assert (await request_tile(client, frames[-1])).status_code == 503


@pytest.mark.parametrize(("elapsed_seconds", "expected_status_code"), [(59, 503), (60, 200)])
async def test_calls_are_limited_per_minute(client, frames, clock, monkeypatch, elapsed_seconds, expected_status_code):
    policy = replace(service.SOURCE_TILE_CACHE_POLICY, max_calls_per_minute=1)
    monkeypatch.setattr(service, "SOURCE_TILE_CACHE_POLICY", policy)
    await request_tile(client, frames[0])

    clock.advance_time(timedelta(seconds=elapsed_seconds))

    assert (await request_tile(client, frames[1])).status_code == expected_status_code


async def test_cleanup_deletes_the_tiles_of_old_frames(client, frames, clock, session, session_factory, providers):
    await request_tile(client, frames[0])
    await request_tile(client, frames[-1])
    clock.advance_time(timedelta(hours=2))

    await run_job_if_due(CACHE_CLEANUP_JOB, session_factory, providers)

    assert await count_rows(session, RadarTile) == 1
