"""Emails moderators when flags hide an item, because a real hazard is off the map until one of them acts."""

import logging
from collections.abc import Sequence

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from covewatch.accounts.models import User, UserRole
from covewatch.flags.rules import AUTO_HIDE_FLAG_COUNT
from covewatch.mail.sender import MailDeliveryError, MailMessage, MailSender

logger = logging.getLogger(__name__)


async def build_auto_hide_alerts(session: AsyncSession, *, item_description: str) -> list[MailMessage]:
    body = (
        f"{item_description} was flagged by {AUTO_HIDE_FLAG_COUNT} boaters and is now hidden.\n\n"
        "It stays hidden until a moderator reviews it.\n"
        "In Covewatch, open Profile, then Moderation.\n"
    )
    emails = await session.scalars(select(User.email).filter_by(role=UserRole.MODERATOR))
    return [MailMessage(to=email, subject="A hidden Covewatch report needs review", body=body) for email in emails]


async def send_alerts(mail_sender: MailSender, alerts: Sequence[MailMessage]) -> None:
    """Run this as a background task, which starts after the commit and the response."""
    for alert in alerts:
        try:
            await mail_sender.send_message(alert)
        except MailDeliveryError:
            logger.warning("An auto-hide alert was not delivered; the item remains in the moderation queue")
