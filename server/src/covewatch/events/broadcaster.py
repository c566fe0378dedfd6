"""Distributes lake revisions to the WebSocket subscribers of one worker."""

import asyncio
from collections.abc import Iterator
from contextlib import contextmanager
from uuid import UUID


class Subscription:
    """Keeps only the latest revision, so a slow client uses constant memory and delays no other client."""

    def __init__(self) -> None:
        self._revision = -1
        self._has_unread_revision = asyncio.Event()

    def advance_revision(self, revision: int) -> None:
        self.set_revision(max(revision, self._revision))

    def set_revision(self, revision: int) -> None:
        if revision != self._revision:
            self._revision = revision
            self._has_unread_revision.set()

    async def wait_for_revision(self) -> int:
        await self._has_unread_revision.wait()
        self._has_unread_revision.clear()
        return self._revision


class RevisionBroadcaster:
    def __init__(self) -> None:
        self._subscriptions_by_lake_id: dict[UUID, set[Subscription]] = {}

    @contextmanager
    def subscribe_to_lake(self, lake_id: UUID) -> Iterator[Subscription]:
        subscription = Subscription()
        subscriptions = self._subscriptions_by_lake_id.setdefault(lake_id, set())
        subscriptions.add(subscription)
        try:
            yield subscription
        finally:
            subscriptions.remove(subscription)
            if not subscriptions:
                del self._subscriptions_by_lake_id[lake_id]

    def list_lake_ids(self) -> list[UUID]:
        return list(self._subscriptions_by_lake_id)

    def advance_revision(self, lake_id: UUID, revision: int) -> None:
        """Publish `revision` to the subscribers that have an older one."""
        for subscription in self._subscriptions_by_lake_id.get(lake_id, ()):
            subscription.advance_revision(revision)

    def set_revision(self, lake_id: UUID, revision: int) -> None:
        """Publish `revision` even if it is lower, as it can be after a database restore."""
        for subscription in self._subscriptions_by_lake_id.get(lake_id, ()):
            subscription.set_revision(revision)
