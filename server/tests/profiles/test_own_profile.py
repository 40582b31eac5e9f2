from datetime import UTC, datetime

import pytest

from teeyori.models.profiles import VerificationState
from tests.support.accounts import BIRTH_DATE
from tests.support.media import PROFILE_FIELDS, save_profile, send_profile, upload_image

# Five code points: a kanji outside the Basic Multilingual Plane, a joined emoji and a kana.
WIDE_TEXT = "𠮷👩\u200d🦰あ"


def test_account_without_profile_has_the_signup_birth_date(client, create_user):
    user = create_user()

    account = client.get("/me", headers=user.headers).json()

    assert account == {
        "id": str(user.id),
        "email": user.email,
        "role": "member",
        "signupBirthDate": BIRTH_DATE.isoformat(),
        "profile": None,
    }


def test_saved_profile_is_part_of_the_account(client, create_user):
    user = create_user()

    save_profile(client, user)

    profile = client.get("/me", headers=user.headers).json()["profile"]
    assert {field: profile[field] for field in PROFILE_FIELDS} == PROFILE_FIELDS


def test_new_profile_is_unverified_and_visible_to_everyone(client, create_user):
    profile = save_profile(client, create_user())

    assert (profile["verification"], profile["visibility"]) == ("none", "everyone")


def test_edit_keeps_verification_and_visibility(client, create_member):
    member = create_member()
    client.put("/me/visibility", json={"visibility": "paused"}, headers=member.headers)

    profile = save_profile(client, member, nickname="Misa")

    assert (profile["verification"], profile["visibility"]) == ("approved", "paused")


def test_average_score_can_be_cleared(client, create_member):
    assert save_profile(client, create_member(), averageScore=None)["averageScore"] is None


def test_photos_can_be_reordered(client, create_user):
    user = create_user()
    keys = [upload_image(client, user)["key"] for _ in range(6)]
    save_profile(client, user, photoKeys=keys)

    profile = save_profile(client, user, photoKeys=keys[::-1])

    assert [photo["key"] for photo in profile["photos"]] == keys[::-1]


@pytest.mark.parametrize(("field", "text"), [("nickname", WIDE_TEXT * 4), ("bio", WIDE_TEXT * 100)])
def test_length_counts_code_points_after_trimming(client, create_user, field, text):
    profile = save_profile(client, create_user(), **{field: f"\u3000{text} "})

    assert profile[field] == text


@pytest.mark.parametrize(
    ("field", "value", "expected_code"),
    [
        ("nickname", " M ", "too_short"),
        ("nickname", "\u200b\u3164", "too_short"),
        ("nickname", WIDE_TEXT * 4 + "!", "too_long"),
        ("nickname", "LINE: misaki96", "contact_details"),
        pytest.param("bio", WIDE_TEXT * 100 + "!", "too_long", id="bio-too_long"),
        ("bio", "０９０ー１２３４ー５６７８", "contact_details"),
        ("prefecture", "48", "invalid"),
        ("prefecture", "1", "invalid"),
        ("averageScore", 59, "too_small"),
        ("averageScore", 151, "too_large"),
        ("yearsPlaying", -1, "too_small"),
        ("yearsPlaying", 81, "too_large"),
        ("purposes", [], "too_short"),
        ("photoKeys", [], "too_short"),
        ("photoKeys", ["0" * 32] * 7, "too_long"),
        ("photoKeys", ["0" * 32], "invalid_upload"),
        ("verification", "approved", "unknown_field"),
    ],
)
def test_invalid_value_gets_a_field_error(client, create_user, field, value, expected_code):
    response = send_profile(client, create_user(), **{field: value})

    assert response.status_code == 422
    assert response.json()["fields"] == {field: expected_code}


@pytest.mark.parametrize(("utc_hour", "expected_status"), [(14, 422), (15, 200)])
def test_member_is_adult_from_midnight_in_japan(
    client, clock, create_user, utc_hour, expected_status
):
    clock.set(datetime(2027, 3, 31, utc_hour, 30, tzinfo=UTC))

    response = send_profile(client, create_user(), birthDate="2009-04-01")

    assert response.status_code == expected_status


@pytest.mark.parametrize("state", [VerificationState.PENDING, VerificationState.APPROVED])
@pytest.mark.parametrize(("field", "value"), [("gender", "man"), ("birthDate", "1995-01-01")])
def test_identity_is_locked_by_verification(client, create_member, state, field, value):
    response = send_profile(client, create_member(verification=state), **{field: value})

    assert response.status_code == 409
    assert response.json()["fields"] == {field: "identity_locked"}


@pytest.mark.parametrize("state", [VerificationState.NONE, VerificationState.REJECTED])
def test_unverified_member_can_correct_the_birth_date(client, create_member, state):
    profile = save_profile(client, create_member(verification=state), birthDate="1995-01-01")

    assert profile["birthDate"] == "1995-01-01"


def test_photo_of_another_member_is_refused(client, create_user):
    key = upload_image(client, create_user())["key"]

    assert send_profile(client, create_user(), photoKeys=[key]).json()["code"] == "invalid_upload"


def test_id_image_is_refused_as_a_photo(client, create_user):
    user = create_user()
    key = upload_image(client, user, "document")["key"]

    assert send_profile(client, user, photoKeys=[key]).json()["code"] == "invalid_upload"


def test_repeated_photo_is_refused(client, create_user):
    user = create_user()
    key = upload_image(client, user)["key"]

    assert send_profile(client, user, photoKeys=[key, key]).json()["code"] == "invalid_upload"


def test_expired_upload_is_refused(client, clock, create_user):
    user = create_user()
    key = upload_image(client, user)["key"]
    clock.advance(hours=24)

    assert send_profile(client, user, photoKeys=[key]).json()["code"] == "invalid_upload"


def test_moderator_cannot_have_a_profile(client, create_moderator):
    body = PROFILE_FIELDS | {"photoKeys": ["0" * 32]}

    response = client.put("/me/profile", json=body, headers=create_moderator().headers)

    assert response.status_code == 403
