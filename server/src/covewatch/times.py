from datetime import UTC, datetime, timedelta

UNIX_EPOCH = datetime(1970, 1, 1, tzinfo=UTC)
ONE_HOUR = timedelta(hours=1)


def floor_time(time: datetime, interval: timedelta) -> datetime:
    """Round `time` down to a multiple of `interval` since the Unix epoch."""
    return time - (time - UNIX_EPOCH) % interval
