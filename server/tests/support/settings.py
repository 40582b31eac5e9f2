from teeyori.core.settings import Settings

SECRET_KEY = "a-secret-key-that-only-the-tests-use"


def build_settings(**overrides):
    """Return settings whose database and Redis addresses never come from the environment."""
    defaults = {
        "secret_key": SECRET_KEY,
        "database_url": None,
        "redis_url": None,
        # Long, so that simultaneous writes succeed on a slow machine too.
        "database_timeout_seconds": 60,
    }
    return Settings(**defaults | overrides)
