from functools import partial

import pytest

from tests.imports.cli import invoke_command


@pytest.fixture
def run_command(database_url, session_factory):
    return partial(invoke_command, database_url)
