"""A fake Open-Meteo. Its weather is relative to the current hour, so every run has the same week ahead."""

import math
from datetime import datetime, time, timedelta
from http import HTTPStatus
from zoneinfo import ZoneInfo

import httpx
from astral import Observer, sun

from covewatch.clock import Clock
from covewatch.times import ONE_HOUR, floor_time
from dev.demo_data.catalog import HERON_RESERVOIR

HOURLY_UNITS = {
    "time": "unixtime",
    "temperature_2m": "°C",
    "wind_speed_10m": "m/s",
    "wind_gusts_10m": "m/s",
    "precipitation": "mm",
    "pressure_msl": "hPa",
}


def build_forecast_response(request: httpx.Request, *, clock: Clock) -> httpx.Response:
    parameters = request.url.params
    observer = Observer(float(parameters["latitude"]), float(parameters["longitude"]))
    now = clock.get_current_time()
    # Like the provider, use the current UTC offset for every day.
    local_now = datetime.fromisoformat(now.astimezone(ZoneInfo(parameters["timezone"])).isoformat())
    today = datetime.combine(local_now.date(), time.min, local_now.tzinfo)
    day_offsets = range(-int(parameters["past_days"]), int(parameters["forecast_days"]))

    hourly_rows, daily_rows = [], []
    for midnight in (today + timedelta(days=day_offset) for day_offset in day_offsets):
        sunrise, sunset = _calculate_daylight(observer, midnight)
        daily_rows.append({"time": midnight.timestamp(), "sunrise": sunrise.timestamp(), "sunset": sunset.timestamp()})
        for hour_start in (midnight + hour * ONE_HOUR for hour in range(24)):
            row = _generate_hour(observer, hour_start, hours_ahead=(hour_start - floor_time(now, ONE_HOUR)) / ONE_HOUR)
            hourly_rows.append(row | {"is_day": int(sunrise <= hour_start < sunset)})
    body = {
        "utc_offset_seconds": (today.utcoffset() or timedelta()).total_seconds(),
        "hourly_units": HOURLY_UNITS,
        "hourly": _transpose_rows(hourly_rows),
        "daily": _transpose_rows(daily_rows),
    }
    return httpx.Response(HTTPStatus.OK, json=body)


def _generate_hour(observer: Observer, local_time: datetime, *, hours_ahead: float) -> dict[str, float]:
    def calculate_intensity(peak_hours_ahead: float, half_width_hours: float) -> float:
        return math.exp(-(((hours_ahead - peak_hours_ahead) / half_width_hours) ** 2))

    storm = calculate_intensity(6.5, 1.6) if _is_on_heron_reservoir(observer) else 0
    cold_front = calculate_intensity(58, 9) + 0.8 * calculate_intensity(130, 7)
    rain = calculate_intensity(84, 6)
    diurnal = math.cos((local_time.hour - 15) / 24 * math.tau)
    seasonal = math.cos((local_time.timetuple().tm_yday - 200) / 365 * math.tau)
    phase = local_time.timestamp() / 3600 + 40 * observer.latitude
    noise = (math.sin(phase / 1.3) + math.sin(phase / 3.7) + math.sin(phase / 11)) / 3

    wind_speed = 3.2 + 1.3 * diurnal + 1.1 * noise + 5.5 * storm + 7 * cold_front
    precipitation = round(max(0, 7 * storm + (2.8 + noise) * rain - 0.5), 1)
    cloud_cover = round(min(100, max(0, 36 + 50 * noise + 140 * storm + 45 * cold_front + 150 * rain)))
    return {
        "time": local_time.timestamp(),
        "temperature_2m": round(21 + 7 * seasonal + 5.5 * diurnal + noise - 3 * storm - 5 * cold_front - 4 * rain, 1),
        "wind_speed_10m": round(wind_speed, 1),
        "wind_direction_10m": round(205 + 35 * noise + 70 * storm + 130 * cold_front) % 360,
        "wind_gusts_10m": round(wind_speed * 1.45 + 3 * storm + 0.6, 1),
        "precipitation": precipitation,
        "precipitation_probability": round(min(95, 90 * math.sqrt(storm + rain))),
        "pressure_msl": round(1016 + 3 * math.sin(phase / 17) - 0.6 * diurnal - 3 * storm - 8 * cold_front, 1),
        "cloud_cover": cloud_cover,
        "weather_code": 95 if storm > 0.5 else _get_weather_code(precipitation, cloud_cover),
    }


def _get_weather_code(precipitation_mm: float, cloud_cover_percent: int) -> int:
    if precipitation_mm > 0:
        return 61 if precipitation_mm >= 0.5 else 51
    return sum(cloud_cover_percent >= threshold for threshold in (20, 40, 80))


def _is_on_heron_reservoir(observer: Observer) -> bool:
    return abs(observer.latitude - HERON_RESERVOIR.lat) < 0.06 and abs(observer.longitude - HERON_RESERVOIR.lng) < 0.025


def _calculate_daylight(observer: Observer, midnight: datetime) -> tuple[datetime, datetime]:
    try:
        sunrise, sunset = sun.daylight(observer, midnight)
    except ValueError:
        # Polar day or night.
        return midnight, midnight
    return sunrise.replace(microsecond=0), sunset.replace(microsecond=0)


def _transpose_rows(rows: list[dict[str, float]]) -> dict[str, list[float]]:
    return {name: [row[name] for row in rows] for name in rows[0]}
