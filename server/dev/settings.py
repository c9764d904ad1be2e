import os
import secrets

from myna.settings import SERVER_DIRECTORY, Settings

SECRET_KEY_FILE = SERVER_DIRECTORY / "var" / "dev-secret-key"


def _load_secret_key() -> str:
    """Keep one random key per clone, so that sessions survive a restart."""
    if not SECRET_KEY_FILE.exists():
        SECRET_KEY_FILE.parent.mkdir(exist_ok=True)
        SECRET_KEY_FILE.write_text(secrets.token_hex(32))
    return SECRET_KEY_FILE.read_text()


def load_dev_settings() -> Settings:
    os.environ.setdefault("DATABASE_URL", "postgresql:///myna_dev")
    os.environ.setdefault("REDIS_URL", "redis://localhost")
    os.environ.setdefault("SECRET_KEY", _load_secret_key())
    # The browser preview is served from another port than the API.
    os.environ.setdefault("CORS_ORIGINS", '["*"]')
    os.environ.setdefault("PRERENDERED_PACKS_PER_MINUTE", "0")
    return Settings()
