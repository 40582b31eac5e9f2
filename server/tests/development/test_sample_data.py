import pytest
from sqlalchemy import select

from dev.billing.provider import FakeBillingProvider
from dev.logins import MODERATOR_LOGIN, TEST_LOGINS
from dev.seed import seed_database
from teeyori.models.rounds import Round
from teeyori.models.users import User
from tests.support.accounts import build_bearer_headers


@pytest.fixture
def billing_provider(settings, clock):
    return FakeBillingProvider(settings.data_directory, clock)


def fetch_verification_and_premium(client, login):
    tokens = client.post("/auth/login", json={"email": login.email, "password": login.password})
    headers = build_bearer_headers(tokens.json()["accessToken"])
    return (
        client.get("/me/verification", headers=headers).json()["state"],
        client.get("/me/subscription", headers=headers).json()["hasPremium"],
    )


def test_member_logins_have_their_described_states(client, context):
    seed_database(context)

    states = {
        login.name: fetch_verification_and_premium(client, login)
        for login in TEST_LOGINS
        if login != MODERATOR_LOGIN
    }

    assert states == {
        "Misaki": ("approved", False),
        "Kenta": ("approved", True),
        "Sho": ("approved", False),
        "Hina": ("pending", False),
        "Takumi": ("none", False),
        "Asuka": ("rejected", False),
    }


def test_sample_data_has_an_open_invitation_and_an_accepted_round(clock, context):
    seed_database(context)

    with context.database.begin_read() as session:
        states = session.scalars(select(Round.state).where(Round.starts_at > clock.now())).all()
    assert sorted(states) == ["accepted", "proposed"]


def test_database_with_a_member_is_not_seeded(context, create_member):
    member = create_member()

    seed_database(context)

    with context.database.begin_read() as session:
        assert session.scalars(select(User.id)).all() == [member.id]
