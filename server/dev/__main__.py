"""`python -m dev`: the API with fake providers, `/dev` routes and demo data."""

import sys

from covewatch.database_admin import create_database_if_absent, migrate_database
from covewatch.errors import CovewatchError
from covewatch.serving import run_server
from covewatch.settings import load_settings
from dev.settings import DevSettings


def main() -> None:
    try:
        settings = load_settings(DevSettings)
        create_database_if_absent(settings.database_url)
        migrate_database(settings.database_url)
    except CovewatchError as error:
        sys.exit(f"Error: {error}")
    run_server("dev.app:create_dev_app", settings)


if __name__ == "__main__":
    main()
