from uuid import uuid4

import pytest

from covewatch.events.broadcaster import RevisionBroadcaster

LAKE_ID = uuid4()


@pytest.fixture
def broadcaster():
    return RevisionBroadcaster()


@pytest.fixture
def subscription(broadcaster):
    with broadcaster.subscribe_to_lake(LAKE_ID) as subscription:
        subscription.advance_revision(5)
        yield subscription


async def test_slow_subscriber_gets_only_the_latest_revision(broadcaster, subscription):
    broadcaster.advance_revision(LAKE_ID, 6)
    broadcaster.advance_revision(LAKE_ID, 7)

    assert await subscription.wait_for_revision() == 7


async def test_late_notification_does_not_lower_the_revision(broadcaster, subscription):
    broadcaster.advance_revision(LAKE_ID, 4)

    assert await subscription.wait_for_revision() == 5


async def test_set_revision_can_lower_the_revision(broadcaster, subscription):
    broadcaster.set_revision(LAKE_ID, 2)

    assert await subscription.wait_for_revision() == 2


async def test_revision_of_another_lake_is_ignored(broadcaster, subscription):
    broadcaster.advance_revision(uuid4(), 9)

    assert await subscription.wait_for_revision() == 5
