from uuid import uuid4

import pytest

from teeyori.features.matches.service import create_match
from teeyori.models.likes import Like
from teeyori.models.profiles import VerificationState, Visibility
from teeyori.models.users import UserStatus
from tests.support.accounts import set_status
from tests.support.fakes import NOW
from tests.support.safety import insert_block


@pytest.fixture
def can_see(client):
    def check_visibility(viewer, member):
        response = client.get(f"/profiles/{member.id}", headers=viewer.headers)
        return {200: True, 404: False}[response.status_code]

    return check_visibility


@pytest.mark.parametrize(
    ("visibility", "viewer_verification", "expected"),
    [
        ("everyone", VerificationState.NONE, True),
        ("verified_only", VerificationState.APPROVED, True),
        ("verified_only", VerificationState.PENDING, False),
        ("verified_only", VerificationState.NONE, False),
        ("paused", VerificationState.APPROVED, False),
    ],
)
def test_setting_decides_who_sees_a_member(
    client, create_member, can_see, visibility, viewer_verification, expected
):
    member, viewer = create_member(), create_member(verification=viewer_verification)

    client.put("/me/visibility", json={"visibility": visibility}, headers=member.headers)

    assert can_see(viewer, member) is expected


def test_paused_member_sees_own_profile(create_member, can_see):
    member = create_member(visibility=Visibility.PAUSED)

    assert can_see(member, member)


def test_paused_member_is_visible_to_those_they_liked(create_member, insert_rows, can_see):
    member, viewer = create_member(visibility=Visibility.PAUSED), create_member()

    insert_rows(Like(from_id=member.id, to_id=viewer.id, created_at=NOW))

    assert can_see(viewer, member)


def test_liking_a_paused_member_does_not_reveal_them(create_member, insert_rows, can_see):
    member, viewer = create_member(visibility=Visibility.PAUSED), create_member()

    insert_rows(Like(from_id=viewer.id, to_id=member.id, created_at=NOW))

    assert not can_see(viewer, member)


def test_paused_member_is_visible_to_a_match(database, create_member, can_see):
    member, viewer = create_member(visibility=Visibility.PAUSED), create_member()

    with database.begin_write() as session:
        create_match(session, member.id, viewer.id, NOW)

    assert can_see(viewer, member)


def test_block_hides_both_members_from_each_other(create_member, can_see):
    blocker, blocked = create_member(), create_member()

    insert_block(blocker, blocked)

    assert not can_see(blocker, blocked)
    assert not can_see(blocked, blocker)


def test_block_overrides_a_like(create_member, insert_rows, can_see):
    blocker, blocked = create_member(), create_member()
    insert_rows(Like(from_id=blocker.id, to_id=blocked.id, created_at=NOW))

    insert_block(blocker, blocked)

    assert not can_see(blocked, blocker)


def test_block_does_not_affect_other_viewers(create_member, can_see):
    blocker, blocked = create_member(), create_member()

    insert_block(blocker, blocked)

    assert can_see(create_member(), blocked)


@pytest.mark.parametrize(
    ("old_status", "new_status", "expected"),
    [
        (UserStatus.ACTIVE, UserStatus.SUSPENDED, False),
        (UserStatus.ACTIVE, UserStatus.DELETED, False),
        (UserStatus.SUSPENDED, UserStatus.ACTIVE, True),
    ],
)
def test_visibility_follows_the_account_status(
    create_member, can_see, old_status, new_status, expected
):
    member = create_member(status=old_status)

    set_status(member, new_status)

    assert can_see(create_member(), member) is expected


def test_member_without_profile_is_visible_to_nobody(create_member, create_user, can_see):
    assert not can_see(create_member(), create_user())


def test_member_without_profile_cannot_browse(client, create_user):
    response = client.get(f"/profiles/{uuid4()}", headers=create_user().headers)

    assert response.json()["code"] == "profile_required"
