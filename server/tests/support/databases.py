"""Empty, migrated databases. The migrations run once per test process.

SQLite is the default. `TEEYORI_TEST_DATABASE_URL` selects a PostgreSQL server, on which the tests
create and drop a database of their own.
"""

import os
import shutil
from contextlib import contextmanager
from uuid import uuid4

import pytest
from sqlalchemy import NullPool, create_engine, make_url

from teeyori.migrations.runner import migrate_database
from teeyori.models.base import Base
from tests.support.settings import build_settings

POSTGRESQL_URL = os.environ.get("TEEYORI_TEST_DATABASE_URL")

requires_sqlite = pytest.mark.skipif(bool(POSTGRESQL_URL), reason="specific to SQLite")
requires_postgresql = pytest.mark.skipif(
    not POSTGRESQL_URL, reason="TEEYORI_TEST_DATABASE_URL is not set"
)


class SqliteDatabases:
    def __init__(self, template_directory):
        settings = build_settings(data_directory=template_directory)
        migrate_database(settings)
        self._template_path = settings.get_database_url().database

    def prepare_database(self, data_directory):
        return f"sqlite:///{shutil.copy(self._template_path, data_directory)}"


class PostgresqlDatabases:
    def __init__(self, template_directory, database_url):
        migrate_database(
            build_settings(data_directory=template_directory, database_url=database_url)
        )
        self._database_url = database_url

    def prepare_database(self, _data_directory):
        with create_engine(self._database_url, poolclass=NullPool).begin() as connection:
            for table in reversed(Base.metadata.sorted_tables):
                connection.execute(table.delete())
        return self._database_url


@contextmanager
def create_postgresql_database():
    """Yield the URL of a new database on the test server, and drop it afterwards."""
    name = f"teeyori_test_{uuid4().hex}"
    engine = create_engine(POSTGRESQL_URL, isolation_level="AUTOCOMMIT", poolclass=NullPool)
    with engine.connect() as connection:
        connection.exec_driver_sql(f"CREATE DATABASE {name}")
        try:
            yield make_url(POSTGRESQL_URL).set(database=name).render_as_string(hide_password=False)
        finally:
            connection.exec_driver_sql(f"DROP DATABASE {name} WITH (FORCE)")


@contextmanager
def open_test_databases(template_directory):
    if POSTGRESQL_URL:
        with create_postgresql_database() as database_url:
            yield PostgresqlDatabases(template_directory, database_url)
    else:
        yield SqliteDatabases(template_directory)
