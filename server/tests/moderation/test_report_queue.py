from functools import partial
from uuid import uuid4

from tests.support.candidates import get_candidate_ids
from tests.support.feed import fetch_posts
from tests.support.matches import create_match
from tests.support.media import publish_post
from tests.support.responses import fetch_items, fetch_json, get_error
from tests.support.safety import (
    create_report,
    delete_account,
    fetch_reports,
    resolve_report,
    suspend_member,
)
from tests.support.waiting import run_simultaneously

QUEUE_PATH = "/moderation/reports"


def fetch_open_ids(client, moderator, target):
    return [report["id"] for report in fetch_reports(client, moderator, target)]


def test_reports_of_one_target_are_one_group(client, report_member, moderator, member):
    oldest_id = report_member(member, "fake")
    report_member(member, "solicitation")
    report_member(member, "solicitation")

    [group] = fetch_items(client, moderator, QUEUE_PATH)

    assert (group["id"], group["targetUserId"]) == (oldest_id, str(member.id))
    assert (group["reportCount"], group["reasons"]) == (3, ["solicitation", "fake"])


def test_groups_are_paginated_by_their_oldest_report(
    client, create_member, report_member, moderator, member
):
    report_member(member)
    report_member(create_member(nickname="Aoi"))
    report_member(member)

    first_page = fetch_json(client, moderator, QUEUE_PATH, limit=1)
    last_page = fetch_json(client, moderator, QUEUE_PATH, cursor=first_page["nextCursor"])

    groups = first_page["items"] + last_page["items"]
    assert [group["member"]["nickname"] for group in groups] == ["Saki", "Aoi"]


def test_dismissal_resolves_only_that_report(client, report_member, moderator, member):
    dismissed_id, other_id = report_member(member), report_member(member)

    resolve_report(client, moderator, dismissed_id, "dismiss")

    assert fetch_open_ids(client, moderator, member) == [other_id]


def test_dismissal_returns_the_target_to_discover(
    client, create_member, report_member, moderator, member
):
    report_ids = [report_member(member) for _ in range(3)]

    resolve_report(client, moderator, report_ids[0], "dismiss")

    assert member.id in get_candidate_ids(client, create_member())


def test_removed_post_is_visible_only_to_its_author(
    client, create_member, report_member, moderator, member
):
    report_id = report_member(member, postId=publish_post(client, member)["id"])

    resolve_report(client, moderator, report_id, "remove_post")

    assert fetch_posts(client, create_member()) == []
    assert [post["removed"] for post in fetch_posts(client, member)] == [True]


def test_removal_resolves_every_report_of_that_post(client, report_member, moderator, member):
    post_id = publish_post(client, member)["id"]
    post_report_ids = [report_member(member, postId=post_id) for _ in range(2)]
    profile_report_id = report_member(member)

    resolve_report(client, moderator, post_report_ids[0], "remove_post")

    assert fetch_open_ids(client, moderator, member) == [profile_report_id]


def test_removal_needs_a_reported_post(client, report_member, moderator, member):
    response = resolve_report(client, moderator, report_member(member), "remove_post")

    assert get_error(response) == (422, "report_has_no_post")


def test_suspend_action_suspends_the_target(client, report_member, moderator, member):
    resolve_report(client, moderator, report_member(member), "suspend")

    assert get_error(client.get("/me", headers=member.headers)) == (403, "account_suspended")


def test_suspension_resolves_every_open_report(client, report_member, moderator, member):
    resolve_report(client, moderator, report_member(member), "dismiss")
    report_ids = [report_member(member) for _ in range(2)]

    resolve_report(client, moderator, report_ids[0], "suspend")

    reports = fetch_reports(client, moderator, member, isResolved=True)
    assert [report["state"] for report in reports] == ["actioned", "actioned", "dismissed"]


def test_report_against_a_suspended_partner_can_be_actioned(
    client, create_member, moderator, member
):
    partner = create_member()
    match_id = create_match(member, partner)
    suspend_member(client, moderator, member)
    report_id = create_report(client, partner, member, matchId=match_id)

    assert resolve_report(client, moderator, report_id, "suspend").status_code == 204


def test_deleted_target_cannot_be_suspended(client, report_member, moderator, member):
    report_id = report_member(member)
    delete_account(client, member)

    response = resolve_report(client, moderator, report_id, "suspend")

    assert get_error(response) == (409, "account_deleted")


def test_one_of_two_simultaneous_resolutions_gets_a_conflict(
    client, create_moderator, report_member, member
):
    report_id = report_member(member)

    responses = run_simultaneously(
        [
            partial(resolve_report, client, create_moderator(), report_id, action)
            for action in ("suspend", "dismiss")
        ]
    )

    assert sorted(response.status_code for response in responses) == [204, 409]


def test_unknown_report_is_not_found(client, moderator):
    response = resolve_report(client, moderator, uuid4(), "dismiss")

    assert get_error(response) == (404, "report_not_found")
