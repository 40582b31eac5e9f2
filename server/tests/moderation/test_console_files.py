import pytest


def parse_policy(response):
    directives = response.headers["Content-Security-Policy"].split("; ")
    return dict(directive.split(" ", 1) for directive in directives)


@pytest.mark.parametrize("path", ["/console/", "/console/scripts/main.js", "/console/logo.svg"])
def test_file_has_the_security_headers(client, path):
    response = client.get(path).raise_for_status()

    assert parse_policy(response)["default-src"] == "'none'"
    assert response.headers["X-Content-Type-Options"] == "nosniff"
    assert response.headers["Referrer-Policy"] == "no-referrer"


def test_policy_allows_no_inline_or_third_party_code(client):
    policy = parse_policy(client.get("/console/"))

    assert [policy[name] for name in ("script-src", "style-src", "connect-src")] == ["'self'"] * 3


def test_policy_refuses_to_parse_strings_as_html(client):
    policy = parse_policy(client.get("/console/"))

    assert (policy["require-trusted-types-for"], policy["trusted-types"]) == ("'script'", "'none'")


def test_policy_forbids_framing(client):
    assert parse_policy(client.get("/console/"))["frame-ancestors"] == "'none'"


def test_browser_revalidates_a_cached_file(client):
    assert client.get("/console/scripts/main.js").headers["Cache-Control"] == "no-cache"
