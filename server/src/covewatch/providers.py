"""The outside services that an entry point passes to `create_app`."""

from collections.abc import Mapping
from dataclasses import dataclass
from enum import StrEnum

from httpx import AsyncBaseTransport

from covewatch.alerts.sender import PushSender
from covewatch.clock import Clock
from covewatch.fish_ids.identifier import FishIdentifier
from covewatch.levels.usgs import USGS_TIMEOUT_SECONDS, UsgsAdapter
from covewatch.mail.sender import MailSender
from covewatch.radar.rainviewer import RainViewerAdapter
from covewatch.settings import Settings
from covewatch.upstream.client import ProviderClient
from covewatch.weather.open_meteo import OpenMeteoAdapter


class ProviderName(StrEnum):
    WEATHER = "weather"
    RADAR = "radar"
    LEVELS = "levels"


@dataclass(frozen=True)
class Providers:
    clock: Clock
    mail_sender: MailSender
    weather: OpenMeteoAdapter
    radar: RainViewerAdapter
    levels: UsgsAdapter
    # None while Fish ID is not configured.
    fish_identifier: FishIdentifier | None
    # None while hazard alerts are not configured.
    push_sender: PushSender | None


def create_providers(
    settings: Settings,
    *,
    clock: Clock,
    mail_sender: MailSender,
    fish_identifier: FishIdentifier | None,
    push_sender: PushSender | None,
    transports: Mapping[ProviderName, AsyncBaseTransport],
) -> Providers:
    """An adapter without an entry in `transports` uses the network."""
    weather_client = ProviderClient(
        base_url=settings.open_meteo_url,
        api_key=settings.open_meteo_api_key,
        timeout_seconds=settings.weather_timeout_seconds,
        transport=transports.get(ProviderName.WEATHER),
    )
    radar_client = ProviderClient(
        base_url=settings.rainviewer_url,
        timeout_seconds=settings.weather_timeout_seconds,
        transport=transports.get(ProviderName.RADAR),
    )
    levels_client = ProviderClient(
        base_url=settings.usgs_url,
        api_key=settings.usgs_api_key,
        timeout_seconds=USGS_TIMEOUT_SECONDS,
        transport=transports.get(ProviderName.LEVELS),
    )
    return Providers(
        clock=clock,
        mail_sender=mail_sender,
        weather=OpenMeteoAdapter(weather_client),
        radar=RainViewerAdapter(radar_client),
        levels=UsgsAdapter(levels_client),
        fish_identifier=fish_identifier,
        push_sender=push_sender,
    )
