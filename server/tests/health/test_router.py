from sqlalchemy import func, select

from covewatch.app import create_app
from tests.app_setup import create_app_client
from tests.helpers import get_status_and_code


async def test_health_is_ok_with_a_reachable_database(client):
    response = await client.get("/health")

    assert (response.status_code, response.json()) == (200, {"status": "ok"})


async def test_health_is_a_503_without_the_database(settings, providers, closed_port):
    database_url = f"postgresql://postgres@127.0.0.1:{closed_port}/covewatch"
    app = create_app(settings.model_copy(update={"database_url": database_url}), providers)

    async with app.router.lifespan_context(app):
        response = await create_app_client(app).get("/health")

    assert get_status_and_code(response) == (503, "service_unavailable")


async def test_first_request_succeeds_after_a_pooled_connection_is_lost(app, client, session):
    async with app.state.session_factory() as app_session:
        backend_pid = await app_session.scalar(select(func.pg_backend_pid()))
    await session.execute(select(func.pg_terminate_backend(backend_pid, 5000)))

    assert (await client.get("/health")).status_code == 200
