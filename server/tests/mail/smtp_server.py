from contextlib import contextmanager
from email import message_from_bytes, policy

from aiosmtpd.controller import Controller

from dev.server_process import find_free_port
from tests.helpers import WAIT_TIMEOUT_SECONDS

REFUSED_RECIPIENT = "unknown@example.com"


class RecordingHandler:
    def __init__(self):
        self.messages = []

    async def handle_RCPT(self, _server, _session, envelope, address, _options):
        if address == REFUSED_RECIPIENT:
            return f"550 No mailbox for {address}"
        envelope.rcpt_tos.append(address)
        return "250 OK"

    async def handle_DATA(self, _server, _session, envelope):
        self.messages.append(message_from_bytes(envelope.content, policy=policy.default))
        return "250 OK"


@contextmanager
def run_smtp_server(**options):
    controller = Controller(
        RecordingHandler(),
        hostname="127.0.0.1",
        port=find_free_port(),
        server_hostname="localhost",
        ready_timeout=WAIT_TIMEOUT_SECONDS,
        **options,
    )
    controller.start()
    try:
        yield controller
    finally:
        controller.stop()
