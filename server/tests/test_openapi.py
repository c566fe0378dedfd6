import json

import pytest

from covewatch.openapi_export import OPENAPI_PATH, render_openapi_document

DOCUMENT = json.loads(OPENAPI_PATH.read_text())
SCHEMAS = DOCUMENT["components"]["schemas"]
OPERATIONS = [operation for path_item in DOCUMENT["paths"].values() for operation in path_item.values()]
RESPONSE_SCHEMA_NAMES = [
    name
    for name, schema in SCHEMAS.items()
    if "properties" in schema and not name.endswith(("Create", "Update", "ErrorResponse"))
]


def test_committed_document_is_current():
    assert json.loads(render_openapi_document()) == DOCUMENT


def test_operation_ids_are_unique():
    assert len({operation["operationId"] for operation in OPERATIONS}) == len(OPERATIONS)


def test_every_error_response_uses_one_schema():
    error_references = {
        response["content"]["application/json"]["schema"]["$ref"]
        for operation in OPERATIONS
        for status, response in operation["responses"].items()
        if not status.startswith("2")
    }

    assert error_references == {"#/components/schemas/ErrorResponse"}


@pytest.mark.parametrize("name", RESPONSE_SCHEMA_NAMES)
def test_response_schema_has_no_optional_field(name):
    assert set(SCHEMAS[name]["required"]) == set(SCHEMAS[name]["properties"])
