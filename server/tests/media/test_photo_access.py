import pytest
from sqlalchemy import update

from teeyori.features.media.urls import build_photo, build_viewer
from teeyori.models.safety import Block
from teeyori.models.users import User, UserStatus
from tests.support.fakes import NOW
from tests.support.media import save_profile, upload_image


@pytest.fixture
def owner(create_member):
    return create_member()


@pytest.fixture
def viewer(create_member):
    return create_member()


@pytest.fixture
def photo_key(client, owner):
    return save_profile(client, owner)["photos"][0]["key"]


@pytest.fixture
def photo_url(client, owner, viewer, photo_key):
    return fetch_photo_url(client, viewer, owner)


def fetch_photo_url(client, viewer, owner):
    return client.get(f"/profiles/{owner.id}", headers=viewer.headers).json()["photos"][0]["url"]


def suspend_account(database, account):
    with database.begin_write() as session:
        session.execute(update(User).filter_by(id=account.id).values(status=UserStatus.SUSPENDED))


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


def test_block_invalidates_an_issued_url(client, insert_rows, photo_url, owner, viewer):
    insert_rows(Block(blocker_id=owner.id, blocked_id=viewer.id, created_at=NOW))

    assert client.get(photo_url).status_code == 404


def test_suspension_of_the_owner_invalidates_an_issued_url(client, database, photo_url, owner):
    suspend_account(database, owner)

    assert client.get(photo_url).status_code == 404


def test_suspension_of_the_viewer_invalidates_an_issued_url(client, database, photo_url, viewer):
    suspend_account(database, viewer)

    assert client.get(photo_url).status_code == 404


def test_replacing_a_photo_invalidates_an_issued_url(client, photo_url, owner):
    save_profile(client, owner, photoKeys=[upload_image(client, owner)["key"]])

    assert client.get(photo_url).status_code == 404


def test_moderator_reads_the_photo_of_a_suspended_member(
    client, context, create_moderator, photo_key, owner
):
    suspend_account(context.database, owner)
    photo = build_photo(build_viewer(context, create_moderator().id), photo_key)

    assert client.get(photo.url).status_code == 200
