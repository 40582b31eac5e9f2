import pytest
from typer.testing import CliRunner

from teeyori import cli
from tests.support.processes import build_environment


@pytest.fixture
def run_command(settings):
    def run(*arguments, password=None, **variables):
        environment = build_environment(settings) | variables
        typed_text = password and f"{password}\n{password}\n"
        return CliRunner().invoke(cli.app, arguments, typed_text, environment)

    return run
