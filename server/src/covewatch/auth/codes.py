"""Emailed one-time codes. Only the newest code of an address is valid."""

import hmac
import secrets
from datetime import datetime, timedelta

from pydantic import SecretStr
from sqlalchemy import delete, select
from sqlalchemy.ext.asyncio import AsyncSession

from covewatch.auth.models import SignInCode
from covewatch.database import acquire_advisory_lock
from covewatch.errors import InvalidInputError
from covewatch.mail.sender import MailDeliveryError, MailMessage, MailSender
from covewatch.rate_limits import check_rate_limit

CODE_LENGTH = 6
CODE_LIFETIME_MINUTES = 10
MAX_ATTEMPTS_PER_CODE = 5
MAX_CODES_PER_HOUR = 5
LIMIT_WINDOW = timedelta(hours=1)


class IncorrectCodeError(InvalidInputError):
    code = "sign_in_code_incorrect"
    message = "That code isn’t right. Check the latest email and try again."


class ExpiredCodeError(InvalidInputError):
    code = "sign_in_code_expired"
    message = "That code has expired. Ask for a new one."


class CodeAttemptsExceededError(InvalidInputError):
    code = "sign_in_code_attempts_exceeded"
    message = f"A code allows {MAX_ATTEMPTS_PER_CODE} tries. Ask for a new one."


async def send_sign_in_code(
    session: AsyncSession, *, mail_sender: MailSender, secret: SecretStr, email: str, now: datetime
) -> None:
    email_hash = _compute_hash(secret, "email", email)
    await _check_hourly_limit(session, email_hash=email_hash, now=now)

    code = str(secrets.randbelow(10**CODE_LENGTH)).zfill(CODE_LENGTH)
    stored_code = SignInCode(
        email_hash=email_hash, code_hash=_compute_hash(secret, "code", email, code), created_at=now
    )
    session.add(stored_code)
    # Commit first, so that a slow mail server holds no database connection.
    await session.commit()

    try:
        await mail_sender.send_message(_build_code_message(email=email, code=code))
    except MailDeliveryError:
        # An unsent code neither replaces the previous one nor counts toward the limit, unless it was guessed at.
        await session.execute(delete(SignInCode).filter_by(id=stored_code.id, attempt_count=0))
        await session.commit()
        raise


async def redeem_sign_in_code(
    session: AsyncSession, *, secret: SecretStr, email: str, code: str, now: datetime
) -> None:
    stored_code = await session.scalar(
        select(SignInCode)
        .filter_by(email_hash=_compute_hash(secret, "email", email))
        .order_by(SignInCode.id.desc())
        .limit(1)
        .with_for_update()
    )
    oldest_valid_time = now - timedelta(minutes=CODE_LIFETIME_MINUTES)
    if stored_code is None or stored_code.used_at is not None or stored_code.created_at < oldest_valid_time:
        raise ExpiredCodeError
    if stored_code.attempt_count >= MAX_ATTEMPTS_PER_CODE:
        raise CodeAttemptsExceededError

    stored_code.attempt_count += 1
    if not hmac.compare_digest(stored_code.code_hash, _compute_hash(secret, "code", email, code)):
        # Commit first: raising rolls the transaction back, and the attempt must count.
        await session.commit()
        raise IncorrectCodeError
    stored_code.used_at = now


async def _check_hourly_limit(session: AsyncSession, *, email_hash: str, now: datetime) -> None:
    # An advisory lock, because a new address has no row to lock.
    await acquire_advisory_lock(session, name=f"sign_in_codes.{email_hash}")
    await session.execute(
        delete(SignInCode).where(SignInCode.email_hash == email_hash, SignInCode.created_at <= now - LIMIT_WINDOW)
    )
    creation_times = (await session.scalars(select(SignInCode.created_at).filter_by(email_hash=email_hash))).all()
    message = f"We can send {MAX_CODES_PER_HOUR} codes an hour to one address. Try again later."
    check_rate_limit(creation_times, limit=MAX_CODES_PER_HOUR, window=LIMIT_WINDOW, message=message, now=now)


def _compute_hash(secret: SecretStr, *parts: str) -> str:
    # Keyed, because an unkeyed hash of six digits or of an email address can be reversed by enumeration.
    return hmac.new(secret.get_secret_value().encode(), ":".join(parts).encode(), "sha256").hexdigest()


def _build_code_message(*, email: str, code: str) -> MailMessage:
    return MailMessage(
        to=email,
        subject=f"{code} is your Covewatch sign-in code",
        body=(
            f"Your Covewatch sign-in code is {code}.\n\n"
            f"It works once and expires in {CODE_LIFETIME_MINUTES} minutes.\n"
            "If you didn't ask for it, you can ignore this email.\n"
        ),
    )
