"""The outside services that an entry point passes to `create_app`."""

from dataclasses import dataclass
from datetime import UTC, datetime
from typing import Protocol

from covewatch.mail.sender import MailSender


class Clock(Protocol):
    def get_current_time(self) -> datetime: ...


class SystemClock:
    def get_current_time(self) -> datetime:
        return datetime.now(UTC)


@dataclass(frozen=True)
class Providers:
    clock: Clock
    mail_sender: MailSender
