from dataclasses import dataclass
from datetime import UTC, date, datetime, timedelta, tzinfo

UNIX_EPOCH = datetime(1970, 1, 1, tzinfo=UTC)
ONE_HOUR = timedelta(hours=1)


@dataclass(frozen=True)
class TimeRange:
    """Includes `start` and excludes `end`."""

    start: datetime
    end: datetime

    def intersect(self, other: "TimeRange") -> "TimeRange | None":
        start, end = max(self.start, other.start), min(self.end, other.end)
        return TimeRange(start, end) if start < end else None


def get_day_range(local_date: date, time_zone: tzinfo) -> TimeRange:
    """Return the range in UTC. It is 23 or 25 hours long on the date of a DST change."""
    midnight = datetime(local_date.year, local_date.month, local_date.day, tzinfo=time_zone)
    return TimeRange(midnight.astimezone(UTC), (midnight + timedelta(days=1)).astimezone(UTC))


def floor_time(time: datetime, interval: timedelta) -> datetime:
    """Round `time` down to a multiple of `interval` since the Unix epoch."""
    return time - (time - UNIX_EPOCH) % interval
