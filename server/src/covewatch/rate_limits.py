from collections.abc import Sequence
from datetime import datetime, timedelta

from covewatch.errors import RateLimitError


def check_rate_limit(
    event_times: Sequence[datetime], *, limit: int, window: timedelta, message: str, now: datetime
) -> None:
    """Raise `RateLimitError` if one more event would exceed `limit`. `event_times` are those within `window`."""
    if len(event_times) >= limit:
        raise RateLimitError(message, retry_after=min(event_times) + window - now)
