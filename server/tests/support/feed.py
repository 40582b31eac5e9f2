def fetch_feed(client, viewer, **parameters):
    return client.get("/posts", params=parameters, headers=viewer.headers).raise_for_status().json()


def fetch_posts(client, viewer, **parameters):
    return fetch_feed(client, viewer, **parameters)["items"]
