from uuid import uuid4

import pytest

from tests.support.likes import get_like_list_ids, send_like
from tests.support.matches import create_match, get_match
from tests.support.media import publish_post
from tests.support.responses import fetch_items, fetch_json, get_error
from tests.support.rounds import create_accepted_round, get_round
from tests.support.safety import block_member, delete_account


def unblock_member(client, blocker, member):
    client.delete(f"/blocks/{member.id}", headers=blocker.headers).raise_for_status()


@pytest.mark.parametrize(
    "path", ["/candidates", "/posts", "/likes?direction=sent", "/likes?direction=received"]
)
def test_block_hides_both_members_from_a_list(client, member, target, path):
    publish_post(client, member)
    publish_post(client, target)
    send_like(client, target, member)

    block_member(client, member, target)

    assert str(target.id) not in client.get(path, headers=member.headers).raise_for_status().text
    assert str(member.id) not in client.get(path, headers=target.headers).raise_for_status().text


def test_block_closes_the_match_for_both(client, publisher, member, target):
    expected_payloads = [{"matchId": str(create_match(member, target))}]

    block_member(client, member, target)

    assert publisher.get_payloads(member.id, "match:closed") == expected_payloads
    assert publisher.get_payloads(target.id, "match:closed") == expected_payloads


def test_block_cancels_only_the_rounds_of_the_pair(client, create_member, member, target):
    pair_round_id = create_accepted_round(client, member, target)
    other_round_id = create_accepted_round(client, member, create_member())

    block_member(client, member, target)

    assert get_round(client, target, pair_round_id)["state"] == "canceled"
    assert get_round(client, member, other_round_id)["state"] == "accepted"


def test_repeated_block_succeeds(client, member, target):
    block_member(client, member, target)

    assert block_member(client, member, target).status_code == 204


def test_blocking_back_does_not_reveal_the_first_block(client, member, target):
    block_member(client, target, member)

    assert block_member(client, member, target).status_code == 204


def test_member_cannot_block_themselves(client, member):
    assert get_error(block_member(client, member, member)) == (422, "self_reference")


def test_unknown_member_cannot_be_blocked(client, member):
    response = client.put(f"/blocks/{uuid4()}", headers=member.headers)

    assert get_error(response) == (404, "member_not_found")


def test_block_list_is_paginated_from_the_most_recent(client, clock, create_member, member):
    for nickname in ("Aoi", "Mei", "Yui"):
        clock.advance(minutes=1)
        block_member(client, member, create_member(nickname=nickname))

    first_page = fetch_json(client, member, "/blocks", limit=2)
    last_page = fetch_json(client, member, "/blocks", cursor=first_page["nextCursor"])

    items = first_page["items"] + last_page["items"]
    assert [item["nickname"] for item in items] == ["Yui", "Mei", "Aoi"]


def test_block_list_does_not_show_who_blocked_the_caller(client, member, target):
    block_member(client, member, target)

    assert fetch_items(client, target, "/blocks") == []


def test_block_list_omits_a_deleted_member(client, member, target):
    block_member(client, member, target)

    delete_account(client, target)

    assert fetch_items(client, member, "/blocks") == []


def test_unblocking_restores_a_hidden_like(client, member, target):
    send_like(client, target, member)
    block_member(client, member, target)

    unblock_member(client, member, target)

    assert get_like_list_ids(client, member, "received") == [target.id]


def test_unblocking_does_not_reopen_the_match(client, member, target):
    match_id = create_match(member, target)
    block_member(client, member, target)

    unblock_member(client, member, target)

    assert get_match(client, member, match_id)["isClosed"]


def test_blocked_member_cannot_remove_the_block(client, member, target):
    block_member(client, member, target)

    unblock_member(client, target, member)

    assert len(fetch_items(client, member, "/blocks")) == 1
