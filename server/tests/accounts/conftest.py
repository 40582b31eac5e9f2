from datetime import timedelta

import pytest

from teeyori.models.profiles import VerificationState
from tests.support.accounts import set_verification
from tests.support.availability import mark_day
from tests.support.billing import build_subscription
from tests.support.likes import send_like, skip_member
from tests.support.matches import create_match, send_message
from tests.support.media import publish_post, save_profile, submit_verification
from tests.support.rounds import ROUND_DAY, create_accepted_round
from tests.support.safety import block_member, create_report


@pytest.fixture
def member(create_member):
    return create_member(nickname="Misaki")


@pytest.fixture
def partner(create_member):
    return create_member(nickname="Saki")


@pytest.fixture
def established_member(client, create_member, insert_rows, partner):
    """A member who has used every feature, and whose profile and post have been reported."""
    member = create_member(verification=VerificationState.NONE)
    stranger = create_member()
    save_profile(client, member, nickname="Kotone", bio="Left-handed and proud of it")
    submit_verification(client, member)
    set_verification(member, VerificationState.APPROVED)
    insert_rows(build_subscription(user_id=member.id))
    mark_day(client, member, ROUND_DAY)
    mark_day(client, member, ROUND_DAY + timedelta(days=1))
    send_like(client, member, partner)
    send_like(client, partner, member)
    match_id = create_match(member, partner)
    send_message(member, match_id, "Tee time Saturday?")
    send_message(partner, match_id, "Yes, please.")
    create_accepted_round(client, member, partner)
    post_id = publish_post(client, member)["id"]
    client.put(f"/posts/{post_id}/like", headers=member.headers)
    client.put(
        "/me/notification-preferences/like", json={"isEnabled": False}, headers=member.headers
    )
    create_report(client, partner, member, postId=post_id)
    create_report(client, stranger, member, note="Kotone is not her real name")
    create_report(client, member, stranger, "harassment")
    skip_member(client, member, stranger)
    skip_member(client, stranger, member)
    block_member(client, member, stranger)
    return member
