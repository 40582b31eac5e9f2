"""Password hashing. It is slow by design, so call it outside transactions and the event loop."""

from passlib.context import CryptContext

# Plain bcrypt accepts only 72 bytes, which is 24 kana.
password_context = CryptContext(schemes=["bcrypt_sha256"])


def hash_password(password: str) -> str:
    return password_context.hash(password)


def verify_password(password: str, password_hash: str | None) -> bool:
    """Compare `password` with `password_hash`. None takes as long, and never matches."""
    return password_context.verify(password, password_hash)
