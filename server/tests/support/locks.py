from tests.support.waiting import wait_until

BLOCKED_TRANSACTION_COUNT_SQL = """
SELECT count(*) FROM pg_stat_activity
WHERE datname = current_database() AND wait_event_type = 'Lock'
"""


def wait_for_blocked_transactions(database, expected_count):
    """Wait until `expected_count` PostgreSQL transactions are waiting for a lock."""

    def has_expected_count():
        with database.engine.connect() as connection:
            result = connection.exec_driver_sql(BLOCKED_TRANSACTION_COUNT_SQL)
            return result.scalar() == expected_count

    wait_until(has_expected_count, f"{expected_count} blocked transactions")
