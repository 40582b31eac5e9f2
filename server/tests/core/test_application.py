from collections import Counter

from fastapi.testclient import TestClient

from teeyori.main import create_app
from tests.support.responses import get_error
from tests.support.settings import build_settings


def list_operations(app):
    return [operation for path in app.openapi()["paths"].values() for operation in path.values()]


def test_health_check_succeeds_with_a_readable_database(client):
    assert client.get("/health").json() == {"status": "ok"}


def test_health_check_fails_without_the_database(adapters, tmp_path):
    app = create_app(build_settings(data_directory=tmp_path / "missing"), adapters)

    response = TestClient(app).get("/health")

    assert get_error(response) == (503, "database_unavailable")


def test_production_application_has_no_development_routes(client):
    assert get_error(client.get("/dev/logins")) == (404, "not_found")


def test_unexpected_error_reveals_nothing(app):
    @app.get("/test/failure")
    def raise_error():
        raise RuntimeError("internal state")

    response = TestClient(app, raise_server_exceptions=False).get("/test/failure")

    assert response.status_code == 500
    assert response.json() == {"code": "internal_error", "detail": "unexpected server error"}


def test_operation_ids_are_unique(app):
    id_counts = Counter(operation["operationId"] for operation in list_operations(app))

    assert [operation_id for operation_id, count in id_counts.items() if count > 1] == []


def test_every_operation_documents_the_error_body(app):
    references = {
        operation["responses"]["4XX"]["content"]["application/json"]["schema"]["$ref"]
        for operation in list_operations(app)
    }

    assert references == {"#/components/schemas/ErrorResponse"}


def test_openapi_document_lists_the_socket_payloads(app):
    schema = app.openapi()["components"]["schemas"]["AccountUpdate"]

    assert schema["required"] == ["userId"]
