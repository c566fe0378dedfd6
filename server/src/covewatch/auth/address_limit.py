"""The sign-in limit per client address. Each worker counts separately; the limits in `codes.py` are exact."""

from collections.abc import Awaitable, Callable
from datetime import timedelta

from fastapi import Request
from slowapi import Limiter
from slowapi.errors import RateLimitExceeded
from slowapi.util import get_remote_address

from covewatch.errors import RateLimitError

AddressLimiter = Callable[[Request], Awaitable[None]]


def create_address_limiter(*, requests_per_minute: int) -> AddressLimiter:
    # slowapi only decorates functions. Decorating the routes would fix the limit and its counters at import time.
    async def count_request(request: Request) -> None:
        """Raises `RateLimitExceeded` through the decorator."""

    decorator = Limiter(key_func=get_remote_address).shared_limit(f"{requests_per_minute}/minute", scope="sign-in")
    address_limiter: AddressLimiter = decorator(count_request)
    return address_limiter


async def enforce_address_limit(request: Request) -> None:
    address_limiter: AddressLimiter = request.app.state.address_limiter
    try:
        await address_limiter(request)
    except RateLimitExceeded as error:
        raise RateLimitError(
            "Too many sign-in tries from this network. Wait a minute and try again.", retry_after=timedelta(minutes=1)
        ) from error
