import asyncio

import pytest
from typer.testing import CliRunner

from covewatch.imports.commands import app


@pytest.fixture
def run_command(database_url, session_factory):
    async def run_command(*arguments):
        runner = CliRunner(env={"DATABASE_URL": database_url})
        # A command starts its own event loop, which requires another thread.
        return await asyncio.to_thread(runner.invoke, app, list(map(str, arguments)), catch_exceptions=False)

    return run_command
