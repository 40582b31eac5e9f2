from uuid import UUID

from tests.support.responses import fetch_items


def get_candidate_ids(client, viewer, **parameters):
    candidates = fetch_items(client, viewer, "/candidates", **parameters)
    return [UUID(candidate["userId"]) for candidate in candidates]
