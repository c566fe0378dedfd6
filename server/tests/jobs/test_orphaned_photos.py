import asyncio
import os
from datetime import timedelta

import pytest
from typer.testing import CliRunner

from covewatch.cli import app as cli_app
from covewatch.database import Base
from covewatch.jobs import orphaned_photos
from covewatch.photos.storage import PhotoSize, PhotoStorage
from tests.catches.api import log_catch
from tests.fakes.clock import START_TIME
from tests.fish_ids.api import identify_fish
from tests.hazards.api import put_photo
from tests.photos.factories import build_jpeg


def list_files(settings):
    return set(settings.data_directory.rglob("*.jpg"))


@pytest.fixture
async def referenced_files(settings, author_client, hazard):
    """The files of a hazard's, a fish ID's and a catch's photo."""
    await put_photo(author_client, hazard, build_jpeg())
    await log_catch(author_client, fishIdId=(await identify_fish(author_client))["id"])
    return list_files(settings)


async def create_orphan(settings):
    """Save one file of a photo, as a crash would leave it, and make every stored file 25 hours old."""
    photo_id = await PhotoStorage(settings.data_directory).save_photo({PhotoSize.FULL: b"jpeg"})
    timestamp = (START_TIME - timedelta(hours=25)).timestamp()
    for path in list_files(settings):
        os.utime(path, (timestamp, timestamp))
    return next(settings.data_directory.rglob(f"{photo_id}*"))


async def test_only_the_unreferenced_photo_is_deleted(settings, referenced_files, run_job):
    await create_orphan(settings)

    await run_job("photo_cleanup")

    assert list_files(settings) == referenced_files


async def test_recent_orphan_is_kept(settings, referenced_files, run_job):
    path = await create_orphan(settings)
    timestamp = (START_TIME - timedelta(hours=23)).timestamp()
    os.utime(path, (timestamp, timestamp))

    await run_job("photo_cleanup")

    assert path.exists()


async def test_file_with_another_name_is_kept(settings, referenced_files, run_job):
    path = await create_orphan(settings)
    renamed_path = path.rename(path.with_name("copy.jpg"))

    await run_job("photo_cleanup")

    assert renamed_path.exists()


async def test_photos_are_kept_when_the_database_refers_to_less_than_half(settings, run_job, caplog):
    path = await create_orphan(settings)

    await run_job("photo_cleanup")

    assert path.exists()
    assert "Kept 1 of 1 photos" in caplog.text


async def test_photos_are_kept_when_there_are_too_many_orphans(settings, referenced_files, run_job, monkeypatch):
    monkeypatch.setattr(orphaned_photos, "MAX_ORPHAN_COUNT", 1)
    orphan_paths = {await create_orphan(settings), await create_orphan(settings)}

    await run_job("photo_cleanup")

    assert list_files(settings) == referenced_files | orphan_paths


async def test_command_deletes_the_orphans_that_the_job_keeps(settings, session_factory):
    await create_orphan(settings)
    variables = {
        "DATABASE_URL": settings.database_url,
        "DATA_DIRECTORY": str(settings.data_directory),
        "JWT_SECRET": "s" * 32,
    }

    result = await asyncio.to_thread(CliRunner(env=variables).invoke, cli_app, ["delete-orphaned-photos"])

    assert (result.stdout, list_files(settings)) == ("Photos deleted: 1\n", set())


def test_every_photo_column_is_checked():
    tables = Base.metadata.tables.values()

    assert {column.class_.__table__ for column in orphaned_photos.PHOTO_ID_COLUMNS} == {
        table for table in tables if "photo_id" in table.columns
    }
