from datetime import UTC, datetime
from zoneinfo import ZoneInfo

import pytest

from covewatch.imports.errors import InvalidValueError
from covewatch.imports.values import (
    LATITUDE,
    LONGITUDE,
    parse_degrees,
    parse_number,
    parse_timestamp,
    select_date_formats,
)

CHICAGO = ZoneInfo("America/Chicago")


@pytest.mark.parametrize(
    ("text", "expected"),
    [("2.5", 2.5), ("2,5", 2.5), (" +3 ", 3), ("\N{MINUS SIGN}1", -1), (".5", 0.5), ("0,125", 0.125), ("1.5E+01", 15)],
)
def test_parses_number(text, expected):
    assert parse_number(text) == expected


@pytest.mark.parametrize("text", ["", "nan", "inf", "1e999", "1_0", "2-3", "1,234.5", "1.2.3"])
def test_rejects_text_that_is_not_a_number(text):
    with pytest.raises(InvalidValueError, match="not a number"):
        parse_number(text)


def test_rejects_a_comma_that_may_separate_thousands():
    with pytest.raises(InvalidValueError, match="ambiguous"):
        parse_number("1,234")


@pytest.mark.parametrize(
    "text",
    [
        "-90.5125",
        "-90,5125",
        "-9.05125E+01",
        "\N{MINUS SIGN}90.5125°",
        "90.5125 W",
        "w90.5125",
        "-90.5125 W",
        "90° 30.75' W",
        "W 090 30,750",
        "-90 30.75",
        "90°30'45\"W",
        "90° 30\N{PRIME} 45\N{DOUBLE PRIME} W",
        "90:30:45W",
    ],
)
def test_parses_longitude(text):
    assert parse_degrees(text, LONGITUDE) == pytest.approx(-90.5125)


def test_sign_of_zero_degrees_applies_to_the_minutes():
    assert parse_degrees("-0 30", LATITUDE) == -0.5


@pytest.mark.parametrize(
    ("text", "cause"),
    [
        ("45 W", "must be N or S"),
        ("N 45 S", "must be N or S"),
        ("-45 N", "contradicts"),
        ("45 60.0", "60 or more"),
        ("45.5 30", "not a coordinate"),
        ("45.30.15", "not a coordinate"),
        ("unknown", "not a coordinate"),
    ],
)
def test_rejects_latitude_with_its_cause(text, cause):
    with pytest.raises(InvalidValueError, match=cause):
        parse_degrees(text, LATITUDE)


@pytest.mark.parametrize(
    "text", ["2025-06-21", "2025/06/21", "6/21/2025", "6/21/25", "21.06.2025", "June 21, 2025", "21-Jun-25"]
)
def test_parses_date_in_the_default_time_zone(text):
    assert parse_timestamp(text, default_time_zone=CHICAGO) == datetime(2025, 6, 21, tzinfo=CHICAGO)


@pytest.mark.parametrize(
    "text",
    [
        "2025-06-21T19:30:00Z",
        "2025-06-21 21:30+02:00",
        "6/21/2025 2:30 PM",
        "6/21/2025 2:30:00 pm",
        "21.06.2025 14:30",
        "21.06.2025 14:30:00",
    ],
)
def test_parses_date_with_time(text):
    assert parse_timestamp(text, default_time_zone=CHICAGO) == datetime(2025, 6, 21, 19, 30, tzinfo=UTC)


@pytest.mark.parametrize(("text", "cause"), [("03/04/2025", "ambiguous"), ("2025-02-30", "not a date")])
def test_rejects_date_with_its_cause(text, cause):
    with pytest.raises(InvalidValueError, match=cause):
        parse_timestamp(text, default_time_zone=CHICAGO)


def test_column_with_both_date_orders_stays_ambiguous():
    date_formats = select_date_formats(["21/06/2025", "06/21/2025"])

    with pytest.raises(InvalidValueError, match="ambiguous"):
        parse_timestamp("03/04/2025", default_time_zone=CHICAGO, date_formats=date_formats)
