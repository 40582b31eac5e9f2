from teeyori.models.profiles import VerificationState
from teeyori.models.users import User
from tests.support.candidates import get_candidate_ids
from tests.support.feed import fetch_posts
from tests.support.matches import create_match, get_match
from tests.support.media import list_stored_files, publish_post, submit_verification
from tests.support.responses import fetch_items, get_error
from tests.support.rounds import create_accepted_round, get_round
from tests.support.safety import delete_account


def test_deletion_revokes_the_access_token(client, member):
    delete_account(client, member)

    assert get_error(client.get("/me", headers=member.headers)) == (401, "invalid_token")


def test_refresh_reports_the_deletion(client, member):
    delete_account(client, member)

    response = client.post("/auth/refresh", json={"refreshToken": member.refresh_token})

    assert get_error(response) == (401, "account_deleted")


def test_deletion_erases_the_credentials_and_birth_date(client, database, create_member):
    member = create_member(password="correct horse")

    delete_account(client, member)

    with database.begin_read() as session:
        user = session.get_one(User, member.id)
    assert (user.email, user.password_hash, user.signup_birth_date) == (None, None, None)


def test_deletion_hides_the_profile_at_once(client, member, partner):
    delete_account(client, member)

    assert get_candidate_ids(client, partner) == []


def test_deletion_hides_the_posts_at_once(client, member, partner):
    publish_post(client, member)

    delete_account(client, member)

    assert fetch_posts(client, partner) == []


def test_partner_sees_a_closed_match_without_a_name(client, member, partner):
    match_id = create_match(member, partner)

    delete_account(client, member)

    match = get_match(client, partner, match_id)
    assert match["isClosed"]
    assert (match["partner"]["nickname"], match["partner"]["profile"]) == (None, None)


def test_deletion_cancels_upcoming_rounds(client, member, partner):
    round_id = create_accepted_round(client, member, partner)

    delete_account(client, member)

    assert get_round(client, partner, round_id)["state"] == "canceled"


def test_deletion_deletes_id_images_at_once(client, settings, create_member):
    member = create_member(verification=VerificationState.NONE)
    submit_verification(client, member)

    delete_account(client, member)

    assert list_stored_files(settings) == []


def test_deletion_withdraws_a_pending_verification(client, create_member, create_moderator):
    member = create_member(verification=VerificationState.NONE)
    submit_verification(client, member)

    delete_account(client, member)

    assert fetch_items(client, create_moderator(), "/moderation/verifications") == []


def test_account_without_a_profile_can_be_deleted(client, create_user):
    assert client.delete("/me", headers=create_user().headers).status_code == 204


def test_moderator_account_cannot_be_deleted(client, create_moderator):
    response = client.delete("/me", headers=create_moderator().headers)

    assert get_error(response) == (403, "member_required")
