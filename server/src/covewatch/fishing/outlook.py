from datetime import datetime
from zoneinfo import ZoneInfo

from covewatch.api.schemas import build_local_time
from covewatch.fishing.models import WaterClarity
from covewatch.fishing.schemas import FishingOutlook
from covewatch.fishing.scoring import find_fishing_windows, score_hours
from covewatch.times import TimeRange, get_day_range
from covewatch.weather.cautions import find_cautions_shown_before
from covewatch.weather.open_meteo import ATTRIBUTION
from covewatch.weather.rules import BASIC_HOUR_COUNT, list_detailed_dates
from covewatch.weather.service import CachedWeather


def build_fishing_outlook(
    weather: CachedWeather, *, time_zone: ZoneInfo, clarity: WaterClarity | None, is_pro: bool, now: datetime
) -> FishingOutlook:
    remaining_hours = weather.data.list_remaining_hours(now)
    if is_pro:
        last_day = get_day_range(list_detailed_dates(now, time_zone)[-1], time_zone)
        hours = weather.data.list_hours(TimeRange(now, last_day.end))
    else:
        hours = remaining_hours[:BASIC_HOUR_COUNT]
    fishing_hours = score_hours(hours, weather=weather.data, clarity=clarity)
    return FishingOutlook(
        fetched_at=build_local_time(weather.fetched_at, time_zone),
        is_fallback=weather.is_fallback,
        hours=fishing_hours,
        windows=find_fishing_windows(fishing_hours, time_zone),
        cautions=find_cautions_shown_before(hours[-1].end_time, remaining_hours, time_zone),
        attribution=ATTRIBUTION,
    )
