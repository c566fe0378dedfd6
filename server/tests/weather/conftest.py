import pytest


@pytest.fixture
def transport(transports):
    return transports["weather"]
