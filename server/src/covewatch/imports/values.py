"""Numbers, coordinates and dates as people type them. An ambiguous value is an error, never a guess."""

import re
from collections.abc import Iterable, Sequence
from contextlib import suppress
from dataclasses import dataclass
from datetime import datetime, tzinfo

from covewatch.imports.errors import InvalidValueError

FEET_PER_METER = 1 / 0.3048
FEET_BY_UNIT = {"ft": 1.0, "feet": 1.0, "m": FEET_PER_METER, "meters": FEET_PER_METER, "metres": FEET_PER_METER}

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

NUMERIC_DATE_PATTERN = re.compile(r"(\d{1,2})[./-](\d{1,2})[./-]\d{2}")
# Separators are replaced by spaces before these formats apply.
UNAMBIGUOUS_DATE_FORMATS = ("%Y %m %d", "%b %d %Y", "%B %d %Y", "%d %b %Y", "%d %B %Y", "%d %b %y")
MONTH_FIRST_DATE_FORMATS = ("%m %d %Y", "%m %d %y")
DAY_FIRST_DATE_FORMATS = ("%d %m %Y", "%d %m %y")
ALL_DATE_FORMATS = UNAMBIGUOUS_DATE_FORMATS + MONTH_FIRST_DATE_FORMATS + DAY_FIRST_DATE_FORMATS
TIME_PATTERN = re.compile(r" \d+:\d+(?P<seconds>:\d+)?(?P<period> [AP]M)?$", re.IGNORECASE)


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
    if NUMBER_PATTERN.fullmatch(text):
        return float(text.replace(",", "."))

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


def select_date_formats(texts: Iterable[str]) -> Sequence[str]:
    """Return the formats for a column. A value such as 21/06/2025 establishes the order of day and month for all."""
    matches = [match for text in texts if (match := NUMERIC_DATE_PATTERN.match(text))]
    has_day_first = any(int(match[1]) > 12 for match in matches)
    has_month_first = any(int(match[2]) > 12 for match in matches)
    if has_day_first == has_month_first:
        return ALL_DATE_FORMATS
    return UNAMBIGUOUS_DATE_FORMATS + (DAY_FIRST_DATE_FORMATS if has_day_first else MONTH_FIRST_DATE_FORMATS)


def parse_timestamp(
    text: str, *, default_time_zone: tzinfo, date_formats: Sequence[str] = ALL_DATE_FORMATS
) -> datetime:
    """Parse a date with an optional time. `default_time_zone` applies when `text` has no UTC offset."""
    with suppress(ValueError):
        timestamp = datetime.fromisoformat(text)
        return timestamp.replace(tzinfo=timestamp.tzinfo or default_time_zone)

    date_text = re.sub(r"[\s,./-]+", " ", text)
    time_format = _detect_time_format(date_text)
    interpretations: set[datetime] = set()
    for date_format in date_formats:
        with suppress(ValueError):
            interpretations.add(
                datetime.strptime(date_text, date_format + time_format).replace(tzinfo=default_time_zone)
            )
    if not interpretations:
        raise InvalidValueError(f"{text!r} is not a date; write it as YYYY-MM-DD")
    if len(interpretations) > 1:
        raise InvalidValueError(f"the order of day and month in {text!r} is ambiguous; write it as YYYY-MM-DD")
    return interpretations.pop()


def _detect_time_format(text: str) -> str:
    if (match := TIME_PATTERN.search(text)) is None:
        return ""
    seconds_format = ":%S" if match["seconds"] else ""
    return f" %I:%M{seconds_format} %p" if match["period"] else f" %H:%M{seconds_format}"
