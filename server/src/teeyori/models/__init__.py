"""SQLAlchemy tables. Importing the package registers every table on `Base.metadata`."""

from teeyori.models import (
    audit,
    availability,
    likes,
    matches,
    media,
    notifications,
    posts,
    profiles,
    rounds,
    safety,
    subscriptions,
    users,
    verification,
)

__all__ = [
    "audit",
    "availability",
    "likes",
    "matches",
    "media",
    "notifications",
    "posts",
    "profiles",
    "rounds",
    "safety",
    "subscriptions",
    "users",
    "verification",
]
