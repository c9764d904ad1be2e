import pytest

from myna.auth.code_generator import CodeGenerator
from myna.auth.mailer import SmtpMailer, SmtpSettings


@pytest.fixture
def mailbox(override_adapters, smtp_server):
    """Makes the API send production codes through a local SMTP server."""
    settings = SmtpSettings(
        host="127.0.0.1", port=smtp_server.port, security="none", sender="myna@example.com"
    )
    override_adapters(code_generator=CodeGenerator(), mailer=SmtpMailer(settings))
    return smtp_server.handler
