from teeyori.features.accounts.router import EXPORTS_PER_USER
from teeyori.models.profiles import VerificationState
from tests.support.responses import fetch_json, get_error
from tests.support.rounds import create_proposed_round


def test_export_has_data_of_every_feature(client, established_member):
    export = fetch_json(client, established_member, "/me/export")

    assert [field_name for field_name, value in export.items() if not value] == []


def test_export_has_the_email_address(client, member):
    assert fetch_json(client, member, "/me/export")["account"]["email"] == member.email


def test_export_has_working_photo_urls(client, established_member):
    profile = fetch_json(client, established_member, "/me/export")["account"]["profile"]

    assert client.get(profile["photos"][0]["url"]).status_code == 200


def test_export_has_only_the_messages_that_the_member_sent(client, established_member):
    messages = fetch_json(client, established_member, "/me/export")["sentMessages"]

    assert {message["senderId"] for message in messages} == {str(established_member.id)}


def test_export_does_not_reveal_reports_against_the_member(client, established_member):
    reports = fetch_json(client, established_member, "/me/export")["sentReports"]

    assert [report["reason"] for report in reports] == ["harassment"]


def test_unverified_member_exports_no_invitation_content(client, create_member, partner):
    member = create_member(verification=VerificationState.NONE)
    create_proposed_round(client, partner, member)

    [golf_round] = fetch_json(client, member, "/me/export")["rounds"]

    assert (golf_round["course"], golf_round["teeTime"]) == (None, None)


def test_account_without_a_profile_can_be_exported(client, create_user):
    assert fetch_json(client, create_user(), "/me/export")["account"]["profile"] is None


def test_exports_are_rate_limited(client, member):
    for _ in range(EXPORTS_PER_USER.amount):
        fetch_json(client, member, "/me/export")

    assert get_error(client.get("/me/export", headers=member.headers)) == (429, "rate_limited")
