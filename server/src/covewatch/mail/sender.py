from dataclasses import dataclass
from typing import Protocol

from covewatch.errors import ServiceUnavailableError


@dataclass(frozen=True)
class MailMessage:
    to: str
    subject: str
    body: str


class MailDeliveryError(ServiceUnavailableError):
    code = "mail_unavailable"
    message = "We couldn’t send the email. Check the address, or try again in a few minutes."


class MailSender(Protocol):
    async def send_message(self, message: MailMessage) -> None:
        """Deliver `message` or raise `MailDeliveryError`."""
