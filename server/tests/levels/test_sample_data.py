"""Recorded USGS responses."""

from datetime import UTC, datetime

import pytest

from covewatch.levels.observations import GaugeDataError, extract_readings
from covewatch.levels.usgs import ObservationPage
from covewatch.upstream.client import ProviderError, parse_response
from tests.levels.factories import build_gauge

pytestmark = pytest.mark.sample_data

TIME_AFTER_RECORDINGS = datetime(2026, 12, 1, tzinfo=UTC)


@pytest.fixture
def extract_recorded_readings(sample_data_directory):
    def extract_gauge_readings(name, **gauge_columns):
        page = parse_response((sample_data_directory / "providers/usgs" / f"{name}.json").read_bytes(), ObservationPage)
        observations = [feature.properties for feature in page.features]
        return extract_readings(observations, build_gauge(**gauge_columns), TIME_AFTER_RECORDINGS)

    return extract_gauge_readings


@pytest.mark.parametrize(("parameter_code", "expected_ft"), [("62614", 755.49), ("62615", 754.61)])
def test_great_sacandaga_lake_has_a_level_in_each_datum(extract_recorded_readings, parameter_code, expected_ft):
    (reading,) = extract_recorded_readings(
        "latest-continuous-lake-two-datums", site_id="USGS-01323500", parameter_code=parameter_code
    )

    assert (reading.level_ft, reading.read_at) == (expected_ft, datetime(2026, 11, 8, 13, 30, tzinfo=UTC))


@pytest.mark.parametrize("name", ["continuous-empty", "continuous-nulls-multi-series"])
def test_site_without_values_has_no_readings(extract_recorded_readings, name):
    assert extract_recorded_readings(name, site_id="USGS-11176400", parameter_code="00065") == []


@pytest.mark.parametrize(
    ("site_id", "expected_reason"),
    [("USGS-09497830", "several sensors"), ("USGS-01646500", "Its unit is missing")],
)
def test_gauge_is_rejected_with_its_reason(extract_recorded_readings, site_id, expected_reason):
    with pytest.raises(GaugeDataError, match=expected_reason):
        extract_recorded_readings("continuous-nulls-multi-series", site_id=site_id, parameter_code="00065")


@pytest.mark.parametrize(
    ("name", "expected_reason"),
    [
        # These two were requested with a reduced set of properties.
        ("continuous-paging-next", "time_series_id: Field required"),
        ("daily-ice-qualifiers", "time_series_id: Field required"),
        ("error-429", "features: Field required"),
    ],
)
def test_recording_is_rejected_with_its_reason(extract_recorded_readings, name, expected_reason):
    with pytest.raises(ProviderError, match=expected_reason):
        extract_recorded_readings(name)
