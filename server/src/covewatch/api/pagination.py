"""Keyset pagination. A cursor is the sort key of a page's last row, encoded as opaque text."""

from base64 import urlsafe_b64decode, urlsafe_b64encode
from collections.abc import Callable, Sequence
from datetime import datetime
from typing import Generic, TypeVar
from uuid import UUID

from pydantic import BaseModel
from sqlalchemy import ColumnElement, SQLColumnExpression, true, tuple_

from covewatch.api.schemas import ApiModel, Timestamp
from covewatch.errors import InvalidInputError

DEFAULT_PAGE_SIZE = 50

ItemT = TypeVar("ItemT")
CursorT = TypeVar("CursorT", bound=BaseModel)


class Page(ApiModel, Generic[ItemT]):
    """Subclass it (`class LakePage(Page[Lake])`) to give the OpenAPI schema a readable name."""

    items: list[ItemT]
    next_cursor: str | None


class TimestampCursor(BaseModel):
    """The sort key of a list in time order. `id` breaks ties."""

    timestamp: Timestamp
    id: UUID


class InvalidCursorError(InvalidInputError):
    code = "invalid_cursor"
    message = "This list is out of date. Refresh it and try again."


def encode_cursor(sort_key: BaseModel) -> str:
    return urlsafe_b64encode(sort_key.model_dump_json().encode()).decode()


def decode_cursor(cursor: str, cursor_class: type[CursorT]) -> CursorT:
    """Parse a client's `cursor`. The fields of `cursor_class` must be bounded like any other input."""
    try:
        return cursor_class.model_validate_json(urlsafe_b64decode(cursor))
    except ValueError as error:
        raise InvalidCursorError from error


def build_cursor_condition(
    cursor: str | None, time_column: SQLColumnExpression[datetime], id_column: SQLColumnExpression[UUID]
) -> ColumnElement[bool]:
    """Match the rows that follow a `TimestampCursor` in a list with the newest first."""
    if cursor is None:
        return true()
    last_key = decode_cursor(cursor, TimestampCursor)
    return tuple_(time_column, id_column) < (last_key.timestamp, last_key.id)


def split_page(
    rows: Sequence[ItemT], *, page_size: int, get_sort_key: Callable[[ItemT], BaseModel]
) -> tuple[list[ItemT], str | None]:
    """Return one page and the cursor of the next. Select `rows` with `LIMIT page_size + 1`."""
    page_rows = list(rows[:page_size])
    next_cursor = encode_cursor(get_sort_key(page_rows[-1])) if len(rows) > page_size else None
    return page_rows, next_cursor
