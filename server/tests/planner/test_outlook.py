from datetime import datetime, timedelta

import pytest

from tests.billing.api import send_event
from tests.helpers import format_local_range, get_status_and_code
from tests.planner.api import HOURS_UNTIL_TOMORROW, TODAY, TOMORROW, fetch_day_outlook, request_day_outlook
from tests.weather.responses import build_calm_body, set_all_hourly_values, set_hourly_values

pytestmark = pytest.mark.usefixtures("forecast_body")


async def test_today_starts_at_the_current_hour(pro_client, lake, clock):
    clock.advance_time(timedelta(minutes=59))

    outlook = await fetch_day_outlook(pro_client, lake)

    assert (outlook["date"], format_local_range(outlook["bestWindow"])) == (TODAY, "07:00-00:00")


async def test_selectable_dates_are_in_the_time_zone_of_the_lake(pro_client, lake, clock):
    clock.current_time = datetime.fromisoformat("2026-06-02T04:30Z")

    outlook = await fetch_day_outlook(pro_client, lake)

    assert outlook["selectableDates"] == [f"2026-06-0{day}" for day in range(1, 8)]


async def test_last_selectable_date_is_complete(pro_client, lake):
    assert len((await fetch_day_outlook(pro_client, lake, date="2026-06-07"))["hours"]) == 24


@pytest.mark.parametrize(
    ("first_midnight", "date", "expected_hour_count"),
    [("2026-10-29T00:00-05:00", "2026-11-01", 25), ("2027-03-11T00:00-06:00", "2027-03-14", 23)],
)
async def test_dst_date_has_its_true_length(
    create_user_client, lake, clock, forecast_body, first_midnight, date, expected_hour_count
):
    forecast_body.update(build_calm_body(datetime.fromisoformat(first_midnight)))
    clock.current_time = datetime.fromisoformat(first_midnight) + timedelta(days=1)
    pro_client = await create_user_client()
    await send_event(pro_client, signed_at=clock.current_time, currentPeriodEnd="2028-01-01T00:00:00Z")

    assert len((await fetch_day_outlook(pro_client, lake, date=date))["hours"]) == expected_hour_count


@pytest.mark.parametrize("date", ["2026-05-31", "2026-06-08", "0001-01-01", "9999-12-31"])
async def test_date_out_of_range_is_refused(pro_client, lake, date):
    response = await request_day_outlook(pro_client, lake, date=date)

    assert get_status_and_code(response) == (422, "date_out_of_range")
    assert response.json()["message"] == "Choose today or one of the next 6 days."


@pytest.mark.parametrize("date", ["tomorrow", "2026-02-30", "2026-06-02T10:00:00Z"])
async def test_unreadable_date_is_refused(pro_client, lake, date):
    response = await request_day_outlook(pro_client, lake, date=date)

    assert (response.status_code, response.json()["fieldErrors"]) == (422, {"date": "Enter a valid date."})


async def test_best_window_is_rated_by_its_mean_score(pro_client, supported_lake):
    window = (await fetch_day_outlook(pro_client, supported_lake, date=TOMORROW))["bestWindow"]

    assert (window["fishingScore"], window["fishingRating"]) == ((18 * 60 + 6 * 80) / 24, "good")


async def test_tie_goes_to_the_run_that_includes_sunset(pro_client, supported_lake, forecast_body):
    set_hourly_values(forecast_body, hours_ahead=8, wind_speed_10m=8)

    assert format_local_range((await fetch_day_outlook(pro_client, supported_lake))["bestWindow"]) == "16:00-00:00"


async def test_best_window_names_its_daylight_part(pro_client, lake, forecast_body):
    set_hourly_values(forecast_body, hours_ahead=HOURS_UNTIL_TOMORROW + 15, wind_speed_10m=9)

    window = (await fetch_day_outlook(pro_client, lake, date=TOMORROW))["bestWindow"]

    assert (format_local_range(window), format_local_range(window["daylight"])) == ("00:00-15:00", "06:00-15:00")


async def test_best_window_after_sunset_has_no_daylight_part(pro_client, lake, clock):
    clock.advance_time(timedelta(hours=13))

    assert (await fetch_day_outlook(pro_client, lake))["bestWindow"]["daylight"] is None


@pytest.mark.parametrize("is_day", [True, False])
async def test_polar_date_is_all_daylight_or_all_night(pro_client, lake, forecast_body, is_day):
    forecast_body["daily"]["sunrise"] = forecast_body["daily"]["sunset"]
    set_all_hourly_values(forecast_body, is_day=is_day)

    assert ((await fetch_day_outlook(pro_client, lake))["daylight"] is not None) is is_day


@pytest.mark.parametrize("values", [{"wind_speed_10m": 8}, {"precipitation": 0.5}])
async def test_no_best_window_when_no_hour_qualifies(pro_client, lake, forecast_body, values):
    set_all_hourly_values(forecast_body, **values)

    assert (await fetch_day_outlook(pro_client, lake))["bestWindow"] is None


@pytest.mark.parametrize(
    ("values", "expected_range"), [({"wind_speed_10m": None}, "00:00-15:00"), ({"precipitation": None}, "00:00-14:00")]
)
async def test_missing_value_ends_the_best_window(pro_client, lake, forecast_body, values, expected_range):
    set_hourly_values(forecast_body, hours_ahead=HOURS_UNTIL_TOMORROW + 15, **values)

    outlook = await fetch_day_outlook(pro_client, lake, date=TOMORROW)

    assert format_local_range(outlook["bestWindow"]) == expected_range


@pytest.mark.parametrize(("date", "expected_kinds"), [(TODAY, []), (TOMORROW, ["thunder"])])
async def test_cautions_are_those_of_the_planned_day(pro_client, lake, forecast_body, date, expected_kinds):
    set_hourly_values(forecast_body, hours_ahead=HOURS_UNTIL_TOMORROW + 15, weather_code=95)

    cautions = (await fetch_day_outlook(pro_client, lake, date=date))["cautions"]

    assert [caution["kind"] for caution in cautions] == expected_kinds


async def test_unsupported_lake_has_no_fishing_row(pro_client, lake):
    outlook = await fetch_day_outlook(pro_client, lake)

    assert (outlook["fishingWindows"], outlook["bestWindow"]["fishingRating"]) == (None, None)
    assert {hour["fishingScore"] for hour in outlook["hours"]} == {None}


async def test_outage_without_a_cache_is_a_503(pro_client, lake, transports):
    transports["weather"].failure_mode = "unavailable"

    assert get_status_and_code(await request_day_outlook(pro_client, lake)) == (503, "forecast_unavailable")


@pytest.mark.parametrize(("date", "expected_status"), [("2026-06-08", 200), ("2026-06-09", 503), ("2026-06-10", 503)])
async def test_fallback_serves_only_the_dates_that_it_covers(
    pro_client, lake, transports, clock, date, expected_status
):
    await fetch_day_outlook(pro_client, lake)
    transports["weather"].failure_mode = "unavailable"
    clock.advance_time(timedelta(days=4))

    assert (await request_day_outlook(pro_client, lake, date=date)).status_code == expected_status
