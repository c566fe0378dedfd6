import unicodedata
from datetime import datetime
from typing import Annotated
from uuid import UUID

from pydantic import AfterValidator, Field, computed_field
from pydantic.json_schema import SkipJsonSchema
from pydantic_core import PydanticCustomError

from covewatch.accounts.emails import normalize_email
from covewatch.accounts.models import UserRole
from covewatch.api.schemas import NORMALIZED_TEXT, ApiModel, Timestamp
from covewatch.api.validation_messages import USER_MESSAGE_ERROR_TYPE


def validate_email_field(email: str) -> str:
    try:
        return normalize_email(email)
    except ValueError as error:
        raise PydanticCustomError(USER_MESSAGE_ERROR_TYPE, "Enter a valid email address.") from error


def reject_control_characters(text: str) -> str:
    if any(unicodedata.category(character) == "Cc" for character in text):
        raise PydanticCustomError("unstorable_character", "text contains a control character")
    return text


Email = Annotated[str, NORMALIZED_TEXT, AfterValidator(validate_email_field)]
DisplayName = Annotated[
    str, Field(min_length=2, max_length=30), NORMALIZED_TEXT, AfterValidator(reject_control_characters)
]


class UserUpdate(ApiModel):
    """An omitted field keeps its value."""

    display_name: DisplayName | SkipJsonSchema[None] = None
    accepted_safety_at: Timestamp | SkipJsonSchema[None] = None


class User(ApiModel):
    id: UUID
    email: str
    display_name: str | None
    role: UserRole
    accepted_safety_at: datetime | None
    created_at: datetime

    @computed_field(description="The identity that sign-in verifies, which is the email address.")
    def auth_subject(self) -> str:
        return self.email
