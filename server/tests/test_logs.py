import logging

import pytest
from sqlalchemy.exc import IntegrityError

from covewatch.logs import RedactingFormatter, format_redacted_traceback
from tests.accounts.factories import create_user

EMAIL = "private@example.com"


async def test_access_log_has_the_route_template_instead_of_the_url(client, lake, caplog):
    with caplog.at_level(logging.INFO, logger="covewatch.access"):
        await client.get(f"/v1/lakes/{lake.id}/hazards?sinceRevision=7")

    assert caplog.messages[-1].startswith("GET /lakes/{lake_id}/hazards 200 ")


async def test_database_error_is_logged_by_type_without_its_values(session):
    await create_user(session, email=EMAIL)
    with pytest.raises(IntegrityError) as error_info:
        await create_user(session, email=EMAIL)
    record = logging.makeLogRecord({"exc_info": (error_info.type, error_info.value, error_info.tb)})

    text = RedactingFormatter().format(record)

    assert "psycopg.errors.UniqueViolation" in text
    assert EMAIL not in text


def test_exception_group_is_logged_with_the_types_of_its_members():
    text = format_redacted_traceback(ExceptionGroup(EMAIL, [KeyError(EMAIL)]))

    assert "builtins.KeyError" in text
    assert EMAIL not in text
