"""Authenticates billing events. `docs/providers.md` specifies the scheme."""

import hmac
import re
from datetime import datetime

from pydantic import SecretStr

from covewatch.billing.errors import InvalidSignatureError

TIMESTAMP_HEADER = "Covewatch-Timestamp"
SIGNATURE_HEADER = "Covewatch-Signature"
MAX_CLOCK_SKEW_SECONDS = 300
UNIX_SECONDS_PATTERN = re.compile(r"[0-9]{1,12}")


def compute_signature(*, secret: SecretStr, timestamp: str, body: bytes) -> str:
    return hmac.new(secret.get_secret_value().encode(), f"{timestamp}.".encode() + body, "sha256").hexdigest()


def verify_signature(*, secret: SecretStr, timestamp: str, signature: str, body: bytes, now: datetime) -> None:
    if not UNIX_SECONDS_PATTERN.fullmatch(timestamp):
        raise InvalidSignatureError(f"{TIMESTAMP_HEADER} must be a Unix time in seconds")
    expected_signature = compute_signature(secret=secret, timestamp=timestamp, body=body)
    if not hmac.compare_digest(signature.encode(), expected_signature.encode()):
        raise InvalidSignatureError(f"{SIGNATURE_HEADER} does not match {TIMESTAMP_HEADER} and the body")
    if abs(now.timestamp() - int(timestamp)) > MAX_CLOCK_SKEW_SECONDS:
        raise InvalidSignatureError(f"{TIMESTAMP_HEADER} must be within {MAX_CLOCK_SKEW_SECONDS} s of the server time")
