import pytest
from sqlalchemy import select

from teeyori.adapters.media_storage import ID_IMAGE_DIRECTORY
from teeyori.features.media.urls import build_photo, build_viewer
from teeyori.models.audit import AuditAction, AuditEntry
from tests.support.media import decode_image, list_stored_files, upload_image


@pytest.fixture(params=["document", "selfie"])
def id_image(request, client, owner):
    return upload_image(client, owner, request.param)


def list_audit_entries(database):
    with database.begin_read() as session:
        columns = select(AuditEntry.actor_id, AuditEntry.action, AuditEntry.target_user_id)
        return session.execute(columns).all()


def test_owner_reads_id_image_with_bearer_token(client, owner, id_image):
    response = client.get(id_image["url"], headers=owner.headers)

    assert decode_image(response.content).format == "JPEG"


def test_id_image_is_not_cacheable(client, owner, id_image):
    response = client.get(id_image["url"], headers=owner.headers)

    assert response.headers["Cache-Control"] == "no-store"


def test_anonymous_caller_cannot_read_id_image(client, id_image):
    assert client.get(id_image["url"]).status_code == 401


def test_other_member_cannot_read_id_image(client, create_member, id_image):
    assert client.get(id_image["url"], headers=create_member().headers).status_code == 404


def test_signed_url_cannot_read_id_image(client, context, owner, id_image):
    photo = build_photo(build_viewer(context, owner.id), id_image["key"])

    assert client.get(photo.url).status_code == 404


def test_moderator_read_is_audited(client, database, create_moderator, owner, id_image):
    moderator = create_moderator()

    response = client.get(id_image["url"], headers=moderator.headers)

    assert response.status_code == 200
    assert list_audit_entries(database) == [(moderator.id, AuditAction.READ_ID_IMAGE, owner.id)]


@pytest.mark.usefixtures("id_image")
def test_id_image_is_encrypted_at_rest(settings):
    contents = [path.read_bytes() for path in list_stored_files(settings)]

    assert [b"JFIF" in content for content in contents] == [False, False]


@pytest.mark.usefixtures("id_image")
def test_id_image_is_stored_apart_from_photos(settings):
    assert {path.parent.name for path in list_stored_files(settings)} == {ID_IMAGE_DIRECTORY}


def test_id_image_absent_after_a_restore_is_not_found(client, settings, owner, id_image):
    for path in list_stored_files(settings):
        path.unlink()

    assert client.get(id_image["url"], headers=owner.headers).status_code == 404
