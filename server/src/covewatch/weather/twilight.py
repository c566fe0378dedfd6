"""Civil twilight, which the forecast provider does not offer."""

from collections.abc import Callable
from datetime import UTC, date, datetime, tzinfo

from astral import Observer, sun


def calculate_twilight(
    *, lat: float, lng: float, local_date: date, time_zone: tzinfo
) -> tuple[datetime | None, datetime | None]:
    """Return dawn and dusk in UTC."""

    def calculate_time(calculate_event: Callable[..., datetime]) -> datetime | None:
        try:
            local_time = calculate_event(Observer(lat, lng), local_date, tzinfo=time_zone)
        except ValueError:
            # The sun does not pass 6 degrees below the horizon on `local_date`.
            return None
        return local_time.astimezone(UTC).replace(microsecond=0)

    return calculate_time(sun.dawn), calculate_time(sun.dusk)
