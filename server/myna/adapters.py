"""The implementations that an entry point chooses."""

from dataclasses import dataclass

from myna.auth.code_generator import CodeGenerator
from myna.auth.google import GoogleVerifier
from myna.auth.mailer import Mailer
from myna.billing.verifier import PurchaseVerifier
from myna.speech.recognition.recognizer import Recognizer


@dataclass(frozen=True)
class Adapters:
    code_generator: CodeGenerator
    mailer: Mailer
    google_verifier: GoogleVerifier
    purchase_verifier: PurchaseVerifier
    recognizer: Recognizer
