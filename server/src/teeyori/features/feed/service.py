from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import exists, select, update
from sqlalchemy.orm import Session

from teeyori.core.database import lock_users
from teeyori.core.errors import ConflictError, ForbiddenError, NotFoundError
from teeyori.core.pagination import Page, PageRequest, load_page
from teeyori.features.feed.schemas import FeedPost, PostLikeState, PostRequest
from teeyori.features.media.service import attach_uploads, release_uploads
from teeyori.features.media.urls import Viewer, build_photo
from teeyori.features.profiles.loaders import load_profile_summaries
from teeyori.features.visibility.service import IS_PROFILE_VISIBLE, VIEWER_ID
from teeyori.models.media import Upload, UploadType
from teeyori.models.posts import Post, PostLike
from teeyori.models.profiles import Profile

VISIBLE_POSTS_QUERY = select(Post).where(
    # Unlike a join, EXISTS makes the planner read the posts in index order and stop at the limit.
    exists().where(Profile.user_id == Post.author_id, IS_PROFILE_VISIBLE),
    ~Post.removed | (Post.author_id == VIEWER_ID),
)


def lock_visible_post(session: Session, viewer_id: UUID, post_id: UUID) -> Post:
    post = session.scalar(
        VISIBLE_POSTS_QUERY.where(Post.id == post_id).with_for_update(), {"viewer_id": viewer_id}
    )
    if post is None:
        raise NotFoundError("post_not_found", f"postId {post_id} is not a visible post")
    return post


def load_feed_page(
    session: Session, viewer: Viewer, author_id: UUID | None, page_request: PageRequest
) -> Page[FeedPost]:
    statement = VISIBLE_POSTS_QUERY.params(viewer_id=viewer.id)
    if author_id is not None:
        statement = statement.where(Post.author_id == author_id)
    posts, next_cursor = load_page(session, statement, [Post.created_at, Post.id], page_request)
    return Page(items=load_feed_posts(session, viewer, posts), next_cursor=next_cursor)


def load_feed_posts(session: Session, viewer: Viewer, posts: Sequence[Post]) -> list[FeedPost]:
    """Return `posts` with their authors and the likes of `viewer`, in two queries."""
    authors = load_profile_summaries(session, viewer, {post.author_id for post in posts})
    liked_post_ids = session.scalars(
        select(PostLike.post_id).where(
            PostLike.post_id.in_([post.id for post in posts]), PostLike.user_id == viewer.id
        )
    ).all()
    return [
        FeedPost(
            id=post.id,
            author=authors[post.author_id],
            images=[build_photo(viewer, key) for key in post.image_keys],
            caption=post.caption,
            like_count=post.like_count,
            is_liked=post.id in liked_post_ids,
            removed=post.removed,
            created_at=post.created_at,
        )
        for post in posts
        # On PostgreSQL, an account can be deleted between two queries of a transaction.
        if post.author_id in authors
    ]


def create_post(session: Session, viewer: Viewer, request: PostRequest) -> FeedPost:
    """Create a post, or update the caption of the one that an earlier attempt created."""
    lock_users(session, viewer.id)
    if not session.get_one(Profile, viewer.id).is_verified:
        raise ForbiddenError("verification_required", f"user {viewer.id} is not verified")
    attach_uploads(session, viewer, request.image_keys, UploadType.POST, field="imageKeys")
    post = session.scalar(select(Post).join(Upload).where(Upload.key.in_(request.image_keys)))
    if post is None:
        post = insert_post(session, viewer, request)
    elif set(post.image_keys) == set(request.image_keys):
        post.caption = request.caption
    else:
        raise ConflictError(
            "image_already_posted", "imageKeys includes an image of another post", field="imageKeys"
        )
    return load_feed_posts(session, viewer, [post])[0]


def insert_post(session: Session, viewer: Viewer, request: PostRequest) -> Post:
    post = Post(
        author_id=viewer.id,
        image_keys=request.image_keys,
        caption=request.caption,
        created_at=viewer.now,
    )
    session.add(post)
    session.flush()
    session.execute(update(Upload).where(Upload.key.in_(post.image_keys)).values(post_id=post.id))
    return post


def delete_post(session: Session, viewer: Viewer, post_id: UUID) -> None:
    post = lock_visible_post(session, viewer.id, post_id)
    if post.author_id != viewer.id:
        raise ForbiddenError("not_post_author", f"user {viewer.id} did not write post {post_id}")
    release_uploads(session, post.image_keys, expires_at=viewer.now)
    session.delete(post)


def remove_post(session: Session, post_id: UUID) -> None:
    """Hide `post_id` from everyone but its author. The author may have deleted it already."""
    session.execute(update(Post).where(Post.id == post_id).values(removed=True))


def set_post_like(
    session: Session, user_id: UUID, post_id: UUID, *, is_liked: bool
) -> PostLikeState:
    post = lock_visible_post(session, user_id, post_id)
    like = session.get(PostLike, (post_id, user_id))
    if is_liked and like is None:
        session.add(PostLike(post_id=post_id, user_id=user_id))
        post.like_count += 1
    elif not is_liked and like is not None:
        session.delete(like)
        post.like_count -= 1
    return PostLikeState(like_count=post.like_count, is_liked=is_liked)
