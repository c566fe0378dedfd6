from functools import partial

from covewatch.clock import Clock
from covewatch.providers import ProviderName
from dev.providers.levels import build_levels_response
from dev.providers.radar import build_radar_response
from dev.providers.transport import FakeTransport
from dev.providers.weather import build_forecast_response


def create_fake_transports(clock: Clock) -> dict[ProviderName, FakeTransport]:
    return {
        ProviderName.WEATHER: FakeTransport(partial(build_forecast_response, clock=clock)),
        ProviderName.RADAR: FakeTransport(partial(build_radar_response, clock=clock)),
        ProviderName.LEVELS: FakeTransport(partial(build_levels_response, clock=clock)),
    }
