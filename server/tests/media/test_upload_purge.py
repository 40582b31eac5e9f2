from uuid import uuid4

import pytest
from sqlalchemy import select

from teeyori.features.media.jobs import PURGE_BATCH_SIZE, purge_expired_uploads
from teeyori.models.media import Upload, UploadType
from teeyori.models.safety import EvidenceImage, Report, ReportReason
from tests.support.fakes import NOW
from tests.support.media import list_stored_files, publish_post, save_profile, upload_image


@pytest.mark.parametrize(("hour_count", "expected_file_count"), [(23, 2), (24, 0)])
def test_unattached_upload_is_purged_after_24_hours(
    client, context, clock, create_user, hour_count, expected_file_count
):
    upload_image(client, create_user())
    clock.advance(hours=hour_count)

    purge_expired_uploads(context)

    assert len(list_stored_files(context.settings)) == expected_file_count


def test_profile_photo_is_kept(client, context, clock, create_user):
    [photo] = save_profile(client, create_user())["photos"]
    clock.advance(days=2)

    purge_expired_uploads(context)

    assert client.get(photo["url"]).status_code == 200


def test_post_image_is_kept(client, context, clock, create_member):
    [image] = publish_post(client, create_member())["images"]
    clock.advance(days=2)

    purge_expired_uploads(context)

    assert client.get(image["url"]).status_code == 200


def test_replaced_profile_photo_is_purged(client, context, create_user):
    user = create_user()
    [photo] = save_profile(client, user)["photos"]
    save_profile(client, user, photoKeys=[upload_image(client, user)["key"]])

    purge_expired_uploads(context)

    assert client.get(photo["url"]).status_code == 404


def test_expired_evidence_image_is_kept(client, context, clock, insert_rows, create_member):
    target = create_member()
    upload = upload_image(client, target)
    report = Report(
        id=uuid4(),
        reporter_id=create_member().id,
        target_user_id=target.id,
        reason=ReportReason.FAKE,
        created_at=NOW,
    )
    insert_rows(report, EvidenceImage(report_id=report.id, upload_key=upload["key"]))
    clock.advance(days=2)

    purge_expired_uploads(context)

    assert client.get(upload["url"]).status_code == 200


def test_purge_continues_past_one_batch(context, insert_rows, create_user):
    fields = {"owner_id": create_user().id, "upload_type": UploadType.POST, "created_at": NOW}
    insert_rows(
        *(Upload(key=uuid4().hex, expires_at=NOW, **fields) for _ in range(PURGE_BATCH_SIZE + 1))
    )

    purge_expired_uploads(context)

    with context.database.begin_read() as session:
        assert session.scalars(select(Upload)).all() == []
