import pytest

from covewatch.upstream.client import ProviderError
from tests.fakes.clock import START_TIME
from tests.levels.factories import PARAMETER_CODE, SITE_ID, build_page_response, build_row


async def fetch_history(providers):
    return await providers.levels.fetch_history(site_id=SITE_ID, parameter_code=PARAMETER_CODE, since=START_TIME)


async def test_history_request_uses_version_1_of_the_ogc_api(providers, transports):
    await fetch_history(providers)

    url = transports["levels"].requests[0].url
    assert url.path == "/ogcapi/v1/collections/continuous/items"
    assert dict(url.params) == {
        "f": "json",
        "skipGeometry": "true",
        "limit": "5000",
        "monitoring_location_id": SITE_ID,
        "parameter_code": PARAMETER_CODE,
        "time": "2026-06-01T12:00:00Z/..",
    }


async def test_next_link_is_followed(providers, transports, settings):
    responses_by_cursor = {
        None: build_page_response([build_row(value="1")], next_url=f"{settings.usgs_url}/items?cursor=second"),
        "second": build_page_response([build_row(value="2")]),
    }
    transports["levels"].build_response = lambda request: responses_by_cursor[request.url.params.get("cursor")]

    assert [observation.value for observation in await fetch_history(providers)] == ["1", "2"]


@pytest.mark.parametrize("url_change", [{"host": "other.example.com"}, {"scheme": "http"}])
async def test_next_link_to_another_origin_is_not_followed(providers, transports, url_change):
    transport = transports["levels"]
    transport.build_response = lambda request: build_page_response([], next_url=request.url.copy_with(**url_change))

    with pytest.raises(ProviderError, match="origin"):
        await fetch_history(providers)

    assert len(transport.requests) == 1


async def test_cyclic_next_link_is_an_error(providers, transports):
    transports["levels"].build_response = lambda request: build_page_response([], next_url=request.url)

    with pytest.raises(ProviderError, match="more than 20 pages"):
        await fetch_history(providers)
