from functools import partial

import pytest

from teeyori.features.feed.router import POSTS_PER_USER
from teeyori.models.profiles import VerificationState
from tests.support.feed import fetch_posts
from tests.support.media import build_post_body, upload_image
from tests.support.waiting import run_simultaneously


def send_post(client, member, body):
    return client.post("/posts", json=body, headers=member.headers)


def test_post_appears_in_the_feed(client, author, viewer):
    send_post(client, author, build_post_body(client, author, image_count=2, caption=" 45-48 "))

    [post] = fetch_posts(client, viewer)

    assert (post["author"]["nickname"], post["caption"]) == ("Yui", "45-48")
    assert [client.get(image["url"]).status_code for image in post["images"]] == [200, 200]


@pytest.mark.parametrize(
    "state", [VerificationState.NONE, VerificationState.PENDING, VerificationState.REJECTED]
)
def test_unverified_member_cannot_post(client, create_member, state):
    member = create_member(verification=state)

    response = send_post(client, member, build_post_body(client, member))

    assert response.status_code == 403
    assert response.json()["code"] == "verification_required"


@pytest.mark.parametrize("fields", [{"caption": ""}, {"caption": "𠮷" * 300}, {"image_count": 4}])
def test_post_at_a_limit_is_accepted(client, author, fields):
    assert send_post(client, author, build_post_body(client, author, **fields)).status_code == 201


@pytest.mark.parametrize(
    ("fields", "expected_errors"),
    [
        ({"image_count": 0}, {"imageKeys": "too_short"}),
        ({"image_count": 5}, {"imageKeys": "too_long"}),
        ({"caption": "𠮷" * 301}, {"caption": "too_long"}),
        ({"caption": "Lessons at example.com"}, {"caption": "contact_details"}),
    ],
)
def test_invalid_post_gets_a_field_error(client, author, fields, expected_errors):
    response = send_post(client, author, build_post_body(client, author, **fields))

    assert response.json()["fields"] == expected_errors


def test_id_image_cannot_be_posted(client, author):
    body = {"imageKeys": [upload_image(client, author, "document")["key"]]}

    assert send_post(client, author, body).json()["code"] == "invalid_upload"


def test_image_of_another_member_cannot_be_posted(client, author, viewer):
    body = build_post_body(client, author)
    send_post(client, author, body)

    assert send_post(client, viewer, body).json()["code"] == "invalid_upload"


def test_retries_return_the_one_stored_post(client, author):
    send = partial(send_post, client, author, build_post_body(client, author, image_count=2))

    responses = run_simultaneously([send] * 4)

    [post] = fetch_posts(client, author)
    assert [response.json() for response in responses] == [post] * 4


def test_retry_stores_an_edited_caption(client, author):
    body = build_post_body(client, author, caption="Front nine in 64")
    send_post(client, author, body)

    send_post(client, author, body | {"caption": "Front nine in 46"})

    assert [post["caption"] for post in fetch_posts(client, author)] == ["Front nine in 46"]


def test_retry_does_not_restore_a_deleted_post(client, author):
    body = build_post_body(client, author)
    post_id = send_post(client, author, body).json()["id"]
    client.delete(f"/posts/{post_id}", headers=author.headers)

    response = send_post(client, author, body)

    assert response.json()["fields"] == {"imageKeys": "invalid_upload"}


def test_image_cannot_belong_to_two_posts(client, author):
    body = build_post_body(client, author, image_count=2)
    send_post(client, author, {"imageKeys": body["imageKeys"][:1]})

    response = send_post(client, author, body)

    assert response.status_code == 409
    assert response.json()["code"] == "image_already_posted"


def test_posts_are_rate_limited(client, context, author):
    for _ in range(POSTS_PER_USER.amount):
        context.rate_limiter.enforce(POSTS_PER_USER, author.id)

    assert send_post(client, author, build_post_body(client, author)).status_code == 429
