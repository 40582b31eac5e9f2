from unittest.mock import Mock

import pytest
from sqlalchemy import event

from teeyori.models.profiles import VerificationState
from tests.support.media import submit_verification
from tests.support.safety import fetch_items, fetch_json, resolve_report

MEMBER_COUNT = 3


@pytest.fixture(autouse=True)
def _fill_queues(client, create_member, report_member, moderator):
    """Give each member a pending request, a dismissed report and two open reports."""
    for _ in range(MEMBER_COUNT):
        member = create_member(verification=VerificationState.NONE)
        submit_verification(client, member)
        report_ids = [report_member(member) for _ in range(3)]
        resolve_report(client, moderator, report_ids[0], "dismiss")


def test_counts_are_those_of_the_undecided_items(client, moderator):
    counts = fetch_json(client, moderator, "/moderation/queue-counts")

    assert counts == {"verificationCount": MEMBER_COUNT, "reportCount": 2 * MEMBER_COUNT}


@pytest.mark.parametrize("list_name", ["verifications", "reports", "audit-entries"])
def test_query_count_does_not_depend_on_page_length(client, database, moderator, list_name):
    query_listener = Mock()
    event.listen(database.engine, "before_cursor_execute", query_listener)

    def count_queries(limit):
        query_listener.reset_mock()
        fetch_items(client, moderator, f"/moderation/{list_name}", limit=limit)
        return query_listener.call_count

    assert count_queries(limit=MEMBER_COUNT) == count_queries(limit=1) > 0
