"""Encoding of the access and refresh tokens, which are JSON Web Tokens."""

from dataclasses import dataclass
from datetime import datetime, timedelta
from enum import StrEnum
from functools import cache, lru_cache
from uuid import UUID

import jwt

from teeyori.core.settings import Settings
from teeyori.features.auth.errors import InvalidTokenError


class TokenType(StrEnum):
    ACCESS = "access"
    REFRESH = "refresh"


TOKEN_LIFETIMES = {
    TokenType.ACCESS: timedelta(minutes=15),
    TokenType.REFRESH: timedelta(days=30),
}


@dataclass(frozen=True)
class TokenClaims:
    auth_id: str
    auth_session_id: UUID
    refresh_generation: int


def encode_token(
    settings: Settings, token_type: TokenType, claims: TokenClaims, now: datetime
) -> str:
    payload = {
        "sub": claims.auth_id,
        "sid": str(claims.auth_session_id),
        "generation": claims.refresh_generation,
        "exp": now + TOKEN_LIFETIMES[token_type],
    }
    return jwt.encode(payload, load_signing_key(derive_key_material(settings, token_type)))


def decode_token(
    settings: Settings, token_type: TokenType, token: str, now: datetime
) -> TokenClaims:
    """Check the signature and the expiry of `token`. Revocation is the caller's to check."""
    claims, expiry_timestamp = verify_signature(token, derive_key_material(settings, token_type))
    if expiry_timestamp <= now.timestamp():
        raise InvalidTokenError
    return claims


# A device sends the same token with every request and message until it expires.
@lru_cache(maxsize=4096)
def verify_signature(token: str, key_material: bytes) -> tuple[TokenClaims, int]:
    """Return the claims and the expiry timestamp of `token`, or raise `InvalidTokenError`."""
    try:
        payload = jwt.decode(
            token,
            load_signing_key(key_material),
            # PyJWT would compare `exp` with the system time instead of the server's clock.
            options={"require": ["exp"], "verify_exp": False},
        )
    except jwt.InvalidTokenError as error:
        raise InvalidTokenError from error
    return TokenClaims(payload["sub"], UUID(payload["sid"]), payload["generation"]), payload["exp"]


def derive_key_material(settings: Settings, token_type: TokenType) -> bytes:
    """Return a separate key for each `token_type`, so that neither verifies as the other."""
    return settings.derive_key(f"{token_type}-token")


@cache
def load_signing_key(key_material: bytes) -> jwt.Key:
    return jwt.Key.load(key_material.hex(), "HS256")
