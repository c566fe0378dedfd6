import re
from datetime import timedelta

import pytest
from sqlalchemy import select

from covewatch.accounts.models import User
from covewatch.auth.models import SignInCode
from tests.accounts.factories import create_user
from tests.app_setup import create_app_client
from tests.helpers import count_rows, count_status_codes, get_status_and_code, send_in_parallel

EMAIL = "boater@example.com"
ADDRESS_LIMIT = 30


@pytest.fixture
def settings(settings):
    return settings.model_copy(update={"sign_in_requests_per_minute": ADDRESS_LIMIT})


async def post_code_request(client, email=EMAIL):
    return await client.post("/v1/auth/codes", json={"email": email})


async def post_session(client, code, **fields):
    return await client.post("/v1/auth/sessions", json={"email": EMAIL, "code": code, **fields})


async def request_code(client, mail_sender, email=EMAIL):
    (await post_code_request(client, email)).raise_for_status()
    return re.search(r"\b\d{6}\b", mail_sender.messages[-1].body).group()


@pytest.fixture
async def code(client, mail_sender):
    return await request_code(client, mail_sender)


@pytest.fixture
def wrong_code(code):
    return f"{(int(code) + 1) % 1_000_000:06d}"


async def test_first_sign_in_creates_an_account_without_a_display_name(client, code):
    response = await post_session(client, code)

    assert response.status_code == 201
    assert response.json()["user"].items() >= {"email": EMAIL, "displayName": None, "role": "user"}.items()


async def test_auth_subject_is_the_verified_email(client, code):
    assert (await post_session(client, code)).json()["user"]["authSubject"] == EMAIL


async def test_token_authenticates_the_user(client, code):
    body = (await post_session(client, code)).json()

    response = await client.get("/v1/me", headers={"Authorization": f"Bearer {body['token']}"})

    assert response.json() == body["user"]


async def test_sign_in_reuses_an_existing_account(client, session, code):
    user = await create_user(session, email=EMAIL)

    response = await post_session(client, code)

    assert response.json()["user"]["id"] == str(user.id)


async def test_email_is_trimmed_and_case_folded(client, mail_sender):
    code = await request_code(client, mail_sender, email="  Boater@EXAMPLE.com ")

    response = await post_session(client, code, email="BOATER@example.com")

    assert (mail_sender.messages[0].to, response.json()["user"]["email"]) == (EMAIL, EMAIL)


async def test_known_and_unknown_emails_get_the_same_response(client, session):
    await create_user(session, email=EMAIL)

    known = await post_code_request(client, EMAIL)
    unknown = await post_code_request(client, "stranger@example.com")
    del known.headers["x-request-id"], unknown.headers["x-request-id"]

    assert (known.status_code, known.headers) == (unknown.status_code, unknown.headers)


async def test_requesting_a_code_creates_no_account(session, code):
    assert await count_rows(session, User) == 0


async def test_code_and_email_are_stored_as_hashes(session, code):
    row = (await session.execute(select(SignInCode.code_hash, SignInCode.email_hash))).one()

    assert re.fullmatch("[0-9a-f]{64} [0-9a-f]{64}", " ".join(row))


@pytest.mark.parametrize("email", ["", "boater", "boater@", "a@b", "a@example.com\nBcc: b@example.com", "a" * 9999])
async def test_malformed_email_gets_a_field_error(client, email):
    response = await post_code_request(client, email)

    assert response.json()["fieldErrors"] == {"email": "Enter a valid email address."}


@pytest.mark.parametrize("malformed_code", ["", "12345", "1234567", "12345a", "\u0661" * 6])
async def test_malformed_code_gets_a_field_error(client, malformed_code):
    response = await post_session(client, malformed_code)

    assert response.json()["fieldErrors"] == {"code": "Enter the 6-digit code."}


async def test_wrong_code_is_rejected(client, wrong_code):
    response = await post_session(client, wrong_code)

    assert get_status_and_code(response) == (422, "sign_in_code_incorrect")


async def test_code_is_rejected_for_another_email(client, code):
    response = await post_session(client, code, email="stranger@example.com")

    assert response.status_code == 422


async def test_code_is_valid_for_ten_minutes(client, clock, code):
    clock.advance_time(timedelta(minutes=10))

    assert (await post_session(client, code)).status_code == 201


async def test_code_expires_after_ten_minutes(client, clock, code):
    clock.advance_time(timedelta(minutes=10, seconds=1))

    assert get_status_and_code(await post_session(client, code)) == (422, "sign_in_code_expired")


async def test_code_works_once_under_parallel_requests(client, code):
    responses = await send_in_parallel(lambda: post_session(client, code), count=20)

    assert count_status_codes(responses) == {201: 1, 422: 19}


async def test_using_the_newest_code_leaves_no_earlier_code_valid(client, mail_sender, code):
    await post_session(client, await request_code(client, mail_sender))

    assert (await post_session(client, code)).status_code == 422


async def test_fifth_attempt_can_succeed(client, code, wrong_code):
    await send_in_parallel(lambda: post_session(client, wrong_code), count=4)

    assert (await post_session(client, code)).status_code == 201


async def test_correct_code_is_rejected_after_five_wrong_attempts(client, code, wrong_code):
    await send_in_parallel(lambda: post_session(client, wrong_code), count=5)

    assert get_status_and_code(await post_session(client, code)) == (422, "sign_in_code_attempts_exceeded")


async def test_parallel_requests_send_five_codes(client, mail_sender):
    responses = await send_in_parallel(lambda: post_code_request(client), count=20)

    assert (count_status_codes(responses), len(mail_sender.messages)) == ({204: 5, 429: 15}, 5)


async def test_code_limit_says_when_to_retry(client, clock):
    await send_in_parallel(lambda: post_code_request(client), count=5)
    clock.advance_time(timedelta(minutes=45))

    assert (await post_code_request(client)).headers["Retry-After"] == "900"


async def test_code_limit_resets_after_an_hour(client, clock):
    await send_in_parallel(lambda: post_code_request(client), count=5)
    clock.advance_time(timedelta(hours=1))

    assert (await post_code_request(client)).status_code == 204


async def test_mail_failure_is_a_503(client, mail_sender):
    mail_sender.is_failing = True

    assert get_status_and_code(await post_code_request(client)) == (503, "mail_unavailable")


async def test_unsent_code_does_not_replace_the_previous_one(client, mail_sender, code):
    mail_sender.is_failing = True
    await post_code_request(client)

    assert (await post_session(client, code)).status_code == 201


async def test_unsent_codes_do_not_count_toward_the_limit(client, mail_sender):
    mail_sender.is_failing = True
    await send_in_parallel(lambda: post_code_request(client), count=5)
    mail_sender.is_failing = False

    assert (await post_code_request(client)).status_code == 204


async def test_address_limit_is_shared_by_both_sign_in_routes(client):
    await send_in_parallel(lambda: post_session(client, "000000"), count=ADDRESS_LIMIT)

    response = await post_code_request(client)

    assert (response.status_code, response.headers["Retry-After"]) == (429, "60")


async def test_address_limit_does_not_affect_another_address(app, client):
    await send_in_parallel(lambda: post_session(client, "000000"), count=ADDRESS_LIMIT)
    other_client = create_app_client(app, client=("192.0.2.1", 1))

    assert (await post_code_request(other_client)).status_code == 204


async def test_sign_in_copies_the_safety_acceptance_of_a_guest(client, code):
    response = await post_session(client, code, acceptedSafetyAt="2026-05-30T08:00:00-05:00")

    assert response.json()["user"]["acceptedSafetyAt"] == "2026-05-30T13:00:00Z"
