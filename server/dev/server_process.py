"""Runs a server in a child process, for tests and benchmarks."""

import asyncio
import json
import socket
from collections.abc import AsyncIterator, Mapping, Sequence
from contextlib import asynccontextmanager, suppress
from pathlib import Path

import httpx

STARTUP_TIMEOUT_SECONDS = 120
LOG_FILE_NAME = "server.log"


def find_free_port() -> int:
    with socket.create_server(("127.0.0.1", 0)) as listener:
        return int(listener.getsockname()[1])


@asynccontextmanager
async def run_server_process(
    command: Sequence[str | Path], *, environment: Mapping[str, str], working_directory: Path
) -> AsyncIterator[httpx.AsyncClient]:
    """Start `command` on a free loopback port and yield a client. Its output goes to `LOG_FILE_NAME`."""
    port = find_free_port()
    log_path = working_directory / LOG_FILE_NAME
    with log_path.open("w") as log_file:
        process = await asyncio.create_subprocess_exec(
            *command,
            cwd=working_directory,
            env={**environment, "HOST": "127.0.0.1", "PORT": str(port)},
            stdout=log_file,
            stderr=log_file,
        )
    try:
        async with httpx.AsyncClient(base_url=f"http://127.0.0.1:{port}", timeout=30, trust_env=False) as client:
            async with asyncio.timeout(STARTUP_TIMEOUT_SECONDS):
                while not await _is_healthy(client):
                    if process.returncode is not None:
                        raise RuntimeError(f"server exited with code {process.returncode}:\n{log_path.read_text()}")
                    await asyncio.sleep(0.1)
            yield client
    finally:
        with suppress(ProcessLookupError):
            process.terminate()
        await process.wait()


def list_worker_pids(working_directory: Path) -> list[int]:
    """Return the pid of each worker that has started, from the JSON log of `covewatch serve`."""
    lines = (working_directory / LOG_FILE_NAME).read_text().splitlines()
    return [json.loads(line)["pid"] for line in lines if '"Worker started"' in line]


async def _is_healthy(client: httpx.AsyncClient) -> bool:
    try:
        return (await client.get("/health")).is_success
    except httpx.TransportError:
        return False
