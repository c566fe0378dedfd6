"""The fictional gauges. The demo loader and the fake USGS read the same level histories."""

from dataclasses import dataclass
from datetime import datetime, timedelta

import numpy as np

from covewatch.times import floor_time

PARAMETER_CODE = "62614"
READING_INTERVAL = timedelta(minutes=15)


@dataclass(frozen=True)
class DemoGauge:
    site_id: str
    normal_pool_ft: float
    # The difference from normal pool by days before now, ascending. Levels in between are interpolated.
    differences_ft_by_age_days: dict[float, float]
    reporting_delay: timedelta = timedelta(minutes=15)

    def get_latest_reading_time(self, now: datetime) -> datetime:
        return floor_time(now - self.reporting_delay, READING_INTERVAL)

    def calculate_level_ft(self, read_at: datetime, now: datetime) -> float:
        history = self.differences_ft_by_age_days
        difference_ft = np.interp((now - read_at) / timedelta(days=1), list(history), list(history.values()))
        return round(self.normal_pool_ft + float(difference_ft), 2)


HERON_DIFFERENCES_FT_BY_AGE_DAYS: dict[float, float] = {
    0: -3.2,
    3: -2.9,
    6: -2.3,
    10: -1.3,
    13: -1.5,
    17: -0.8,
    20: -0.6,
    24: 0.2,
    30: 0.1,
    44: 0.6,
    52: -4.7,
    130: -5.3,
    200: -2.0,
    270: -0.5,
}

GAUGES_BY_LAKE_NAME = {
    "Heron Reservoir": DemoGauge("DEMO-0001", 403, HERON_DIFFERENCES_FT_BY_AGE_DAYS),
    "Osprey Lake": DemoGauge("DEMO-0002", 418.5, {5: -0.8, 18: -0.3, 40: -0.6}, reporting_delay=timedelta(days=5)),
    "Loon Pond": DemoGauge("DEMO-0003", 512, {0: 0.4, 6: 0.9, 9: -0.1, 30: 0.1}),
    "Pelican Reservoir": DemoGauge("DEMO-0004", 466, {0: 1.6, 8: 0.5, 21: -0.9, 120: -1.4}),
    "Lake Avocet": DemoGauge("DEMO-0005", 389, {0: 0, 12: 0.2, 30: -0.2}),
}
