"""The interface to a push service, which the operator implements. `docs/providers.md` has the contract."""

from collections.abc import Callable
from dataclasses import dataclass
from enum import StrEnum
from typing import Protocol, runtime_checkable
from uuid import UUID

from covewatch.errors import ConfigurationError


class DevicePlatform(StrEnum):
    IOS = "ios"
    ANDROID = "android"


@dataclass(frozen=True, kw_only=True)
class PushToken:
    user_id: UUID
    token: str
    platform: DevicePlatform


@dataclass(frozen=True, kw_only=True)
class PushPayload:
    title: str
    body: str
    # The app reads `hazardId` and `lakeId` from it when the notification is tapped.
    data: dict[str, str]
    # The user's phones that are signed in now. Never empty.
    tokens: list[PushToken]


@runtime_checkable
class PushSender(Protocol):
    async def register(self, token: PushToken) -> None:
        """Prepare `token` for delivery, or raise. It can be called again for a token, also with another user."""

    async def send(self, user_id: UUID, payload: PushPayload) -> None:
        """Deliver one notification to each of `payload.tokens` and to no other token, or raise."""


def create_push_sender(factory: Callable[[], object]) -> PushSender:
    sender = factory()
    if not isinstance(sender, PushSender):
        raise ConfigurationError(
            f"PUSH_SENDER_FACTORY must return an object with register() and send(), got {type(sender).__name__}"
        )
    return sender
