import pytest
from sqlalchemy import delete

from teeyori.features.matches.service import close_all_matches
from teeyori.models.profiles import Profile
from teeyori.models.users import UserStatus
from tests.support.accounts import set_status
from tests.support.fakes import NOW
from tests.support.matches import (
    block_partner,
    close_match,
    create_match,
    get_match,
    list_messages,
    send_message,
)
from tests.support.responses import get_error


@pytest.fixture
def partner(create_member):
    return create_member(nickname="Saki")


@pytest.fixture
def match_id(member, partner):
    match_id = create_match(member, partner)
    send_message(partner, match_id, "Hello")
    return match_id


def test_closing_twice_emits_one_event_to_each_member(publisher, member, partner, match_id):
    close_match(member, partner)
    close_match(member, partner)

    assert publisher.get_payloads(member.id, "match:closed") == [{"matchId": str(match_id)}]
    assert publisher.get_payloads(partner.id, "match:closed") == [{"matchId": str(match_id)}]


def test_closing_all_matches_of_a_member_leaves_other_matches_open(
    client, database, create_member, member, partner, match_id
):
    other_match_id = create_match(member, create_member())

    with database.begin_write() as session:
        close_all_matches(session, partner.id, NOW)

    assert get_match(client, member, match_id)["isClosed"]
    assert not get_match(client, member, other_match_id)["isClosed"]


@pytest.mark.usefixtures("match_id")
def test_block_removes_the_match_from_the_list_of_the_blocker(client, member, partner):
    block_partner(member, partner)

    assert client.get("/matches", headers=member.headers).json()["items"] == []


@pytest.mark.usefixtures("match_id")
def test_block_removes_the_match_from_the_unread_count_of_the_blocker(client, member, partner):
    block_partner(member, partner)

    assert client.get("/matches/unread-count", headers=member.headers).json()["unreadCount"] == 0


def test_blocker_cannot_open_the_conversation(client, member, partner, match_id):
    block_partner(member, partner)

    response = client.get(f"/matches/{match_id}/messages", headers=member.headers)

    assert get_error(response) == (404, "match_not_found")


def test_blocked_member_keeps_the_messages(client, member, partner, match_id):
    block_partner(partner, member)

    assert [message["body"] for message in list_messages(client, member, match_id)] == ["Hello"]


def test_blocked_member_gets_only_the_nickname_of_the_blocker(client, member, partner, match_id):
    block_partner(partner, member)

    match = get_match(client, member, match_id)

    assert match["partner"] == {"userId": str(partner.id), "nickname": "Saki", "profile": None}


def test_deleted_partner_is_anonymous_before_the_purge(client, member, partner, match_id):
    close_match(partner, member)
    set_status(partner, UserStatus.DELETED)

    match = get_match(client, member, match_id)

    assert match["partner"] == {"userId": str(partner.id), "nickname": None, "profile": None}


def test_conversation_opens_after_the_partner_is_purged(
    client, database, member, partner, match_id
):
    close_match(partner, member)
    set_status(partner, UserStatus.DELETED)
    with database.begin_write() as session:
        session.execute(delete(Profile).filter_by(user_id=partner.id))

    assert get_match(client, member, match_id)["partner"]["nickname"] is None
    assert [message["body"] for message in list_messages(client, member, match_id)] == ["Hello"]


def test_suspended_partner_leaves_the_match_open_but_read_only(client, member, partner, match_id):
    set_status(partner, UserStatus.SUSPENDED)

    match = get_match(client, member, match_id)

    assert (match["isClosed"], match["sendRestrictions"]) == (False, ["partner_unavailable"])


def test_profile_of_a_suspended_partner_is_hidden(client, member, partner, match_id):
    set_status(partner, UserStatus.SUSPENDED)

    assert get_match(client, member, match_id)["partner"]["profile"] is None
