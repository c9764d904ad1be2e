import email
import email.policy
import re


class Mailbox:
    """An aiosmtpd handler that keeps the messages it receives."""

    def __init__(self):
        self.messages = []
        self.smtp_reply = "250 OK"

    async def handle_DATA(self, server, session, envelope):  # noqa: N802 (named by aiosmtpd)
        self.messages.append(
            email.message_from_bytes(envelope.content, policy=email.policy.default)
        )
        return self.smtp_reply

    def get_last_code(self):
        return re.search(r"\d{6}", self.messages[-1].get_content()).group()
