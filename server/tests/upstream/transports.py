import asyncio
from contextlib import asynccontextmanager

from tests.helpers import WAIT_TIMEOUT_SECONDS


@asynccontextmanager
async def pause_transport(transport):
    """Delay the responses of `transport` until exit. Yield an event that is set when a request arrives."""
    request_received, resumed = asyncio.Event(), asyncio.Event()
    handle_request = transport.handle_async_request

    async def handle_request_after_resume(request):
        request_received.set()
        await resumed.wait()
        return await handle_request(request)

    transport.handle_async_request = handle_request_after_resume
    async with asyncio.timeout(WAIT_TIMEOUT_SECONDS):
        yield request_received
    resumed.set()
