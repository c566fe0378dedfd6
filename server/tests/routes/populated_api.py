"""An app with populated storage that many tests share. Restoring a snapshot is much faster than populating it again."""

import json
import shutil
from contextlib import asynccontextmanager
from dataclasses import dataclass

import pytest
from fastapi import FastAPI
from psycopg import Connection

from covewatch.app import create_app
from covewatch.database import Base
from covewatch.database_admin import open_connection
from covewatch.jobs import scheduler
from covewatch.jobs.definitions import PERIOD_END_JOB
from covewatch.providers import create_providers
from dev.providers.fakes import create_fake_transports
from tests.app_setup import build_reset_statement, build_settings, create_app_client, list_resettable_tables
from tests.billing.api import sign_body
from tests.fakes.clock import FakeClock
from tests.fakes.fish_identifier import FakeFishIdentifier
from tests.fakes.mail import FakeMailSender
from tests.fakes.push import FakePushSender
from tests.photos.factories import build_jpeg
from tests.routes.records import create_records
from tests.routes.table import ROLES

SMALL_PHOTO = build_jpeg(size=(8, 8))


@dataclass(frozen=True)
class PopulatedApi:
    app: FastAPI
    # Holds the snapshot in temporary tables.
    connection: Connection
    clients_by_role: dict
    ids_by_role: dict

    async def send_request(self, route, role, *, path_values=None):
        ids = self.ids_by_role[role]
        options = {}
        if route.json is not None:
            # httpx would refuse to encode NaN.
            body = json.dumps(fill_ids(route.json, ids))
            options = {"content": body, "headers": {"Content-Type": "application/json", **sign_body(body)}}
        elif route.form is not None:
            options = {"data": fill_ids(route.form, ids), "files": {"file": SMALL_PHOTO}}
        path = route.path.format_map(ids | (path_values or {}))
        request = self.clients_by_role[role].build_request(route.method, path, params=route.query, **options)
        # Schemathesis reads `request.content`, which a multipart request has only after this call.
        request.read()
        return await self.clients_by_role[role].send(request)

    def save_snapshot(self):
        for name in Base.metadata.tables:
            self.connection.execute(f"CREATE TEMPORARY TABLE saved_{name} AS TABLE {name}")
        data_directory = self.app.state.settings.data_directory
        shutil.copytree(data_directory / "photos", data_directory / "saved_photos")

    def list_changed_tables(self):
        selects = [
            f"SELECT '{name}' WHERE {build_rows_expression(name)} <> {build_rows_expression(f'saved_{name}')}"
            for name in (table.name for table in list_resettable_tables())
        ]
        return [name for (name,) in self.connection.execute(" UNION ALL ".join(selects))]

    def restore_snapshot(self):
        statements = [build_reset_statement().text, *map(build_restore_statement, list_resettable_tables())]
        self.connection.execute(";".join(statements))
        data_directory = self.app.state.settings.data_directory
        shutil.rmtree(data_directory / "photos")
        shutil.copytree(data_directory / "saved_photos", data_directory / "photos")


def build_rows_expression(table_name):
    return f"ARRAY(SELECT {table_name}::text FROM {table_name} ORDER BY 1)"


def build_restore_statement(table):
    columns = ", ".join(column.name for column in table.columns if column.computed is None)
    return f"INSERT INTO {table.name} ({columns}) SELECT {columns} FROM saved_{table.name}"


def fill_ids(value, ids):
    if isinstance(value, dict):
        return {name: fill_ids(item, ids) for name, item in value.items()}
    if isinstance(value, list):
        return [fill_ids(item, ids) for item in value]
    return value.format_map(ids) if isinstance(value, str) else value


def create_app_with_fakes(settings):
    clock = FakeClock()
    providers = create_providers(
        settings,
        clock=clock,
        mail_sender=FakeMailSender(),
        fish_identifier=FakeFishIdentifier(),
        push_sender=FakePushSender(),
        transports=create_fake_transports(clock),
    )
    return create_app(settings, providers)


@asynccontextmanager
async def open_populated_api(database_url, data_directory):
    app = create_app_with_fakes(build_settings(database_url, data_directory, sign_in_requests_per_minute=1_000_000))
    clients_by_role = {role: create_app_client(app) for role in ROLES}
    with open_connection(database_url) as connection, pytest.MonkeyPatch.context() as monkeypatch:
        # A job must not write between a request and the comparison with the snapshot.
        monkeypatch.setattr(scheduler, "DUE_CHECK_INTERVAL_SECONDS", 24 * 60 * 60)
        connection.execute(build_reset_statement().text)
        async with app.router.lifespan_context(app):
            async with app.state.session_factory() as session:
                ids_by_role = await create_records(app, session, clients_by_role)
            await scheduler.run_job_if_due(PERIOD_END_JOB, app.state.session_factory, app.state.providers)
            api = PopulatedApi(app, connection, clients_by_role, ids_by_role)
            api.save_snapshot()
            yield api
