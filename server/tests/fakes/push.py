import asyncio
from uuid import UUID

from covewatch.alerts.sender import PushPayload, PushToken


class FakePushSender:
    def __init__(self) -> None:
        self.registered_tokens: list[PushToken] = []
        self.recipient_ids: list[UUID] = []
        self.payloads: list[PushPayload] = []
        self.failing_tokens: set[str] = set()
        self.call_count = 0
        # Calls wait while this is cleared.
        self.is_responding = asyncio.Event()
        self.is_responding.set()

    async def register(self, token: PushToken) -> None:
        await self._simulate_call([token])
        self.registered_tokens.append(token)

    async def send(self, user_id: UUID, payload: PushPayload) -> None:
        await self._simulate_call(payload.tokens)
        self.recipient_ids.append(user_id)
        self.payloads.append(payload)

    def list_alerted_tokens(self) -> list[str]:
        return sorted(token.token for payload in self.payloads for token in payload.tokens)

    async def _simulate_call(self, tokens: list[PushToken]) -> None:
        self.call_count += 1
        await self.is_responding.wait()
        if any(token.token in self.failing_tokens for token in tokens):
            raise ConnectionError("token is in failing_tokens")
