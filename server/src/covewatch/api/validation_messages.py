"""Translates Pydantic's validation errors into messages that a form can show beside a field."""

from collections.abc import Sequence

from pydantic.alias_generators import to_camel
from pydantic_core import ErrorDetails

DEFAULT_MESSAGE = "This value isn’t valid."
NUMBER_MESSAGE = "Enter a number."
WHOLE_NUMBER_MESSAGE = "Enter a whole number."
TIMESTAMP_MESSAGE = "Enter a valid date and time."
DATE_MESSAGE = "Enter a valid date."
REQUIRED_MESSAGE = "This is required."
CHOICE_MESSAGE = "Choose one of the options."

# A validator that raises `PydanticCustomError(USER_MESSAGE_ERROR_TYPE, text)` has its text shown unchanged.
USER_MESSAGE_ERROR_TYPE = "user_message"

MESSAGE_TEMPLATES_BY_ERROR_TYPE = {
    "missing": REQUIRED_MESSAGE,
    "string_too_short": "Use at least {min_length} characters.",
    "string_too_long": "Use {max_length} characters or fewer.",
    "too_long": "Use {max_length} or fewer.",
    "unstorable_character": "Remove the characters that can’t be saved.",
    "greater_than_equal": "Enter {ge:,.10g} or more.",
    "less_than_equal": "Enter {le:,.10g} or less.",
    "finite_number": NUMBER_MESSAGE,
    "float_parsing": NUMBER_MESSAGE,
    "float_type": NUMBER_MESSAGE,
    "int_parsing": WHOLE_NUMBER_MESSAGE,
    "int_type": WHOLE_NUMBER_MESSAGE,
    "date_from_datetime_inexact": DATE_MESSAGE,
    "date_from_datetime_parsing": DATE_MESSAGE,
    "date_parsing": DATE_MESSAGE,
    "date_type": DATE_MESSAGE,
    "datetime_from_date_parsing": TIMESTAMP_MESSAGE,
    "datetime_parsing": TIMESTAMP_MESSAGE,
    "datetime_range": TIMESTAMP_MESSAGE,
    "datetime_type": TIMESTAMP_MESSAGE,
    "timezone_aware": TIMESTAMP_MESSAGE,
    "enum": CHOICE_MESSAGE,
    "literal_error": CHOICE_MESSAGE,
}


def format_error_message(error: ErrorDetails) -> str:
    if error["type"] == USER_MESSAGE_ERROR_TYPE:
        return error["msg"]
    if error["type"] == "string_too_short" and error["ctx"]["min_length"] == 1:
        return REQUIRED_MESSAGE
    return MESSAGE_TEMPLATES_BY_ERROR_TYPE.get(error["type"], DEFAULT_MESSAGE).format_map(error.get("ctx", {}))


def build_field_errors(errors: Sequence[ErrorDetails]) -> dict[str, str]:
    """Map each invalid field to its first message. An error on the body as a whole has no field and is omitted."""
    field_errors: dict[str, str] = {}
    for error in errors:
        match error["loc"]:
            case (_source, str(field_name), *_):
                field_errors.setdefault(to_camel(field_name), format_error_message(error))
    return field_errors
