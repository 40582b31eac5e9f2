import pytest

from teeyori.models.profiles import Visibility
from teeyori.models.users import UserStatus
from tests.support.media import save_profile
from tests.support.responses import fetch_items, fetch_json, get_error
from tests.support.safety import delete_account

SEARCH_PATH = "/moderation/members"


def search_nicknames(client, moderator, query):
    return [item["nickname"] for item in fetch_items(client, moderator, SEARCH_PATH, query=query)]


@pytest.mark.parametrize(
    ("nickname", "query"),
    [
        ("Kenta", "ken"),
        ("Kenta", "　ＫＥＮ "),
        ("Ｋｅｎｔａ", "ken"),
        ("ミサキ", "みさ"),
        ("ゴルフ好き", "ｺﾞﾙﾌ"),
        ("けん@千葉", "けん@"),
        ("𠮷田", "𠮷"),
    ],
)
def test_search_matches_a_nickname_prefix_as_typed(
    client, create_member, moderator, nickname, query
):
    create_member(nickname=nickname)
    create_member(nickname="Yui")

    assert search_nicknames(client, moderator, query) == [nickname]


def test_search_follows_a_changed_nickname(client, moderator, member):
    save_profile(client, member, nickname="Birdie")

    assert search_nicknames(client, moderator, "bird") == ["Birdie"]


def test_search_matches_an_email_address_in_any_case(client, moderator, member):
    assert search_nicknames(client, moderator, member.email.upper()) == ["Saki"]


def test_search_matches_a_user_id(client, moderator, member):
    assert search_nicknames(client, moderator, str(member.id)) == ["Saki"]


@pytest.mark.usefixtures("member")
@pytest.mark.parametrize("query", ["%", "_aki", "*"])
def test_search_has_no_wildcards(client, moderator, query):
    assert search_nicknames(client, moderator, query) == []


def test_search_refuses_nul(client, moderator):
    response = client.get(SEARCH_PATH, params={"query": "a\0"}, headers=moderator.headers)

    assert get_error(response) == (422, "invalid_request")


def test_search_includes_hidden_members(client, create_member, moderator):
    create_member(nickname="Saki", visibility=Visibility.PAUSED)
    create_member(nickname="Sakura", status=UserStatus.SUSPENDED)

    assert search_nicknames(client, moderator, "sak") == ["Saki", "Sakura"]


def test_search_omits_deleted_members(client, moderator, member):
    delete_account(client, member)

    assert search_nicknames(client, moderator, "saki") == []


def test_equal_nicknames_are_paginated_without_omission(client, create_member, moderator):
    expected_ids = {str(create_member(nickname="みさき").id) for _ in range(3)}

    first_page = fetch_json(client, moderator, SEARCH_PATH, query="み", limit=2)
    cursor = first_page["nextCursor"]
    last_page = fetch_json(client, moderator, SEARCH_PATH, query="み", cursor=cursor)

    assert {item["userId"] for item in first_page["items"] + last_page["items"]} == expected_ids


def test_empty_query_lists_suspended_members(client, create_member, moderator):
    create_member(nickname="Aoi")
    create_member(nickname="Mei", status=UserStatus.SUSPENDED)

    assert search_nicknames(client, moderator, "") == ["Mei"]


@pytest.mark.parametrize(("reporter_count", "is_hidden"), [(2, False), (3, True)])
def test_record_shows_whether_reports_hide_the_member(
    client, report_member, moderator, member, reporter_count, is_hidden
):
    for _ in range(reporter_count):
        report_member(member)

    record = fetch_json(client, moderator, f"{SEARCH_PATH}/{member.id}")

    assert record["isHiddenByReports"] is is_hidden


def test_record_of_a_deleted_member_is_anonymous(client, moderator, member):
    delete_account(client, member)

    record = fetch_json(client, moderator, f"{SEARCH_PATH}/{member.id}")

    assert [record[name] for name in ("email", "nickname", "photo", "profile")] == [None] * 4
