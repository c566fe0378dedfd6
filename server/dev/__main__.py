"""`python -m dev`: the API with fake providers, `/dev` routes and demo data."""

import asyncio
import sys

from covewatch.database import open_session_factory
from covewatch.database_admin import migrate_database
from covewatch.errors import CovewatchError
from covewatch.serving import run_server
from covewatch.settings import load_settings
from dev.databases import create_database_if_absent
from dev.demo_data.loader import load_demo_data
from dev.settings import DevSettings


async def seed_database(database_url: str) -> None:
    async with open_session_factory(database_url) as session_factory:
        await load_demo_data(session_factory)


def main() -> None:
    try:
        settings = load_settings(DevSettings)
        create_database_if_absent(settings.database_url)
        migrate_database(settings.database_url)
    except CovewatchError as error:
        sys.exit(f"Error: {error}")
    asyncio.run(seed_database(settings.database_url))
    # One worker, because the fakes keep their state in memory.
    run_server("dev.app:create_dev_app", settings.model_copy(update={"worker_count": 1}))


if __name__ == "__main__":
    main()
