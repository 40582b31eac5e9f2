import sys

import pytest
from sqlalchemy import NullPool, create_engine

from tests.support.auth import EMAIL, PASSWORD, get_account, sign_in


@pytest.fixture
def sign_in_as_moderator(client, mail_sender):
    def sign_in_with_both(password):
        client.post("/auth/code", json={"email": EMAIL})
        return sign_in(client, password=password, code=mail_sender.get_last_code())

    return sign_in_with_both


@pytest.mark.parametrize(
    ("variable", "value"),
    [
        ("TEEYORI_SECRET_KEY", None),
        ("TEEYORI_SECRET_KEY", "too short"),
        ("TEEYORI_DATABASE_URL", "teeyori.sqlite3"),
        ("TEEYORI_DATABASE_URL", "sqlite://teeyori.sqlite3"),
        ("TEEYORI_DATABASE_URL", "postgresql://teeyori:password/teeyori"),
        ("TEEYORI_MAIL_FROM", "Teeyori"),
        ("TEEYORI_SMTP_SECURITY", "ssl"),
        ("TEEYORI_TRUSTED_PROXIES", "127.0.0.1, proxy.invalid"),
    ],
)
def test_serve_names_a_missing_or_invalid_setting(run_command, variable, value):
    result = run_command("serve", **{variable: value})

    assert result.exit_code == 1
    assert variable in result.stderr


def test_serve_refuses_an_unmigrated_database(run_command, tmp_path):
    result = run_command("serve", TEEYORI_DATABASE_URL=f"sqlite:///{tmp_path}/empty.sqlite3")

    assert result.exit_code == 1
    assert "run `teeyori migrate`" in result.stderr


def test_serve_names_a_missing_data_directory(run_command, tmp_path):
    result = run_command("serve", TEEYORI_DATA_DIRECTORY=str(tmp_path / "unmounted"))

    assert result.exit_code == 1
    assert "unmounted does not exist" in result.stderr


def test_migrate_refuses_the_database_of_a_later_version(run_command, tmp_path):
    database_url = f"sqlite:///{tmp_path}/later.sqlite3"
    with create_engine(database_url, poolclass=NullPool).begin() as connection:
        connection.exec_driver_sql("CREATE TABLE alembic_version AS SELECT 'later' AS version_num")

    result = run_command("migrate", TEEYORI_DATABASE_URL=database_url)

    assert result.exit_code == 1
    assert "from a later version" in result.stderr


def test_redis_setting_without_its_package_names_the_extra(run_command, monkeypatch):
    monkeypatch.setitem(sys.modules, "redis", None)

    result = run_command("migrate", TEEYORI_REDIS_URL="redis://redis.invalid")

    assert result.exit_code == 1
    assert "teeyori[cluster]" in result.stderr


def test_migrate_creates_the_database_in_a_new_data_directory(run_command, tmp_path):
    variables = {"TEEYORI_DATA_DIRECTORY": str(tmp_path / "new data"), "TEEYORI_DATABASE_URL": None}

    run_command("migrate", **variables)

    assert run_command("create-moderator", EMAIL, password=PASSWORD, **variables).exit_code == 0


def test_created_moderator_can_sign_in(client, run_command, sign_in_as_moderator):
    run_command("create-moderator", EMAIL.upper(), password=PASSWORD)

    tokens = sign_in_as_moderator(PASSWORD).json()
    assert get_account(client, tokens["accessToken"]).json()["role"] == "moderator"


def test_create_moderator_resets_an_existing_password(
    run_command, create_moderator, sign_in_as_moderator
):
    create_moderator(email=EMAIL, password=PASSWORD)

    run_command("create-moderator", EMAIL, password="a new password")

    assert sign_in_as_moderator("a new password").status_code == 200


def test_create_moderator_signs_out_an_existing_moderator(client, run_command, moderator):
    run_command("create-moderator", moderator.email, password="a new password")

    assert get_account(client, moderator.access_token).status_code == 401


def test_create_moderator_refuses_the_address_of_a_member(run_command, create_member):
    create_member(email=EMAIL)

    result = run_command("create-moderator", EMAIL, password=PASSWORD)

    assert result.exit_code == 1
    assert "belongs to a member" in result.stderr


def test_create_moderator_refuses_a_short_password(run_command):
    result = run_command("create-moderator", EMAIL, password="short")

    assert result.exit_code == 1
    assert "password: " in result.stderr
