import pytest

from covewatch.database_admin import open_connection
from dev.databases import create_database_if_absent
from tests.processes import COVEWATCH_COMMAND, run_command


@pytest.fixture
def run_covewatch(tmp_path):
    def run_with_arguments(*arguments, **variables):
        return run_command([*COVEWATCH_COMMAND, *arguments], working_directory=tmp_path, **variables)

    return run_with_arguments


def test_migrate_creates_the_schema(run_covewatch, absent_database_url):
    create_database_if_absent(absent_database_url)

    run_covewatch("migrate", DATABASE_URL=absent_database_url)

    with open_connection(absent_database_url) as connection:
        assert connection.execute("SELECT count(*) FROM hazards").fetchone() == (0,)


async def test_grant_moderator_applies_to_an_existing_token(run_covewatch, database_url, author_client):
    run_covewatch("grant-moderator", "Author@Example.com", DATABASE_URL=database_url)

    assert (await author_client.get("/v1/moderation/queue")).status_code == 200


@pytest.mark.parametrize(
    ("email", "expected_error"),
    [
        ("nobody@example.com", "No account has the email nobody@example.com. The user must sign in once first."),
        ("nobody", "EMAIL must be an email address, got 'nobody'"),
    ],
)
def test_grant_moderator_reports_a_bad_email_in_one_line(run_covewatch, database_url, email, expected_error):
    result = run_covewatch("grant-moderator", email, DATABASE_URL=database_url)

    assert (result.returncode, result.stderr) == (1, f"Error: {expected_error}\n")


@pytest.mark.parametrize(
    ("arguments", "unused_packages"),
    [
        (["--help"], {"fastapi", "numpy", "pydantic", "sqlalchemy"}),
        (["migrate"], {"fastapi", "PIL", "pyogrio", "scipy"}),
    ],
)
def test_command_does_not_load_unused_packages(run_covewatch, database_url, arguments, unused_packages):
    result = run_covewatch(*arguments, DATABASE_URL=database_url, PYTHONPROFILEIMPORTTIME="1")

    assert set(result.stderr.split()) & {"typer", *unused_packages} == {"typer"}
