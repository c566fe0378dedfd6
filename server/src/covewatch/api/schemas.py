"""Base classes and field types shared by every feature's request and response schemas."""

import re
from collections.abc import Callable, Hashable, Iterable
from datetime import UTC, datetime, timedelta, tzinfo
from functools import cache
from typing import Annotated, NamedTuple, Self

from pydantic import AfterValidator, AwareDatetime, BaseModel, BeforeValidator, ConfigDict, Field
from pydantic.alias_generators import to_camel
from pydantic.json_schema import SkipJsonSchema
from pydantic_core import PydanticCustomError
from sqlalchemy import Result

from covewatch.times import TimeRange

API_PREFIX = "/v1"

# PostgreSQL text cannot hold NUL, and UTF-8 cannot encode a lone surrogate.
UNSTORABLE_CHARACTER_PATTERN = re.compile(r"[\x00\ud800-\udfff]")
MIN_TIMESTAMP = datetime(1970, 1, 1, tzinfo=UTC)
MAX_TIMESTAMP = datetime(9000, 1, 1, tzinfo=UTC)
MIN_NONZERO_DEGREES = 1e-12


@cache
def build_row_converter(*column_names: str) -> Callable[[Iterable[object]], object]:
    """A named tuple is cheaper to build than a dict, and Pydantic reads it several times as fast as a `Row`."""
    return NamedTuple("Record", [(column_name, object) for column_name in column_names])._make


class ApiModel(BaseModel):
    """snake_case in Python, camelCase in JSON. Response fields have no default, so OpenAPI marks them required."""

    model_config = ConfigDict(
        alias_generator=to_camel,
        validate_by_name=True,
        serialize_by_alias=True,
        from_attributes=True,
        allow_inf_nan=False,
    )

    @classmethod
    def validate_rows(cls, result: Result[*tuple[object, ...]]) -> list[Self]:
        """Convert selected columns to models."""
        records = map(build_row_converter(*result.keys()), result.all())
        return [cls.model_validate(record, by_alias=False, by_name=True) for record in records]


class ErrorResponse(ApiModel):
    code: str
    message: str
    field_errors: dict[str, str] | SkipJsonSchema[None] = None


class LocalTime(ApiModel):
    """An instant with the lake's UTC offset at that instant, so that a client needs no time zone database."""

    utc: datetime
    utc_offset_minutes: int


class LocalTimeRange(ApiModel):
    """Includes `start` and excludes `end`."""

    start: LocalTime
    end: LocalTime

    @property
    def utc_range(self) -> TimeRange:
        return TimeRange(self.start.utc, self.end.utc)


class Attribution(ApiModel):
    """The credit that a provider's licence requires beside its data."""

    text: str
    url: str


def build_local_time(time: datetime, time_zone: tzinfo) -> LocalTime:
    offset = time.astimezone(time_zone).utcoffset() or timedelta()
    return LocalTime(utc=time.astimezone(UTC), utc_offset_minutes=offset // timedelta(minutes=1))


def build_optional_local_time(time: datetime | None, time_zone: tzinfo) -> LocalTime | None:
    return build_local_time(time, time_zone) if time else None


def build_local_time_range(time_range: TimeRange, time_zone: tzinfo) -> LocalTimeRange:
    return LocalTimeRange(
        start=build_local_time(time_range.start, time_zone), end=build_local_time(time_range.end, time_zone)
    )


def remove_duplicates(items: list[Hashable]) -> list[Hashable]:
    return list(dict.fromkeys(items))


def normalize_text(value: object) -> object:
    """Trim a string and reject characters that cannot be stored. Other types are left to the field's own check."""
    if not isinstance(value, str):
        return value
    if UNSTORABLE_CHARACTER_PATTERN.search(value):
        raise PydanticCustomError("unstorable_character", "text contains a NUL character or a lone surrogate")
    return value.strip()


def normalize_timestamp(value: datetime) -> datetime:
    if not MIN_TIMESTAMP <= value <= MAX_TIMESTAMP:
        raise PydanticCustomError("datetime_range", "timestamp is outside the supported range")
    return value.astimezone(UTC)


def flush_to_zero(degrees: float) -> float:
    """PostgreSQL raises an underflow error for arithmetic on a subnormal number."""
    return 0.0 if abs(degrees) < MIN_NONZERO_DEGREES else degrees


# Every string that a client sends needs this validator. List it after the length constraints, as in
# `Annotated[str, Field(max_length=280), NORMALIZED_TEXT]`, so that they apply to the trimmed text.
NORMALIZED_TEXT = BeforeValidator(normalize_text)
UNIQUE_ITEMS = AfterValidator(remove_duplicates)

Timestamp = Annotated[AwareDatetime, AfterValidator(normalize_timestamp)]
Latitude = Annotated[float, Field(ge=-90, le=90, allow_inf_nan=False), AfterValidator(flush_to_zero)]
Longitude = Annotated[float, Field(ge=-180, le=180, allow_inf_nan=False), AfterValidator(flush_to_zero)]
