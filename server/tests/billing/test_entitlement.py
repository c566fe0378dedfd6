from datetime import timedelta

import pytest

from covewatch.billing.models import Subscription, SubscriptionStatus
from covewatch.billing.rules import has_pro_entitlement
from covewatch.jobs.definitions import PERIOD_END_JOB
from covewatch.jobs.scheduler import run_job_if_due
from tests.billing.api import PERIOD_END, fetch_subscription, send_event

GRACE_PERIOD = timedelta(hours=72)
ONE_SECOND = timedelta(seconds=1)


@pytest.mark.parametrize(
    ("status", "time_since_period_end", "expected"),
    [
        ("none", -ONE_SECOND, False),
        ("active", -ONE_SECOND, True),
        ("active", ONE_SECOND, True),
        ("past_due", -ONE_SECOND, True),
        ("past_due", GRACE_PERIOD, True),
        ("past_due", GRACE_PERIOD + ONE_SECOND, False),
        ("canceled", -ONE_SECOND, False),
        ("expired", -ONE_SECOND, False),
    ],
)
def test_pro_needs_an_active_subscription_or_a_grace_period(status, time_since_period_end, expected):
    subscription = Subscription(status=SubscriptionStatus(status), current_period_end=PERIOD_END)

    assert has_pro_entitlement(subscription, PERIOD_END + time_since_period_end) is expected


async def test_new_user_is_on_the_free_plan(author_client):
    assert await fetch_subscription(author_client) == {
        "plan": "free",
        "status": "none",
        "currentPeriodEnd": None,
        "cancelAtPeriodEnd": False,
        "isPro": False,
        "proUntil": None,
    }


async def test_cached_subscription_grants_pro_until_72_hours_after_the_period(pro_client):
    assert await fetch_subscription(pro_client) == {
        "plan": "pro_monthly",
        "status": "active",
        "currentPeriodEnd": "2026-07-01T12:00:00Z",
        "cancelAtPeriodEnd": False,
        "isPro": True,
        "proUntil": "2026-07-04T12:00:00Z",
    }


async def test_lapsed_subscription_grants_nothing_offline(pro_client):
    await send_event(pro_client, status="expired")

    assert (await fetch_subscription(pro_client))["proUntil"] is None


@pytest.mark.parametrize(
    ("status", "cancel_at_period_end", "time_since_period_end", "expected_status"),
    [
        ("active", False, -ONE_SECOND, "active"),
        ("active", True, -ONE_SECOND, "active"),
        ("active", False, timedelta(), "past_due"),
        ("active", True, timedelta(), "canceled"),
        ("active", False, GRACE_PERIOD + ONE_SECOND, "expired"),
        ("past_due", False, GRACE_PERIOD, "past_due"),
        ("past_due", False, GRACE_PERIOD + ONE_SECOND, "expired"),
        ("canceled", True, GRACE_PERIOD + ONE_SECOND, "canceled"),
    ],
)
async def test_job_advances_the_status_after_the_period_end(
    author_client,
    session_factory,
    providers,
    clock,
    status,
    cancel_at_period_end,
    time_since_period_end,
    expected_status,
):
    await send_event(author_client, status=status, cancelAtPeriodEnd=cancel_at_period_end)
    clock.current_time = PERIOD_END + time_since_period_end

    await run_job_if_due(PERIOD_END_JOB, session_factory, providers)

    assert (await fetch_subscription(author_client))["status"] == expected_status
