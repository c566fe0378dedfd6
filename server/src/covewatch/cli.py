"""The `covewatch` command. Each subcommand imports its implementation when it runs, so it loads only what it uses."""

import asyncio
import sys

import typer

from covewatch.bathymetry.commands import app as bathymetry_app
from covewatch.clock import SystemClock
from covewatch.errors import CovewatchError
from covewatch.imports.commands import app as imports_app

app = typer.Typer(
    help="Run and administer a Covewatch server.",
    no_args_is_help=True,
    add_completion=False,
    pretty_exceptions_enable=False,
)
app.add_typer(imports_app)
app.add_typer(bathymetry_app)


@app.command("serve")
def serve_api() -> None:
    """Serve the API on HOST and PORT."""
    from covewatch.database_admin import check_database_is_migrated
    from covewatch.serving import run_server
    from covewatch.settings import Settings, SmtpSettings, load_settings

    settings = load_settings(Settings)
    # Each worker loads these again. Loading them here reports a missing variable once, before any worker starts.
    load_settings(SmtpSettings)
    check_database_is_migrated(settings.database_url)
    run_server("covewatch.production:create_production_app", settings)


@app.command("migrate")
def run_migrations() -> None:
    """Bring the schema of the database in DATABASE_URL up to date."""
    from covewatch.database_admin import migrate_database
    from covewatch.settings import DatabaseSettings, load_settings

    migrate_database(load_settings(DatabaseSettings).database_url)
    typer.echo("The database is up to date.")


@app.command("grant-moderator")
def grant_moderator(email: str) -> None:
    """Give the moderator role to the account of EMAIL."""
    from covewatch.accounts.emails import normalize_email
    from covewatch.accounts.service import grant_moderator_role
    from covewatch.database import open_session_factory
    from covewatch.database_admin import check_database_is_migrated
    from covewatch.settings import DatabaseSettings, load_settings

    try:
        normalized_email = normalize_email(email)
    except ValueError as error:
        raise CovewatchError(f"EMAIL must be an email address, got {email!r}") from error
    database_url = load_settings(DatabaseSettings).database_url
    check_database_is_migrated(database_url)

    async def update_role() -> None:
        async with open_session_factory(database_url) as session_factory, session_factory.begin() as session:
            await grant_moderator_role(session, email=normalized_email)

    asyncio.run(update_role())
    typer.echo(f"{normalized_email} is a moderator.")


@app.command("delete-orphaned-photos")
def run_photo_cleanup() -> None:
    """Delete every photo in DATA_DIRECTORY that is a day old and that no row in DATABASE_URL refers to."""
    from covewatch.database import open_session_factory
    from covewatch.database_admin import check_database_is_migrated
    from covewatch.jobs.orphaned_photos import delete_orphaned_photos
    from covewatch.photos.storage import PhotoStorage
    from covewatch.settings import Settings, load_settings

    settings = load_settings(Settings)
    check_database_is_migrated(settings.database_url)
    storage, now = PhotoStorage(settings.data_directory), SystemClock().get_current_time()

    async def delete_photos() -> int:
        async with open_session_factory(settings.database_url) as session_factory, session_factory() as session:
            return await delete_orphaned_photos(session, storage=storage, now=now, ignores_limits=True)

    typer.echo(f"Photos deleted: {asyncio.run(delete_photos())}")


def main() -> None:
    try:
        app()
    except CovewatchError as error:
        sys.exit(f"Error: {error}")
