from tests.support.responses import fetch_items


def fetch_posts(client, viewer, **parameters):
    return fetch_items(client, viewer, "/posts", **parameters)
