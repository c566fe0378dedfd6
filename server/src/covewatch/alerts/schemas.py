from datetime import datetime
from typing import Annotated

from pydantic import Field, StrictBool

from covewatch.alerts.sender import DevicePlatform
from covewatch.api.schemas import NORMALIZED_TEXT, ApiModel, Timestamp
from covewatch.lakes.schemas import Position

MAX_TOKEN_LENGTH = 1024


class DeviceTokenCreate(ApiModel):
    token: Annotated[str, Field(max_length=MAX_TOKEN_LENGTH, pattern="^[!-~]+$"), NORMALIZED_TEXT]
    platform: DevicePlatform


class AlertPositionUpdate(Position):
    observed_at: Timestamp | None = Field(default=None, description="The time of the fix. Capped at the server's time.")


class AlertSettingsUpdate(ApiModel):
    is_enabled: StrictBool


class AlertSettings(ApiModel):
    is_enabled: bool = Field(description="For the account, on all its phones.")
    has_device_token: bool = Field(description="Whether the caller's session has registered a token.")
    position_observed_at: datetime | None = Field(description="`null` without a position, when no alert is sent.")
