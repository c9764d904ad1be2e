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


def create_production_environment(settings: Settings, smtp_port: int) -> dict[str, str]:
    """Return the variables that point the production entry point at local services."""
    return {
        "DATABASE_URL": settings.database_url,
        "REDIS_URL": settings.redis_url,
        "SECRET_KEY": settings.secret_key.get_secret_value(),
        "MEDIA_LOCATION": settings.media_location,
        "PRERENDER_MOCK_TESTS": "false",
        "SMTP_HOST": "127.0.0.1",
        "SMTP_PORT": str(smtp_port),
        "SMTP_SECURITY": "none",
        "SMTP_SENDER": "myna@example.com",
    }
