from uuid import UUID


def get_candidate_ids(client, viewer, **parameters):
    response = client.get("/candidates", params=parameters, headers=viewer.headers)
    return [UUID(item["userId"]) for item in response.raise_for_status().json()["items"]]
