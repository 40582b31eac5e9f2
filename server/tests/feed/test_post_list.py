from datetime import timedelta
from uuid import uuid4

import pytest

from teeyori.models.posts import Post
from teeyori.models.profiles import Visibility
from teeyori.models.users import UserStatus
from tests.support.fakes import NOW
from tests.support.feed import fetch_posts
from tests.support.queries import count_queries
from tests.support.responses import fetch_json
from tests.support.safety import insert_block


def build_post(author, caption="", created_at=NOW):
    return Post(
        author_id=author.id, image_keys=[uuid4().hex], caption=caption, created_at=created_at
    )


def list_captions(posts):
    return [post["caption"] for post in posts]


def test_feed_is_newest_first(client, insert_rows, author, viewer):
    insert_rows(build_post(author, "old", NOW - timedelta(hours=1)), build_post(viewer, "new"))

    assert list_captions(fetch_posts(client, viewer)) == ["new", "old"]


def test_pages_list_posts_with_equal_times_once(client, insert_rows, author, viewer):
    insert_rows(*(build_post(author, caption) for caption in "abc"))

    first_page = fetch_json(client, viewer, "/posts", limit=2)
    last_page = fetch_json(client, viewer, "/posts", limit=2, cursor=first_page["nextCursor"])

    assert sorted(list_captions(first_page["items"] + last_page["items"])) == ["a", "b", "c"]
    assert last_page["nextCursor"] is None


def test_author_id_selects_one_members_posts(client, insert_rows, author, viewer):
    insert_rows(build_post(author, "by author"), build_post(viewer, "by viewer"))

    assert list_captions(fetch_posts(client, viewer, authorId=str(author.id))) == ["by author"]


@pytest.mark.parametrize(
    "author_fields", [{"status": UserStatus.SUSPENDED}, {"visibility": Visibility.PAUSED}]
)
def test_feed_omits_a_hidden_author(client, insert_rows, create_member, viewer, author_fields):
    insert_rows(build_post(create_member(**author_fields)))

    assert fetch_posts(client, viewer) == []


def test_feed_omits_a_blocked_author(client, insert_rows, author, viewer):
    insert_rows(build_post(author))

    insert_block(viewer, author)

    assert fetch_posts(client, viewer) == []


def test_query_count_does_not_depend_on_page_length(client, insert_rows, create_member, viewer):
    insert_rows(*(build_post(create_member()) for _ in range(10)))

    short_page_count = count_queries(client, viewer, "/posts", limit=1)
    long_page_count = count_queries(client, viewer, "/posts", limit=10)

    assert long_page_count == short_page_count > 0
