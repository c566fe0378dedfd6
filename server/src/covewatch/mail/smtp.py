import asyncio
import logging
from email.message import EmailMessage
from email.utils import formatdate, make_msgid, parseaddr

import aiosmtplib

from covewatch.mail.sender import MailDeliveryError, MailMessage
from covewatch.settings import SmtpSettings

logger = logging.getLogger(__name__)


class SmtpMailSender:
    def __init__(self, settings: SmtpSettings) -> None:
        self._settings = settings

    async def send_message(self, message: MailMessage) -> None:
        settings = self._settings
        try:
            # aiosmtplib's own timeout applies to each command, not to the whole exchange.
            async with asyncio.timeout(settings.timeout_seconds):
                await aiosmtplib.send(
                    self._build_mime_message(message),
                    hostname=settings.host,
                    port=settings.port,
                    username=settings.username,
                    password=settings.password.get_secret_value() if settings.password else None,
                    use_tls=settings.security == "tls",
                    start_tls=settings.security == "starttls",
                )
        except (aiosmtplib.SMTPException, OSError) as error:
            logger.exception("SMTP delivery through %s:%d failed", settings.host, settings.port)
            raise MailDeliveryError from error

    def _build_mime_message(self, message: MailMessage) -> EmailMessage:
        _sender_name, sender_address = parseaddr(self._settings.sender)
        mime_message = EmailMessage()
        mime_message["From"] = self._settings.sender
        mime_message["To"] = message.to
        mime_message["Subject"] = message.subject
        mime_message["Date"] = formatdate(usegmt=True)
        mime_message["Message-ID"] = make_msgid(domain=sender_address.rpartition("@")[2])
        mime_message.set_content(message.body)
        return mime_message
