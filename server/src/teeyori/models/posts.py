from datetime import datetime
from uuid import UUID

from sqlalchemy import ForeignKey, Index
from sqlalchemy.orm import Mapped, mapped_column

from teeyori.models.base import Base, UserReference, UuidPrimaryKey


class Post(Base):
    __tablename__ = "posts"
    __table_args__ = (
        Index(None, "created_at", "id"),
        Index(None, "author_id", "created_at", "id"),
    )

    id: Mapped[UuidPrimaryKey]
    author_id: Mapped[UserReference]
    image_keys: Mapped[list[str]]
    caption: Mapped[str]
    like_count: Mapped[int] = mapped_column(default=0)
    removed: Mapped[bool] = mapped_column(default=False)
    created_at: Mapped[datetime]


class PostLike(Base):
    __tablename__ = "post_likes"

    post_id: Mapped[UUID] = mapped_column(
        ForeignKey("posts.id", ondelete="CASCADE"), primary_key=True
    )
    user_id: Mapped[UserReference] = mapped_column(primary_key=True, index=True)
