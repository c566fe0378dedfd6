from collections import deque
from uuid import UUID

from covewatch.alerts.sender import PushPayload, PushToken

MAX_STORED_SEND_COUNT = 1000


class ConsolePushSender:
    """Prints each call, and keeps recent sends for `GET /dev/push`."""

    def __init__(self) -> None:
        self._sends: deque[tuple[UUID, PushPayload]] = deque(maxlen=MAX_STORED_SEND_COUNT)

    async def register(self, token: PushToken) -> None:
        print(f"Push token of {token.user_id} registered for {token.platform}", flush=True)

    async def send(self, user_id: UUID, payload: PushPayload) -> None:
        self._sends.appendleft((user_id, payload))
        print(f"Push to {user_id}: {payload.title}. {payload.body}", flush=True)

    def list_payloads(self, *, user_id: UUID) -> list[PushPayload]:
        """Newest first."""
        return [payload for recipient_id, payload in self._sends if recipient_id == user_id]
