"""The `covewatch` command."""

import sys

import typer

from covewatch.database_admin import migrate_database
from covewatch.errors import CovewatchError
from covewatch.settings import DatabaseSettings, load_settings

app = typer.Typer(no_args_is_help=True, add_completion=False, pretty_exceptions_enable=False)


@app.callback()
def describe_commands() -> None:
    """Run and administer a Covewatch server."""


@app.command("migrate")
def run_migrations() -> None:
    """Bring the schema of the database in DATABASE_URL up to date."""
    migrate_database(load_settings(DatabaseSettings).database_url)
    typer.echo("The database is up to date.")


def main() -> None:
    try:
        app()
    except CovewatchError as error:
        sys.exit(f"Error: {error}")
