"""Kills workers and stops PostgreSQL during 1,000 queued writes. None may be lost or repeated."""

import asyncio
import os
import signal
from collections import Counter
from collections.abc import Callable, Sequence
from contextlib import suppress
from typing import Literal

from sqlalchemy import select

from benchmarks.api_server import create_user_headers
from benchmarks.hazard_data import create_lake_with_hazards, post_report
from covewatch.database import SessionFactory, open_session_factory
from covewatch.database_admin import migrate_database
from covewatch.hazards.models import Hazard
from covewatch.lakes.models import Lake
from covewatch.marinas.models import Marina
from dev.server_process import list_worker_pids
from drills.api_server import ApiServer, run_api_server
from drills.checklist import Checklist
from drills.phone import Phone
from drills.postgresql import PostgresqlInstance, run_postgresql
from drills.queued_writes import build_write_batch, check_stored_writes

WORKER_COUNT = 4
PHONE_COUNT = 20
BATCHES_PER_PHONE = 5
WRITES_BETWEEN_FAULTS = 140
STOP_MODES: tuple[Literal["fast", "immediate"], ...] = ("immediate", "fast")
DATABASE_OUTAGE_SECONDS = 2
WAIT_TIMEOUT_SECONDS = 120


async def run_drill(checklist: Checklist) -> None:
    with run_postgresql() as postgresql:
        migrate_database(postgresql.database_url)
        variables = {"DATABASE_URL": postgresql.database_url, "WORKER_COUNT": str(WORKER_COUNT)}
        async with (
            open_session_factory(postgresql.database_url) as session_factory,
            run_api_server(variables) as server,
        ):
            await _wait_for_workers(server, started_count=WORKER_COUNT)
            await _run_phones(checklist, server, postgresql, session_factory)


async def _run_phones(
    checklist: Checklist, server: ApiServer, postgresql: PostgresqlInstance, session_factory: SessionFactory
) -> None:
    lake = await create_lake_with_hazards(session_factory, lat=45, hazard_count=BATCHES_PER_PHONE)
    phones = await _create_phones(server, session_factory, lake)
    events_url = str(server.client.base_url.copy_with(scheme="ws", path=f"/v1/lakes/{lake.id}/events"))

    async with asyncio.TaskGroup() as tasks:
        socket_tasks = [tasks.create_task(phone.receive_revisions(events_url)) for phone in phones]
        await _wait_until(lambda: all(phone.revision is not None for phone in phones))
        queue_tasks = [tasks.create_task(phone.send_queued_writes(server.client)) for phone in phones]
        await _inject_faults(server, postgresql, phones)
        await asyncio.wait(queue_tasks)

        _check_attempts(checklist, phones)
        async with session_factory() as session:
            await check_stored_writes(
                checklist,
                session,
                server.client,
                batch_count=PHONE_COUNT * BATCHES_PER_PHONE,
                initial_revision=BATCHES_PER_PHONE,
            )
        await _check_sockets(checklist, server, phones, lake)
        for task in socket_tasks:
            task.cancel()


async def _create_phones(server: ApiServer, session_factory: SessionFactory, lake: Lake) -> list[Phone]:
    """In each batch every phone votes on the same hazard and reports a price at the same marina."""
    async with session_factory.begin() as session:
        hazard_ids = list(await session.scalars(select(Hazard.id)))
        marinas = [
            Marina(lake_id=lake.id, name="Marina", lat=lake.north, lng=lake.east, services=[]) for _ in hazard_ids
        ]
        session.add_all(marinas)

    phones = [Phone(await create_user_headers(session_factory), queued_writes=[]) for _ in range(PHONE_COUNT)]
    for phone in phones:
        for hazard_id, marina in zip(hazard_ids, marinas, strict=True):
            phone.queued_writes += build_write_batch(
                server.client, phone.headers, lake=lake, voted_hazard_id=hazard_id, marina_id=marina.id
            )
    return phones


async def _inject_faults(server: ApiServer, postgresql: PostgresqlInstance, phones: Sequence[Phone]) -> None:
    """Each worker is killed in turn, so that every socket loses its connection."""

    def count_answered_writes() -> int:
        return sum(phone.answered_write_count for phone in phones)

    async def wait_for_fault(fault_number: int, description: str) -> None:
        await _wait_until(lambda: count_answered_writes() >= fault_number * WRITES_BETWEEN_FAULTS)
        print(f"After {count_answered_writes()} writes: {description}", flush=True)

    for fault_number, pid in enumerate(list_worker_pids(server.working_directory), start=1):
        await wait_for_fault(fault_number, f"SIGKILL to worker {fault_number}")
        os.kill(pid, signal.SIGKILL)
    for fault_number, mode in enumerate(STOP_MODES, start=WORKER_COUNT + 1):
        await wait_for_fault(fault_number, f"{mode} stop of PostgreSQL")
        await asyncio.to_thread(postgresql.stop_server, mode)
        await asyncio.sleep(DATABASE_OUTAGE_SECONDS)
        await asyncio.to_thread(postgresql.start_server)
    await _wait_for_workers(server, started_count=2 * WORKER_COUNT)


def _check_attempts(checklist: Checklist, phones: Sequence[Phone]) -> None:
    counts = sum((phone.attempt_counts_by_outcome for phone in phones), Counter[str]())
    checklist.record_result(
        f"Every attempt succeeded or could be retried: {dict(sorted(counts.items()))}",
        has_passed=set(counts) <= {"200", "201", "204", "503", "no response"},
    )
    checklist.record_result("Both kinds of fault interrupted writes", has_passed={"503", "no response"} <= set(counts))


async def _check_sockets(checklist: Checklist, server: ApiServer, phones: Sequence[Phone], lake: Lake) -> None:
    revision = (await post_report(server.client, lake=lake, headers=phones[0].headers)).json()["revision"]
    with suppress(TimeoutError):
        await _wait_until(lambda: all(phone.revision == revision for phone in phones))
    recovered_count = sum(phone.connection_count > 1 and phone.revision == revision for phone in phones)
    checklist.check_count("Sockets that reconnected and got a new report", recovered_count, expected_count=PHONE_COUNT)


async def _wait_for_workers(server: ApiServer, *, started_count: int) -> None:
    await _wait_until(lambda: len(list_worker_pids(server.working_directory)) >= started_count)


async def _wait_until(predicate: Callable[[], bool]) -> None:
    async with asyncio.timeout(WAIT_TIMEOUT_SECONDS):
        while True:
            if predicate():
                return
            await asyncio.sleep(0.1)
