"""The app's network behavior: a queue that repeats each write until it is answered, and a socket that reconnects."""

import asyncio
import json
from collections import Counter
from dataclasses import dataclass, field

import httpx
from websockets.asyncio.client import connect
from websockets.exceptions import WebSocketException

RETRY_DELAY_SECONDS = 1
MAX_ATTEMPT_COUNT = 120
# A fault rarely falls between a commit and its response, so every third response also counts as lost.
LOST_RESPONSE_INTERVAL = 3


@dataclass
class Phone:
    headers: dict[str, str]
    queued_writes: list[httpx.Request]
    answered_write_count: int = 0
    # A status code, or "no response".
    attempt_counts_by_outcome: Counter[str] = field(default_factory=Counter)
    connection_count: int = 0
    revision: int | None = None

    async def send_queued_writes(self, client: httpx.AsyncClient) -> None:
        for index, request in enumerate(self.queued_writes):
            await self._send_with_retries(client, request)
            if index % LOST_RESPONSE_INTERVAL == 0:
                await self._send_with_retries(client, request)
            self.answered_write_count += 1

    async def receive_revisions(self, url: str) -> None:
        """Run until cancelled."""
        while True:
            try:
                async with connect(url, proxy=None) as websocket:
                    self.connection_count += 1
                    async for message in websocket:
                        self.revision = json.loads(message)["revision"]
            except (OSError, WebSocketException):
                self.revision = None
            await asyncio.sleep(RETRY_DELAY_SECONDS)

    async def _send_with_retries(self, client: httpx.AsyncClient, request: httpx.Request) -> None:
        for _ in range(MAX_ATTEMPT_COUNT):
            try:
                response = await client.send(request)
            except httpx.TransportError:
                self.attempt_counts_by_outcome["no response"] += 1
            else:
                self.attempt_counts_by_outcome[str(response.status_code)] += 1
                if not response.is_server_error:
                    return
            await asyncio.sleep(RETRY_DELAY_SECONDS)
        raise TimeoutError(f"{request.method} {request.url.path} failed {MAX_ATTEMPT_COUNT} times")
