"""The accounts of the sample data that the preview's panel offers."""

from dataclasses import dataclass

from teeyori.models.users import UserRole

TEST_PASSWORD = "fairway-test"


@dataclass(frozen=True)
class TestLogin:
    name: str
    email: str
    password: str
    role: UserRole
    description: str


def build_email(name: str) -> str:
    return f"{name.lower()}@example.com"


def build_login(name: str, description: str, role: UserRole = UserRole.MEMBER) -> TestLogin:
    return TestLogin(name, build_email(name), TEST_PASSWORD, role, description)


MODERATOR_LOGIN = build_login("Moderator", "Signs in to the console", UserRole.MODERATOR)
TEST_LOGINS = [
    build_login("Misaki", "Verified woman with likes and conversations"),
    build_login("Kenta", "Verified man with premium"),
    build_login("Sho", "Verified man without premium"),
    build_login("Hina", "Verification pending"),
    build_login("Takumi", "Not verified"),
    build_login("Asuka", "Verification rejected"),
    MODERATOR_LOGIN,
]
