"""The adapter for RainViewer's weather maps API."""

import asyncio
from dataclasses import dataclass
from hashlib import sha256

from pydantic import BaseModel, Field, HttpUrl

from covewatch.api.schemas import Attribution, Timestamp
from covewatch.radar.schemas import RadarLegendStop
from covewatch.radar.tiles import SOURCE_TILE_SIZE_PIXELS, TileIndex, decode_source_tile
from covewatch.upstream.client import ProviderClient, ProviderError, parse_response

ATTRIBUTION = Attribution(text="Weather data by RainViewer", url="https://www.rainviewer.com/")
# The Universal Blue scheme, smoothed, with snow in the colors of rain so that one legend applies.
TILE_STYLE = "2/1_0"
# 15 to 55 dBZ in steps of 5, with Marshall-Palmer rain rates.
RAIN_RATES_BY_COLOR = {
    "#88DDEE": 0.3,
    "#00A3E0": 0.6,
    "#0077AA": 1.3,
    "#005588": 2.7,
    "#FFEE00": 5.6,
    "#FFAA00": 12,
    "#FF4400": 24,
    "#C10000": 49,
    "#FFAAFF": 100,
}
LEGEND = [RadarLegendStop(color=color, precipitation_mm_per_hour=rate) for color, rate in RAIN_RATES_BY_COLOR.items()]


class SourceFrame(BaseModel):
    time: Timestamp
    path: str = Field(pattern=r"^(/[\w-]+)+$")

    @property
    def id(self) -> str:
        return sha256(self.path.encode()).hexdigest()[:16]


class SourceFrameGroups(BaseModel):
    past: list[SourceFrame] = Field(min_length=1)


class FrameList(BaseModel):
    host: HttpUrl
    radar: SourceFrameGroups


@dataclass(frozen=True)
class RainViewerAdapter:
    client: ProviderClient

    async def fetch_frame_list(self) -> FrameList:
        content = await self.client.fetch_content(self.client.build_url("/public/weather-maps.json"))
        return parse_response(content, FrameList)

    async def fetch_source_tile(self, *, host: HttpUrl, frame: SourceFrame, index: TileIndex) -> bytes:
        tile_path = f"{SOURCE_TILE_SIZE_PIXELS}/{index.z}/{index.x}/{index.y}/{TILE_STYLE}.png"
        png = await self.client.fetch_content(f"{str(host).rstrip('/')}{frame.path}/{tile_path}")
        try:
            await asyncio.to_thread(decode_source_tile, png)
        except ValueError as error:
            raise ProviderError(str(error)) from error
        return png
