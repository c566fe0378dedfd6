from collections.abc import Iterable
from datetime import datetime, timedelta

from covewatch.hazards.rules import LABELS_BY_HAZARD_TYPE
from covewatch.hazards.types import HazardType

ALERT_RADIUS_METERS = 5000
ALERT_CAP_WINDOW = timedelta(hours=24)
MAX_ALERTS_PER_WINDOW = 5
POSITION_RETENTION = timedelta(days=7)
# Below the app's 15 s request timeout, because the app waits for the registration of a token.
PUSH_TIMEOUT_SECONDS = 10

DURATIONS_BY_AGE_UNIT = {"day": timedelta(days=1), "hour": timedelta(hours=1), "minute": timedelta(minutes=1)}


def list_times_in_cap_window(alert_times: Iterable[datetime], now: datetime) -> list[datetime]:
    return [time for time in alert_times if now - time < ALERT_CAP_WINDOW]


def format_alert_title(hazard_type: HazardType, lake_name: str) -> str:
    return f"{LABELS_BY_HAZARD_TYPE[hazard_type]} reported on {lake_name}"


def format_alert_body(observation_age: timedelta) -> str:
    """State the age, because a report that was queued offline can arrive days after its observation."""
    return f"Seen {_format_age(observation_age)}, near your last position on the water."


def _format_age(age: timedelta) -> str:
    for unit, duration in DURATIONS_BY_AGE_UNIT.items():
        if (count := age // duration) > 0:
            return f"1 {unit} ago" if count == 1 else f"{count} {unit}s ago"
    return "just now"
