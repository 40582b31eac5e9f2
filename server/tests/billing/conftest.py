import pytest

from dev.billing.provider import FakeBillingProvider
from teeyori.models.profiles import Gender


@pytest.fixture
def billing_provider(settings, clock):
    return FakeBillingProvider(settings.data_directory, clock)


@pytest.fixture
def man(create_member):
    return create_member(gender=Gender.MAN)


@pytest.fixture
def get_subscription(client):
    return lambda member: client.get("/me/subscription", headers=member.headers).json()
