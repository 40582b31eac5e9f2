import pytest
from sqlalchemy import select

from teeyori.features.accounts.jobs import purge_deleted_accounts
from teeyori.features.safety.jobs import purge_expired_evidence
from teeyori.models.base import Base
from tests.support.feed import fetch_posts
from tests.support.matches import list_messages
from tests.support.media import list_stored_files, publish_post, save_profile
from tests.support.responses import fetch_items
from tests.support.rounds import get_round
from tests.support.safety import delete_account


@pytest.fixture
def run_purge_after(context, clock):
    def run_purge(*, days):
        clock.advance(days=days)
        purge_deleted_accounts(context)
        purge_expired_evidence(context)

    return run_purge


def find_tables_containing(database, text):
    with database.begin_read() as session:
        return {
            table.name
            for table in Base.metadata.sorted_tables
            for row in session.execute(select(table))
            if any(text in str(value) for value in row)
        }


def test_profile_posts_and_photos_are_purged_within_7_days(
    client, database, settings, run_purge_after, member
):
    save_profile(client, member)
    publish_post(client, member)
    delete_account(client, member)

    run_purge_after(days=7)

    assert find_tables_containing(database, str(member.id)) == {"users"}
    assert list_stored_files(settings) == []


def test_only_shared_records_refer_to_the_member_after_30_days(
    client, database, run_purge_after, established_member
):
    delete_account(client, established_member)

    run_purge_after(days=30)

    expected_tables = {"users", "matches", "match_members", "messages", "rounds", "reports"}
    assert find_tables_containing(database, str(established_member.id)) == expected_tables


@pytest.mark.parametrize("text", ["Kotone", "Left-handed", "First birdie"])
def test_no_profile_or_post_text_remains_after_30_days(
    client, database, run_purge_after, established_member, text
):
    assert "reports" in find_tables_containing(database, text)
    delete_account(client, established_member)

    run_purge_after(days=30)

    assert find_tables_containing(database, text) == set()


def test_no_image_remains_on_disk_after_30_days(
    client, settings, run_purge_after, established_member
):
    delete_account(client, established_member)

    run_purge_after(days=30)

    assert list_stored_files(settings) == []


def test_partner_opens_the_conversation_after_30_days(
    client, run_purge_after, established_member, partner
):
    delete_account(client, established_member)

    run_purge_after(days=30)

    [match] = fetch_items(client, partner, "/matches")
    invitation, *messages = list_messages(client, partner, match["id"])
    assert match["partner"]["nickname"] is None
    assert [message["body"] for message in messages] == ["Yes, please.", "Tee time Saturday?"]
    assert get_round(client, partner, invitation["roundId"])["state"] == "canceled"


def test_purge_subtracts_a_post_like_once(client, run_purge_after, member, partner):
    post_id = publish_post(client, partner)["id"]
    for account in (member, partner):
        client.put(f"/posts/{post_id}/like", headers=account.headers)
    delete_account(client, member)

    run_purge_after(days=7)
    run_purge_after(days=1)

    assert [post["likeCount"] for post in fetch_posts(client, partner)] == [1]


def test_purge_keeps_the_images_of_other_members(
    client, settings, run_purge_after, member, partner
):
    publish_post(client, partner)
    expected_files = list_stored_files(settings)
    delete_account(client, member)

    run_purge_after(days=30)

    assert list_stored_files(settings) == expected_files
