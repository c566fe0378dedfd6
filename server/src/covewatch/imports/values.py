"""Numbers, coordinates and dates as people type them. An ambiguous value is an error, never a guess."""

import re
from contextlib import suppress
from dataclasses import dataclass
from datetime import datetime, tzinfo
from itertools import product

from covewatch.imports.errors import InvalidValueError

NUMBER_PATTERN = re.compile(r"[+-]?(\d+[.,]?\d*|[.,]\d+)(e[+-]?\d{1,2})?", re.IGNORECASE)
THOUSANDS_OR_DECIMAL_PATTERN = re.compile(r"[+-]?[1-9]\d{0,2},\d{3}")

ANGLE_SYMBOL_PATTERN = re.compile(
    "[:'\"\N{DEGREE SIGN}\N{MASCULINE ORDINAL INDICATOR}\N{RING ABOVE}\N{PRIME}\N{DOUBLE PRIME}"
    "\N{RIGHT SINGLE QUOTATION MARK}\N{RIGHT DOUBLE QUOTATION MARK}]"
)
# Degrees, optional minutes and optional seconds. Only the last component may have a fraction.
ANGLE_PATTERN = re.compile(
    r"(?P<prefix>[NSEW]?) ?(?P<sign>[+-]?)(?P<components>(\d+ ){0,2}\d+([.,]\d+)?) ?(?P<suffix>[NSEW]?)"
)

# Separators are replaced by spaces before these formats apply.
DATE_FORMATS = (
    *("%Y %m %d", "%m %d %Y", "%d %m %Y", "%m %d %y", "%d %m %y"),
    *("%b %d %Y", "%B %d %Y", "%d %b %Y", "%d %B %Y", "%d %b %y"),
)
TIME_FORMATS = ("", " %H:%M", " %H:%M:%S", " %I:%M %p", " %I:%M:%S %p")


@dataclass(frozen=True)
class Axis:
    name: str
    positive_hemisphere: str
    negative_hemisphere: str


LATITUDE = Axis("latitude", positive_hemisphere="N", negative_hemisphere="S")
LONGITUDE = Axis("longitude", positive_hemisphere="E", negative_hemisphere="W")


def parse_number(text: str) -> float:
    """Parse a number with a decimal point or a decimal comma."""
    number_text = text.strip().replace("\N{MINUS SIGN}", "-")
    if not NUMBER_PATTERN.fullmatch(number_text):
        raise InvalidValueError(f"{text!r} is not a number")
    if THOUSANDS_OR_DECIMAL_PATTERN.fullmatch(number_text):
        raise InvalidValueError(f"the comma in {text!r} is ambiguous; use a decimal point and no thousands separator")
    return float(number_text.replace(",", "."))


def parse_degrees(text: str, axis: Axis) -> float:
    """Parse decimal degrees, or degrees with minutes and seconds, with a sign or a hemisphere letter."""
    angle_text = " ".join(ANGLE_SYMBOL_PATTERN.sub(" ", text.upper().replace("\N{MINUS SIGN}", "-")).split())
    match = ANGLE_PATTERN.fullmatch(angle_text)
    if match is None:
        raise InvalidValueError(f"{axis.name} {text!r} is not a coordinate")

    hemisphere = match["prefix"] + match["suffix"]
    if hemisphere not in ("", axis.positive_hemisphere, axis.negative_hemisphere):
        raise InvalidValueError(
            f"{axis.name} {text!r} must be {axis.positive_hemisphere} or {axis.negative_hemisphere}"
        )
    if match["sign"] == "-" and hemisphere == axis.positive_hemisphere:
        raise InvalidValueError(f"{axis.name} {text!r} has a sign that contradicts its hemisphere")

    components = [float(component) for component in match["components"].replace(",", ".").split()]
    if any(component >= 60 for component in components[1:]):
        raise InvalidValueError(f"{axis.name} {text!r} has minutes or seconds of 60 or more")
    degrees = sum(component / divisor for component, divisor in zip(components, (1, 60, 3600), strict=False))
    return -degrees if match["sign"] == "-" or hemisphere == axis.negative_hemisphere else degrees


def parse_timestamp(text: str, *, default_time_zone: tzinfo) -> datetime:
    """Parse a date with an optional time. `default_time_zone` applies when `text` has no UTC offset."""
    with suppress(ValueError):
        timestamp = datetime.fromisoformat(text)
        return timestamp.replace(tzinfo=timestamp.tzinfo or default_time_zone)

    date_text = re.sub(r"[\s,./-]+", " ", text)
    interpretations: set[datetime] = set()
    for date_format, time_format in product(DATE_FORMATS, TIME_FORMATS):
        with suppress(ValueError):
            interpretations.add(
                datetime.strptime(date_text, date_format + time_format).replace(tzinfo=default_time_zone)
            )
    if not interpretations:
        raise InvalidValueError(f"{text!r} is not a date; write it as YYYY-MM-DD")
    if len(interpretations) > 1:
        raise InvalidValueError(f"the order of day and month in {text!r} is ambiguous; write it as YYYY-MM-DD")
    return interpretations.pop()
