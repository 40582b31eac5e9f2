from functools import partial

import pytest

from tests.support.feed import fetch_posts
from tests.support.safety import insert_block
from tests.support.waiting import run_simultaneously


@pytest.fixture
def like_url(post):
    return f"/posts/{post['id']}/like"


def test_post_is_liked_only_for_the_member_who_liked_it(client, author, viewer, like_url):
    client.put(like_url, headers=viewer.headers)

    assert fetch_posts(client, viewer)[0]["isLiked"]
    assert not fetch_posts(client, author)[0]["isLiked"]


def test_repeated_like_counts_once(client, viewer, like_url):
    client.put(like_url, headers=viewer.headers)

    response = client.put(like_url, headers=viewer.headers)

    assert response.json() == {"likeCount": 1, "isLiked": True}


def test_repeated_unlike_counts_once(client, viewer, like_url):
    client.put(like_url, headers=viewer.headers)
    client.delete(like_url, headers=viewer.headers)

    response = client.delete(like_url, headers=viewer.headers)

    assert response.json() == {"likeCount": 0, "isLiked": False}


def test_simultaneous_likes_are_all_counted(client, create_member, author, like_url):
    requests = [partial(client.put, like_url, headers=create_member().headers) for _ in range(10)]

    run_simultaneously(requests)

    assert fetch_posts(client, author)[0]["likeCount"] == 10


def test_blocked_member_cannot_like(client, author, viewer, like_url):
    insert_block(author, viewer)

    assert client.put(like_url, headers=viewer.headers).status_code == 404
