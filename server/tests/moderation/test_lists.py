import pytest

from teeyori.models.profiles import VerificationState
from tests.support.media import submit_verification
from tests.support.queries import count_queries
from tests.support.responses import fetch_json
from tests.support.safety import resolve_report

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
def test_query_count_does_not_depend_on_page_length(client, moderator, list_name):
    path = f"/moderation/{list_name}"

    short_page_count = count_queries(client, moderator, path, limit=1)
    long_page_count = count_queries(client, moderator, path, limit=MEMBER_COUNT)

    assert long_page_count == short_page_count > 0
