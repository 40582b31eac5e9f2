from pathlib import Path

from teeyori.core.settings import Settings

SERVER_DIRECTORY = Path(__file__).parents[1]
SECRET_KEY = "a-published-key-for-development-data-only"


def build_development_settings(data_directory: Path, smtp_port: int) -> Settings:
    """Override every address, so that no environment variable can point at a real service."""
    return Settings(
        secret_key=SECRET_KEY,
        data_directory=data_directory,
        database_url=None,
        redis_url=None,
        smtp_host="127.0.0.1",
        smtp_port=smtp_port,
        smtp_security="none",
        smtp_username=None,
        smtp_password=None,
    )
