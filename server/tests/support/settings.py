"""The settings of every server that the tests start."""

JWT_SECRET = "test-only-secret-0123456789abcdefghij"
ALLOWED_ORIGIN = "https://preview.example.org"
