from dev.server_process import run_server_process
from tests.processes import DEV_COMMAND, build_environment, run_command


async def test_dev_entry_creates_its_database_and_serves_the_demo_lakes(absent_database_url, tmp_path):
    environment = build_environment(DATABASE_URL=absent_database_url)

    async with run_server_process(DEV_COMMAND, environment=environment, working_directory=tmp_path) as client:
        response = await client.get("/v1/lakes", params={"query": "Heron"})

    assert response.json()["items"][0]["name"] == "Heron Reservoir"


def test_dev_entry_reports_a_refused_connection_in_one_line(closed_port, tmp_path):
    database_url = f"postgresql://postgres@127.0.0.1:{closed_port}/covewatch"

    result = run_command(DEV_COMMAND, working_directory=tmp_path, DATABASE_URL=database_url)

    (line,) = result.stderr.splitlines()
    assert line.startswith("Error: Cannot connect to PostgreSQL")
