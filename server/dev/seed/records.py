"""The contents of the TOML files in this directory."""

import tomllib
from pathlib import Path
from typing import Any
from uuid import UUID

# The user id of each member, by name.
UserIds = dict[str, UUID]


def load_records(table_name: str) -> list[dict[str, Any]]:
    path = Path(__file__).with_name(f"{table_name}.toml")
    return tomllib.loads(path.read_text("utf-8"))[table_name]


MEMBERS = load_records("members")
MATCHES = load_records("matches")
POSTS = load_records("posts")
REPORTS = load_records("reports")
