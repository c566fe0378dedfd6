import asyncio

from typer.testing import CliRunner

from covewatch.cli import app


async def invoke_command(database_url, *arguments):
    runner = CliRunner(env={"DATABASE_URL": database_url})
    # A command starts its own event loop, which requires another thread.
    return await asyncio.to_thread(runner.invoke, app, list(map(str, arguments)), catch_exceptions=False)
