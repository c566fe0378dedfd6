"""Runs the server's entry points as an operator does: in a new process, configured only by its environment."""

import os
import subprocess
import sys
from pathlib import Path

from covewatch.settings import BillingSettings, FishIdSettings, SmtpSettings
from dev.settings import DevSettings
from tests.helpers import WAIT_TIMEOUT_SECONDS

SERVER_DIRECTORY = Path(__file__).parents[1]
COVEWATCH_COMMAND = [Path(sys.executable).with_name("covewatch")]
DEV_COMMAND = [sys.executable, "-m", "dev"]


def list_variable_names():
    smtp_names = [f"smtp_{name}" for name in SmtpSettings.model_fields]
    billing_names = [f"billing_{name}" for name in BillingSettings.model_fields]
    fish_id_names = [f"fish_id_{name}" for name in FishIdSettings.model_fields]
    top_level_names = [name for name in DevSettings.model_fields if name not in ("billing", "fish_id")]
    return [name.upper() for name in [*top_level_names, *smtp_names, *billing_names, *fish_id_names]]


def build_environment(**variables):
    """Replace the developer's settings with `variables`. An empty variable counts as unset."""
    return os.environ | dict.fromkeys(list_variable_names(), "") | {"PYTHONPATH": str(SERVER_DIRECTORY)} | variables


def run_command(command, *, working_directory, **variables):
    return subprocess.run(
        command,
        cwd=working_directory,
        env=build_environment(**variables),
        capture_output=True,
        text=True,
        timeout=WAIT_TIMEOUT_SECONDS,
    )


def write_production_env_file(directory, optional_lines=""):
    required_lines = (
        f"DATABASE_URL=postgresql:///covewatch\nJWT_SECRET={'s' * 32}\nSMTP_HOST=localhost\nSMTP_SENDER=a@b"
    )
    (directory / ".env").write_text(f"{required_lines}\n{optional_lines}")
