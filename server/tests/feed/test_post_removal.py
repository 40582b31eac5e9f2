from uuid import UUID

import pytest

from teeyori.features.feed import service
from teeyori.features.media.jobs import purge_expired_uploads
from teeyori.features.media.urls import build_photo, build_viewer
from teeyori.models.posts import Post
from tests.support.feed import fetch_posts
from tests.support.media import list_stored_files


@pytest.fixture
def removed_post(database, post):
    post_id = UUID(post["id"])
    with database.begin_write() as session:
        service.remove_post(session, post_id)
        return session.get_one(Post, post_id)


@pytest.mark.usefixtures("removed_post")
def test_removed_post_is_hidden_from_other_members(client, viewer):
    assert fetch_posts(client, viewer) == []


@pytest.mark.usefixtures("removed_post")
def test_removed_post_is_labelled_for_its_author(client, author):
    assert [post["removed"] for post in fetch_posts(client, author)] == [True]


@pytest.mark.parametrize(
    ("reader_name", "expected_status"), [("author", 200), ("moderator", 200), ("viewer", 404)]
)
def test_only_author_and_moderators_read_a_removed_image(
    request, client, context, removed_post, reader_name, expected_status
):
    reader = request.getfixturevalue(reader_name)
    image = build_photo(build_viewer(context, reader.id), removed_post.image_keys[0])

    assert client.get(image.url).status_code == expected_status


def test_author_deletes_a_liked_post(client, author, viewer, post):
    client.put(f"/posts/{post['id']}/like", headers=viewer.headers)

    response = client.delete(f"/posts/{post['id']}", headers=author.headers)

    assert response.status_code == 204
    assert fetch_posts(client, author) == []


def test_images_of_a_deleted_post_are_purged(client, context, author, post):
    client.delete(f"/posts/{post['id']}", headers=author.headers)

    purge_expired_uploads(context)

    assert list_stored_files(context.settings) == []


def test_other_member_cannot_delete_a_post(client, viewer, post):
    assert client.delete(f"/posts/{post['id']}", headers=viewer.headers).status_code == 403
