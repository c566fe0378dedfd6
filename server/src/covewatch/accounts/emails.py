from email_validator import validate_email

MAX_EMAIL_LENGTH = 254


def normalize_email(email: str) -> str:
    """Return the form of `email` that identifies an account, or raise `ValueError`."""
    trimmed_email = email.strip()
    if len(trimmed_email) > MAX_EMAIL_LENGTH:
        raise ValueError(f"email must have at most {MAX_EMAIL_LENGTH} characters, got {len(trimmed_email)}")
    address = validate_email(trimmed_email, allow_smtputf8=False, check_deliverability=False)
    return f"{address.local_part}@{address.ascii_domain}".casefold()
