"""Alembic migrations. They are inside the package so that an installed wheel can migrate."""
