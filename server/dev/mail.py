from collections import deque

from covewatch.mail.sender import MailMessage

MAX_STORED_MESSAGE_COUNT = 1000


class ConsoleMailSender:
    """Prints each subject, which includes a sign-in code, and keeps recent messages for `GET /dev/mail`."""

    def __init__(self) -> None:
        self._messages: deque[MailMessage] = deque(maxlen=MAX_STORED_MESSAGE_COUNT)

    async def send_message(self, message: MailMessage) -> None:
        self._messages.appendleft(message)
        print(f"Mail to {message.to}: {message.subject}", flush=True)

    def list_messages(self, *, to: str) -> list[MailMessage]:
        """Newest first."""
        return [message for message in self._messages if message.to == to]
