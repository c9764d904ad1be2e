"""Production entry point: `uvicorn --factory myna.main:create_production_app`."""

import gc

from fastapi import FastAPI
from google.auth.transport.requests import Request

from myna.adapters import Adapters
from myna.application import create_app
from myna.auth.code_generator import CodeGenerator
from myna.auth.google import GoogleCertificateVerifier
from myna.auth.mailer import SmtpMailer, SmtpSettings
from myna.billing.verifier import NoStoreVerifier
from myna.content.game import get_game_levels
from myna.exams.catalog import load_exam_content
from myna.request_logging import RequestLoggingMiddleware, configure_logging
from myna.settings import Settings
from myna.speech.recognition.vosk_recognizer import VoskRecognizer
from myna.tutor.library import warm_up_tutor


def create_production_app() -> FastAPI:
    configure_logging()
    settings = Settings()
    recognizer = VoskRecognizer(settings.speech_model_directory)
    adapters = Adapters(
        code_generator=CodeGenerator(),
        mailer=SmtpMailer(SmtpSettings()),
        google_verifier=GoogleCertificateVerifier(settings.google_client_ids, Request()),
        purchase_verifier=NoStoreVerifier(),
        recognizer=recognizer,
    )
    recognizer.preload_models()
    warm_up_tutor(settings.content_directory)
    load_exam_content(settings.content_directory)
    get_game_levels(settings.content_directory)
    app = create_app(settings, adapters)
    app.add_middleware(RequestLoggingMiddleware)
    # A full garbage collection would otherwise stall every request while it scans this content.
    gc.freeze()
    return app
