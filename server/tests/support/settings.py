"""The settings of every server that the tests start."""

JWT_SECRET = "test-only-secret-0123456789abcdefghij"
ALLOWED_ORIGIN = "https://preview.example.org"


def build_environment(database_url):
    """Return valid settings as environment variables. An empty variable counts as unset."""
    return {
        "DATABASE_URL": database_url,
        "JWT_SECRET": JWT_SECRET,
        "SCHOOL_TIMEZONE": "UTC",
        "REDIS_URL": "",
        "ALLOWED_ORIGINS": "",
    }
