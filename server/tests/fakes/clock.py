from datetime import UTC, datetime, timedelta

from covewatch.times import ONE_HOUR, TimeRange

START_TIME = datetime(2026, 6, 1, 12, tzinfo=UTC)


def build_hour_range(start_hours_ahead: int, end_hours_ahead: int) -> TimeRange:
    return TimeRange(START_TIME + start_hours_ahead * ONE_HOUR, START_TIME + end_hours_ahead * ONE_HOUR)


class FakeClock:
    def __init__(self) -> None:
        self.current_time = START_TIME

    def get_current_time(self) -> datetime:
        return self.current_time

    def advance_time(self, duration: timedelta) -> None:
        self.current_time += duration
