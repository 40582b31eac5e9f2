import pytest

from teeyori.features.media.urls import build_photo, build_viewer
from teeyori.models.users import UserStatus
from tests.support.accounts import set_status
from tests.support.media import save_profile, upload_image
from tests.support.safety import insert_block


@pytest.fixture
def photo_key(client, owner):
    return save_profile(client, owner)["photos"][0]["key"]


@pytest.fixture
def photo_url(client, owner, viewer, photo_key):
    return fetch_photo_url(client, viewer, owner)


def fetch_photo_url(client, viewer, owner):
    return client.get(f"/profiles/{owner.id}", headers=viewer.headers).json()["photos"][0]["url"]


def test_signed_url_serves_a_privately_cacheable_photo(client, photo_url):
    response = client.get(photo_url)

    assert response.status_code == 200
    assert response.headers["Cache-Control"].startswith("private, max-age=")


def test_url_changes_at_most_once_a_week(client, clock, owner, viewer):
    urls = set()
    for _ in range(7):
        urls.add(fetch_photo_url(client, viewer, owner))
        clock.advance(days=1)

    assert len(urls) <= 2


@pytest.mark.parametrize(("day_count", "expected_status"), [(7, 200), (14, 403)])
def test_url_expires_in_its_second_week(client, clock, photo_url, day_count, expected_status):
    clock.advance(days=day_count)

    assert client.get(photo_url).status_code == expected_status


def test_url_without_token_is_refused(client, photo_key):
    assert client.get(f"/media/{photo_key}").status_code == 401


@pytest.mark.parametrize("token", ["", "a.b.c", "トークン"])
def test_malformed_token_is_refused(client, photo_key, token):
    assert client.get(f"/media/{photo_key}", params={"token": token}).status_code == 403


def test_token_is_bound_to_its_viewer(client, photo_url, owner, viewer):
    assert client.get(photo_url.replace(viewer.id.hex, owner.id.hex)).status_code == 403


def test_token_is_bound_to_its_key(client, photo_url, photo_key, owner):
    other_key = upload_image(client, owner)["key"]

    assert client.get(photo_url.replace(photo_key, other_key)).status_code == 403


def test_block_invalidates_an_issued_url(client, photo_url, owner, viewer):
    insert_block(owner, viewer)

    assert client.get(photo_url).status_code == 404


def test_suspension_of_the_owner_invalidates_an_issued_url(client, photo_url, owner):
    set_status(owner, UserStatus.SUSPENDED)

    assert client.get(photo_url).status_code == 404


def test_suspension_of_the_viewer_invalidates_an_issued_url(client, photo_url, viewer):
    set_status(viewer, UserStatus.SUSPENDED)

    assert client.get(photo_url).status_code == 404


def test_replacing_a_photo_invalidates_an_issued_url(client, photo_url, owner):
    save_profile(client, owner, photoKeys=[upload_image(client, owner)["key"]])

    assert client.get(photo_url).status_code == 404


def test_moderator_reads_the_photo_of_a_suspended_member(
    client, context, create_moderator, photo_key, owner
):
    set_status(owner, UserStatus.SUSPENDED)
    photo = build_photo(build_viewer(context, create_moderator().id), photo_key)

    assert client.get(photo.url).status_code == 200
