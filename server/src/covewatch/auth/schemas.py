import re
from typing import Annotated

from pydantic import AfterValidator
from pydantic_core import PydanticCustomError

from covewatch.accounts.schemas import Email, User
from covewatch.api.schemas import NORMALIZED_TEXT, ApiModel, Timestamp
from covewatch.api.validation_messages import USER_MESSAGE_ERROR_TYPE
from covewatch.auth.codes import CODE_LENGTH


def validate_code_format(code: str) -> str:
    if len(code) != CODE_LENGTH or not re.fullmatch("[0-9]+", code):
        raise PydanticCustomError(USER_MESSAGE_ERROR_TYPE, "Enter the {length}-digit code.", {"length": CODE_LENGTH})
    return code


class SignInCodeCreate(ApiModel):
    email: Email


class SessionCreate(ApiModel):
    email: Email
    code: Annotated[str, NORMALIZED_TEXT, AfterValidator(validate_code_format)]
    accepted_safety_at: Timestamp | None = None


class Session(ApiModel):
    token: str
    user: User
