import pytest

from tapaboard.api import Api

DOCUMENT = Api().openapi()
SCHEMAS = DOCUMENT["components"]["schemas"]
OPERATIONS = [operation for path in DOCUMENT["paths"].values() for operation in path.values()]


def test_operation_ids_are_unique():
    assert len({operation["operationId"] for operation in OPERATIONS}) == len(OPERATIONS)


@pytest.mark.parametrize("status_range", ["4XX", "5XX"])
def test_every_operation_documents_the_error_response(status_range):
    references = {
        operation["responses"][status_range]["content"]["application/json"]["schema"]["$ref"]
        for operation in OPERATIONS
    }

    assert references == {"#/components/schemas/ErrorResponse"}


def test_counts_update_event_is_the_counts_plus_scans():
    assert SCHEMAS["CountsUpdateEvent"]["required"] == [*SCHEMAS["Counts"]["required"], "scans"]


def test_nullable_fields_of_a_scan_are_required():
    assert SCHEMAS["Scan"]["required"] == list(SCHEMAS["Scan"]["properties"])
