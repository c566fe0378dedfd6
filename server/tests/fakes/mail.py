from covewatch.mail.sender import MailDeliveryError, MailMessage


class FakeMailSender:
    def __init__(self) -> None:
        self.messages: list[MailMessage] = []
        self.is_failing = False

    async def send_message(self, message: MailMessage) -> None:
        if self.is_failing:
            raise MailDeliveryError
        self.messages.append(message)
