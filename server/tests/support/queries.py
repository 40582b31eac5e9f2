from unittest.mock import Mock

from sqlalchemy import event

from tests.support.responses import fetch_json


def count_queries(client, account, path, **parameters):
    """Return the number of SQL statements that one GET request runs."""
    engine = account.context.database.engine
    listener = Mock()
    event.listen(engine, "before_cursor_execute", listener)
    fetch_json(client, account, path, **parameters)
    event.remove(engine, "before_cursor_execute", listener)
    return listener.call_count
