from datetime import datetime
from typing import Annotated
from uuid import UUID

from pydantic import AfterValidator, Field, computed_field
from pydantic_core import PydanticCustomError

from covewatch.api.pagination import Page
from covewatch.api.schemas import ApiModel, Timestamp
from covewatch.api.validation_messages import USER_MESSAGE_ERROR_TYPE
from covewatch.marinas.models import FuelReportStatus, FuelType
from covewatch.marinas.rules import MAX_CURRENT_REPORT_AGE, MAX_PRICE_PER_GAL, MIN_PRICE_PER_GAL, PRICE_DECIMAL_PLACES

PRICE_RANGE_MESSAGE = f"Enter a price between ${MIN_PRICE_PER_GAL:.2f} and ${MAX_PRICE_PER_GAL:.2f}."
PRICE_PRECISION_MESSAGE = f"Use at most {PRICE_DECIMAL_PLACES} decimal places."


def validate_price(price_per_gal: float) -> float:
    if not MIN_PRICE_PER_GAL <= price_per_gal <= MAX_PRICE_PER_GAL:
        raise PydanticCustomError(USER_MESSAGE_ERROR_TYPE, PRICE_RANGE_MESSAGE)
    if round(price_per_gal, PRICE_DECIMAL_PLACES) != price_per_gal:
        raise PydanticCustomError(USER_MESSAGE_ERROR_TYPE, PRICE_PRECISION_MESSAGE)
    return price_per_gal


class FuelReportCreate(ApiModel):
    client_id: UUID
    fuel_type: FuelType
    price_per_gal: Annotated[
        float,
        Field(strict=True, description="USD per US gallon, from 1 to 15, with up to 3 decimal places."),
        AfterValidator(validate_price),
    ]
    reported_at: Timestamp | None = None
    replaces_id: UUID | None = Field(
        default=None,
        description="The `clientId` of the user's report that this one corrects; after several corrections, the first "
        "one. It need not have reached the server. Flags and a hide carry over.",
    )


class FuelReport(ApiModel):
    id: UUID = Field(description="The `clientId` of the report.")
    marina_id: UUID
    author_id: UUID | None
    fuel_type: FuelType
    price_per_gal: float
    reported_at: datetime
    status: FuelReportStatus
    flag_count: int

    @computed_field(description="After this time the price may have changed.")
    def stale_at(self) -> datetime:
        return self.reported_at + MAX_CURRENT_REPORT_AGE


class MarinaFuelReport(FuelReport):
    is_flagged_by_me: bool


class MarinaFuel(ApiModel):
    fuel_type: FuelType
    reports: list[MarinaFuelReport] = Field(description="1 to 5, newest first. Only its author gets a hidden report.")


class MarinaSummary(ApiModel):
    id: UUID
    lake_id: UUID
    name: str
    lat: float
    lng: float
    services: list[str]


class Marina(MarinaSummary):
    fuels: list[MarinaFuel] = Field(description="The fuel types that have a report.")


class MarinaPage(Page[Marina]):
    pass
