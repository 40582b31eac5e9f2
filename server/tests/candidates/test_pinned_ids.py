import pytest

from teeyori.models.profiles import Visibility
from teeyori.models.users import UserStatus
from tests.support.candidates import get_candidate_ids
from tests.support.likes import send_like


def test_an_outranked_pinned_candidate_follows_the_top_candidates(client, create_member, viewer):
    top_member, pinned_member = create_member(), create_member(prefecture="27")

    candidate_ids = get_candidate_ids(client, viewer, limit=1, pinnedIds=[pinned_member.id])

    assert candidate_ids == [top_member.id, pinned_member.id]


def test_a_pinned_top_candidate_keeps_its_rank(client, create_member, viewer):
    pinned_member, other_member = create_member(), create_member(prefecture="27")

    candidate_ids = get_candidate_ids(client, viewer, pinnedIds=[pinned_member.id])

    assert candidate_ids == [pinned_member.id, other_member.id]


@pytest.mark.parametrize(
    "attributes", [{"status": UserStatus.SUSPENDED}, {"visibility": Visibility.PAUSED}]
)
def test_pinning_does_not_reveal_a_hidden_member(client, create_member, viewer, attributes):
    member = create_member(**attributes)

    assert get_candidate_ids(client, viewer, pinnedIds=[member.id]) == []


def test_pinning_does_not_repeat_a_liked_member(client, create_member, viewer):
    member = create_member()
    send_like(client, viewer, member)

    assert get_candidate_ids(client, viewer, pinnedIds=[member.id]) == []


def test_a_pinned_member_must_pass_the_filters(client, create_member, viewer):
    member = create_member(prefecture="27")

    assert get_candidate_ids(client, viewer, prefectures=["13"], pinnedIds=[member.id]) == []
