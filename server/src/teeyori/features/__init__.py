"""One package per feature. `pyproject.toml` lists the order in which they may import."""
