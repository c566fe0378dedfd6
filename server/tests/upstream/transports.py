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


async def send_during_provider_call(transport, send_request):
    """Return the result of a second `send_request`, which must complete while the first one waits for `transport`."""
    async with asyncio.TaskGroup() as tasks, pause_transport(transport) as request_received:
        tasks.create_task(send_request())
        await request_received.wait()
        return await send_request()
