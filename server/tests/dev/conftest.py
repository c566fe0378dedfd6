import pytest

from dev.app import create_dev_app
from dev.settings import DevSettings


@pytest.fixture
async def app(settings, session_factory):
    app = create_dev_app(DevSettings(_env_file=None, **dict(settings), dev_live_providers=False))
    async with app.router.lifespan_context(app):
        yield app
