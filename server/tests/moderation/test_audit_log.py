import pytest

from tests.support.media import publish_post, upload_image
from tests.support.responses import fetch_items, fetch_json
from tests.support.safety import reinstate_member, resolve_report, suspend_member

AUDIT_PATH = "/moderation/audit-entries"


@pytest.fixture
def reinstated_member(client, clock, moderator, member):
    """A member whose ID image was read, and who was then suspended and reinstated."""
    client.get(upload_image(client, member, "document")["url"], headers=moderator.headers)
    clock.advance(minutes=1)
    suspend_member(client, moderator, member)
    clock.advance(minutes=1)
    reinstate_member(client, moderator, member)
    return member


def list_actions(entries):
    return [entry["action"] for entry in entries]


@pytest.mark.parametrize("action", ["suspend", "remove_post", "dismiss"])
def test_resolution_is_audited(client, report_member, moderator, member, action):
    report_id = report_member(member, "solicitation", postId=publish_post(client, member)["id"])

    resolve_report(client, moderator, report_id, action)

    [entry] = fetch_items(client, moderator, AUDIT_PATH)
    assert (entry["action"], entry["detail"]) == (action, "solicitation")
    assert (entry["moderatorEmail"], entry["member"]["nickname"]) == (moderator.email, "Saki")


def test_refused_decision_is_not_audited(client, moderator, member):
    reinstate_member(client, moderator, member)

    assert fetch_items(client, moderator, AUDIT_PATH) == []


@pytest.mark.usefixtures("reinstated_member")
def test_log_is_newest_first(client, moderator):
    entries = fetch_items(client, moderator, AUDIT_PATH)

    assert list_actions(entries) == ["reinstate", "suspend", "read_id_image"]


@pytest.mark.usefixtures("reinstated_member")
def test_log_is_filtered_by_action(client, moderator):
    entries = fetch_items(client, moderator, AUDIT_PATH, action="suspend")

    assert list_actions(entries) == ["suspend"]


def test_member_record_has_only_the_decisions_on_that_member(
    client, create_member, moderator, reinstated_member
):
    suspend_member(client, moderator, create_member())

    record = fetch_json(client, moderator, f"/moderation/members/{reinstated_member.id}")

    assert list_actions(record["decisions"]) == ["reinstate", "suspend"]
