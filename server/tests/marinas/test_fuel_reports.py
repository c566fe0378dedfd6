from uuid import uuid4

import pytest

from covewatch.contributions import service as contributions
from covewatch.marinas.models import FuelType, Marina
from tests.accounts.api import fetch_user_id
from tests.helpers import count_status_codes, get_status_and_code, send_in_parallel
from tests.lakes.factories import create_lake
from tests.marinas.api import fetch_fuel_reports, fetch_marinas, post_fuel_report, report_fuel_price
from tests.marinas.factories import create_fuel_reports, create_marina

CLIENT_ID = "7d4f0f0e-5d55-4a5c-8a0c-1f6f4a8b9c01"
RANGE_MESSAGE = "Enter a price between $1.00 and $15.00."


async def test_lake_lists_only_its_marinas(client, session, lake, marina):
    await create_marina(session, lake=await create_lake(session, lat=46))

    assert await fetch_marinas(client, lake) == [
        {
            "id": str(marina.id),
            "lakeId": str(lake.id),
            "name": "Test Marina",
            "lat": 45.01,
            "lng": -89.99,
            "services": ["Fuel", "Ramp"],
            "fuels": [],
        }
    ]


async def test_report_is_listed_and_stale_after_14_days(client, author_client, lake, marina):
    await report_fuel_price(author_client, marina, clientId=CLIENT_ID)

    assert await fetch_fuel_reports(client, lake) == [
        {
            "id": CLIENT_ID,
            "marinaId": str(marina.id),
            "authorId": await fetch_user_id(author_client),
            "fuelType": "regular",
            "pricePerGal": 4.299,
            "reportedAt": "2026-06-01T12:00:00Z",
            "staleAt": "2026-06-15T12:00:00Z",
            "status": "active",
            "flagCount": 0,
            "isFlaggedByMe": False,
        }
    ]


async def test_each_fuel_type_has_its_five_newest_reports(client, session, lake, marina):
    diesel_ids = await create_fuel_reports(session, marina=marina, count=1, fuel_type=FuelType.DIESEL)
    regular_ids = await create_fuel_reports(session, marina=marina, count=7)

    assert [report["id"] for report in await fetch_fuel_reports(client, lake)] == regular_ids[:5] + diesel_ids


async def test_late_upload_does_not_become_the_latest_price(author_client, other_user_client, lake, marina):
    await report_fuel_price(author_client, marina, pricePerGal=5)
    await report_fuel_price(other_user_client, marina, pricePerGal=4, reportedAt="2026-05-30T12:00:00Z")

    assert [report["pricePerGal"] for report in await fetch_fuel_reports(author_client, lake)] == [5, 4]


@pytest.mark.parametrize("price", [1, 1.001, 4.1, 14.999, 15])
async def test_price_within_the_bounds_is_stored_exactly(author_client, marina, price):
    assert (await report_fuel_price(author_client, marina, pricePerGal=price))["pricePerGal"] == price


@pytest.mark.parametrize(
    ("field_name", "value", "expected_message"),
    [
        ("pricePerGal", 0.5, RANGE_MESSAGE),
        ("pricePerGal", 0.999, RANGE_MESSAGE),
        ("pricePerGal", 15.001, RANGE_MESSAGE),
        ("pricePerGal", 4.2999, "Use at most 3 decimal places."),
        ("pricePerGal", "4,59", "Enter a number."),
        ("pricePerGal", True, "Enter a number."),
        ("fuelType", "kerosene", "Choose one of the options."),
        ("reportedAt", "0001-01-01T00:00:00Z", "Enter a valid date and time."),
    ],
)
async def test_invalid_value_has_a_message(author_client, marina, field_name, value, expected_message):
    response = await post_fuel_report(author_client, marina, **{field_name: value})

    assert (response.status_code, response.json()["fieldErrors"]) == (422, {field_name: expected_message})


async def test_report_time_is_capped_at_the_server_time(author_client, marina):
    report = await report_fuel_price(author_client, marina, reportedAt="2030-01-01T00:00:00Z")

    assert report["reportedAt"] == "2026-06-01T12:00:00Z"


@pytest.mark.parametrize(
    ("time_of_day", "expected_status_code"),
    [("00:00:00", 201), ("00:00:01", 422), ("06:00:00", 422), ("11:59:59", 422), ("12:00:00", 201)],
)
async def test_reports_must_be_6_hours_apart_in_either_order(author_client, marina, time_of_day, expected_status_code):
    await report_fuel_price(author_client, marina, reportedAt="2026-06-01T06:00:00Z")

    response = await post_fuel_report(author_client, marina, reportedAt=f"2026-06-01T{time_of_day}Z")

    assert response.status_code == expected_status_code


async def test_6_hour_rule_is_for_one_user_marina_and_fuel_type(
    author_client, other_user_client, session, lake, marina
):
    await report_fuel_price(author_client, marina)

    responses = [
        await post_fuel_report(other_user_client, marina),
        await post_fuel_report(author_client, await create_marina(session, lake=lake)),
        await post_fuel_report(author_client, marina, fuelType="diesel"),
    ]

    assert count_status_codes(responses) == {201: 3}


async def test_6_hour_rule_holds_for_parallel_reports(author_client, marina):
    responses = await send_in_parallel(lambda: post_fuel_report(author_client, marina), count=20)

    assert count_status_codes(responses) == {201: 1, 422: 19}


async def test_parallel_replays_return_one_report(author_client, marina):
    responses = await send_in_parallel(lambda: post_fuel_report(author_client, marina, clientId=CLIENT_ID), count=20)

    assert count_status_codes(responses) == {201: 1, 200: 19}
    assert len({response.text for response in responses}) == 1


async def test_client_id_of_another_user_is_a_409(author_client, other_user_client, marina):
    await report_fuel_price(author_client, marina, clientId=CLIENT_ID)

    response = await post_fuel_report(other_user_client, marina, clientId=CLIENT_ID)

    assert get_status_and_code(response) == (409, "client_id_conflict")


@pytest.mark.parametrize(("fields", "expected"), [({"fuelType": "diesel"}, 429), ({"clientId": CLIENT_ID}, 200)])
async def test_hourly_limit_counts_reports_but_not_replays(author_client, marina, monkeypatch, fields, expected):
    monkeypatch.setattr(contributions, "MAX_CONTRIBUTIONS_PER_HOUR", 1)
    await report_fuel_price(author_client, marina, clientId=CLIENT_ID)

    assert (await post_fuel_report(author_client, marina, **fields)).status_code == expected


async def test_unknown_marina_is_a_404(author_client):
    assert get_status_and_code(await post_fuel_report(author_client, Marina(id=uuid4()))) == (404, "marina_not_found")


async def test_account_deletion_keeps_the_report_without_an_author(client, author_client, lake, marina):
    await report_fuel_price(author_client, marina)

    await author_client.delete("/v1/me")

    assert [report["authorId"] for report in await fetch_fuel_reports(client, lake)] == [None]
