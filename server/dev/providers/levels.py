"""A fake USGS Water Data API. It knows only the demo gauges."""

from datetime import datetime
from http import HTTPStatus

import httpx

from covewatch.clock import Clock
from covewatch.times import ONE_HOUR
from dev.demo_data.gauges import GAUGES_BY_LAKE_NAME, PARAMETER_CODE, DemoGauge


def build_levels_response(request: httpx.Request, *, clock: Clock) -> httpx.Response:
    parameters = request.url.params
    now = clock.get_current_time()
    has_parameter = PARAMETER_CODE in parameters["parameter_code"].split(",")
    site_ids = parameters["monitoring_location_id"].split(",") if has_parameter else []
    features = [
        _build_feature(gauge, read_at, now)
        for gauge in GAUGES_BY_LAKE_NAME.values()
        if gauge.site_id in site_ids
        for read_at in _list_reading_times(gauge.get_latest_reading_time(now), parameters.get("time"))
    ]
    return httpx.Response(HTTPStatus.OK, json={"type": "FeatureCollection", "features": features, "links": []})


def _list_reading_times(latest_time: datetime, time_filter: str | None) -> list[datetime]:
    since = datetime.fromisoformat(time_filter.removesuffix("/..")) if time_filter else latest_time
    return [latest_time - index * ONE_HOUR for index in range((latest_time - since) // ONE_HOUR + 1)]


def _build_feature(gauge: DemoGauge, read_at: datetime, now: datetime) -> dict[str, object]:
    properties = {
        "time_series_id": f"{gauge.site_id}-{PARAMETER_CODE}",
        "monitoring_location_id": gauge.site_id,
        "parameter_code": PARAMETER_CODE,
        "time": read_at.isoformat(),
        "value": str(gauge.calculate_level_ft(read_at, now)),
        "unit_of_measure": "ft",
        "approval_status": "Provisional",
        "qualifier": None,
    }
    return {"type": "Feature", "properties": properties}
