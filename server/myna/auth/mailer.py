import json
from email.message import EmailMessage
from email.utils import formatdate, make_msgid
from http import HTTPStatus
from pathlib import Path
from typing import Literal, Protocol

import aiosmtplib
import structlog
from pydantic import SecretStr
from pydantic_settings import BaseSettings, SettingsConfigDict

from myna.errors import ApiError
from myna.languages import InterfaceLanguage

SMTP_TIMEOUT_SECONDS = 15
_TEMPLATES = json.loads(Path(__file__).with_name("sign_in_email.json").read_bytes())

logger = structlog.get_logger()


class EmailDeliveryError(ApiError):
    status_code = HTTPStatus.SERVICE_UNAVAILABLE
    code = "email_delivery_failed"


class Mailer(Protocol):
    async def send_code(self, email: str, code: str, language: InterfaceLanguage) -> None: ...


class SmtpSettings(BaseSettings):
    model_config = SettingsConfigDict(
        env_prefix="SMTP_", env_ignore_empty=True, hide_input_in_errors=True
    )

    host: str
    port: int = 587
    security: Literal["starttls", "tls", "none"] = "starttls"
    username: str | None = None
    password: SecretStr = SecretStr("")
    sender: str


class SmtpMailer:
    def __init__(self, settings: SmtpSettings) -> None:
        self._settings = settings

    async def send_code(self, email: str, code: str, language: InterfaceLanguage) -> None:
        message = EmailMessage()
        message["From"] = self._settings.sender
        message["To"] = email
        message["Date"] = formatdate()
        message["Message-ID"] = make_msgid(domain=self._settings.host)
        message["Subject"] = _TEMPLATES[language]["subject"].format(code=code)
        message.set_content(_TEMPLATES[language]["body"].format(code=code))
        try:
            await aiosmtplib.send(
                message,
                hostname=self._settings.host,
                port=self._settings.port,
                username=self._settings.username,
                password=self._settings.password.get_secret_value(),
                use_tls=self._settings.security == "tls",
                start_tls=self._settings.security == "starttls",
                timeout=SMTP_TIMEOUT_SECONDS,
            )
        except (aiosmtplib.SMTPException, OSError) as error:
            logger.error("email_delivery_failed", error_type=type(error).__name__)
            raise EmailDeliveryError(f"SMTP delivery failed: {type(error).__name__}") from error
