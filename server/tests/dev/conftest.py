import pytest

from dev.app import create_dev_app


@pytest.fixture
async def app(settings, session_factory):
    app = create_dev_app(settings)
    async with app.router.lifespan_context(app):
        yield app
