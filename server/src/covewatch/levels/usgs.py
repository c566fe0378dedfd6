"""The adapter for version 1 of the USGS Water Data OGC API."""

from collections.abc import Iterable
from dataclasses import dataclass
from datetime import datetime

from pydantic import BaseModel, HttpUrl

from covewatch.api.schemas import Timestamp
from covewatch.upstream.client import ProviderClient, ProviderError, parse_response

SOURCE_NAME = "USGS"
# No user waits for these calls, and 30 days of rows are several megabytes.
USGS_TIMEOUT_SECONDS = 30
PAGE_SIZE = 5000
MAX_PAGE_COUNT = 20


class Observation(BaseModel):
    time_series_id: str
    monitoring_location_id: str
    parameter_code: str
    time: Timestamp
    value: str | float | None
    unit_of_measure: str | None = None
    approval_status: str | None = None
    qualifier: list[str] | None = None


class ObservationFeature(BaseModel):
    properties: Observation


class Link(BaseModel):
    rel: str
    href: HttpUrl


class ObservationPage(BaseModel):
    features: list[ObservationFeature]
    links: list[Link] = []


@dataclass(frozen=True)
class UsgsAdapter:
    client: ProviderClient

    async def fetch_latest_observations(
        self, *, site_ids: Iterable[str], parameter_codes: Iterable[str]
    ) -> list[Observation]:
        """Return the newest row of each series, including series that ended years ago."""
        filters = {
            "monitoring_location_id": ",".join(sorted(site_ids)),
            "parameter_code": ",".join(sorted(parameter_codes)),
        }
        return await self._fetch_all_pages("latest-continuous", filters)

    async def fetch_history(self, *, site_id: str, parameter_code: str, since: datetime) -> list[Observation]:
        """`since` must be in UTC."""
        filters = {
            "monitoring_location_id": site_id,
            "parameter_code": parameter_code,
            "time": f"{since:%Y-%m-%dT%H:%M:%SZ}/..",
        }
        return await self._fetch_all_pages("continuous", filters)

    async def _fetch_all_pages(self, collection: str, filters: dict[str, str]) -> list[Observation]:
        parameters = {"f": "json", "skipGeometry": "true", "limit": str(PAGE_SIZE), **filters}
        url = str(self.client.build_url(f"/collections/{collection}/items", parameters))
        observations: list[Observation] = []
        for _ in range(MAX_PAGE_COUNT):
            page = parse_response(await self.client.fetch_content(url), ObservationPage)
            observations += [feature.properties for feature in page.features]
            next_url = next((link.href for link in page.links if link.rel == "next"), None)
            if next_url is None:
                return observations
            # The API key is sent with every request.
            if _get_origin(next_url) != _get_origin(self.client.base_url):
                raise ProviderError("next link is not on the origin of USGS_URL")
            url = str(next_url)
        raise ProviderError(f"response has more than {MAX_PAGE_COUNT} pages")


def _get_origin(url: HttpUrl) -> tuple[str, str | None, int | None]:
    return url.scheme, url.host, url.port
