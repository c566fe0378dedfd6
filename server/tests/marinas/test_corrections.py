import asyncio
from uuid import uuid4

import pytest

from tests.helpers import count_status_codes, get_status_and_code, get_status_and_field_names, send_in_parallel
from tests.marinas.api import fetch_fuel_reports, post_decision, post_flag, post_fuel_report, report_fuel_price


@pytest.fixture
def correct_report(author_client, marina, report):
    return lambda **fields: report_fuel_price(author_client, marina, replacesId=report["id"], **fields)


async def test_correction_replaces_the_public_price(client, lake, correct_report):
    client_id = str(uuid4())

    await correct_report(clientId=client_id, pricePerGal=5.5)

    (public_report,) = await fetch_fuel_reports(client, lake)
    assert (public_report["id"], public_report["pricePerGal"]) == (client_id, 5.5)


async def test_correction_can_change_the_fuel_type(client, lake, correct_report):
    await correct_report(fuelType="diesel")

    assert [report["fuelType"] for report in await fetch_fuel_reports(client, lake)] == ["diesel"]


async def test_second_correction_can_name_the_first_report(client, lake, correct_report):
    await correct_report(pricePerGal=5.5)

    await correct_report(pricePerGal=6.5)

    assert [report["pricePerGal"] for report in await fetch_fuel_reports(client, lake)] == [6.5]


async def test_correction_is_applied_once(author_client, marina, report):
    fields = {"clientId": str(uuid4()), "replacesId": report["id"]}

    responses = await send_in_parallel(lambda: post_fuel_report(author_client, marina, **fields), count=5)

    assert count_status_codes(responses) == {201: 1, 200: 4}


async def test_absent_report_is_ignored(author_client, marina):
    assert (await post_fuel_report(author_client, marina, replacesId=str(uuid4()))).status_code == 201


async def test_report_that_arrives_after_its_correction_is_a_410(author_client, marina):
    first_id = str(uuid4())
    await report_fuel_price(author_client, marina, replacesId=first_id, fuelType="diesel")

    response = await post_fuel_report(author_client, marina, clientId=first_id)

    assert get_status_and_code(response) == (410, "fuel_report_replaced")


async def test_correction_must_be_6_hours_from_the_other_reports(author_client, marina, report):
    await report_fuel_price(author_client, marina, fuelType="diesel")

    response = await post_fuel_report(author_client, marina, replacesId=report["id"], fuelType="diesel")

    assert get_status_and_code(response) == (422, "fuel_report_too_soon")


async def test_only_the_author_can_correct_a_report(other_user_client, marina, report):
    response = await post_fuel_report(other_user_client, marina, replacesId=report["id"])

    assert get_status_and_code(response) == (403, "not_fuel_report_author")


async def test_correction_needs_its_own_client_id(author_client, marina, report):
    response = await post_fuel_report(author_client, marina, clientId=report["id"], replacesId=report["id"])

    assert get_status_and_field_names(response) == (422, ["replacesId"])


async def test_correction_keeps_the_flags(correct_report, add_flags):
    await add_flags(2)

    assert (await correct_report())["flagCount"] == 2


async def test_correction_of_a_hidden_report_is_hidden(moderator_client, report, correct_report):
    await post_decision(moderator_client, report, "hide")

    assert (await correct_report())["status"] == "hidden"


async def test_user_flags_a_report_and_its_correction_once(other_user_client, lake, report, correct_report):
    await post_flag(other_user_client, report)

    await post_flag(other_user_client, await correct_report())

    assert (await fetch_fuel_reports(other_user_client, lake))[0]["flagCount"] == 1


async def test_flags_on_the_previous_id_hide_the_correction(client, lake, correct_report, add_flags):
    await correct_report()

    await add_flags(3)

    assert await fetch_fuel_reports(client, lake) == []


async def test_flags_during_corrections_all_count(author_client, lake, correct_report, add_flags):
    await asyncio.gather(send_in_parallel(correct_report, count=5), add_flags(4))

    assert [report["flagCount"] for report in await fetch_fuel_reports(author_client, lake)] == [4]
