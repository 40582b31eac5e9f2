from dataclasses import replace
from datetime import timedelta
from uuid import uuid4

import pytest

from teeyori.features.matches.rules import Membership, get_send_restrictions
from tests.support.fakes import NOW

ONE_SECOND = timedelta(seconds=1)


def build_membership(**fields):
    membership = Membership(
        match_id=uuid4(),
        closed_at=None,
        last_sequence=0,
        user_id=uuid4(),
        status="active",
        gender="woman",
        verification="approved",
        subscription_state=None,
        current_period_end=None,
        partner_id=uuid4(),
        partner_status="active",
        partner_verification="approved",
    )
    return replace(membership, **fields)


@pytest.mark.parametrize(
    ("gender", "verification", "expected"),
    [
        ("woman", "approved", []),
        ("woman", "none", ["unverified"]),
        ("woman", "pending", ["unverified"]),
        ("woman", "rejected", ["unverified"]),
        ("man", "approved", ["premium_required"]),
        ("man", "none", ["unverified", "premium_required"]),
        ("man", "pending", ["unverified", "premium_required"]),
        ("man", "rejected", ["unverified", "premium_required"]),
    ],
)
def test_restrictions_without_a_subscription(gender, verification, expected):
    membership = build_membership(gender=gender, verification=verification)

    assert get_send_restrictions(membership, NOW) == expected


@pytest.mark.parametrize(
    ("state", "period_end", "expected"),
    [
        ("active", NOW + ONE_SECOND, []),
        ("active", NOW, ["premium_required"]),
        ("canceled_active", NOW + ONE_SECOND, []),
        ("canceled_active", NOW, ["premium_required"]),
        ("past_due", NOW + ONE_SECOND, ["premium_required"]),
        ("past_due", NOW, ["premium_required"]),
        ("expired", NOW + ONE_SECOND, ["premium_required"]),
        ("expired", NOW, ["premium_required"]),
    ],
)
def test_man_may_send_only_within_a_paid_period(state, period_end, expected):
    membership = build_membership(
        gender="man", subscription_state=state, current_period_end=period_end
    )

    assert get_send_restrictions(membership, NOW) == expected


def test_premium_does_not_replace_verification():
    membership = build_membership(
        gender="man",
        verification="pending",
        subscription_state="active",
        current_period_end=NOW + ONE_SECOND,
    )

    assert get_send_restrictions(membership, NOW) == ["unverified"]


@pytest.mark.parametrize(
    ("overrides", "expected"),
    [
        ({"closed_at": NOW}, ["closed"]),
        ({"closed_at": NOW, "partner_status": "deleted"}, ["closed"]),
        ({"partner_status": "suspended"}, ["partner_unavailable"]),
        ({"status": "suspended"}, ["partner_unavailable"]),
    ],
)
def test_unresolvable_restriction_is_reported_alone(overrides, expected):
    membership = build_membership(gender="man", verification="none", **overrides)

    assert get_send_restrictions(membership, NOW) == expected
