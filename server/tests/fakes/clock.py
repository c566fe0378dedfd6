from datetime import UTC, datetime, timedelta

START_TIME = datetime(2026, 6, 1, 12, tzinfo=UTC)


class FakeClock:
    def __init__(self) -> None:
        self.current_time = START_TIME

    def get_current_time(self) -> datetime:
        return self.current_time

    def advance_time(self, duration: timedelta) -> None:
        self.current_time += duration
