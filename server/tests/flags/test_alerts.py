import pytest

from covewatch.accounts.models import UserRole
from tests.accounts.factories import create_user
from tests.hazards.api import fetch_hazard
from tests.helpers import count_status_codes

pytestmark = pytest.mark.usefixtures("moderator_client")


async def test_each_moderator_gets_one_alert_however_many_flags_arrive(session, mail_sender, hazard, cast_votes):
    await create_user(session, email="second@example.com", role=UserRole.MODERATOR)

    await cast_votes(hazard, "flag", count=6)

    assert sorted(message.to for message in mail_sender.messages) == ["moderator@example.com", "second@example.com"]


async def test_alert_names_the_hazard_type_and_lake(mail_sender, hazard, cast_votes):
    await cast_votes(hazard, "flag", count=3)

    assert mail_sender.messages[0].body.startswith("A hazard (rock) on Test Lake was flagged by 3 boaters")


async def test_two_flags_send_no_alert(mail_sender, hazard, cast_votes):
    await cast_votes(hazard, "flag", count=2)

    assert mail_sender.messages == []


async def test_alert_is_sent_after_the_commit(author_client, mail_sender, hazard, cast_votes):
    statuses_at_send_time = []

    async def record_hazard_status(_message):
        statuses_at_send_time.append((await fetch_hazard(author_client, hazard))["status"])

    mail_sender.send_message = record_hazard_status

    await cast_votes(hazard, "flag", count=3)

    assert statuses_at_send_time == ["hidden"]


async def test_mail_failure_does_not_fail_the_vote(mail_sender, hazard, cast_votes):
    mail_sender.is_failing = True

    assert count_status_codes(await cast_votes(hazard, "flag", count=3)) == {200: 3}
