"""Replacements for SMTP, Google and the app stores."""

from typing import Literal

from google.auth.transport.requests import Request
from pydantic import AwareDatetime, Field, ValidationError

from dev.logins import TEST_LOGIN_CODE, TEST_LOGINS
from dev.speech.selection import select_recognizer
from myna.adapters import Adapters
from myna.auth.code_generator import CodeGenerator
from myna.auth.google import GoogleCertificateVerifier, GoogleIdentity, InvalidGoogleTokenError
from myna.billing.models import Plan
from myna.billing.verifier import InvalidReceiptError, VerifiedPurchase
from myna.languages import InterfaceLanguage
from myna.rate_limits import RateLimiter
from myna.schemas import Schema, UserText
from myna.settings import Settings

FAKE_GOOGLE_ID_TOKEN = "fake-google-id-token"


class ConsoleMailer:
    async def send_code(self, email: str, code: str, language: InterfaceLanguage) -> None:
        print(f"Sign-in code for {email}: {code}", flush=True)


class DevCodeGenerator(CodeGenerator):
    """Gives the test logins a fixed code and no hourly limit."""

    async def generate_code(
        self, rate_limiter: RateLimiter, email: str, client_address: str
    ) -> str:
        if any(login.email == email for login in TEST_LOGINS):
            return TEST_LOGIN_CODE
        return await super().generate_code(rate_limiter, email, client_address)


class FakeGoogleVerifier:
    async def verify_id_token(self, id_token: str) -> GoogleIdentity:
        if id_token != FAKE_GOOGLE_ID_TOKEN:
            raise InvalidGoogleTokenError(f"expected idToken={FAKE_GOOGLE_ID_TOKEN}")
        return GoogleIdentity(email="google@example.com", given_name="Alex")


class FakeReceipt(Schema):
    """The receipt that the app's fake Billing issues."""

    store: Literal["fake"]
    transaction_id: UserText = Field(min_length=1, max_length=100)
    plan: Plan
    is_trial: bool
    expires_at: AwareDatetime


class FakePurchaseVerifier:
    async def verify_receipt(self, receipt: str) -> VerifiedPurchase:
        try:
            fake = FakeReceipt.model_validate_json(receipt)
        except ValidationError as error:
            raise InvalidReceiptError("receipt was not issued by the fake store") from error
        return VerifiedPurchase(fake.transaction_id, fake.plan, fake.is_trial, fake.expires_at)


def create_dev_adapters(settings: Settings) -> Adapters:
    return Adapters(
        code_generator=DevCodeGenerator(),
        mailer=ConsoleMailer(),
        google_verifier=(
            GoogleCertificateVerifier(settings.google_client_ids, Request())
            if settings.google_client_ids
            else FakeGoogleVerifier()
        ),
        purchase_verifier=FakePurchaseVerifier(),
        recognizer=select_recognizer(settings.speech_model_directory),
    )
