"""Configuration, read from environment variables of the same names in uppercase."""

import os
from pathlib import Path

from pydantic import Field, SecretStr
from pydantic_settings import BaseSettings, SettingsConfigDict

SERVER_DIRECTORY = Path(__file__).parent.parent
DEFAULT_CONTENT_DIRECTORY = SERVER_DIRECTORY.parent / "content"


class SpeechModelSettings(BaseSettings):
    """The settings of `myna download-models`, which runs without a database or secrets."""

    model_config = SettingsConfigDict(env_ignore_empty=True, hide_input_in_errors=True)

    speech_model_directory: Path = Path.home() / ".cache" / "vosk"
    speech_model_url: str = "https://alphacephei.com/vosk/models"


class Settings(SpeechModelSettings):
    database_url: str
    redis_url: str
    secret_key: SecretStr = Field(min_length=32)
    media_location: str = str(SERVER_DIRECTORY / "var" / "media")
    """A directory, or an object store URL such as s3://bucket/prefix."""
    content_directory: Path = DEFAULT_CONTENT_DIRECTORY
    prerendered_packs_per_minute: int = Field(default=4, ge=0)
    prerender_mock_tests: bool = True
    speech_thread_count: int = Field(default=os.cpu_count() or 1, ge=1)
    cors_origins: list[str] = []
    google_client_ids: list[str] = []
    support_email: str | None = None
    language_model_url: str | None = None
    language_model_name: str | None = None
