"""Runs an importer from the command line: one transaction, a progress bar and a printed report."""

import asyncio
from typing import Protocol

import typer
from rich.console import Console
from rich.progress import Progress
from sqlalchemy.ext.asyncio import AsyncSession

from covewatch.database import open_session_factory
from covewatch.database_admin import check_database_is_migrated
from covewatch.imports.report import ImportReport, ProgressCallback
from covewatch.settings import DatabaseSettings, load_settings


class Importer(Protocol):
    async def __call__(self, session: AsyncSession, *, on_progress: ProgressCallback) -> ImportReport: ...


def run_import(importer: Importer, *, record_name: str, dry_run: bool) -> None:
    database_url = load_settings(DatabaseSettings).database_url
    check_database_is_migrated(database_url)
    console = Console(stderr=True)
    with Progress(console=console, transient=True, disable=not console.is_terminal) as progress:
        task_id = progress.add_task(record_name, total=None)

        def show_progress(completed_count: int, total_count: int) -> None:
            progress.update(task_id, completed=completed_count, total=total_count)

        report = asyncio.run(_run_transaction(importer, database_url, show_progress, dry_run=dry_run))

    typer.echo("\n".join(report.format_lines(record_name)))
    if dry_run:
        typer.echo("Dry run: nothing was written.")
    if report.counts.total() == 0:
        raise typer.Exit(code=1)


async def _run_transaction(
    importer: Importer, database_url: str, on_progress: ProgressCallback, *, dry_run: bool
) -> ImportReport:
    async with open_session_factory(database_url) as session_factory, session_factory() as session:
        report = await importer(session, on_progress=on_progress)
        if not dry_run:
            await session.commit()
        return report
