"""A fake RainViewer. Showers drift north-east through an area that is centered on Heron Reservoir."""

import math
from datetime import timedelta
from http import HTTPStatus
from io import BytesIO

import httpx
import numpy as np
from numpy.typing import NDArray
from PIL import Image, ImageColor

from covewatch.clock import Clock
from covewatch.radar.rainviewer import RAIN_RATES_BY_COLOR
from covewatch.radar.tiles import SOURCE_TILE_SIZE_PIXELS, TileIndex
from covewatch.times import floor_time
from dev.demo_data.catalog import HERON_RESERVOIR

FRAME_COUNT = 13
FRAME_INTERVAL = timedelta(minutes=10)
EAST_SPEED_KM_PER_HOUR = 20
SOUTH_SPEED_KM_PER_HOUR = -8
RAIN_AREA_RADIUS_KM = 110
WAVE_COUNT = 60
COLORS = np.array([(0, 0, 0, 0), *(ImageColor.getrgb(f"{color}FF") for color in RAIN_RATES_BY_COLOR)], dtype=np.uint8)
COLOR_THRESHOLDS_DBZ = 15 + 5 * np.arange(len(RAIN_RATES_BY_COLOR))

# Web Mercator coordinates as fractions of the map, and the map's width at that latitude.
CENTER_X = (HERON_RESERVOIR.lng + 180) / 360
CENTER_Y = 0.5 - math.asinh(math.tan(math.radians(HERON_RESERVOIR.lat))) / math.tau
MAP_WIDTH_KM = 40_075 * math.cos(math.radians(HERON_RESERVOIR.lat))


def build_radar_response(request: httpx.Request, *, clock: Clock) -> httpx.Response:
    match request.url.path.split("/"):
        case [*_, "public", "weather-maps.json"]:
            newest_time = floor_time(clock.get_current_time(), FRAME_INTERVAL)
            times = [int((newest_time - index * FRAME_INTERVAL).timestamp()) for index in reversed(range(FRAME_COUNT))]
            frames = [{"time": time, "path": f"/v2/radar/{time:012x}"} for time in times]
            return httpx.Response(HTTPStatus.OK, json={"host": str(request.url.join("..")), "radar": {"past": frames}})
        case [*_, "v2", "radar", frame_name, _size, z, x, y, _color_scheme, _options]:
            png = _render_tile(TileIndex(int(z), int(x), int(y)), time_hours=int(frame_name, 16) / 3600)
            return httpx.Response(HTTPStatus.OK, content=png)
        case _:
            return httpx.Response(HTTPStatus.NOT_FOUND)


def _render_tile(index: TileIndex, *, time_hours: float) -> bytes:
    pixel_centers = (np.arange(SOURCE_TILE_SIZE_PIXELS) + 0.5) / SOURCE_TILE_SIZE_PIXELS
    east_km = ((index.x + pixel_centers) / 2**index.z - CENTER_X) * MAP_WIDTH_KM
    south_km = ((index.y + pixel_centers) / 2**index.z - CENTER_Y) * MAP_WIDTH_KM
    noise = _generate_noise(
        east_km - EAST_SPEED_KM_PER_HOUR * time_hours, south_km - SOUTH_SPEED_KM_PER_HOUR * time_hours
    )
    reflectivity_dbz = 19 + 12 * noise - 22 * np.add.outer(south_km**2, east_km**2) / RAIN_AREA_RADIUS_KM**2
    output = BytesIO()
    Image.fromarray(COLORS[np.digitize(reflectivity_dbz, COLOR_THRESHOLDS_DBZ)]).save(output, "PNG", compress_level=1)
    return output.getvalue()


def _generate_noise(east_km: NDArray[np.float64], south_km: NDArray[np.float64]) -> NDArray[np.float64]:
    """Return a sum of plane waves with unit variance, indexed by [south, east]. It is continuous across tiles."""
    generator = np.random.default_rng(0)
    wavelengths_km = np.geomspace(2.5, 45, WAVE_COUNT)
    directions, phases = generator.uniform(0, math.tau, (2, WAVE_COUNT))
    amplitudes = wavelengths_km**0.8
    amplitudes /= np.sqrt(np.sum(amplitudes**2) / 2)
    east_terms = np.exp(1j * (np.outer(east_km, np.cos(directions) * math.tau / wavelengths_km) + phases))
    south_terms = np.exp(1j * np.outer(south_km, np.sin(directions) * math.tau / wavelengths_km))
    return np.asarray(((south_terms * amplitudes) @ east_terms.T).real, dtype=np.float64)
