"""Runs the server's entry points as an operator does: in a new process, configured only by its environment."""

import os
import subprocess
import sys
from pathlib import Path

from covewatch.settings import BillingSettings, SmtpSettings
from dev.settings import DevSettings
from tests.helpers import WAIT_TIMEOUT_SECONDS

SERVER_DIRECTORY = Path(__file__).parents[1]
COVEWATCH_COMMAND = [Path(sys.executable).with_name("covewatch")]
DEV_COMMAND = [sys.executable, "-m", "dev"]


def list_variable_names():
    smtp_names = [f"smtp_{name}" for name in SmtpSettings.model_fields]
    billing_names = [f"billing_{name}" for name in BillingSettings.model_fields]
    return [name.upper() for name in [*DevSettings.model_fields, *smtp_names, *billing_names] if name != "billing"]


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
