from datetime import timedelta

import pytest

from covewatch.levels.observations import GaugeDataError, extract_readings
from covewatch.levels.usgs import Observation
from tests.fakes.clock import START_TIME
from tests.levels.factories import build_gauge, build_row


def extract_row_readings(*rows, **gauge_columns):
    return extract_readings(map(Observation.model_validate, rows), build_gauge(**gauge_columns), START_TIME)


@pytest.mark.parametrize(
    ("value", "unit", "offset_ft", "expected_ft"),
    [
        ("755.49", "ft", 0, 755.49),
        ("100", "m", 0, 328.08),
        ("7.53", "ft", 6220, 6227.53),
        ("-1", "m", 10, 6.72),
        ("0", "ft", 0, 0),
    ],
)
def test_value_is_converted_to_feet_before_the_offset_is_added(value, unit, offset_ft, expected_ft):
    (reading,) = extract_row_readings(build_row(value=value, unit_of_measure=unit), datum_offset_ft=offset_ft)

    assert reading.level_ft == expected_ft


@pytest.mark.parametrize(
    "properties",
    [
        {"value": None},
        {"value": "-999999"},
        {"value": "NaN"},
        {"value": "Infinity"},
        {"value": "Ice"},
        {"qualifier": ["EQUIP"]},
        {"qualifier": ["ICE", "DIFFDATUM"]},
        {"time": START_TIME + timedelta(hours=1)},
        {"parameter_code": "62615"},
        {"monitoring_location_id": "USGS-00000002"},
    ],
    ids=str,
)
def test_row_is_skipped(properties):
    assert extract_row_readings(build_row(**properties)) == []


def test_other_qualifiers_are_kept():
    (reading,) = extract_row_readings(build_row(qualifier=["ICE", "UNDOCUMENTED"]))

    assert reading.qualifiers == ["ICE", "UNDOCUMENTED"]


@pytest.mark.parametrize(("approval_status", "expected"), [("Provisional", True), ("Approved", False), (None, True)])
def test_reading_is_provisional_until_approved(approval_status, expected):
    (reading,) = extract_row_readings(build_row(approval_status=approval_status))

    assert reading.is_provisional is expected


def test_unknown_unit_is_rejected():
    with pytest.raises(GaugeDataError, match="Its unit is degC"):
        extract_row_readings(build_row(unit_of_measure="degC"))


def test_two_live_series_need_a_choice():
    with pytest.raises(GaugeDataError, match="several sensors"):
        extract_row_readings(build_row(), build_row(time_series_id="series-b"))


def test_series_id_selects_one_of_two_series():
    rows = build_row(), build_row(time_series_id="series-b", value="12")

    (reading,) = extract_row_readings(*rows, time_series_id="series-b")

    assert reading.level_ft == 12


def test_discontinued_series_is_ignored():
    discontinued_row = build_row(time_series_id="series-b", value="12", time=START_TIME - timedelta(days=900))

    (reading,) = extract_row_readings(discontinued_row, build_row())

    assert reading.level_ft == 400
