from datetime import timedelta

import pytest

from teeyori.core.clock import get_japan_instant
from teeyori.models.likes import Like
from tests.support.fakes import TODAY
from tests.support.likes import get_like_summary, send_like
from tests.support.responses import get_error

NEXT_MIDNIGHT = get_japan_instant(TODAY + timedelta(days=1))


@pytest.fixture(autouse=True)
def liked_members(create_member, insert_rows, sender):
    """The 100 members whom `sender` liked at the first instant of today."""
    members = [create_member() for _ in range(100)]
    created_at = get_japan_instant(TODAY)
    insert_rows(
        *(Like(from_id=sender.id, to_id=member.id, created_at=created_at) for member in members)
    )
    return members


def test_refuses_the_101st_like_until_midnight(client, clock, sender, recipient):
    clock.set(NEXT_MIDNIGHT - timedelta(seconds=5))

    response = send_like(client, sender, recipient)

    assert get_error(response) == (429, "like_limit_reached")
    assert response.headers["Retry-After"] == "5"


def test_the_limit_resets_at_midnight_in_japan(client, clock, sender, recipient):
    clock.set(NEXT_MIDNIGHT)

    assert send_like(client, sender, recipient).json()["remainingLikeCount"] == 99


def test_the_limit_applies_to_a_like_back(client, sender, recipient):
    send_like(client, recipient, sender)

    assert send_like(client, sender, recipient).status_code == 429


def test_the_limit_does_not_apply_to_a_repeat(client, sender, liked_members):
    response = send_like(client, sender, liked_members[0])

    assert response.json() == {"match": None, "remainingLikeCount": 0}


def test_the_summary_reports_that_no_like_remains(client, sender):
    assert get_like_summary(client, sender)["remainingLikeCount"] == 0
