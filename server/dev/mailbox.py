"""A local SMTP server, for tests of the production mailer."""

import re
from collections.abc import Iterator
from contextlib import contextmanager
from email.message import Message

from aiosmtpd import handlers
from aiosmtpd.controller import Controller

from dev.ports import find_free_port


class Mailbox(handlers.Message):
    def __init__(self) -> None:
        super().__init__()
        self.messages: list[Message] = []

    def handle_message(self, message: Message) -> None:
        self.messages.append(message)

    def get_last_code(self) -> str:
        return str(re.findall(r"\d{6}", str(self.messages[-1].get_payload(decode=True)))[0])


@contextmanager
def run_smtp_server() -> Iterator[Controller]:
    controller = Controller(
        Mailbox(), hostname="127.0.0.1", port=find_free_port(), server_hostname="localhost"
    )
    controller.start()
    try:
        yield controller
    finally:
        controller.stop()
