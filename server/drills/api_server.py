"""`covewatch serve` with mail and providers on loopback, and none of the developer's settings."""

import os
import sys
from collections.abc import AsyncIterator, Iterator, Mapping, Sequence
from contextlib import asynccontextmanager, contextmanager
from dataclasses import dataclass
from pathlib import Path
from tempfile import TemporaryDirectory

import httpx
from aiosmtpd.controller import Controller
from aiosmtpd.handlers import Sink

from benchmarks.api_server import JWT_SECRET
from covewatch.clock import SystemClock
from dev.providers.fakes import create_fake_transports
from dev.providers.http_server import serve_fake_providers
from dev.server_process import find_free_port, run_server_process


@dataclass(frozen=True)
class ApiServer:
    client: httpx.AsyncClient
    working_directory: Path


@asynccontextmanager
async def run_api_server(variables: Mapping[str, str], *, launcher: Sequence[str] = ()) -> AsyncIterator[ApiServer]:
    """`launcher` is a command that runs the server, such as `prlimit`."""
    command = [*launcher, str(Path(sys.executable).with_name("covewatch")), "serve"]
    with (
        TemporaryDirectory() as directory,
        serve_fake_providers(create_fake_transports(SystemClock())) as provider_variables,
        _serve_mail_sink() as mail_variables,
    ):
        environment = {name: value for name, value in os.environ.items() if name.startswith(("HOME", "PATH", "PG"))}
        environment |= {"JWT_SECRET": JWT_SECRET, **provider_variables, **mail_variables, **variables}
        async with run_server_process(command, environment=environment, working_directory=Path(directory)) as client:
            yield ApiServer(client, Path(directory))


@contextmanager
def _serve_mail_sink() -> Iterator[dict[str, str]]:
    controller = Controller(Sink(), hostname="127.0.0.1", port=find_free_port(), server_hostname="localhost")
    controller.start()
    try:
        yield {
            "SMTP_HOST": "127.0.0.1",
            "SMTP_PORT": str(controller.port),
            "SMTP_SECURITY": "none",
            "SMTP_SENDER": "drill@example.com",
        }
    finally:
        controller.stop()
